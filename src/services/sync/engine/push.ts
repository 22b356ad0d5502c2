import { putRecords } from '@/db/repos/records';
import { eraseUnreadable } from '@/db/repos/sync';
import { recordKey } from '@/lib/recordKey';
import { pushBatches } from '@/services/api';
import { recordAt } from '@/services/library';
import type { SyncedRecord } from '@/types/records';

import type { SyncContext } from '../types';
import { absorb } from './absorb';
import { askAndSetClock } from './serverClock';
import { commit } from './steps';

/** Sends the records, and resolves to how many the server refused. Those stay unsent. */
export async function push(context: SyncContext, records: readonly SyncedRecord[]): Promise<number> {
  let refusals = 0;
  for (const batch of pushBatches(records)) {
    const reply = await askAndSetClock(context, (token, options) => context.api.push(token, batch, options));
    const refused = new Set(reply.refused.map(({ index }) => index));
    const answered = new Set(reply.records.map(recordKey));
    const taken = batch.filter((record, index) => !refused.has(index) && !answered.has(recordKey(record)));
    refusals += refused.size;

    await commit(context, async (sql, tables) => {
      const changedSince = taken.flatMap((sent) => {
        const current = recordAt(tables, sent);
        return current && current !== sent ? current : [];
      });
      await putRecords(sql, taken, { unsent: false });
      await putRecords(sql, changedSince, { unsent: true });
      await eraseUnreadable(sql, taken);
      return absorb(context, sql, tables, reply);
    });
  }
  return refusals;
}
