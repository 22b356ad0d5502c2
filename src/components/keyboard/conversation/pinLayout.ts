import { clamp } from '@/lib/clamp';
import { longestWordInEms, widthInEms } from '@/theme/fitting';
import { size, space } from '@/theme/tokens';

/** A pinned phrase is given the room for two lines of this size. */
const READABLE = 14;
const WIDEST = size.target * 2.5;
/** Yes and No share a line of the column. */
const SHORT_EMS = 3.5;

export function pinWidth(text: string) {
  const ems = Math.max(longestWordInEms(text), widthInEms(text) * 0.6);
  return clamp(Math.ceil(ems * READABLE) + space.md, size.target, WIDEST);
}

/** How many of these lengths fit in the room. If not all of them do, a place is left for More. */
export function countFitting(lengths: readonly number[], room: number, gap: number): number {
  let end = -gap;
  const ends = lengths.map((length) => (end += gap + length));
  return end <= room ? lengths.length : ends.filter((it) => it <= room - gap - size.target).length;
}

/** The lines of a tablet's column. Two short phrases that follow each other share one. */
export function inLines<Item extends { label: string }>(pins: readonly Item[]): Item[][] {
  const isShort = ({ label }: Item) => widthInEms(label) <= SHORT_EMS;
  const lines: Item[][] = [];
  for (const pin of pins) {
    const last = lines.at(-1);
    if (last?.length === 1 && isShort(last[0]) && isShort(pin)) last.push(pin);
    else lines.push([pin]);
  }
  return lines;
}
