import type { Box } from '@/components/ui/layout/useBox';
import { graphemes } from '@/lib/text';
import { fittedSize, type FitBox } from '@/theme/fitting';
import type { TileSize } from '@/types/enums';

const TILE_WIDTHS: Record<TileSize | 'symbol', number> = { symbol: 72, small: 108, medium: 170, large: 250 };
const TILE_SHAPE = 0.95;
/** A tablet stands further from the eye and the hand, so its tiles are larger. */
const TABLET = { pageWidth: 700, growth: 1.3 };

/** Tiles grow with the text, though less, since their words can wrap. */
export const idealWidthOf = (size: keyof typeof TILE_WIDTHS, fontScale: number) =>
  TILE_WIDTHS[size] * (1 + Math.max(0, fontScale - 1) * 0.3);

/** The whole rows and columns that fill a page with tiles of about the ideal width. Each has half a gap round it. */
export function gridIn(page: Box, phoneWidth: number, gap: number) {
  const idealWidth = phoneWidth * (page.width > TABLET.pageWidth ? TABLET.growth : 1);
  const columns = Math.max(1, Math.round(page.width / (idealWidth + gap)));
  const width = page.width / columns - gap;
  const rows = Math.max(1, Math.round(page.height / (Math.min(width, idealWidth) * TILE_SHAPE + gap)));
  const rowHeight = Math.floor(page.height / rows);
  return { columns, rows, rowHeight, tile: { width, height: rowHeight - gap } };
}

const SMALLEST_LEGIBLE = 11;
/** No tile shows more at a legible size. */
const MOST_LETTERS = 320;
/** Longer than a word, so it is a script that is written without spaces. */
const LONGEST_WORD = 32;

/** Fits the text to a tile. One too long to be legible there shows its opening words. */
export function fitCaption(text: string, box: Omit<FitBox, 'maxLines'>) {
  const whole = text.replace(/\s+/g, ' ');
  const sizeOf = (shown: string) => fittedSize(shown, { ...box, maxLines: Infinity });
  let caption = { text: whole, size: sizeOf(whole) };
  let letters = caption.size < SMALLEST_LEGIBLE ? graphemes(whole).slice(0, MOST_LETTERS) : [];
  while (caption.size < SMALLEST_LEGIBLE && letters.length > LONGEST_WORD) {
    const cut = Math.floor(letters.length * 0.8);
    const space = letters.lastIndexOf(' ', cut);
    letters = letters.slice(0, space > Math.max(0, cut - LONGEST_WORD) ? space : cut);
    const shown = `${letters.join('')}…`;
    caption = { text: shown, size: sizeOf(shown) };
  }
  return caption;
}
