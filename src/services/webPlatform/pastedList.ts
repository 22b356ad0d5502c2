import { MAX_SYNC_RECORDS } from '@/types/api';
import { phraseSchema } from '@/types/records';

/** What one request holds, so that a list is added whole or not at all. */
export const MAX_LIST_PHRASES = MAX_SYNC_RECORDS;

interface ListProblem {
  reason: 'tooLong' | 'unstorable' | 'columns' | 'tooMany';
  /** Counted from 1, blank lines included. */
  line: number;
}

export interface PastedList {
  texts: string[];
  /** Lines left out because the category, or the list itself, has them already. */
  repeats: number;
  problem: ListProblem | null;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u2028\u2029]/;
/** Word's bullets are private characters of the Symbol and Wingdings fonts. */
const BULLET = /^(?:[•◦▪‣●○■\uF0B7\uF0A7]\s*|[-–*·](?:\s+|$)|o\t)/;
const NUMBER = /^(\d{1,3})[.)]\s+/;

const numberOf = (text = '') => Number(NUMBER.exec(text)?.[1]);

/** Reads one phrase from each line, as a word processor, an email or a spreadsheet's column gives them. */
export function readPastedList(pasted: string, present: readonly string[] = []): PastedList {
  const lines = pasted
    .split(LINE_BREAK)
    .map((text, index) => ({ text: text.trim().replace(BULLET, '').trim(), line: index + 1 }))
    .filter(({ text }) => text !== '');
  const seen = new Set(present);
  const texts: string[] = [];
  const refuse = (problem: ListProblem) => ({ texts: [], repeats: 0, problem });

  for (const [index, { text: written, line }] of lines.entries()) {
    // A number is a list's only if its neighbour counts on from it: "3. Mai" is a date.
    const number = numberOf(written);
    const counted =
      numberOf(lines[index - 1]?.text) === number - 1 || numberOf(lines[index + 1]?.text) === number + 1;
    const text = counted ? written.replace(NUMBER, '') : written;

    if (text.includes('\t')) return refuse({ reason: 'columns', line });
    const [issue] = phraseSchema.shape.text.safeParse(text).error?.issues ?? [];
    if (issue) return refuse({ reason: issue.message as ListProblem['reason'], line });
    if (seen.has(text)) continue;
    if (texts.length === MAX_LIST_PHRASES) return refuse({ reason: 'tooMany', line });
    seen.add(text);
    texts.push(text);
  }
  return { texts, repeats: lines.length - texts.length, problem: null };
}
