import { subDays } from 'date-fns/subDays';

import { eraseRecords } from '@/db/repos/records';
import { listUnsent } from '@/db/repos/sync';
import { everyRecord } from '@/services/library';
import { TOMBSTONE_DAYS } from '@/types/api';
import { recordKey } from '@/types/records';

import type { SyncParts } from './types';

/** Erases old tombstones, which frees their files. A deletion that an account has yet to hear of stays. */
export const eraseOldTombstones = (
  { db, library, serverTimeOffset, settledTime }: SyncParts,
  hasOwner: boolean,
) =>
  library.exclusively(async (publish) => {
    const oldestKept = subDays(
      settledTime.read() + Math.min(0, serverTimeOffset.getState()),
      TOMBSTONE_DAYS,
    ).getTime();
    const old = everyRecord(library.store.getState()).filter(
      ({ deleted, updatedAt }) => deleted && updatedAt < oldestKept,
    );
    if (old.length === 0) return;
    const owed = new Set(hasOwner ? (await listUnsent(db)).map(recordKey) : []);
    const expired = old.filter((record) => !owed.has(recordKey(record)));
    await db.write((sql) => eraseRecords(sql, expired));
    publish([], expired);
  });
