import { clamp } from '@/lib/clamp';
import { space } from '@/theme/tokens';

/** Letters on keys wider than this grow with them, by up to half. */
const ROOMY_KEY = 64;
const MOST_GROWTH = 1.5;
/** The widest letter sets the size for all, so that a row reads evenly. */
const LETTER_SHARE = 0.92;
/** A letter's own height, in ems. The empty part of its line may overhang the key. */
export const LETTER_HEIGHT = 1.2;
/** Keys wider than a sixth of the pad hold several letters. */
const FEWEST_COLUMNS = 6;
const FRAME = space.sm;

const letterWidth = (padWidth: number, columns: number) => padWidth / Math.max(FEWEST_COLUMNS, columns);

/** A key any taller than this could show no larger a letter. */
export const ampleKeyHeight = (padWidth: number, columns: number) =>
  Math.ceil(letterWidth(padWidth, columns) * LETTER_SHARE * LETTER_HEIGHT) + FRAME;

interface Pad {
  width: number;
  columns: number;
  keyHeight: number;
  gap: number;
}

export function letterSize(fontSize: number, { width, columns, keyHeight, gap }: Pad): number {
  const side = letterWidth(width, columns);
  const wanted = fontSize * clamp(side / ROOMY_KEY, 1, MOST_GROWTH);
  const byHeight = (keyHeight - Math.max(FRAME, gap)) / LETTER_HEIGHT;
  return Math.floor(Math.min(wanted, (side - gap) * LETTER_SHARE, byHeight));
}
