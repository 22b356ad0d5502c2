import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Cancel, Clock } from '@/lib/clock';
import { TOMBSTONE_DAYS } from '@/types/api';

import type { Log } from './log';
import type { Store } from './store/types';

/** How long a device may stay away after a restore and still be found to be ahead of it. */
const CLOCK_GAP_DAYS = 90;

/** Removes old tombstones, media that nothing has needed for as long, and whatever else has had its time. */
export async function purge(store: Store, now: number) {
  const cutOff = now - TOMBSTONE_DAYS * millisecondsInDay;
  await store.records.purgeTombstones(cutOff);
  await store.records.purgeSetAside(now - millisecondsInHour);
  await store.media.purgeUnused(cutOff, now);
  await store.records.purgeClockGaps(now - CLOCK_GAP_DAYS * millisecondsInDay);
  await store.supporters.purgeInvitations(now);
  await store.rates.purge(now);
}

/** Purges now and every hour, which any number of processes may do at once. Returns a way to stop. */
export function startUpkeep(store: Store, clock: Clock, log: Log) {
  let cancel: Cancel;
  let round = run();

  async function run() {
    await purge(store, clock.now()).catch((fault) => log.error({ fault }, 'purge failed'));
    cancel = clock.after(millisecondsInHour, () => (round = run()));
  }

  return async () => {
    await round;
    cancel();
  };
}
