import { putRecords } from '@/db/repos/records';
import { listUnsent, readPosition } from '@/db/repos/sync';
import { clamp } from '@/lib/clamp';
import { retimed } from '@/lib/records';
import type { CallOptions } from '@/services/api';
import { everyRecord } from '@/services/library';
import { MAX_CLOCK_LEAD_MS } from '@/types/api';
import { recordKey } from '@/types/records';

import { callWithClock } from '../protocol';
import type { SyncContext } from '../types';
import { ask, commit } from './steps';

/** Moves unsent edits from the future back to when they were made, so that they beat no later edit. */
async function restamp(context: SyncContext, serverTime: number, correction: number) {
  const latest = context.clock.now() + context.serverTimeOffset.getState() + MAX_CLOCK_LEAD_MS;
  const isAhead = ({ updatedAt }: { updatedAt: number }) => updatedAt > latest;
  if (!everyRecord(context.library.store.getState()).some(isAhead)) return;

  await commit(context, async (sql, tables) => {
    const unsent = new Set((await listUnsent(sql)).map(recordKey));
    // However the clock has jumped, they were made after the previous pull.
    const earliest = Math.min(((await readPosition(sql))?.serverTime ?? 0) + 1, serverTime);
    const changed = everyRecord(tables)
      .filter((record) => isAhead(record) && unsent.has(recordKey(record)))
      .map((record) =>
        retimed(record, (time) => (time > latest ? clamp(time + correction, earliest, serverTime) : time)),
      );
    await putRecords(sql, changed, { unsent: true });
    return { changed };
  });
}

/** Calls the server, and corrects this device's stamps by the time in the reply. */
export async function askAndSetClock<Reply extends { serverTime: string }>(
  context: SyncContext,
  call: (token: string, options: CallOptions) => Promise<Reply>,
  { opensSync = false } = {},
): Promise<Reply> {
  const { clock, serverTimeOffset } = context;
  const before = serverTimeOffset.getState();
  const { reply, serverTime, offset } = await callWithClock(() => ask(context, call), clock.now, before);
  if (offset !== before) await serverTimeOffset.set(offset);
  // It looks at every record, which is too much to do for each page.
  if (opensSync || before - offset > MAX_CLOCK_LEAD_MS) await restamp(context, serverTime, offset - before);
  return reply;
}
