import type { Box } from '@/components/ui/layout/useBox';
import { clamp } from '@/lib/clamp';
import { graphemes } from '@/lib/text';
import { fittedSize, legibleSize, type FitBox } from '@/theme/fitting';
import { size, space } from '@/theme/tokens';
import type { TileSize } from '@/types/enums';

const TILE_WIDTHS: Record<TileSize | 'symbol', number> = { symbol: 96, small: 108, medium: 170, large: 250 };
const TILE_SHAPE = 0.95;
/** A tablet stands further from the eye and the hand, so its tiles are larger. */
const TABLET = { pageWidth: 700, growth: 1.3 };

/** Tiles grow with the text, though less, since their words can wrap. */
export const idealWidthOf = (name: keyof typeof TILE_WIDTHS, fontScale: number) =>
  TILE_WIDTHS[name] * (1 + Math.max(0, fontScale - 1) * 0.3);

/** Each tile has half a gap round it. */
function divide(page: Box, columns: number, rows: number, gap: number) {
  const rowHeight = Math.floor(page.height / rows);
  return {
    columns,
    rows,
    rowHeight,
    gap,
    tile: { width: page.width / columns - gap, height: rowHeight - gap },
  };
}

type Grid = ReturnType<typeof divide>;

/** The whole rows and columns that fill a page with tiles of about the ideal width. */
export function gridIn(page: Box, phoneWidth: number, gap: number): Grid {
  const idealWidth = phoneWidth * (page.width > TABLET.pageWidth ? TABLET.growth : 1);
  const columns = Math.max(1, Math.round(page.width / (idealWidth + gap)));
  const width = page.width / columns - gap;
  const rows = Math.max(1, Math.round(page.height / (Math.min(width, idealWidth) * TILE_SHAPE + gap)));
  return divide(page, columns, rows, gap);
}

/** A tile's height for each point of its width. */
const TALLEST_SHAPE = 1.6;

/** As `gridIn`, but rows that would leave part of a tablet empty take that room. No tile changes its row or column. */
export function grownGridIn(page: Box, phoneWidth: number, count: number, gap: number): Grid {
  const usual = gridIn(page, phoneWidth, gap);
  if (page.width <= TABLET.pageWidth) return usual;
  const fewest = Math.max(1, Math.round(page.height / (usual.tile.width * TALLEST_SHAPE)));
  const rows = Math.min(usual.rows, Math.max(fewest, Math.ceil(count / usual.columns)));
  return divide(page, usual.columns, rows, gap);
}

/** Where rows need several pages anyway, they are about this high. */
const PAGED_ROW = 112;
/** A low window has lower rows rather than fewer than this, or each word would be a page turn away. */
const FEWEST_PAGED_ROWS = 3;

/** Narrow tiles take room from the gaps between them, which their words need more. */
function closeUp(grid: Grid): Grid {
  const { columns, rowHeight } = grid;
  const width = columns * (grid.tile.width + grid.gap) - grid.gap;
  const gap = clamp(Math.floor((width - columns * size.row) / Math.max(1, columns - 1)), space.xs, grid.gap);
  return { ...grid, gap, tile: { width: (width + gap) / columns - gap, height: rowHeight - gap } };
}

/** The size of each of the fewest, and most even, parts of at most `most`. */
const evenPart = (total: number, most: number) =>
  Math.ceil(total / Math.ceil(total / Math.max(1, Math.floor(most))));

/** Fixed columns show whole if they can. Sooner than be too small to hit, they are cut into pages. */
export function fixedGridIn(page: Box, allColumns: number, count: number, gap: number): Grid {
  const least = size.target + gap;
  const columns = evenPart(allColumns, page.width / least);
  const allRows = Math.max(1, Math.ceil(count / allColumns));
  const across = page.width / columns;
  const most = page.height / least;
  const paged = Math.max(FEWEST_PAGED_ROWS, page.height / Math.min(across, PAGED_ROW));
  const needed = allRows <= most ? allRows : evenPart(allRows, Math.min(most, paged));
  const fewest = Math.floor(page.height / (across * TALLEST_SHAPE));
  return closeUp(divide(page, columns, Math.max(needed, fewest), gap));
}

/** Pages run across rows of `allColumns` items, and then down. Rows are numbered on from page to page. */
export function pagingOf({ columns, rows }: Grid, count: number, allColumns: number) {
  const across = Math.ceil(allColumns / columns);
  return {
    pages: Math.max(1, Math.ceil(count / (allColumns * rows)) * across),
    pageOf: (index: number) =>
      Math.floor(index / (allColumns * rows)) * across + Math.floor((index % allColumns) / columns),
    /** The indices at which a row's items start and end. */
    spanOf(row: number): [number, number] {
      const page = Math.floor(row / rows);
      const rowStart = (Math.floor(page / across) * rows + (row % rows)) * allColumns;
      const column = (page % across) * columns;
      return [rowStart + column, rowStart + Math.min(allColumns, column + columns)];
    },
  };
}

const SMALLEST_LEGIBLE = 11;
/** No tile shows more at a legible size. */
const MOST_LETTERS = 320;
/** Longer than a word, so it is a script that is written without spaces. */
const LONGEST_WORD = 32;

/** Fits the text to a tile. Sooner than be tiny, a long text shows its opening words and a long word breaks. */
export function fitCaption(text: string, box: Omit<FitBox, 'maxLines'>) {
  const whole = text.replace(/\s+/g, ' ');
  const room = { ...box, maxLines: Infinity };
  const sizeOf = (shown: string) => fittedSize(shown, room);
  let caption = { text: whole, size: sizeOf(whole) };
  let letters = caption.size < SMALLEST_LEGIBLE ? graphemes(whole).slice(0, MOST_LETTERS) : [];
  while (caption.size < SMALLEST_LEGIBLE && letters.length > LONGEST_WORD) {
    const cut = Math.floor(letters.length * 0.8);
    const space = letters.lastIndexOf(' ', cut);
    letters = letters.slice(0, space > Math.max(0, cut - LONGEST_WORD) ? space : cut);
    const shown = `${letters.join('')}…`;
    caption = { text: shown, size: sizeOf(shown) };
  }
  return caption.size < size.legible ? { ...caption, size: legibleSize(caption.text, room) } : caption;
}
