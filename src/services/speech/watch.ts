import type { PlaybackListener } from '@/device/sound/types';
import type { Cancel, Clock } from '@/lib/clock';

export type Ending = 'ended' | 'stopped' | 'failed';

export interface Watch {
  begin(progress: PlaybackListener): void;
  signal: AbortSignal;
  /** How long it may take to start, and by how much it may overrun. */
  patienceMs: number;
  /** How long it should last, given the length that the engine reported, if any. */
  expectedMs(reportedMs?: number): number;
  /** For an engine that makes sound but never calls back. */
  isBusy?(): Promise<boolean>;
}

const POLL_MS = 250;

/** Starts a sound and resolves when it is over, whatever the engine does or fails to do. */
export const watch = (clock: Clock, { begin, signal, patienceMs, expectedMs, isBusy }: Watch) =>
  new Promise<Ending>((resolve) => {
    if (signal.aborted) return resolve('stopped');
    let over = false;
    let started = false;
    let seenBusy = false;
    let cancelDeadline: Cancel | undefined;
    let cancelPoll: Cancel | undefined;

    const onAbort = () => finish('stopped');

    function finish(ending: Ending) {
      over = true;
      cancelDeadline?.();
      cancelPoll?.();
      signal.removeEventListener('abort', onAbort);
      resolve(ending);
    }

    function allow(ms: number) {
      cancelDeadline?.();
      cancelDeadline = clock.after(ms + patienceMs, () => finish(started ? 'ended' : 'failed'));
    }

    function onStart(reportedMs?: number) {
      if (over || started) return;
      started = true;
      allow(expectedMs(reportedMs));
    }

    async function poll() {
      const busy = await isBusy?.().catch(() => undefined);
      if (over || busy === undefined) return;
      if (seenBusy && !busy) return finish('ended');
      if (busy && !seenBusy && !started) allow(expectedMs());
      seenBusy ||= busy;
      cancelPoll = clock.after(POLL_MS, poll);
    }

    signal.addEventListener('abort', onAbort);
    allow(0);
    if (isBusy) cancelPoll = clock.after(POLL_MS, poll);
    try {
      begin({ onStart, onEnd: () => finish('ended'), onError: () => finish('failed') });
    } catch {
      finish('failed');
    }
  });
