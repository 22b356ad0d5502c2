import pLimit from 'p-limit';

import { refusal } from '../refusal';

/** Runs a few jobs at a time behind a short queue, and turns the rest away at once. */
export function createGate({ running, waiting }: { running: number; waiting: number }) {
  const queue = pLimit(running);
  return async <Result>(signal: AbortSignal, job: () => Promise<Result>) => {
    if (queue.activeCount + queue.pendingCount >= running + waiting) throw refusal('unavailable');
    return queue(() => {
      signal.throwIfAborted();
      return job();
    });
  };
}
