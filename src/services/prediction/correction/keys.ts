import { LANGUAGES } from '@/lib/languages';
import { fold } from '@/lib/text';
import type { Key } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import { COSTS, type MissCosts } from './costs';

/** Keys that meet only at a corner count too, in spite of rounding. */
const TOUCHING = 0.001;

/** Across, the unit is the width of a key in the fullest row. Down, it is the height of a row. */
export interface KeyBox {
  id: string;
  /** What it types, folded. Empty for Shift, Backspace and their like. */
  letter: string;
  row: number;
  left: number;
  width: number;
}

export function boxesOf(rows: readonly Key[][], lang: LanguageTag): KeyBox[] {
  const columns = Math.max(...rows.map((keys) => keys.length));
  return rows.flatMap((keys, row) => {
    const scale = columns / keys.reduce((sum, key) => sum + key.width, 0);
    let right = 0;
    return keys.map(({ id, edit, width }) => {
      const left = right;
      right += width * scale;
      return {
        id,
        letter: edit?.type === 'key' ? fold(edit.text, lang) : '',
        row,
        left,
        width: right - left,
      };
    });
  });
}

const touch = (a: KeyBox, b: KeyBox) =>
  Math.abs(a.row - b.row) <= 1 &&
  a.left < b.left + b.width + TOUCHING &&
  b.left < a.left + a.width + TOUCHING;

/** The cost of having meant each other key. Those that are out of the question are left out. */
export function missCostsFrom(boxes: readonly KeyBox[], costOf: (meant: KeyBox) => number): MissCosts {
  const missCosts: Record<string, number> = {};
  for (const box of boxes) {
    const cost = costOf(box);
    if (box.letter && cost < COSTS.otherLetter)
      missCosts[box.letter] = Math.min(cost, missCosts[box.letter] ?? cost);
  }
  return missCosts;
}

/** When all that is known is which key was hit. */
export function neighbourCost(hit: KeyBox, meant: KeyBox): number {
  if (!touch(hit, meant)) return Infinity;
  return hit.row === meant.row ? COSTS.keyBeside : COSTS.keyAboveOrBelow;
}

/** A switch is pressed late more often than early, and so takes the stop after the one that was meant. */
export function scanCost(hit: KeyBox, meant: KeyBox, lang: LanguageTag): number {
  const across = (hit.left - meant.left) * (LANGUAGES[lang].direction === 'rtl' ? -1 : 1);
  const down = hit.row - meant.row;
  if (!touch(hit, meant) || (down !== 0 && Math.abs(across) > 0.5 + TOUCHING)) return Infinity;
  if (down === 0) return across > 0 ? COSTS.pressedLate : COSTS.keyBeside;
  return down > 0 ? COSTS.keyBeside : COSTS.keyAboveOrBelow;
}
