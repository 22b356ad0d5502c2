import Papa from 'papaparse';

import { isRecording } from '../paths';
import { LIMITS, refuse } from '../refusal';
import { tidyText } from '../text';
import { columnsOf, likelyTextColumn, type Columns, type Row } from './columns';

const DELIMITERS = [',', ';', '\t'];

/** The header is among this many rows, which passes over titles and Excel's `sep=` line. */
const TOP_ROWS = 10;
const TOP_CHARACTERS = 100_000;

/** A spreadsheet can save every one of its 1,048,576 rows, however empty. */
const MAX_LINES = 1_100_000;

interface Line {
  cells: string[];
  badQuotes: boolean;
}

interface Layout {
  delimiter: string;
  columns: Columns;
  /** The first line of data. */
  start: number;
  /** The header's cells, or else the first line's. */
  pattern: string[];
  guessed: boolean;
}

/** The first `count` lines that are not blank. */
function linesOf(text: string, delimiter: string, count: number): Line[] {
  const lines: Line[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      if (cells.some((cell) => cell.trim() !== '')) lines.push({ cells, badQuotes: errors.length > 0 });
      if (lines.length === count) parser.abort();
    },
  });
  return lines;
}

function headedLayout(top: readonly Line[], delimiter: string): Layout | null {
  for (const [at, { cells }] of top.entries()) {
    const named = columnsOf(cells);
    const columns = { ...named, text: likelyTextColumn(cells) };
    if (columns.file >= 0 && (columns.text >= 0 || columns.label >= 0)) {
      return { delimiter, columns, start: at + 1, pattern: cells, guessed: columns.text !== named.text };
    }
  }
  return null;
}

/**
 * With no header, or one in another language, three layouts leave no doubt: a column headed as text,
 * one column of words beside the file names, and label, text, file in that order.
 */
function bareLayout(top: readonly Line[], delimiter: string): Layout | null {
  const namesRecording = (cell: string) => isRecording(cell.trim());
  const start = top.findIndex(({ cells }) => cells.some(namesRecording));
  // A header with a file column and no text column says that the other columns are something else.
  if (start < 0 || top.slice(0, start).some(({ cells }) => columnsOf(cells).file >= 0)) return null;

  const { cells } = top[start];
  const file = cells.findIndex(namesRecording);
  const hasWords = (at: number) => top.slice(start).some((line) => /\p{L}{2}/u.test(line.cells[at] ?? ''));
  const others = cells.map((_, at) => at).filter((at) => at !== file && hasWords(at));
  const headed = likelyTextColumn(top[start - 1]?.cells ?? []);
  // "Etikett;Text;Fil" keeps its labels.
  const inUsualOrder = headed === 1 && file === 2 && others.length === 2;
  const worded = others.includes(headed) && !inUsualOrder ? [headed] : others;
  const clear = worded.length === 1 || (worded.length === 2 && worded[1] < file);
  if (!clear || /[;\t]/.test(cells[file])) return null;
  const columns = { file, text: worded.at(-1) ?? -1, label: worded.at(-2) ?? -1 };
  return { delimiter, columns, start, pattern: cells, guessed: true };
}

/** In a list typed with a space after every comma, that space would hide the start of a quoted cell. */
function closeUpQuotes(text: string, { pattern, delimiter }: Layout): string {
  if (!pattern.slice(1).every((cell) => cell.startsWith(' '))) return text;
  return text.replace(new RegExp(`(^|${delimiter}) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}

function rowOf({ cells }: Line, { columns, pattern, delimiter }: Layout): Row {
  const cell = (at: number) => tidyText(cells[at] ?? '');
  // Someone typing the list by hand does not quote the commas in a last column of text.
  const rest = cells.slice(columns.text, cells.findLastIndex((each) => each.trim() !== '') + 1);
  const text = columns.text === pattern.length - 1 ? tidyText(rest.join(delimiter)) : cell(columns.text);
  return { file: cell(columns.file), text, label: cell(columns.label) };
}

/** Null if the text is not a table of recordings. */
export function tableRows(written: string, file: string): { rows: Row[]; guessed: boolean } | null {
  const text = written.replace(/\r\n?/g, '\n');
  const tops = DELIMITERS.map((delimiter) => ({
    delimiter,
    top: linesOf(text.slice(0, TOP_CHARACTERS), delimiter, TOP_ROWS),
  }));
  const layout = [headedLayout, bareLayout]
    .flatMap((find) => tops.map(({ top, delimiter }) => find(top, delimiter)))
    .find((found) => found !== null);
  if (!layout) return null;
  if (text.split('\n', MAX_LINES).length === MAX_LINES) refuse('too_large');

  const lines = linesOf(
    closeUpQuotes(text, layout),
    layout.delimiter,
    layout.start + LIMITS.phrases + 1,
  ).slice(layout.start);
  // A quotation mark that is not closed swallows the rows after it.
  const broken = lines.findIndex(({ badQuotes }) => badQuotes);
  if (broken >= 0) refuse('damaged', { file, row: broken + 1 });
  return { rows: lines.map((line) => rowOf(line, layout)), guessed: layout.guessed };
}
