import { clamp } from '@/lib/clamp';
import type { AccessOptions } from '@/types/records';

import { leadsTo } from './tree';
import type { Level, ScanNode, ScanState } from './types';

/** The stop that leaves a group without choosing anything. */
export const BACK_STOP: ScanNode = { id: 'back' };

export const isScanning = ({ phase }: ScanState) =>
  phase === 'waiting' || phase === 'cueing' || phase === 'announcing';

function stopsIn(
  { children = [], call }: ScanNode,
  depth: number,
  options: AccessOptions,
): readonly ScanNode[] {
  // Where stillness selects, the top level too needs somewhere harmless to stop.
  if (depth === 0) return options.selectSource === 'dwell' ? [...children, BACK_STOP] : children;
  const own = options.backFirst ? [BACK_STOP, ...children] : [...children, BACK_STOP];
  // A timer cannot be hurried to the next pass, so any row is a way to Call.
  return call && options.advanceSource === 'timer' ? [call, ...own] : own;
}

/** The stops of the group being scanned, and the place among them. */
export function placeOf(levels: readonly Level[], options: AccessOptions) {
  const depth = levels.length - 1;
  return { stops: stopsIn(levels[depth].group, depth, options), index: levels[depth].index };
}

export function litStop(state: ScanState, options: AccessOptions): ScanNode | null {
  if (!state.lit || !isScanning(state)) return null;
  const { stops, index } = placeOf(state.levels, options);
  return stops[index] ?? null;
}

export const movedTo = (levels: readonly Level[], index: number): Level[] =>
  levels.map((level, depth) => (depth === levels.length - 1 ? { ...level, index } : level));

function pathTo(id: string, group: ScanNode, depth: number, options: AccessOptions): Level[] {
  const stops = stopsIn(group, depth, options);
  const index = stops.findIndex((stop) => leadsTo(stop, id));
  if (index < 0) return [];
  return [{ group, index }, ...(stops[index].id === id ? [] : pathTo(id, stops[index], depth + 1, options))];
}

/** Finds the same stop in a changed tree. If it has gone, the nearest place is kept. */
export function relocate(levels: readonly Level[], tree: ScanNode, options: AccessOptions) {
  // A control changes depth when its only neighbour is enabled or disabled.
  const place = placeOf(levels, options);
  const stop = place.stops.at(place.index) ?? BACK_STOP;
  const isInEveryRow = stop === BACK_STOP || stop === levels.at(-1)?.group.call;
  const path = isInEveryRow ? [] : pathTo(stop.id, tree, 0, options);
  if (path.length > 0) return { levels: path, found: true };

  const kept: Level[] = [];
  let group = tree;
  for (const [depth, level] of levels.entries()) {
    const wanted = stopsIn(level.group, depth, options)[level.index]?.id;
    const stops = stopsIn(group, depth, options);
    const index = stops.findIndex(({ id }) => id === wanted);
    if (index < 0) {
      kept.push({ group, index: clamp(level.index, 0, stops.length - 1) });
      return { levels: kept, found: false };
    }
    kept.push({ group, index });
    group = stops[index];
  }
  return { levels: kept, found: true };
}
