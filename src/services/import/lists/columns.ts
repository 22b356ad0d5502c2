import { isPlainText, isRecording } from '../paths';
import { LIMITS, refuse } from '../refusal';
import { tidyText } from '../text';
import type { ColumnQuestion, ColumnRole, Columns, Reading } from '../types';

/** One line of a table, with its cells trimmed. */
export type Row = Record<ColumnRole, string>;

/** Where a table has several, the earliest name here wins. */
// prettier-ignore
const NAMES: Record<ColumnRole, string[]> = {
  file: ['file', 'filename', 'audio', 'audiofile', 'recording', 'sound', 'path', 'filepath', 'soundfile', 'wavfile'],
  text: [
    'text', 'message', 'phrase', 'transcript', 'transcription',
    'spokentext', 'messagetext', 'phrasetext', 'messages', 'phrases', 'sentence',
  ],
  label: ['label', 'title', 'name', 'caption'],
  category: ['category', 'topic', 'group'],
};
export const ROLES = Object.keys(NAMES) as ColumnRole[];

/** The header is among this many rows, which passes over titles. */
export const TOP_ROWS = 10;
export const MOST_COLUMNS = 50;

const byRole = <Value>(valueOf: (role: ColumnRole) => Value): Record<ColumnRole, Value> => ({
  file: valueOf('file'),
  text: valueOf('text'),
  label: valueOf('label'),
  category: valueOf('category'),
});

export function columnsOf(headings: readonly string[]) {
  const plain = headings.map((heading) => heading.toLowerCase().replace(/[\s_:*-]/g, ''));
  const unbracketed = plain.map((heading) => heading.replace(/\([^()]*\)/g, ''));
  return byRole(
    (role) =>
      [plain, unbracketed]
        .flatMap((all) => NAMES[role].map((name) => all.indexOf(name)))
        .find((at) => at >= 0) ?? -1,
  );
}

export const filledIn = (cells: readonly string[]) => cells.filter((cell) => cell.trim() !== '').length;

/** The line with headings that Sayleaf knows, or -1. One alone might be a phrase, so it counts only below titles. */
export function headerAmong(lines: readonly string[][], fewestKnown = 1): number {
  const top = lines.slice(0, TOP_ROWS);
  const known = top.map((cells) =>
    cells.some((cell) => isRecording(cell.trim()))
      ? 0
      : Object.values(columnsOf(cells)).filter((at) => at >= 0).length,
  );
  const sure = known.findIndex((count) => count > 1);
  const first = Math.max(
    0,
    top.findIndex((cells) => filledIn(cells) > 1),
  );
  return sure < 0 && known[first] >= fewestKnown ? first : sure;
}

/** Where the table starts below any titles, and what can be told of its columns without asking. */
function layoutOf(lines: readonly string[][], isPresent: (name: string) => boolean) {
  const header = headerAmong(lines);
  const named = columnsOf(lines[header] ?? []);
  const first =
    header >= 0
      ? header
      : Math.max(
          0,
          lines.slice(0, TOP_ROWS).findIndex((cells) => filledIn(cells) > 1),
        );
  const top = lines.slice(first, first + TOP_ROWS).map((cells) => cells.map((cell) => cell.trim()));
  const namesFile = top.flat().some(isRecording) ? isRecording : isPresent;
  const isFree = (at: number) => !Object.values(named).includes(at);
  const seen = top.map((cells) => cells.findIndex((cell, at) => isFree(at) && namesFile(cell)));
  const file = named.file >= 0 ? named.file : (seen.find((at) => at >= 0) ?? -1);
  const hasHeadings = header >= 0 || (file >= 0 && seen[0] < 0);
  // With nothing to mark where a plain list starts, a line of one cell may as well be a phrase as a title.
  return { first: hasHeadings || file >= 0 ? first : 0, named, columns: { ...named, file, hasHeadings } };
}

/** Null unless all the words are in one column. Then that is the text, and only a name for text is a heading. */
function oneColumnLayout(lines: readonly string[][], { file, firstGap }: Options) {
  const text = lines.at(0)?.findIndex((cell) => cell.trim()) ?? -1;
  if (!lines.every((cells) => filledIn(cells) === 1 && cells[text]?.trim())) return null;
  const header = lines.slice(0, TOP_ROWS).findIndex((cells, at) => {
    const named = columnsOf(cells);
    // "Name" or "Message" may be something to say, so it must stand where a spreadsheet has its heading.
    const mayBeSaid = named.label >= 0 || /^\s*(text|messages?)\s*$/i.test(cells[text]);
    return mayBeSaid ? !isPlainText(file) && (at === 0 || at === firstGap) : named.text >= 0;
  });
  const named = { ...columnsOf([]), text };
  return { first: Math.max(0, header), named, columns: { ...named, hasHeadings: header >= 0 } };
}

interface Options {
  file: string;
  /** How many lines stand above the first blank one. */
  firstGap?: number;
  answers: Reading['columns'];
  /** Whether a recording has this name without its extension. Absent if the table comes with no recordings. */
  isPresent?: (name: string) => boolean;
}

/** A table's rows, by its headings or by what the user has said. Which column holds the words is never guessed. */
export function readRows(lines: readonly string[][], options: Options) {
  const { file, answers, isPresent } = options;
  const oneColumn = isPresent ? null : oneColumnLayout(lines, options);
  const { first, named, columns: found } = oneColumn ?? layoutOf(lines, isPresent ?? (() => false));
  const table = lines.slice(first);
  const width = table.reduce(
    (most, cells) => Math.max(most, cells.findLastIndex((cell) => cell.trim()) + 1),
    0,
  );
  const places = Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, at) => at);
  const top = table.slice(0, 2).map((cells) => places.map((at) => tidyText(cells[at] ?? '')));

  const data = table.slice(Number(found.hasHeadings));
  const free = places.filter((at) => !ROLES.some((role) => found[role] === at));
  const worded = free.filter((at) => width === 1 || data.some((cells) => /\p{L}/u.test(cells[at] ?? '')));
  const byHeadings = named.text >= 0 || (named.label >= 0 && worded.length === 0);
  // Beside a known heading such as "file", an unknown one such as "speaker" says that it is something else.
  const single = !byHeadings && worded.length === 1 && named.file < 0 && named.label < 0;

  const key = JSON.stringify(found.hasHeadings ? top[0] : [width, found.file]);
  const answer = answers?.[key];
  const columns: Columns = {
    ...found,
    ...(single && { text: worded[0] }),
    // A bank is one category unless its user says otherwise.
    ...(isPresent && { category: -1 }),
    ...answer,
  };
  const settledBy = answer?.text !== undefined ? 'user' : byHeadings ? 'headings' : single ? 'single' : null;
  const question: ColumnQuestion = {
    key,
    file,
    top,
    namesFiles: isPresent !== undefined,
    columns,
    settledBy,
  };
  const rows = (oneColumn && !columns.hasHeadings ? lines : table)
    .slice(Number(columns.hasHeadings))
    .map((cells): Row => byRole((role) => tidyText(cells[columns[role]] ?? '')));
  return {
    question,
    rows,
    /** What was passed over, though it looks just like the phrases. */
    titles:
      oneColumn && columns.hasHeadings ? lines.slice(0, first).map((cells) => tidyText(cells.join(''))) : [],
    hasWords: byHeadings || worded.length > 0,
    hasFiles: found.file >= 0,
    /** Its file column has a heading that Sayleaf knows. */
    headed: named.file >= 0,
  };
}

export function refuseIfTooMany(rows: readonly Row[]): void {
  if (rows.length > LIMITS.phrases) refuse('too_large');
}
