import type { SqlWriter } from '@/db/database';
import { eraseRecords } from '@/db/repos/records';
import {
  eraseUnreadable,
  forgetUploaded,
  listEditedSinceShared,
  listShared,
  listUnreadable,
  listUploaded,
  markMissingOnServer,
  putPosition,
  readPosition,
} from '@/db/repos/sync';
import { keepLosses, lossesIn, recordAt, type LibraryState } from '@/services/library';
import type { PullQuery } from '@/types/api';
import { DEFAULT_SETTINGS, recordKey, type RecordRef, type SyncedRecord } from '@/types/records';

import { pullPages, queryAfter } from '../protocol';
import type { SyncContext } from '../types';
import { joinTwins } from './joinTwins';
import { mergePulled } from './mergePulled';
import { askAndSetClock } from './serverClock';
import { commit, type Changes } from './steps';

/** Showing a change copies its table, so a large library takes in several pages at a time. */
const SHARE_OF_LIBRARY = 1 / 8;

/** A pull from the beginning, which lists all that the server has. */
interface FullPass {
  seen: Set<string>;
  restored: boolean;
  /** The server's time at the pull before. */
  since: number;
}

/** When it was last restored, or given new words or media. An edit by 1.0.0 may have been either. */
const lastWantedAt = ({ edits, updatedAt }: SyncedRecord) =>
  edits?.upTo === updatedAt ? (edits.fields.deleted?.at ?? edits.since) : updatedAt;

/** Deals with the records that the server once had, and no longer lists. */
async function settleUnseen(
  { clock, settledTime }: SyncContext,
  sql: SqlWriter,
  tables: LibraryState,
  { seen, restored, since }: FullPass,
): Promise<Changes> {
  const isUnseen = (record: { kind: string; id: string }) => !seen.has(recordKey(record));
  const unseenAmong = (refs: RecordRef[]) =>
    refs.filter(isUnseen).flatMap((ref) => recordAt(tables, ref) ?? []);
  const unseen = unseenAmong(await listShared(sql));
  await forgetUploaded(sql, await listUploaded(sql));

  // An account with nothing in it is far likelier to have been lost than emptied.
  if (restored || seen.size === 0) {
    await markMissingOnServer(sql, unseen);
    return {};
  }

  // They were deleted elsewhere, and their tombstones purged. Nobody can delete settings.
  const rearranged = unseenAmong(await listEditedSinceShared(sql)).filter(
    (record) => lastWantedAt(record) < since,
  );
  const gone = [...unseen, ...rearranged].filter(({ kind }) => !(kind in DEFAULT_SETTINGS));
  const deletion = { deleted: true, updatedAt: clock.now() };
  const losses = gone.flatMap((before) => lossesIn({ before, after: { ...before, ...deletion } }));
  await markMissingOnServer(sql, unseen);
  await keepLosses(sql, losses, settledTime.startOfAge());
  await eraseRecords(sql, gone);
  await eraseUnreadable(sql, (await listUnreadable(sql)).filter(isUnseen));
  return { gone };
}

/** Takes in every change since the last pull. Broken off anywhere, it can simply be run again. */
export async function pull(context: SyncContext): Promise<void> {
  const start = await readPosition(context.db);
  const since = start?.serverTime ?? 0;
  let query = start?.query ?? {};
  let fullPass: FullPass | undefined;
  let fetched = 0;
  const unknown: RecordRef[][] = [];
  const fetchPage = (next: PullQuery) =>
    askAndSetClock(context, (token, options) => context.api.pull(token, next, options), {
      opensSync: fetched++ === 0,
    });

  for (let more = true; more;) {
    const page = await pullPages(
      query,
      fetchPage,
      context.library.store.getState().phrase.size * SHARE_OF_LIBRARY,
    );
    more = page.more;
    query = queryAfter(page);
    if (page.reset)
      fullPass = { seen: new Set(), since, restored: page.restored || Boolean(fullPass?.restored) };
    for (const record of [...page.records, ...page.unreadable]) fullPass?.seen.add(recordKey(record));

    await commit(context, async (sql, tables) => {
      // A first pull that was broken off has stored some of them already.
      unknown.push(page.records.filter((record) => !start || !recordAt(tables, record)));
      const arrived = await mergePulled(context, sql, tables, page);
      // Only a whole pass shows what is missing, so one that is broken off starts again.
      if (fullPass && page.more) return arrived;
      await putPosition(sql, { query, serverTime: Date.parse(page.serverTime) });
      return { ...arrived, ...(fullPass && (await settleUnseen(context, sql, tables, fullPass))) };
    });
  }
  await joinTwins(context, unknown.flat());
}
