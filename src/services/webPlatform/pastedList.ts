import type { TFunction } from 'i18next';

import { listLines } from '@/lib/text/listLines';
import { MAX_SYNC_RECORDS } from '@/types/api';
import { MAX_PHRASE_TEXT, phraseSchema } from '@/types/records';

/** What one request holds, so that a list is added whole or not at all. */
export const MAX_LIST_PHRASES = MAX_SYNC_RECORDS;

interface ListProblem {
  reason: 'tooLong' | 'unstorable' | 'columns' | 'tooMany';
  /** Counted from 1, blank lines included. */
  line: number;
}

export const explainList = ({ reason, line }: ListProblem, t: TFunction) =>
  t(`webPlatform.list.problems.${reason}`, { line, max: MAX_PHRASE_TEXT, most: MAX_LIST_PHRASES });

export interface PastedList {
  texts: string[];
  /** Lines left out because the category, or the list itself, has them already. */
  repeats: number;
  problem: ListProblem | null;
}

/** Reads one phrase from each line, and checks that all can be saved. */
export function readPastedList(pasted: string, present: readonly string[] = []): PastedList {
  const lines = listLines(pasted);
  const seen = new Set(present);
  const texts: string[] = [];
  const refuse = (problem: ListProblem) => ({ texts: [], repeats: 0, problem });

  for (const { text, line } of lines) {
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
