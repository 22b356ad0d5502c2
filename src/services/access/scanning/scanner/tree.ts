import type { ScanPattern } from '@/types/records';

import type { Cue, ScanNode } from './types';

const LONGEST_GROUP = 8;
const WORDS_PER_NAME = 3;

export const targetsOf = (node: ScanNode): ScanNode[] => node.children?.flatMap(targetsOf) ?? [node];

/** Whether choosing this stop is, or leads to, the target. */
export const leadsTo = (node: ScanNode, id: string): boolean =>
  node.id === id || (node.children?.some((child) => leadsTo(child, id)) ?? false);

/** The id of the group on screen that a part was cut from. */
export const wholeOf = (id: string) => id.split('/')[0];

/** Cuts a long run into parts of nearly equal length. */
function split(id: string, nodes: readonly ScanNode[]): ScanNode[] {
  const count = Math.ceil(nodes.length / LONGEST_GROUP);
  const edge = (part: number) => Math.ceil((part * nodes.length) / count);
  return Array.from({ length: count }, (_, part) => ({
    id: `${id}/${part}`,
    children: nodes.slice(edge(part), edge(part + 1)),
  }));
}

/** Rows are left alone, however many: grouping them would add a press to every letter. */
function splitLongRuns(id: string, nodes: readonly ScanNode[]): ScanNode[] {
  const runs: ScanNode[][] = [[]];
  for (const node of nodes) {
    if (node.children) runs.push([node], []);
    else runs[runs.length - 1].push(node);
  }
  return runs.flatMap((run, place) => (run.length > LONGEST_GROUP ? split(`${id}/${place}`, run) : run));
}

function tidy(node: ScanNode): ScanNode[] {
  if (!node.children) return [node];
  const children = node.children.flatMap(tidy);
  if (children.length <= 1) return children;
  const isLongRow = children.length > LONGEST_GROUP && children.every((child) => !child.children);
  // The parts of a row take its place, so that a key still costs two presses.
  if (isLongRow && !node.cue) return split(node.id, children);
  return [{ ...node, children: splitLongRuns(node.id, children) }];
}

const withCall = (node: ScanNode, call?: ScanNode): ScanNode =>
  call && node.children
    ? { ...node, call, children: node.children.map((child) => withCall(child, call)) }
    : node;

/** The stops of a scope: no empty groups, no groups of one, and no long rows. */
export function arrange(scope: ScanNode, pattern: ScanPattern): ScanNode {
  const nodes = scope.children ?? [];
  const children =
    pattern === 'linear' ? nodes.flatMap(targetsOf) : splitLongRuns(scope.id, nodes.flatMap(tidy));
  return withCall({ ...scope, children }, scope.call);
}

const firstCueOf = (node: ScanNode): Cue[] =>
  node.cue ? [node.cue] : (node.children?.slice(0, 1).flatMap(firstCueOf) ?? []);

/**
 * What is said for a stop, one piece for each voice. A group lists what it holds: "t to p" would
 * tell nobody anything about letters in frequency order.
 */
export function cuesOf(node: ScanNode): Cue[] {
  if (node.cue) return [node.cue];
  const pieces: Cue[] = [];
  for (const { text, lang } of node.children?.flatMap(firstCueOf) ?? []) {
    const name = text.split(/\s+/, WORDS_PER_NAME).join(' ');
    const last = pieces.at(-1);
    if (last && last.lang === lang) last.text += `, ${name}`;
    else pieces.push({ text: name, lang });
  }
  return pieces;
}
