import { and, eq, inArray, isNotNull, isNull, lt, not, or, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';

import { refusal } from '../refusal';
import { lockAccount } from './accounts';
import { inTransaction, type Database, type Transaction } from './database';
import { media, records } from './schema';
import type { MediaStore } from './types';

/** Tombstones count, so that a deleted phrase can be restored with its recording. */
const NEEDED = sql`exists (
  select from (select account_id, unnest(media_keys) as key from ${records}) as needed
  where needed.account_id = ${media.accountId} and needed.key = ${media.key})`;

async function keep(tx: Transaction, accountId: string, keys: string[]) {
  if (!(await lockAccount(tx, accountId))) throw refusal('signedOut');
  const named = and(eq(media.accountId, accountId), inArray(media.key, keys));
  const held = await tx.select({ key: media.key, unusedSince: media.unusedSince }).from(media).where(named);
  if (held.some(({ unusedSince }) => unusedSince !== null)) {
    await tx
      .update(media)
      .set({ unusedSince: null })
      .where(and(named, isNotNull(media.unusedSince)));
  }
  return held.map(({ key }) => key);
}

export const mediaStore = (db: Database): MediaStore => ({
  add: (accountId, key, file, quota) =>
    inTransaction(db, async (tx) => {
      if ((await keep(tx, accountId, [key])).length > 0) return true;
      const [{ used }] = await tx
        .select({ used: sql`coalesce(sum(octet_length(${media.bytes})), 0)`.mapWith(Number) })
        .from(media)
        .where(eq(media.accountId, accountId));
      if (used + file.bytes.length > quota) return false;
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

  async purgeUnused(unusedBefore, now) {
    const neededAgain = and(NEEDED, isNotNull(media.unusedSince));
    const unnoticed = isNull(media.unusedSince);
    const expired = lt(media.unusedSince, unusedBefore);
    const owners = () => db.select({ id: media.accountId }).from(media);
    const affected = await union(
      owners().where(neededAgain),
      owners().where(and(not(NEEDED), or(unnoticed, expired))),
    );

    for (const { id } of affected) {
      // Under the account's lock, no record can start to need a file while it is being removed.
      await inTransaction(db, async (tx) => {
        await lockAccount(tx, id);
        const owned = eq(media.accountId, id);
        await tx.update(media).set({ unusedSince: null }).where(and(owned, neededAgain));
        await tx.delete(media).where(and(owned, expired));
        await tx
          .update(media)
          .set({ unusedSince: now })
          .where(and(owned, unnoticed, not(NEEDED)));
      });
    }
  },
});
