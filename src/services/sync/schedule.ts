import type { Signal } from '@/device/system/types';
import type { Cancel } from '@/lib/clock';
import { cancelAll } from '@/lib/listeners';
import { apiError } from '@/services/api';

import type { Engine } from './engine';
import { whatFailed } from './failure';
import type { SyncContext, SyncState } from './types';

const AFTER_EDIT_MS = 10_000;
const LOOK_FOR_CHANGES_MS = 2 * 60_000;
const RETRY_MS = [30_000, 2 * 60_000, 10 * 60_000];

interface Dependencies {
  context: SyncContext;
  /** A sync starts whenever one of these turns true. */
  wakers: readonly Signal[];
  show(state: Partial<SyncState>): void;
}

function onRise(signal: Signal, run: () => void): Cancel {
  let before = signal.get();
  return signal.subscribe((now) => {
    if (now && !before) run();
    before = now;
  });
}

/** Decides when to sync, until the context's signal is aborted. */
export function createSchedule({ context, wakers, show }: Dependencies) {
  const { clock, signal } = context;
  let engine: Engine | undefined;
  let cancelSoon: Cancel | undefined;
  let cancelRetry: Cancel | undefined;
  let retries = 0;
  let runs = 0;

  async function loadEngine() {
    // A browser fetches this code, which fails as any request does.
    const { createEngine } = await import('./engine').catch(() => Promise.reject(apiError('noConnection')));
    return (engine ??= createEngine(context));
  }

  function cancelTimers() {
    cancelSoon?.();
    cancelRetry?.();
    cancelSoon = undefined;
  }

  async function run({ afresh = false, quietly = false } = {}) {
    if (signal.aborted) return;
    const turn = ++runs;
    cancelTimers();
    if (!quietly) show({ status: 'syncing' });
    const { complete, lastError } = await loadEngine()
      .then((loaded) => loaded.sync({ afresh }))
      .then(
        (outcome) => ({ ...outcome, lastError: null }),
        (error: unknown) => ({ complete: false, lastError: whatFailed(error) }),
      );
    // A later run takes on whatever this one left, and has the last word.
    if (signal.aborted || turn !== runs) return;
    show({ status: lastError ? 'error' : 'idle', lastError });
    if (complete) retries = 0;
    const retryMs = complete ? Infinity : RETRY_MS[Math.min(retries++, RETRY_MS.length - 1)];
    cancelRetry =
      lastError || retryMs <= LOOK_FOR_CHANGES_MS
        ? clock.after(retryMs, run)
        : clock.after(LOOK_FOR_CHANGES_MS, lookForChanges);
  }

  /** Not while offline or in the background, from which a waker brings the next sync. */
  function lookForChanges() {
    if (wakers.every((waker) => waker.get())) void run({ quietly: true });
  }

  const stops = [cancelTimers, ...wakers.map((waker) => onRise(waker, run))];
  signal.addEventListener('abort', cancelAll(stops));

  return {
    run,
    /** Further edits do not put it off, so someone who never pauses is synced too. */
    soon: (ms = AFTER_EDIT_MS) => void (cancelSoon ??= clock.after(ms, run)),
  };
}

export type Schedule = ReturnType<typeof createSchedule>;
