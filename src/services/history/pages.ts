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

function byDay(entries: readonly HistoryEntry[]) {
  const days: HistoryEntry[][] = [];
  for (const entry of entries) {
    const day = days.at(-1);
    if (day && isSameDay(day[0].spokenAt, entry.spokenAt)) day.push(entry);
    else days.push([entry]);
  }
  return days;
}

export async function readPage(db: SqlReader, { search, page: wanted, pageSize }: PageQuery) {
  const matches = await countHistory(db, search);
  const pages = Math.max(1, Math.ceil(matches / pageSize));
  const page = Math.min(wanted, pages - 1);
  const entries = matches === 0 ? [] : await listHistory(db, { search, limit: pageSize, offset: page * pageSize });
  return {
    page,
    pages,
    days: byDay(entries),
    /** There is no history at all, as opposed to none that matches. */
    empty: matches === 0 && (await listHistory(db, { limit: 1 })).length === 0,
  };
}
