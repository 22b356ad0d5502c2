import type { LanguageTag } from '@/types/enums';
import type { NGram } from '@/types/ngram';

import type { SqlReader, SqlWriter } from '../database';
import { readableRows } from '../salvage';

/** Small enough to take in between two key presses. */
const PAGE_SIZE = 1500;

const AS_JSON = `json_object(
  'lang', lang, 'context', context, 'word', word, 'spelling', spelling, 'count', count, 'lastUsed', last_used
)`;
const CHANGED = 'RETURNING lang, context, word, spelling, count, last_used AS lastUsed';
// SQLite needs the WHERE to tell an upsert's ON from a join's.
const INSERT = `
  INSERT INTO ngrams (lang, context, word, spelling, count, last_used)
  SELECT value ->> 'lang', value ->> 'context', value ->> 'word', value ->> 'spelling',
    value ->> 'count', value ->> 'lastUsed'
  FROM json_each(?) WHERE true`;

/** One row comes back, because crossing to SQLite costs by the row. */
async function select(db: SqlReader, clauses: string, params: string[]): Promise<NGram[]> {
  const rows = await db.getAllAsync<{ list: string }>(
    `SELECT json_group_array(${AS_JSON} ORDER BY lang, context, word) AS list
     FROM (SELECT * FROM ngrams ${clauses})`,
    params,
  );
  return JSON.parse(rows.at(0)?.list ?? '[]') as NGram[];
}

/** The page that follows an n-gram, or the first. Single words come before all others. */
export const pageOfNGrams = (db: SqlReader, lang: LanguageTag, after?: NGram) =>
  select(db, `WHERE lang = ? AND (context, word) > (?, ?) ORDER BY context, word LIMIT ${PAGE_SIZE}`, [
    lang,
    after?.context ?? '',
    after?.word ?? '',
  ]);

export const listNGrams = (db: SqlReader) => select(db, '', []);

/** What can be read of a damaged table. */
export const readableNGrams = async (db: SqlReader) =>
  (await readableRows(db, 'ngrams')).map(({ last_used: lastUsed, ...row }) => ({
    ...row,
    lastUsed,
  })) as NGram[];

export const listSingleWords = (db: SqlReader, lang: LanguageTag) =>
  select(db, "WHERE lang = ? AND context = ''", [lang]);

// Each of the next three answers with the rows that it changed, as they now stand. A removed one counts 0.

export function addNGrams(db: SqlWriter, ngrams: readonly NGram[]): Promise<NGram[]> {
  return db.getAllAsync(
    `${INSERT} ON CONFLICT DO UPDATE
     SET count = count + excluded.count, spelling = excluded.spelling, last_used = excluded.last_used ${CHANGED}`,
    [JSON.stringify(ngrams)],
  );
}

export async function subtractNGrams(db: SqlWriter, ngrams: readonly NGram[]): Promise<NGram[]> {
  const changed = await db.getAllAsync<NGram>(
    `UPDATE ngrams SET count = max(0, count - (value ->> 'count')) FROM json_each(?)
     WHERE (lang, context, word) = (value ->> 'lang', value ->> 'context', value ->> 'word') ${CHANGED}`,
    [JSON.stringify(ngrams)],
  );
  await db.runAsync('DELETE FROM ngrams WHERE count = 0', []);
  return changed;
}

/** Removes the word, forms such as "Name's" and "d'Name", and every n-gram that has one as context. */
export async function eraseWord(db: SqlWriter, lang: LanguageTag, word: string): Promise<NGram[]> {
  const removed = await db.getAllAsync<NGram>(
    `DELETE FROM ngrams
     WHERE lang = ? AND instr(' ' || replace(context || ' ' || word, '''', ' '' ') || ' ', ?) > 0 ${CHANGED}`,
    [lang, ` ${word.replaceAll("'", " ' ")} `],
  );
  return removed.map((ngram) => ({ ...ngram, count: 0 }));
}

export async function eraseNGrams(db: SqlWriter, lang?: LanguageTag): Promise<void> {
  await db.runAsync('DELETE FROM ngrams WHERE lang = coalesce(?, lang)', [lang ?? null]);
}

export async function keepLargerNGrams(db: SqlWriter, ngrams: readonly NGram[]): Promise<void> {
  await db.runAsync(
    `${INSERT} ON CONFLICT DO UPDATE
     SET count = max(count, excluded.count), last_used = max(last_used, excluded.last_used)`,
    [JSON.stringify(ngrams)],
  );
}
