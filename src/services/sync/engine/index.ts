import { countUnsentEdits, listUnreadable, listUnsent, withholdDeletions } from '@/db/repos/sync';
import pLimit from 'p-limit';
import { recordAt } from '@/services/library';
import { sortOut } from '@/types/api';

import type { SyncContext } from '../types';
import { createFileSync } from './files';
import { mergePulled } from './mergePulled';
import { pull } from './pull';
import { push } from './push';
import { commit } from './steps';

export function createEngine(context: SyncContext) {
  const { db, library, report, signal } = context;
  const files = createFileSync(context);
  const queue = pLimit(1);
  let waiting: Promise<void> | null = null;

  /** Takes in what an earlier release of the app set aside. */
  async function rereadUnreadable() {
    const { records } = sortOut(await listUnreadable(db));
    if (records.length === 0) return;
    await commit(context, (sql, tables) => mergePulled(context, sql, tables, { records, unreadable: [] }));
  }

  const unsentRecords = () =>
    library.exclusively(async () => {
      await db.write(withholdDeletions);
      return (await listUnsent(db)).flatMap((ref) => recordAt(library.store.getState(), ref) ?? []);
    });

  async function pullThenPush() {
    await rereadUnreadable();
    await pull(context);
    const unsent = await unsentRecords();
    await files.plan(unsent);
    const ready = unsent.filter((record) => !files.holdsUp(record));
    const refusals = await push(context, ready);
    report({ refused: refusals.length, recordsFull: refusals.includes('recordsFull') });
    // Only a cursor that is past our own writes shows it if the server ever loses them.
    if (ready.length > refusals.length) await pull(context);
    if (!signal.aborted) context.onExchanged();
  }

  async function reportBacklog() {
    if (signal.aborted) return;
    report({ unreadable: (await listUnreadable(db)).length, unsent: await countUnsentEdits(db) });
  }

  /** One at a time. All who ask while one is under way share the next. */
  const exchange = () =>
    (waiting ??= queue(() => {
      waiting = null;
      return pullThenPush().finally(reportBacklog);
    }));

  return {
    /**
     * Files move outside the queue, so a later sync exchanges its records without waiting for them.
     * `afresh` offers the server once more the files that it has refused.
     */
    async sync({ afresh }: { afresh: boolean }) {
      if (afresh) files.forgetRefusals();
      await exchange();
      const moves = [files.hasUploads() && files.upload().finally(exchange), files.download()];
      await Promise.allSettled(moves);
      await Promise.all(moves);
      // The exchange after the uploads may have brought records with files of their own.
      await files.download();
      return { complete: !files.isAwaiting() && !files.hasUploads() };
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
