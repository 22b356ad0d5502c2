import type { ScanNode } from '@/services/access';

/**
 * The Keyboard's scan: its stops, and the parts that each holds. What is chosen most comes first. Speak
 * ends the first line of chips and Undo follows the keys, so both are near and no letter waits for them.
 */
export const SCAN_TREE = {
  chips: ['firstChips', 'main', 'otherChips'],
  keys: ['keys'],
  undo: ['undo'],
  sentence: ['sentence'],
  edits: ['deleteWord', 'clear', 'language', 'hold', 'resume'],
  pinned: ['pinned'],
  shortcuts: ['shortcuts'],
  sheet: ['tools'],
} as const;

type Stop = keyof typeof SCAN_TREE;
export type PartOf<Name extends Stop = Stop> = (typeof SCAN_TREE)[Name][number];

const STOPS = Object.keys(SCAN_TREE) as Stop[];

/** Each stop's `order`. The rows of keys need none, since theirs is 0. */
export const SCAN_ORDER = Object.fromEntries(
  STOPS.map((stop, index) => [stop, index - STOPS.indexOf('keys')]),
) as Record<Stop, number>;

export const orderAmongChips = (part: PartOf<'chips'>) => SCAN_TREE.chips.indexOf(part);

export const partOfChip = (slot: number, columns: number) => (slot < columns ? 'firstChips' : 'otherChips');

/** The tree that the screen registers when it shows these controls. Each row of keys is a stop of its own. */
export const scanTreeOf = (parts: Partial<Record<PartOf, readonly ScanNode[]>>): ScanNode => ({
  id: 'keyboard',
  children: STOPS.flatMap((stop) => {
    const children = SCAN_TREE[stop].flatMap((part) => parts[part] ?? []);
    return stop === 'keys' ? children : { id: `${stop} group`, children };
  }),
});
