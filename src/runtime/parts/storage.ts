import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { storageProblemOf, type StorageProblem } from '@/db/problems';
import { listRecords, putRecords } from '@/db/repos/records';
import type { Cancel } from '@/lib/clock';
import { createListeners } from '@/lib/listeners';
import { createLibrary, keepLosses, lossesIn } from '@/services/library';
import { loadLocalValues } from '@/services/localValues';
import { createSettledTime } from '@/services/localValues/settledTime';
import { createDamage, mendRecords, watchForDamage } from '@/services/rescue';
import { SETTINGS_KINDS } from '@/types/records';

import type { Needs, Space, Storage } from '../types';

const WARNING_MS = 2 * 60_000;
/** Well within the warning's time, so that it stays up for as long as anything is unsaved or unread. */
const RETRY_MS = 15_000;

export async function openStorage(
  { clock, device }: Needs<'clock' | 'device'>,
  { db: file, ...space }: Space,
): Promise<Storage> {
  const storageProblem = createStore<StorageProblem | null>(() => null);
  const { db: opened, fileDamaged, check } = watchForDamage(file, clock);
  let failedAt = -Infinity;
  let cancelRetry: Cancel | undefined;
  let closed = false;
  function reportStorageFailure(error: unknown) {
    if (closed) return;
    cancelRetry ??= clock.after(RETRY_MS, retry);
    failedAt = clock.elapsed();
    storageProblem.setState(storageProblemOf(error));
    check();
  }
  const db: Database = {
    ...opened,
    async write(job, options) {
      const result = await opened.write(job, options);
      // The warning goes once writes have been working again for a while.
      if (clock.elapsed() - failedAt > WARNING_MS) storageProblem.setState(null);
      return result;
    },
  };

  const [local, early] = await Promise.all([
    loadLocalValues(db, reportStorageFailure),
    listRecords(db, [...SETTINGS_KINDS, 'shortcut', 'substitution']),
  ]);
  const damage = createDamage(local);
  const serverTimeOffset = local.define('serverTimeOffset', z.int(), 0);
  const author = local.define('author', z.string(), '');
  const settledTime = createSettledTime(local, clock);
  const library = createLibrary({
    // Parsing gives a setting that is newer than the stored record its default.
    initial: mendRecords(early, { db, damage, reportStorageFailure }),
    persist: (revisions) =>
      db.write(async (sql) => {
        await keepLosses(sql, revisions.flatMap(lossesIn), settledTime.startOfAge());
        await putRecords(
          sql,
          revisions.map(({ after }) => after),
          { unsent: true },
        );
      }),
    now: () => clock.now() + serverTimeOffset.getState(),
    uuid: device.crypto.uuid,
    author() {
      if (!author.getState()) void author.set(device.crypto.uuid().slice(-8));
      return author.getState();
    },
  });
  const loadTheRest = () =>
    void library.load(() => listRecords(db, ['category', 'phrase', 'note'])).catch(reportStorageFailure);
  loadTheRest();

  const retries = createListeners<void>();
  retries.add(local.retry);
  function retry() {
    cancelRetry = undefined;
    retries.tell();
    if (!library.store.getState().loaded) loadTheRest();
  }

  const cleanUps: Cancel[] = [];
  return {
    db,
    space,
    local,
    library,
    serverTimeOffset,
    settledTime,
    fileDamaged,
    damage,
    storageProblem,
    reportStorageFailure,
    onRetry: retries.add,
    onClose: (cleanUp) => void cleanUps.push(cleanUp),
    async close() {
      for (const cleanUp of cleanUps.splice(0).reverse()) cleanUp();
      closed = true;
      cancelRetry?.();
      retries.tell();
      // Every write has been committed by then, so a file that will not close has lost nothing.
      await library.exclusively(db.close).catch(() => undefined);
    },
  };
}
