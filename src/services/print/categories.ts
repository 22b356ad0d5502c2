import escapeHtml from 'escape-html';

import { graphemes } from '@/lib/text';
import { cellsOf, type Cell, type Section } from '@/services/phrases';
import type { LanguageTag } from '@/types/enums';
import type { Phrase } from '@/types/records';

import { fitted, leastHeight, ROOM } from './page';

interface Grid {
  columns: number;
  rows: number;
}

/** One page of a category. */
export interface Sheet extends Grid {
  section: Section;
  cells: readonly Cell[];
  /** The phrases that are too long for their places here. A later sheet has them whole. */
  shortened: ReadonlySet<Phrase>;
}

/** Tiles that flow take the first that holds them all, or else the last that leaves their words legible. */
// prettier-ignore
const GRIDS = [[3, 2], [4, 2], [4, 3], [5, 4]].map(([columns, rows]) => ({ columns, rows }));
/** It holds the longest label and text that a phrase can have. */
const ROOMIEST = { columns: 2, rows: 1 };
const MOST_FIXED_ROWS = 8;

/** About how many letters of legible text a page of pictured tiles holds. */
const LETTERS_ON_A_PAGE = 2000;

/** How much of a pictured tile's height its words take. */
const SHARES = { brief: 0.36, usual: 0.55, most: 0.72 };
/** Pages are counted before they have numbers, so this keeps room for "Turn to page 12" in any language. */
const ANY_REFERENCE = 'nnnn nn nnnn 00';

const roomOf = ({ columns, rows }: Grid) => ({
  width: ROOM.width / columns - 22,
  height: ROOM.height / rows - 20,
});
const sumOf = (numbers: readonly number[]) => numbers.reduce((sum, number) => sum + number, 0);

function fits(phrase: Phrase, grid: Grid) {
  const { label, text, lang, imageKey, symbol, opensCategoryId } = phrase;
  const { width, height } = roomOf(grid);
  const lines = [...new Set([label, text, opensCategoryId && ANY_REFERENCE])];
  const needed = sumOf(lines.map((line) => (line ? leastHeight(line, lang, width) : 0)));
  return needed <= height * ((imageKey ?? symbol) ? SHARES.most : 1);
}

function flowingGrid(phrases: readonly Phrase[]): Grid {
  const longest = phrases.reduce(
    (most, { label, text }) => Math.max(most, text.length + (label?.length ?? 0)),
    0,
  );
  const isLegible = (grid: Grid) =>
    (grid === GRIDS[0] || grid.columns * grid.rows * longest <= LETTERS_ON_A_PAGE) &&
    phrases.every((phrase) => fits(phrase, grid));
  const holding = GRIDS.findIndex(({ columns, rows }) => columns * rows >= phrases.length);
  return (holding < 0 ? GRIDS : GRIDS.slice(0, holding + 1)).findLast(isLegible) ?? ROOMIEST;
}

function fixedGrid(columns: number, count: number): Grid {
  const allRows = count / columns;
  const evenRows = Math.ceil(allRows / Math.ceil(allRows / MOST_FIXED_ROWS));
  return { columns, rows: Math.max(evenRows, Math.ceil(columns / 3)) };
}

export function sheetsOf(section: Section): Sheet[] {
  function paged(cells: readonly Cell[], grid: Grid, shortened = new Set<Phrase>()) {
    const perPage = grid.columns * grid.rows;
    return Array.from({ length: Math.ceil(cells.length / perPage) }, (_, page) => ({
      ...{ ...grid, section, shortened },
      cells: cells.slice(page * perPage, (page + 1) * perPage),
    }));
  }
  const cells = cellsOf(section);
  if (cells.length === 0) return [];
  if (!section.category?.columns) return paged(cells, flowingGrid(section.phrases));
  const grid = fixedGrid(section.category.columns, cells.length);
  const long = section.phrases.filter((phrase) => !fits(phrase, grid));
  return [...paged(cells, grid, new Set(long)), ...paged(long, flowingGrid(long))];
}

export interface TileLook {
  caption: string;
  fill: string;
  ink: string;
  picture?: string;
  /** Where to turn for the rest of its words, or else for the category that it opens. */
  reference?: { text: string; lang: LanguageTag };
}

/** As much of the text as the box holds, and never less than its first letter. */
function startOf(text: string, lang: LanguageTag, { width, height }: ReturnType<typeof roomOf>) {
  if (leastHeight(text, lang, width) <= height) return text;
  const [first, ...others] = graphemes(text);
  let start = first;
  for (const letter of others) {
    if (leastHeight(`${start}${letter}…`, lang, width) > height) break;
    start += letter;
  }
  return `${start.trimEnd()}…`;
}

export function drawSheet(sheet: Sheet, lookOf: (phrase: Phrase) => TileLook): string {
  const { columns, rows, cells, shortened } = sheet;
  const { width, height } = roomOf(sheet);

  function drawTile(phrase: Phrase) {
    const { caption, fill, ink, picture, reference } = lookOf(phrase);
    const isWhole = !shortened.has(phrase);
    const left = height * (picture ? SHARES.most : 1) - leastHeight(ANY_REFERENCE, 'en', width);
    const shown = isWhole ? caption : startOf(caption, phrase.lang, { width, height: left });
    const lines = [
      { text: shown, lang: phrase.lang, weight: 2, largest: picture ? 28 : 40 },
      // Paper cannot speak, so a partner has to read what a short label stands for.
      ...(isWhole && phrase.text && phrase.text !== caption ? [{ ...phrase, weight: 2, largest: 15 }] : []),
      ...(reference ? [{ ...reference, weight: 1.2, largest: 14 }] : []),
    ];
    const brief = lines.length === 1 && caption.length <= 12;
    const share = picture ? (brief ? SHARES.brief : SHARES.usual) : 1;
    const least = lines.map(({ text, lang }) => leastHeight(text, lang, width));
    const spare = Math.max(0, height * share - sumOf(least)) / sumOf(lines.map(({ weight }) => weight));
    const words = lines.map(({ text, lang, weight, largest }, at) =>
      fitted(text, lang, { width, height: least[at] + spare * weight, largest }),
    );
    const image = picture ? `<img alt="" src="${escapeHtml(picture)}">` : '';
    return `<div class="tile" style="${escapeHtml(`background:${fill};color:${ink}`)}">${image}${words.join('')}</div>`;
  }

  const tiles = cells.map((cell) => (cell.kind === 'gap' ? '<div></div>' : drawTile(cell)));
  return `<div class="tiles" style="grid-template:repeat(${rows},minmax(0,1fr))/repeat(${columns},minmax(0,1fr))">${tiles.join('')}</div>`;
}
