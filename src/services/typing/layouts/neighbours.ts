import type { Layout } from './types';

/** Keys that meet only at a corner count too, in spite of rounding. */
const TOUCHING = 0.001;

/** For each letter of the first layer, the letters on the keys that touch its own. */
export function keyNeighbours(layout: Layout): Map<string, string[]> {
  const boxes = layout.letters.flatMap((keys, row) => {
    const total = keys.reduce((sum, key) => sum + key.width, 0);
    let edge = 0;
    return keys.flatMap(({ id, kind, width }) => {
      const start = edge;
      edge += width / total;
      return kind === 'letter' ? { letter: id, row, start, end: edge + TOUCHING } : [];
    });
  });

  return new Map(
    boxes.map((box) => {
      const around = boxes.filter(
        (other) =>
          other !== box &&
          Math.abs(other.row - box.row) <= 1 &&
          other.start < box.end &&
          box.start < other.end,
      );
      return [box.letter, around.map((other) => other.letter)];
    }),
  );
}
