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

const SMALLEST = 14;
/** The text goes no smaller than this for the sake of a long word or a second line. */
const COMFORTABLE = 18;
const LEAST_LINE_GAP = 14;
const SHARE_FOR_TWO_LINES = 2 / 3;

interface Paper {
  leading: number;
  /** The size at which a long word fills a line. */
  oneWord: number;
  /** The height for the lines. */
  room: number;
}

/** Sets a message as near to a size as its paper allows. What fits never depends on the size that is asked for. */
export function fitLines(asked: number, { leading, oneWord, room }: Paper) {
  const largestIn = (height: number) => Math.min(height - LEAST_LINE_GAP, height / leading);
  const wanted = Math.min(Math.max(COMFORTABLE, oneWord), asked);
  // One whole line always shows, and large text gives up a little of its size for a second.
  const lines = largestIn(room / 2) >= Math.max(COMFORTABLE, wanted * SHARE_FOR_TWO_LINES) ? 2 : 1;
  const fontSize = Math.max(SMALLEST, Math.floor(Math.min(wanted, largestIn(room / lines))));
  return { fontSize, lineHeight: Math.floor(Math.max(fontSize + LEAST_LINE_GAP, fontSize * leading)) };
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
