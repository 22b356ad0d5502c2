import { clamp } from '@/lib/clamp';
import { fold } from '@/lib/text';
import type { Point } from '@/services/access/types';
import type { Key } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import type { TypedLetter } from './costs';
import { boxesOf, neighbourCost, scanCost, missCostsFrom, type KeyBox } from './keys';

interface Press extends TypedLetter {
  boxes: readonly KeyBox[];
  /** In the units of the boxes. A switch has none. */
  point?: Point;
}

/** Standard deviations, in keys. */
const FIRST_SCATTER = { x: 0.45, y: 0.3 };
const LEAST_SCATTER = { x: 0.25, y: 0.15 };
/** The first guess weighs as much as this many touches, and the estimate follows about the latest so many. */
const FIRST_WEIGHT = 3;
const MOST_WEIGHT = 60;
/** A touch further than this from the letter was a choice of spelling, and says nothing about the hand. */
const FURTHEST_MISS = { x: 2.4, y: 1.4 };
const PRESSES_KEPT = 48;

/** A long key, such as the space bar, is aimed at anywhere along its middle. */
function missOf({ x, y }: Point, { left, width, row }: KeyBox): Point {
  const margin = Math.min(width, 1) / 2;
  return { x: x - clamp(x, left + margin, left + width - margin), y: y - row - 0.5 };
}

/** How widely one hand's touches scatter round the keys that it aims at. */
export function createScatter() {
  const variance = { x: FIRST_SCATTER.x ** 2, y: FIRST_SCATTER.y ** 2 };
  let weight = FIRST_WEIGHT;
  return {
    observe(miss: Point) {
      if (Math.abs(miss.x) > FURTHEST_MISS.x || Math.abs(miss.y) > FURTHEST_MISS.y) return;
      weight = Math.min(weight + 1, MOST_WEIGHT);
      for (const axis of ['x', 'y'] as const) variance[axis] += (miss[axis] ** 2 - variance[axis]) / weight;
    },
    deviation: (): Point => ({
      x: Math.max(LEAST_SCATTER.x, Math.sqrt(variance.x)),
      y: Math.max(LEAST_SCATTER.y, Math.sqrt(variance.y)),
    }),
  };
}

export type Scatter = ReturnType<typeof createScatter>;

/** Keeps the latest presses, and learns the scatter from the words that are accepted and the keys taken back. */
export function createTouchModel(scatter = createScatter()) {
  let presses: readonly Press[] = [];
  let takenBack: Press | undefined;
  let layer: { rows: readonly Key[][]; boxes: KeyBox[] } | undefined;

  function observe({ point, boxes }: Press, meant: string | undefined) {
    const box = point && meant && boxes.find(({ letter }) => letter === meant);
    if (box) scatter.observe(missOf(point, box));
  }

  function touchCost(point: Point, hit: KeyBox) {
    const spread = scatter.deviation();
    function surprise(box: KeyBox) {
      const { x, y } = missOf(point, box);
      return ((x / spread.x) ** 2 + (y / spread.y) ** 2) / 2;
    }
    const least = surprise(hit);
    // Even a steady hand sometimes goes straight to the wrong key.
    return (meant: KeyBox) => clamp(surprise(meant) - least, 0, neighbourCost(hit, meant));
  }

  return {
    /** Oldest first. */
    typedLetters: (): readonly TypedLetter[] => presses,
    scatter,

    /** `at` is where the key was touched, in shares of its width and height. */
    press(key: Key, rows: readonly Key[][], lang: LanguageTag, at?: Point) {
      if (layer?.rows !== rows) layer = { rows, boxes: boxesOf(rows, lang) };
      const { boxes } = layer;
      const hit = boxes.find(({ id }) => id === key.id);
      if (!hit?.letter) return;
      if (takenBack) observe(takenBack, hit.letter);
      takenBack = undefined;
      const point = at && { x: hit.left + at.x * hit.width, y: hit.row + at.y };
      const missCosts = missCostsFrom(
        boxes,
        point ? touchCost(point, hit) : (meant) => scanCost(hit, meant, lang),
      );
      presses = [...presses.slice(-PRESSES_KEPT), { letter: hit.letter, missCosts, boxes, point }];
    },

    backspace() {
      takenBack = presses.at(-1);
      presses = presses.slice(0, -1);
    },

    /** The latest presses, which typed `typed`, were meant as the start of `meant`. */
    accept(typed: string, meant: string, lang: LanguageTag) {
      const letters = fold(meant, lang);
      const start = presses.length - fold(typed, lang).length;
      presses.forEach((press, index) => press.letter !== ' ' && observe(press, letters[index - start]));
    },

    /** The text before the caret no longer comes from these presses. */
    reset() {
      presses = [];
      takenBack = undefined;
    },
  };
}
