import { putRecords } from '@/db/repos/records';
import { listUnsent, readPosition } from '@/db/repos/sync';
import { clamp } from '@/lib/clamp';
import type { CallOptions } from '@/services/api';
import { everyRecord } from '@/services/library';
import { MAX_CLOCK_LEAD_MS } from '@/types/api';
import { recordKey } from '@/types/records';

import type { SyncContext } from '../types';
import { ask, commit } from './steps';

/** Moves unsent edits from the future back to when they were made, so that they beat no later edit. */
async function restamp(context: SyncContext, serverTime: number, correction: number) {
  const isAhead = ({ updatedAt }: { updatedAt: number }) =>
    updatedAt > context.clock.now() + context.serverTimeOffset.getState() + MAX_CLOCK_LEAD_MS;
  if (!everyRecord(context.library.store.getState()).some(isAhead)) return;

  await commit(context, async (sql, tables) => {
    const unsent = new Set((await listUnsent(sql)).map(recordKey));
    // However the clock has jumped, they were made after the previous pull.
    const earliest = Math.min(((await readPosition(sql))?.serverTime ?? 0) + 1, serverTime);
    const changed = everyRecord(tables)
      .filter((record) => isAhead(record) && unsent.has(recordKey(record)))
      .map((record) => ({
        ...record,
        updatedAt: clamp(record.updatedAt + correction, earliest, serverTime),
      }));
    await putRecords(sql, changed, { unsent: true });
    return { changed };
  });
}

/** Calls the server, and corrects this device's stamps by the time in the reply. */
export async function askAndSetClock<Reply extends { serverTime: string }>(
  context: SyncContext,
  call: (token: string, options: CallOptions) => Promise<Reply>,
): Promise<Reply> {
  const { clock, serverTimeOffset } = context;
  const sentAt = clock.now();
  const reply = await ask(context, call);
  const serverTime = Date.parse(reply.serverTime);

  // The server read its clock at some point during the call, so a slow reply proves no offset wrong.
  const before = serverTimeOffset.getState();
  const offset = Math.round(clamp(before, serverTime - clock.now(), serverTime - sentAt));
  if (offset !== before) await serverTimeOffset.set(offset);
  await restamp(context, serverTime, offset - before);
  return reply;
}
