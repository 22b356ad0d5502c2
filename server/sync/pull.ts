import { MAX_SYNC_BYTES, MAX_SYNC_RECORDS, type PullQuery } from '@/types/api';

import type { Account, Change, RecordStore, SyncPosition } from '../store/types';
import { fitToSend } from './deletedWords';

/** Where a pull starts: at its cursor if that can be trusted, and otherwise at the beginning. */
function startOf(query: PullQuery, { clock, floor, generation }: SyncPosition) {
  const since = query.since ? Date.parse(query.since) : undefined;
  const restored = (query.generation ?? generation) !== generation || (since ?? 0) > clock;
  // The early pages of a full pass lie below the floor, and are safe until it moves.
  const knowsFloor = query.floor !== undefined && Date.parse(query.floor) === floor;
  if (restored || since === undefined || (since < floor && !knowsFloor))
    return { after: 0, reset: true, restored };
  return { after: Math.max(since, 0), reset: false, restored };
}

/** As many changes as a page has room for. No one record is too large for it. */
function onePage(changes: Change[], limit: number) {
  let bytes = 0;
  return changes.slice(0, limit).filter(({ json }) => (bytes += Buffer.byteLength(json)) <= MAX_SYNC_BYTES);
}

export async function pull(store: RecordStore, account: Account, query: PullQuery) {
  const { limit = MAX_SYNC_RECORDS } = query;
  const expected = startOf(query, account.sync);
  // Most pulls find nothing new, which looking up the token has shown already.
  const upToDate = !expected.reset && expected.after === account.sync.clock;

  // A cursor of this generation that its clock has not reached, or has jumped over, was given out
  // by a database that has since been put back. A new generation tells the other devices too.
  if (!upToDate && query.generation === account.sync.generation) {
    const since = Math.max(Date.parse(query.since ?? '') || 0, 0);
    if (expected.restored || (await store.wasSkipped(account.id, since)))
      await store.renewGeneration(account.id);
  }

  const { position, changes } = upToDate
    ? { position: account.sync, changes: [] }
    : await store.read(account.id, (current) => startOf(query, current).after, limit + 1);

  const { reset, restored } = startOf(query, position);
  const page = onePage(changes, limit);
  const more = page.length < changes.length;
  return {
    records: await fitToSend(
      store,
      account.id,
      page.map(({ json }) => json),
    ),
    more,
    cursor: new Date(more ? page[page.length - 1].changedAt : position.clock),
    reset,
    restored,
    floor: new Date(position.floor),
    generation: position.generation,
  };
}
