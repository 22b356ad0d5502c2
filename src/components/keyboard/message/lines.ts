import { graphemes } from '@/lib/text';
import { widthInEms } from '@/theme/fitting';
import type { Direction } from '@/types/enums';

interface Line {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

const lengthOf = (lines: readonly Line[]) => lines.reduce((sum, { text }) => sum + text.length, 0);

/** The index of the line that holds a position. */
export function lineOf(lines: readonly Line[], position: number): number {
  let end = 0;
  const index = lines.findIndex(({ text }) => (end += text.length) > position);
  return index < 0 ? Math.max(0, lines.length - 1) : index;
}

/** The position nearest to a point, judged within its line by the usual widths of the letters. */
export function positionIn(
  lines: readonly Line[],
  point: { x: number; y: number },
  direction: Direction,
): number {
  const index = lines.findIndex(({ y, height }) => point.y < y + height);
  if (index < 0) return lengthOf(lines);
  const { text, x, width } = lines[index];
  const letters = text.replace(/\n$/, '');
  const fromLeft = (point.x - x) / width;
  let rest = (direction === 'rtl' ? 1 - fromLeft : fromLeft) * widthInEms(letters);
  let position = lengthOf(lines.slice(0, index));
  for (const letter of graphemes(letters)) {
    if (rest < widthInEms(letter) / 2) break;
    rest -= widthInEms(letter);
    position += letter.length;
  }
  return position;
}
