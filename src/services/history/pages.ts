import { isSameDay } from 'date-fns/isSameDay';

import type { SqlReader } from '@/db/database';
import { countHistory, listHistory } from '@/db/repos/history';
import type { HistoryEntry } from '@/types/history';

export interface PageQuery {
  search: string;
  /** From 0. One past the end gives the last page. */
  page: number;
  pageSize: number;
}

interface Page extends Omit<PageQuery, 'pageSize'> {
  days: HistoryEntry[][];
  /** There is no history at all, as opposed to none that matches. */
  empty: boolean;
}

function byDay(entries: readonly HistoryEntry[]) {
  const days: HistoryEntry[][] = [];
  for (const entry of entries) {
    const day = days.at(-1);
    if (day && isSameDay(day[0].spokenAt, entry.spokenAt)) day.push(entry);
    else days.push([entry]);
  }
  return days;
}

export async function readPage(db: SqlReader, { search, page, pageSize }: PageQuery): Promise<Page> {
  const entries = await listHistory(db, { search, limit: pageSize, offset: page * pageSize });
  if (entries.length === 0 && page > 0) {
    const last = Math.ceil((await countHistory(db, search)) / pageSize) - 1;
    return readPage(db, { search, page: Math.max(0, last), pageSize });
  }
  const empty = entries.length === 0 && (await listHistory(db, { limit: 1 })).length === 0;
  return { search, page, days: byDay(entries), empty };
}
