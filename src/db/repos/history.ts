import { searchFold, searchTermsOf } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';
import type { HistoryEntry } from '@/types/history';

import type { SqlReader, SqlWriter } from '../database';
import { readableRows } from '../salvage';

export interface HistoryQuery {
  /** Every word of it must occur, whatever the capitals and accents. */
  search?: string;
  /** That entry alone. */
  id?: string;
  /** Those whose whole text is this, whatever the capitals and accents. */
  wording?: string;
  /** All of them, if left out. */
  limit?: number;
  offset?: number;
  /** Goes by the order in which they were stored, which no wrong clock can upset. */
  asStored?: boolean;
}

/** One wording, however often it was said. */
export type SentenceRow = [
  text: string,
  folded: string,
  lang: LanguageTag,
  uses: number,
  lastAt: number,
  stretches: string | null,
];

const NEWEST_FIRST = 'ORDER BY spoken_at DESC, seq DESC';
const MAX_SEARCH_WORDS = 20;
const CACHE_KILOBYTES = 24_000;
const ROWS_PER_INSERT = 1000;

function matching({ search = '', id, wording }: HistoryQuery) {
  if (id !== undefined) return { words: [id], where: 'id = ?' };
  if (wording !== undefined) return { words: [searchFold(wording)], where: 'folded = ?' };
  const words = searchTermsOf(search).slice(0, MAX_SEARCH_WORDS);
  return { words, where: words.map(() => 'instr(folded, ?)').join(' AND ') || 'TRUE' };
}

export async function listHistory(
  db: SqlReader,
  { limit = -1, offset = 0, asStored = false, ...query }: HistoryQuery = {},
): Promise<HistoryEntry[]> {
  const { words, where } = matching(query);
  const rows = await db.getAllAsync<Omit<HistoryEntry, 'taught'> & { taught: number }>(
    `SELECT id, text, lang, stretches, phrase_id AS phraseId, spoken_at AS spokenAt, taught FROM history
     WHERE ${where} ${asStored ? 'ORDER BY seq DESC' : NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [...words, limit, offset],
  );
  return rows.map((row) => ({
    ...row,
    stretches: row.stretches ?? undefined,
    phraseId: row.phraseId ?? undefined,
    taught: row.taught === 1,
  }));
}

/** What can be read of a damaged table, oldest first. */
export const readableHistory = async (db: SqlReader) =>
  (await readableRows(db, 'history'))
    .sort((a, b) => Number(a.seq) - Number(b.seq))
    .map(({ id, text, lang, stretches, ...row }) => ({
      ...{ id, text, lang, stretches },
      phraseId: row.phrase_id ?? undefined,
      spokenAt: row.spoken_at,
      taught: row.taught === 1,
    })) as HistoryEntry[];

/** A search reads the whole index, which outgrows SQLite's usual 2 MB of cache. A browser's files are slow. */
export async function makeRoomForSearch(db: SqlReader): Promise<void> {
  await db.getAllAsync(`PRAGMA cache_size = -${CACHE_KILOBYTES}`, []);
}

/** It always reads the search index, so that opening History makes the first search quick. */
export async function countHistory(db: SqlReader, search?: string): Promise<number> {
  const { words, where } = matching({ search });
  const rows = await db.getAllAsync<{ total: number }>(
    `SELECT count(*) AS total FROM history INDEXED BY history_by_time WHERE ${where}`,
    words,
  );
  return rows[0]?.total ?? 0;
}

/** The wordings among the latest messages. They come as one value, which is much quicker than rows. */
export async function recentSentences(db: SqlReader, messages: number): Promise<SentenceRow[]> {
  const rows = await db.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_array(text, folded, lang, uses, last_at, stretches)) AS json FROM (
       SELECT text, folded, lang, stretches, count(*) AS uses, max(spoken_at) AS last_at
       FROM (SELECT text, folded, lang, stretches, spoken_at FROM history ${NEWEST_FIRST} LIMIT ?)
       GROUP BY lang, folded)`,
    [messages],
  );
  return rows.flatMap(({ json }) => JSON.parse(json) as SentenceRow[]);
}

/** Takes them oldest first. An entry that is there already is left as it is. */
export async function addHistory(db: SqlWriter, entries: readonly HistoryEntry[]): Promise<void> {
  for (let start = 0; start < entries.length; start += ROWS_PER_INSERT) {
    const rows = entries
      .slice(start, start + ROWS_PER_INSERT)
      .map(({ id, text, lang, spokenAt, taught, stretches, phraseId }) => [
        id,
        text,
        searchFold(text),
        lang,
        spokenAt,
        taught,
        stretches,
        phraseId,
      ]);
    await db.runAsync(
      `INSERT OR IGNORE INTO history (id, text, folded, lang, spoken_at, taught, stretches, phrase_id)
       SELECT value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6, value->>7
       FROM json_each(?)`,
      [JSON.stringify(rows)],
    );
  }
}

/** False if they had gone already. */
export async function deleteHistory(db: SqlWriter, entries: readonly HistoryEntry[]): Promise<boolean> {
  const ids = JSON.stringify(entries.map(({ id }) => id));
  return (
    (await db.runAsync('DELETE FROM history WHERE id IN (SELECT value FROM json_each(?))', [ids])).changes > 0
  );
}

export async function clearHistory(db: SqlWriter): Promise<void> {
  await db.runAsync('DELETE FROM history', []);
}
