import { clamp } from '@/lib/clamp';
import { PHONE_CHIPS, TABLET_CHIPS } from '@/services/talk';
import { legibleSize } from '@/theme/fitting';
import { size, space } from '@/theme/tokens';

export interface ChipNeeds {
  /** The user's choice, or null for what suits the device. */
  count: number | null;
  tablet: boolean;
  /** As in Tamil, whose words are about twice as wide as English ones. */
  wideWords: boolean;
  /** Each word has its symbol above it. */
  symbols?: boolean;
  fontSize: number;
  leading: number;
}

export interface ChipGrid extends Pick<ChipNeeds, 'fontSize' | 'leading' | 'symbols'> {
  count: number;
  columns: number;
  /** Of one cell. */
  width: number;
  height: number;
}

const LEAST_WIDTH = { usual: 72, wideWords: 100 };
/** A chip that holds fewer ems than this gains by a second row. */
const LEAST_EMS = 3.2;
/** A cell this high for its width shows a short word as large as it ever was in one row. */
const LEAST_ASPECT = 0.6;
/** Words on chips wider than this grow with them, by up to a third. Han characters always need it. */
const ROOMY_CHIP = 130;
const MOST_GROWTH = 4 / 3;

export const heightOf = ({ count, columns, height }: ChipGrid) => Math.ceil(count / columns) * height;

/**
 * How chips stand in a width, whatever the font size. A scan gets six, which saves it the most steps, and at
 * most four on the line that Speak ends. A window too `low` for two rows gets no more than one row holds.
 */
export function chipGridOf(
  needs: ChipNeeds,
  width: number,
  { scanning = false, low = false } = {},
): ChipGrid {
  const { tablet, wideWords, fontSize, leading, symbols } = needs;
  const inOneRow = Math.floor(width / (wideWords ? LEAST_WIDTH.wideWords : LEAST_WIDTH.usual));
  const usual = tablet || scanning ? TABLET_CHIPS : PHONE_CHIPS;
  const count = needs.count ?? (low ? clamp(inOneRow, 3, PHONE_CHIPS) : usual);
  const twoRows = count > 3 && (count > inOneRow || (scanning && count > PHONE_CHIPS));
  const columns = twoRows ? Math.ceil(count / 2) : count;
  const height =
    size.target +
    (twoRows || (low && !scanning) ? 0 : space.sm) +
    (tablet ? space.sm : 0) +
    (symbols && !low ? space.md : 0);
  return { count, columns, width: width / columns, height, fontSize, leading, symbols };
}

/** Takes the `freed` height, and up to `spare` more for large text: first a second row, then taller chips. */
export function enlarged(grid: ChipGrid, spare: number, freed = 0): ChipGrid {
  const { count, width, fontSize, leading } = grid;
  const room = heightOf(grid) + freed + spare;
  const lowest = grid.height + freed / Math.ceil(count / grid.columns);
  const cramped = count > 3 && grid.columns === count && width < fontSize * LEAST_EMS;
  const splits = cramped && room / 2 >= Math.max(size.target, width * LEAST_ASPECT);
  const columns = splits ? Math.ceil(count / 2) : grid.columns;
  const tallest = Math.floor(room / Math.ceil(count / columns));
  const height = Math.min(tallest, Math.max(lowest, Math.ceil(fontSize * leading) + space.xl));
  return { ...grid, columns, height, width: (width * grid.columns) / columns };
}

type Cell = Omit<ChipGrid, 'count' | 'columns'>;

export const chipTextSize = (word: string, { width, height, fontSize, leading }: Cell, han = false) =>
  legibleSize(word, {
    width: width - space.sm,
    height: height - space.xs,
    largest: fontSize * (han ? MOST_GROWTH : clamp(width / ROOMY_CHIP, 1, MOST_GROWTH)),
    leading,
    maxLines: Infinity,
  });
