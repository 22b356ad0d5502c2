import { ROW_WORDS, type Offer, type OfferRow } from '@/services/talk';
import { fittedSize, space, widthInEms } from '@/theme';

/** Four to a phone, so that each is about as easy to hit as a chip. */
const NARROWEST_CELL = 76;
/** Room for the mark between two words. */
const BESIDE_WORD = space.xl;
/** The rest of a long sentence takes two lines, a little smaller, which need about this share of one. */
const ON_TWO_LINES = 0.5;

interface Room {
  width: number;
  height: number;
  largest: number;
  leading: number;
}

export interface RowCell {
  offer: Offer;
  /** What it adds to the cell before it. */
  text: string;
  width: number;
  size: number;
}

/** As many words as fit. The last cell of a saved sentence holds all the rest, so the whole is one selection. */
export function rowCells({ offers, saved }: OfferRow, room: Room): RowCell[] {
  function cellsOf(count: number) {
    const shown = offers
      .slice(0, count)
      .map((offer, at) => (saved && at === count - 1 ? offers.at(-1)! : offer));
    return shown.map((offer, at) => {
      const text = offer.face.slice(at > 0 ? shown[at - 1].face.length : 0).trim();
      const wide = widthInEms(text) * room.largest * (/\s\S+\s/.test(text) ? ON_TWO_LINES : 1);
      return { offer, text, needs: Math.max(NARROWEST_CELL, wide + BESIDE_WORD) };
    });
  }
  const needed = (cells: { needs: number }[]) => cells.reduce((sum, { needs }) => sum + needs, 0);

  let cells = cellsOf(Math.min(offers.length, ROW_WORDS));
  while (cells.length > 1 && needed(cells) > room.width) cells = cellsOf(cells.length - 1);
  // Equal cells stay where they were from one key to the next.
  const equal = cells.every(({ needs }) => needs <= room.width / cells.length);
  return cells.map(({ offer, text, needs }) => {
    const width = equal ? room.width / cells.length : needs + (room.width - needed(cells)) / cells.length;
    return {
      offer,
      text,
      width,
      size: fittedSize(text, { ...room, width: width - space.lg, maxLines: Infinity }),
    };
  });
}
