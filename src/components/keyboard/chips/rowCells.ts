import { ROW_WORDS, type Offer, type OfferRow } from '@/services/talk';
import { fittedSize, widthInEms } from '@/theme/fitting';
import { space } from '@/theme/tokens';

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
  /** It takes the place of a word that has been ended. */
  corrects?: boolean;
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
      const wraps = /\s\S+\s/.test(text);
      const wide = widthInEms(text) * room.largest * (wraps ? ON_TWO_LINES : 1);
      return { offer, text, wraps, needs: Math.max(NARROWEST_CELL, wide + BESIDE_WORD) };
    });
  }
  const needed = (cells: { needs: number }[]) => cells.reduce((sum, { needs }) => sum + needs, 0);

  let cells = cellsOf(Math.min(offers.length, ROW_WORDS));
  while (cells.length > 1 && needed(cells) > room.width) cells = cellsOf(cells.length - 1);
  // Equal cells stay where they were from one key to the next.
  const equal = cells.every(({ needs }) => needs <= room.width / cells.length);
  const spare = room.width - needed(cells);
  const rest = cells.find(({ wraps }) => wraps);
  function widthOf(cell: (typeof cells)[number]) {
    // The rest of a sentence has the smallest letters, so any spare room is its own.
    if (rest) return cell.needs + (cell === rest ? spare : 0);
    return equal ? room.width / cells.length : cell.needs + spare / cells.length;
  }
  return cells.map((cell, place) => {
    const { offer, text } = cell;
    const width = widthOf(cell);
    return {
      offer,
      text,
      width,
      corrects: place === 0 && !saved && offer.corrects,
      size: fittedSize(text, { ...room, width: width - space.lg, maxLines: Infinity }),
    };
  });
}
