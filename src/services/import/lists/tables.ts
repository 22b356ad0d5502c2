import Papa from 'papaparse';

import { listLines } from '@/lib/text/listLines';

import { sizeOf } from '../package';
import { isPlainText, isRecording, isWorkbook } from '../paths';
import { LIMITS, refuse } from '../refusal';
import { decodeText } from '../text';
import type { PackageEntry, Package, Refusal } from '../types';
import { filledIn, headerAmong, TOP_ROWS } from './columns';
import { jsonLines } from './jsonLines';

/** A list of any kind, as the cells of its lines that are not blank. */
export interface Table {
  entry: PackageEntry;
  /** The sheet's name, in a workbook that has several. */
  sheet?: string;
  lines: string[][];
  /** How many lines stand above the first blank one. */
  firstGap?: number;
  /** Why it cannot be read. That matters only if it is the list, and not a read-me beside it. */
  fault?: Refusal;
}

const DELIMITERS = ['\t', ';', ',', '|'];
/** Excel's line that names the delimiter, and a program's comments. */
const PREAMBLE = /^(?:(?:"?sep=."?|# .*)\n){1,20}/i;
const TOP_CHARACTERS = 100_000;

/** A spreadsheet can save every one of its 1,048,576 rows, however empty. */
const MAX_LINES = 1_100_000;

/** The first `count` lines that are not blank, and the first of them with a stray quotation mark. */
function split(text: string, delimiter: string, count: number, quoteChar = '"') {
  const lines: string[][] = [];
  let broken = -1;
  let firstGap = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      if (errors.length > 0 && broken < 0) broken = lines.length;
      if (filledIn(cells) > 0) lines.push(cells);
      else firstGap ||= lines.length;
      if (lines.length === count) parser.abort();
    },
  });
  return { lines, broken, firstGap };
}

/** Undefined for a list of one column, whose commas are its phrases' own. */
function delimiterOf(text: string, isProse: boolean): string | undefined {
  const tops = DELIMITERS.map((delimiter) => ({
    delimiter,
    top: split(text.slice(0, TOP_CHARACTERS), delimiter, TOP_ROWS).lines,
  }));
  const signs: ((top: string[][], delimiter: string) => boolean)[] = [
    (top) => top[headerAmong(top, isProse ? 2 : 1)]?.length > 1,
    (top) => top.some((cells) => cells.length > 1 && cells.some((cell) => isRecording(cell.trim()))),
    // Punctuation has a space after it, and a spreadsheet's delimiter has none.
    (top, delimiter) =>
      (!isProse || delimiter === '\t') &&
      top.filter((cells) => cells.slice(1).some((cell) => !cell.startsWith(' '))).length * 2 > top.length,
  ];
  return signs.map((shows) => tops.find(({ top, delimiter }) => shows(top, delimiter))).find(Boolean)
    ?.delimiter;
}

/** In a list typed with a space after every comma, that space would hide the start of a quoted cell. */
function closeUpQuotes(text: string, delimiter: string): string {
  const { lines } = split(text.slice(0, TOP_CHARACTERS), delimiter, TOP_ROWS);
  const spaced = lines
    .find((cells) => cells.length > 1)
    ?.slice(1)
    .every((cell) => cell.startsWith(' '));
  return spaced ? text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2') : text;
}

/** A spreadsheet that saves as text quotes each cell that has a comma or a quotation mark. */
const unquoted = (line: string) =>
  /^"[^"]*(""[^"]*)*"$/.test(line) && /,|""./.test(line) ? line.slice(1, -1).replaceAll('""', '"') : line;

function textLines(written: string, file: string): Omit<Table, 'entry'> {
  const whole = written.replace(/\r\n?/g, '\n');
  const text = whole.replace(PREAMBLE, '');
  if (text.split('\n', MAX_LINES).length === MAX_LINES) refuse('too_large');
  const most = TOP_ROWS + LIMITS.phrases + 1;
  const isProse = isPlainText(file);
  const items = () => listLines(isProse ? whole : text).map((line) => [unquoted(line.text)]);
  const delimiter = delimiterOf(text, isProse);
  if (!delimiter) {
    // Only a spreadsheet's quotation marks are its own, and it puts them around whole cells.
    const { lines, broken, firstGap } = split(text, '\0', most);
    return { lines: isProse || broken >= 0 ? items() : lines, firstGap };
  }
  // A word processor puts a tab after each bullet or number.
  if (isProse && delimiter === '\t' && !items().some(([item]) => item.includes('\t')))
    return { lines: items() };

  const quoted = split(closeUpQuotes(text, delimiter), delimiter, most);
  // Google Sheets quotes nothing between tabs, so there a quotation mark can be a phrase's own.
  const { lines, broken, firstGap } =
    quoted.broken >= 0 && delimiter === '\t' ? split(text, delimiter, most, '\0') : quoted;
  const header = headerAmong(lines);
  const last = (lines[header] ?? lines.find((cells) => cells.length > 1) ?? []).length - 1;
  // Someone typing the list by hand does not quote the commas in its last column.
  const rejoined = (cells: string[]) => [
    ...cells.slice(0, last),
    cells.slice(last, cells.findLastIndex((cell) => cell.trim() !== '') + 1).join(delimiter),
  ];
  return {
    lines: lines.map((cells) =>
      cells[last + 1]?.trim() && !isRecording(cells[last].trim()) ? rejoined(cells) : cells,
    ),
    firstGap,
    // A quotation mark that is not closed swallows the rows after it.
    fault: broken > header ? { reason: 'damaged', file, row: broken - header } : undefined,
  };
}

async function tablesIn(entry: PackageEntry, bytes: Uint8Array): Promise<Table[]> {
  const file = entry.path;
  if (isWorkbook(file)) {
    const sheets = await (await import('./workbook')).worksheetsOf(bytes, LIMITS.workbookBytes);
    if (typeof sheets === 'string') return [{ entry, lines: [], fault: { reason: sheets } }];
    return sheets.map(({ sheet, ...table }) => ({
      ...table,
      entry,
      sheet: sheets.length > 1 ? sheet : undefined,
    }));
  }
  // A list that was copied from a chat or a web page may have a code fence around it.
  const text = decodeText(bytes).replace(/^```\w*$/gm, '');
  // What TextEdit and WordPad save unless they are told otherwise.
  if (text.startsWith('{\\rtf')) return [{ entry, lines: [], fault: { reason: 'unknown_kind' } }];
  const isJson = /\.json$/i.test(file);
  const listed = isJson || /^\s*(\[\s*)?{[^{}]*:/.test(text) ? jsonLines(text, file) : null;
  const table = listed ?? (isJson ? null : textLines(text, file));
  if (!table) return [];
  // UTF-16 without its mark reads as letters with a NUL between them.
  const garbled = /\ufffd|\0[^\0]\0/.test(text);
  return [{ entry, ...table, ...(garbled && { fault: { reason: 'not_unicode', file } }) }];
}

export async function readTables(source: Package, entries: readonly PackageEntry[]): Promise<Table[]> {
  if (sizeOf(entries) > LIMITS.textBytes) refuse('too_large');
  const found = new Map<PackageEntry, Table[]>();
  await source.each(entries, async (entry, bytes) => found.set(entry, await tablesIn(entry, bytes)));
  return entries.flatMap((entry) => found.get(entry) ?? []);
}

export function refuseIfFaulty({ fault }: Table): void {
  if (fault) refuse(fault.reason, fault);
}
