import { overruledIn } from '@/lib/records';
import type { SaveRequest } from '@/types/api';
import { recordKey, type SyncedRecord } from '@/types/records';

import { refusal } from '../refusal';
import type { RecordStore } from '../store/types';
import { admit, merge } from './push';

/**
 * Takes one batch of a save, and with the last stores every record or none. The earlier batches
 * outlive the save, so that the last can be sent again if its reply is lost.
 */
export async function save(
  store: RecordStore,
  accountId: string,
  request: SaveRequest,
  { now, quota }: { now: number; quota: number },
) {
  const records = request.records.map((candidate) => {
    const verdict = admit(candidate, now);
    if (typeof verdict === 'string') throw refusal(verdict === 'future' ? 'invalid' : verdict);
    return verdict;
  });
  const batch = { ...request, records };

  if (!request.last) {
    if (!(await store.setAside(accountId, batch, now, quota))) throw refusal('recordsFull');
    return;
  }
  await store.updateWhole(accountId, batch, now, (sent) => (held, heldBytes) => {
    const { latest, refusals, changed } = merge(sent, held, { heldBytes, quota });
    if (refusals.size > 0) throw refusal([...refusals.values()][0]);
    const hasLost = (record: SyncedRecord) =>
      overruledIn(record, latest.get(recordKey(record))!, ({ at }) => at === record.updatedAt).length > 0;
    if (sent.some(hasLost)) throw refusal('editedElsewhere');
    return changed;
  });
}
