import type { SyncedRecord } from '@/types/records';

function replaces(sent: SyncedRecord, held: SyncedRecord) {
  // Defaults and onboarding choices carry the epoch: they fill a gap and replace nothing.
  if (sent.updatedAt === 0) return false;
  return sent.updatedAt === held.updatedAt ? sent.editId > held.editId : sent.updatedAt > held.updatedAt;
}

/** The later edit, with the larger use count. It is `held` itself when nothing changes. */
export function mergeRecords(held: SyncedRecord | undefined, sent: SyncedRecord): SyncedRecord {
  if (!held) return sent;
  const [winner, loser] = replaces(sent, held) ? [sent, held] : [held, sent];
  return winner.kind === 'phrase' && loser.kind === 'phrase' && loser.useCount > winner.useCount
    ? { ...winner, useCount: loser.useCount }
    : winner;
}
