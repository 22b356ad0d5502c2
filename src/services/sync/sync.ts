import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { countUnsentEdits } from '@/db/repos/sync';
import type { Signal } from '@/device/system/types';
import { cancelAll } from '@/lib/listeners';
import type { AccountSession } from '@/services/account';
import type { LocalValues } from '@/services/localValues';

import { createSchedule, type Schedule } from './schedule';
import { eraseOldTombstones } from './tombstones';
import type { SyncParts, SyncState } from './types';

/** Lets the Keyboard draw first. */
const AFTER_START_MS = 500;
/** Well clear of start-up, and before unused files are swept. */
const TIDY_AFTER_MS = 45_000;

interface Dependencies extends SyncParts, Pick<AccountSession, 'owner'> {
  local: LocalValues;
  wakers: readonly Signal[];
  reportStorageFailure(error: unknown): void;
  tellOverruled(): void;
}

/** Keeps the records and their files in step with the server for as long as the owner is signed in. */
export function createSync(deps: Dependencies) {
  const { clock, db, library, local, owner, wakers, reportStorageFailure } = deps;
  const lastSync = local.define(
    'lastSync',
    z.object({ userId: z.string(), at: z.number() }).nullable(),
    null,
  );

  function restingState(): Omit<SyncState, 'unsent'> {
    const { id = null, email = null, signedIn = false } = owner.getState() ?? {};
    const last = lastSync.getState();
    return {
      userId: signedIn ? id : null,
      email,
      status: signedIn ? 'idle' : 'signedOut',
      lastSyncAt: last?.userId === id ? last.at : null,
      lastError: null,
      overruled: 0,
      refused: 0,
      recordsFull: false,
      unreadable: 0,
      refusedFiles: 0,
      awaitedFiles: 0,
      uploads: null,
      downloads: null,
    };
  }

  const store = createStore<SyncState>(() => ({ ...restingState(), unsent: 0 }));
  let signIn: AbortController | undefined;
  let schedule: Schedule | undefined;

  function recount() {
    if (!owner.getState()) return store.setState({ unsent: 0 });
    countUnsentEdits(db).then((unsent) => store.setState({ unsent }), reportStorageFailure);
  }

  function scheduleFor(userId: string) {
    const { signal } = (signIn = new AbortController());
    const show = (state: Partial<SyncState>) => void (signal.aborted || store.setState(state));
    function onExchanged() {
      const at = clock.now();
      void lastSync.set({ userId, at });
      show({ lastSyncAt: at, lastError: null });
    }
    function onOverruled(edits: number) {
      show({ overruled: store.getState().overruled + edits });
      deps.tellOverruled();
    }
    const context = { ...deps, signal, report: show, onExchanged, onOverruled };
    return createSchedule({ context, wakers, show });
  }

  function followOwner() {
    signIn?.abort();
    const state = restingState();
    schedule = state.userId === null ? undefined : scheduleFor(state.userId);
    store.setState(state);
    recount();
    return schedule;
  }
  followOwner()?.soon(AFTER_START_MS);

  const stops = [
    () => signIn?.abort(),
    owner.subscribe(() => void followOwner()?.run()),
    library.onSaved((revisions) => {
      // Use counts ride along with the next sync, so that talking costs no requests.
      if (revisions.every(({ before, after }) => before?.editId === after.editId)) return;
      schedule?.soon();
      recount();
    }),
    clock.after(TIDY_AFTER_MS, () => {
      eraseOldTombstones(deps, owner.getState() !== null).catch(reportStorageFailure);
    }),
  ];

  return {
    store,
    /** Never rejects: the store says how it went. */
    syncNow: async () => schedule?.run({ afresh: true }),
    close: cancelAll(stops),
  };
}
