import { createListeners } from '@/lib/listeners';

import { distanceTo } from './geometry';
import type { Cue, ScanNode } from './scanning/scanner';
import type { Control, RegistryEntry, Group, Point, Announcement, Scope, ScrollArea } from './types';

/** The parent of groups that are scanned after the topmost scope, or with a negative order before it. */
export const EVERY_SCOPE = 'everyScope';

const DOCUMENT_POSITION_FOLLOWING = 4;
const DOCUMENT_POSITION_CONTAINED_BY = 16;

function byPlace(a: Control | Group | Scope, b: Control | Group | Scope) {
  const [viewA, viewB] = [a.view(), b.view()];
  const byOrder = (a.order ?? 0) - (b.order ?? 0);
  if (byOrder !== 0 || !viewA || !viewB) return byOrder;
  return viewA.compareDocumentPosition(viewB) & DOCUMENT_POSITION_FOLLOWING ? -1 : 1;
}

function lies(point: Point, on: Control | ScrollArea) {
  const bounds = on.view()?.getBoundingClientRect();
  return bounds !== undefined && distanceTo(bounds, point) === 0;
}

function holds(scroller: ScrollArea, control: Control) {
  const [outer, inner] = [scroller.view(), control.view()];
  return Boolean(outer && inner && outer.compareDocumentPosition(inner) & DOCUMENT_POSITION_CONTAINED_BY);
}

const isStop = (entry: RegistryEntry): entry is Control | Group =>
  entry.kind === 'group' || (entry.kind === 'control' && !entry.disabled);

/** A number that ticks is not news. Said afresh each second, a countdown would hold the scan still. */
const keyOf = ({ id, text }: Announcement) => `${id} ${text.replace(/\p{N}/gu, '')}`;

/** What can be reached right now. */
export interface Reach {
  tree: ScanNode;
  /** By the id of their node. */
  entries: ReadonlyMap<string, Control | Group>;
  /** In the order in which they appeared, which puts a title first. */
  announcements: ReadonlyMap<string, Cue>;
  /** Whether the topmost scope is a silent one. */
  silent: boolean;
  /** What each page button turns. Where several views scroll, they take turns. */
  pages: Partial<Record<'up' | 'down', ScrollArea>>;
  /** Whether the screen has Call and Rest of its own. */
  hasOwnTools: boolean;
}

/** Every mounted control, group and scope. Nothing is worked out until somebody asks. */
export function createRegistry(cueOf: (control: Control) => Cue) {
  const all = new Map<string, RegistryEntry>();
  const listeners = createListeners<void>();
  let known: Reach | null = null;

  /** From the bottom up: what is drawn last lies on top. */
  const scopes = () => [...all.values()].filter((entry) => entry.kind === 'scope').sort(byPlace);

  function survey(): Reach {
    const children = new Map<string | null, RegistryEntry[]>();
    for (const entry of all.values()) {
      const siblings = children.get(entry.parentId);
      if (siblings) siblings.push(entry);
      else children.set(entry.parentId, [entry]);
    }
    const entries = new Map<string, Control | Group>();

    function nodeOf(entry: Control | Group): ScanNode {
      // A list reuses its views, so a control that takes another label has become another target.
      const id = entry.kind === 'control' ? `${entry.id} ${entry.label}` : entry.id;
      entries.set(id, entry);
      if (entry.kind === 'control')
        return { id, cue: cueOf(entry), stays: entry.stays, repeats: entry.repeats };
      const cue = entry.cue ? { text: entry.cue, lang: entry.cueLang } : undefined;
      return { id, cue, children: nodesIn(id) };
    }

    function nodesIn(parentId: string): ScanNode[] {
      return (children.get(parentId) ?? []).filter(isStop).sort(byPlace).map(nodeOf);
    }

    const top = scopes().at(-1);
    const own = top ? nodesIn(top.id) : [];
    const tools = nodesIn(EVERY_SCOPE);
    const leading = top?.silent ? 0 : tools.filter(({ id }) => (entries.get(id)?.order ?? 0) < 0).length;
    // A screen that is still loading is not yet itself, so it is scanned from its start once it is there.
    const tree = {
      id: top && own.length > 0 ? top.id : EVERY_SCOPE,
      children: [...tools.slice(0, leading), ...own, ...tools.slice(leading)],
      call: leading > 0 ? tools[0] : undefined,
    };

    const announcements = new Map<string, Cue>();
    if (top?.cue) announcements.set(`${top.id} ${top.cue}`, { text: top.cue, lang: top.cueLang });
    const onTop = [...all.values()].filter(
      ({ parentId }) => parentId === top?.id || entries.has(parentId ?? ''),
    );
    for (const entry of onTop) if (entry.kind === 'announcement') announcements.set(keyOf(entry), entry);
    const scrollers = onTop.filter((entry) => entry.kind === 'scroller');
    return {
      tree,
      entries,
      announcements,
      silent: top?.silent ?? false,
      pages: {
        up: scrollers.findLast(({ hasMore }) => hasMore.up),
        down: scrollers.find(({ hasMore }) => hasMore.down),
      },
      hasOwnTools: onTop.some((entry) => entry.kind === 'control' && entry.replacesTools),
    };
  }

  function changed() {
    known = null;
    listeners.tell();
  }

  const reach = () => (known ??= survey());
  /** Those that can be reached, in the order of the scan. */
  const controls = () => [...reach().entries.values()].filter((entry) => entry.kind === 'control');

  return {
    reach,
    controls,
    onChange: listeners.add,
    put(entry: RegistryEntry) {
      all.set(entry.id, entry);
      changed();
    },
    remove(id: string) {
      if (all.delete(id)) changed();
    },
    controlAt(point: Point): Control | null {
      const elsewhere = [...all.values()].filter(
        (entry): entry is ScrollArea => entry.kind === 'scroller' && !lies(point, entry),
      );
      const isHidden = (control: Control) => elsewhere.some((scroller) => holds(scroller, control));
      return controls().findLast((control) => lies(point, control) && !isHidden(control)) ?? null;
    },
  };
}

export type Registry = ReturnType<typeof createRegistry>;
