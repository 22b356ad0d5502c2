import { putRecords } from '@/db/repos/records';
import { eraseUnreadable } from '@/db/repos/sync';
import { blankTombstone } from '@/lib/records';
import { failureOf, pushBatches } from '@/services/api';
import { recordAt } from '@/services/library';
import type { RefusedRecord } from '@/types/api';
import { recordKey, type SyncedRecord } from '@/types/records';

import type { SyncContext } from '../types';
import { mergePulled } from './mergePulled';
import { askAndSetClock } from './serverClock';
import { commit } from './steps';

/** Sends the records, and resolves to the reason for each that the server refused. Those stay unsent. */
export async function push(context: SyncContext, records: readonly SyncedRecord[]) {
  const refusals: RefusedRecord['reason'][] = [];
  const batches = pushBatches(records);
  const isDeletedSince = (record: SyncedRecord) =>
    !record.deleted && recordAt(context.library.store.getState(), record)?.deleted;
  for (let waiting = batches.shift(); waiting; waiting = batches.shift()) {
    const batch = waiting.filter((record) => !isDeletedSince(record));
    const reply = await askAndSetClock(context, (token, options) =>
      context.api.push(token, batch.map(blankTombstone), options),
    ).catch((error: unknown) => (failureOf(error) === 'tooLarge' ? null : Promise.reject(error)));
    if (!reply) {
      // The server's copies count too, and only it knows their size.
      const half = Math.floor(batch.length / 2);
      if (half > 0) batches.unshift(batch.slice(0, half), batch.slice(half));
      else refusals.push('tooLarge');
      continue;
    }
    const refused = new Set(reply.refused.map(({ index }) => index));
    const answered = new Set(reply.records.map(recordKey));
    const taken = batch.filter((record, index) => !refused.has(index) && !answered.has(recordKey(record)));
    refusals.push(...reply.refused.map(({ reason }) => reason));

    await commit(context, async (sql, tables) => {
      const changedSince = taken.flatMap((sent) => {
        const current = recordAt(tables, sent);
        return current && current !== sent ? current : [];
      });
      await putRecords(sql, taken, { unsent: false });
      await putRecords(sql, changedSince, { unsent: true });
      await eraseUnreadable(sql, taken);
      return mergePulled(context, sql, tables, reply);
    });
  }
  return refusals;
}
