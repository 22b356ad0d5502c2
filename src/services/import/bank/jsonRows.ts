import { refuse } from '../refusal';
import { isObject, parseJson, tidyText } from '../text';
import { columnsOf, type Row } from './columns';

/** How far down in objects the rows may be wrapped. */
const MAX_DEPTH = 3;

function cellText(value: unknown): string {
  // MessageBank.json has `"Transcription": { "Text": … }`.
  const plain = isObject(value) ? Object.values(value)[columnsOf(Object.keys(value)).text] : value;
  return typeof plain === 'string' || typeof plain === 'number' ? tidyText(String(plain)) : '';
}

function rowOf(item: Record<string, unknown>): Row {
  const { file, text, label } = columnsOf(Object.keys(item));
  const cells = Object.values(item);
  return { file: cellText(cells[file]), text: cellText(cells[text]), label: cellText(cells[label]) };
}

function findRows(value: unknown, depth: number): Row[] | null {
  if (Array.isArray(value)) {
    const items = value.filter(isObject);
    return items.some((item) => columnsOf(Object.keys(item)).file >= 0) ? items.map(rowOf) : null;
  }
  if (!isObject(value) || depth === MAX_DEPTH) return null;
  return Object.values(value).reduce<Row[] | null>((rows, inner) => rows ?? findRows(inner, depth + 1), null);
}

/** The first array of rows with a file column. Null if this JSON is about something else. */
export function jsonRows(text: string, file: string): Row[] | null {
  const json = parseJson(text);
  if (json !== undefined) return findRows(json, 0);
  // Passing over a manifest with a stray comma would name every phrase after its file.
  const keys = Array.from(text.matchAll(/([\w -]{1,20})["'”]?\s?:/g), ([, key]) => key);
  return columnsOf(keys).file >= 0 ? refuse('damaged', { file }) : null;
}
