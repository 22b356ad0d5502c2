import { isRecording } from '../paths';
import { isObject, parseJson } from '../text';
import type { Refusal } from '../types';
import { columnsOf, MOST_COLUMNS, ROLES } from './columns';

/** How far down in objects the rows may be wrapped. */
const MAX_DEPTH = 3;

type Item = Record<string, unknown>;

function cellText(value: unknown): string {
  // MessageBank.json has `"Transcription": { "Text": … }`.
  const plain = isObject(value) ? Object.values(value)[columnsOf(Object.keys(value)).text] : value;
  return typeof plain === 'string' || typeof plain === 'number' ? String(plain) : '';
}

/** By heading. Rows need not agree on what they call a column. */
function cellsOf(item: Item): Map<string, string> {
  const columns = columnsOf(Object.keys(item));
  return new Map(
    Object.entries(item).map(([key, value], at) => [
      ROLES.find((role) => columns[role] === at) ?? key,
      cellText(value),
    ]),
  );
}

function arraysIn(value: unknown, depth: number): unknown[][] {
  if (Array.isArray(value)) return [value];
  return isObject(value) && depth < MAX_DEPTH
    ? Object.values(value).flatMap((inner) => arraysIn(inner, depth + 1))
    : [];
}

/** The first array of rows that name files, or else have words, under a line of headings. Null if there is none. */
export function jsonLines(text: string, file: string): { lines: string[][]; fault?: Refusal } | null {
  const json = parseJson(text);
  if (json === undefined) {
    // Passing over a manifest with a stray comma would name every phrase after its file.
    const keys = Array.from(text.matchAll(/([\w -]{1,20})["'”]?\s?:/g), ([, key]) => key);
    return { lines: [[...new Set(keys)]], fault: { reason: 'damaged', file } };
  }
  const isOfTexts = Array.isArray(json) && json.every((item) => typeof item === 'string');
  if (isOfTexts) return { lines: ['text', ...json].map((item) => [item]) };

  const arrays = arraysIn(json, 0).map((items) => items.filter(isObject).map(cellsOf));
  const rows =
    arrays.find((each) => each.some((row) => row.has('file') || [...row.values()].some(isRecording))) ??
    arrays.find((each) => each.some((row) => row.has('text')));
  if (!rows) return null;
  const keys = new Set(rows.flatMap((row) => [...row.keys()]));
  const headings = [...new Set([...ROLES.filter((role) => keys.has(role)), ...keys])].slice(0, MOST_COLUMNS);
  return { lines: [headings, ...rows.map((row) => headings.map((heading) => row.get(heading) ?? ''))] };
}
