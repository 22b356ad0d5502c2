import escapeHtml from 'escape-html';

import { cellsOf, type Cell, type Section } from '@/services/phrases';
import type { LanguageTag } from '@/types/enums';
import type { Phrase } from '@/types/records';

import { fitted, ROOM } from './page';

/** One page of a category. */
export interface Sheet {
  section: Section;
  columns: number;
  rows: number;
  cells: readonly Cell[];
}

/** Columns and rows. Tiles that flow take the first that holds them all, or else the last that leaves their words legible. */
// prettier-ignore
const GRIDS = [[3, 2], [4, 2], [4, 3], [5, 4]];
const MOST_FIXED_ROWS = 8;

/** About how many letters of legible text a page of pictured tiles holds. */
const LETTERS_ON_A_PAGE = 2000;

function gridOf({ category, phrases }: Section, count: number) {
  const fixedColumns = category?.columns;
  if (!fixedColumns) {
    const longest = phrases.reduce(
      (most, { label, text }) => Math.max(most, text.length + (label?.length ?? 0)),
      0,
    );
    const legible = GRIDS.filter(([columns, rows]) => columns * rows * longest <= LETTERS_ON_A_PAGE);
    return legible.find(([columns, rows]) => columns * rows >= count) ?? legible.at(-1) ?? GRIDS[0];
  }
  const allRows = count / fixedColumns;
  const evenRows = Math.ceil(allRows / Math.ceil(allRows / MOST_FIXED_ROWS));
  return [fixedColumns, Math.max(evenRows, Math.ceil(fixedColumns / 3))];
}

export function sheetsOf(section: Section): Sheet[] {
  const cells = cellsOf(section);
  if (cells.length === 0) return [];
  const [columns, rows] = gridOf(section, cells.length);
  const perPage = columns * rows;
  return Array.from({ length: Math.ceil(cells.length / perPage) }, (_, page) => ({
    ...{ section, columns, rows },
    cells: cells.slice(page * perPage, (page + 1) * perPage),
  }));
}

export interface TileLook {
  caption: string;
  fill: string;
  ink: string;
  picture?: string;
  /** Where to turn for the category that the tile opens. */
  reference?: { text: string; lang: LanguageTag };
}

export function drawSheet({ columns, rows, cells }: Sheet, lookOf: (phrase: Phrase) => TileLook): string {
  const width = ROOM.width / columns - 22;
  const height = ROOM.height / rows - 20;

  function drawTile(phrase: Phrase) {
    const { caption, fill, ink, picture, reference } = lookOf(phrase);
    const lines = [
      { text: caption, lang: phrase.lang, weight: 2, largest: picture ? 28 : 40 },
      // Paper cannot speak, so a partner has to read what a short label stands for.
      ...(phrase.text && phrase.text !== caption ? [{ ...phrase, weight: 2, largest: 15 }] : []),
      ...(reference ? [{ ...reference, weight: 1.2, largest: 14 }] : []),
    ];
    const brief = lines.length === 1 && caption.length <= 12;
    const share = picture ? (brief ? 0.36 : 0.55) : 1;
    const unit = (height * share) / lines.reduce((sum, { weight }) => sum + weight, 0);
    const words = lines.map(({ text, lang, weight, largest }) =>
      fitted(text, lang, { width, height: unit * weight, largest }),
    );
    const image = picture ? `<img alt="" src="${escapeHtml(picture)}">` : '';
    return `<div class="tile" style="${escapeHtml(`background:${fill};color:${ink}`)}">${image}${words.join('')}</div>`;
  }

  const tiles = cells.map((cell) => (cell.kind === 'gap' ? '<div></div>' : drawTile(cell)));
  return `<div class="tiles" style="grid-template:repeat(${rows},minmax(0,1fr))/repeat(${columns},minmax(0,1fr))">${tiles.join('')}</div>`;
}
