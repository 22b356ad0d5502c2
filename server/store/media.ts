import { and, arrayContains, eq, lte, sql } from 'drizzle-orm';

import { refusal } from '../refusal';
import { lockAccount } from './accounts';
import { inTransaction, type Database, type Transaction } from './database';
import { accounts, media, records } from './schema';
import type { MediaStore } from './types';

const USE = { key: media.key, unusedSince: media.unusedSince };

/** One parameter for all the keys, since a statement may have only so many. */
export const named = (accountId: string, keys: string[]) =>
  and(eq(media.accountId, accountId), sql`${media.key} = any(${sql.param(keys)})`);

const keysOf = (files: { key: string }[]) => files.map(({ key }) => key);

async function mark(
  tx: Transaction,
  accountId: string,
  files: { key: string }[],
  unusedSince: number | null,
) {
  if (files.length > 0)
    await tx
      .update(media)
      .set({ unusedSince })
      .where(named(accountId, keysOf(files)));
}

async function keep(tx: Transaction, accountId: string, keys: string[]) {
  if (!(await lockAccount(tx, accountId))) throw refusal('signedOut');
  const held = await tx.select(USE).from(media).where(named(accountId, keys));
  const marked = held.filter(({ unusedSince }) => unusedSince !== null);
  await mark(tx, accountId, marked, null);
  return keysOf(held);
}

async function sweep(tx: Transaction, accountId: string, unusedBefore: number, now: number) {
  // Under the lock, no record can start to need a file while it is being removed.
  await lockAccount(tx, accountId);
  const held = await tx.select(USE).from(media).where(eq(media.accountId, accountId));
  // Tombstones count, so that a deleted phrase can be restored with its recording.
  const references = await tx
    .select({ key: sql<string>`unnest(${records.mediaKeys})` })
    .from(records)
    .where(eq(records.accountId, accountId));
  const needed = new Set(keysOf(references));

  const neededAgain = held.filter(({ key, unusedSince }) => needed.has(key) && unusedSince !== null);
  const unused = held.filter(({ key }) => !needed.has(key));
  const newlyUnused = unused.filter(({ unusedSince }) => unusedSince === null);
  const expired = unused.filter(({ unusedSince }) => unusedSince !== null && unusedSince < unusedBefore);
  await mark(tx, accountId, neededAgain, null);
  await mark(tx, accountId, newlyUnused, now);
  if (expired.length === 0) return;
  await tx.delete(media).where(named(accountId, keysOf(expired)));
  const left = tx
    .select({ bytes: sql`coalesce(sum(octet_length(${media.bytes})), 0)` })
    .from(media)
    .where(eq(media.accountId, accountId));
  await tx
    .update(accounts)
    .set({ mediaBytes: sql`${left}` })
    .where(eq(accounts.id, accountId));
}

export const mediaStore = (db: Database): MediaStore => ({
  add: (accountId, key, file, quota) =>
    inTransaction(db, async (tx) => {
      if ((await keep(tx, accountId, [key])).length > 0) return true;
      const size = file.bytes.length;
      const { rowCount } = await tx
        .update(accounts)
        .set({ mediaBytes: sql`${accounts.mediaBytes} + ${size}` })
        .where(and(eq(accounts.id, accountId), lte(accounts.mediaBytes, quota - size)));
      if (rowCount === 0) return false;
      await tx.insert(media).values({ accountId, key, ...file });
      return true;
    }),

  async get(accountId, key) {
    const found = await db
      .select({ type: media.type, bytes: media.bytes })
      .from(media)
      .where(and(eq(media.accountId, accountId), eq(media.key, key)));
    return found.at(0);
  },

  keep: (accountId, keys) => inTransaction(db, (tx) => keep(tx, accountId, keys)),

  async markFromSupporter(accountId, key) {
    await db
      .update(media)
      .set({ fromSupporter: true })
      .where(named(accountId, [key]));
  },

  async privateAmong(accountId, keys, seesNotes) {
    // A download asks about one file, which the index finds. For many, one pass over the records is quicker.
    const naming = keys.length === 1 ? arrayContains(records.mediaKeys, keys) : undefined;
    const { rows } = await db.execute<{ key: string }>(sql`
      select key from (
        select unnest(${records.mediaKeys}) as key,
          not ${records.deleted} and (${seesNotes} or ${records.key} not like 'note/%') as shared
        from ${records} where ${and(eq(records.accountId, accountId), naming)}
        union all
        select ${media.key}, ${media.fromSupporter} from ${media} where ${named(accountId, keys)}
      ) uses
      where key = any(${sql.param(keys)}) group by key having not bool_or(shared)`);
    return new Set(keysOf(rows));
  },

  async purgeUnused(unusedBefore, now) {
    for (const { id } of await db.selectDistinct({ id: media.accountId }).from(media)) {
      await inTransaction(db, (tx) => sweep(tx, id, unusedBefore, now));
    }
  },
});
