import { createStore } from 'zustand/vanilla';

import type { Job } from '@/services/import';
import type { Progress } from '@/types/progress';

export type Stoppage = 'cancelled' | { error: unknown };

interface State<Result> {
  /** Null unless it is running. The total is 0 until it is known. */
  progress: Progress | null;
  result: Result | null;
  stoppage: Stoppage | null;
}

/** Redrawing the bar for each of 4,000 clips would slow the job down. */
const MOST_UPDATES = 100;

const IDLE = { progress: null, result: null, stoppage: null };

/** One import, backup or export at a time, which a screen can follow, leave and come back to. */
export function createLongJob<Result>() {
  const store = createStore<State<Result>>(() => IDLE);
  let running: AbortController | null = null;

  function onProgress({ done, total }: Progress) {
    if (done === total || done % Math.ceil(total / MOST_UPDATES) === 0)
      store.setState({ progress: { done, total } });
  }

  /** Resolves to null if the job did not finish. */
  async function run(work: (job: Job) => Promise<Result>): Promise<Result | null> {
    if (running) return null;
    const { signal } = (running = new AbortController());
    store.setState({ ...IDLE, progress: { done: 0, total: 0 } });
    try {
      const result = await work({ signal, onProgress });
      store.setState({ ...IDLE, result });
      return result;
    } catch (error) {
      store.setState({ ...IDLE, stoppage: signal.aborted ? 'cancelled' : { error } });
      return null;
    } finally {
      running = null;
    }
  }

  return {
    store,
    run,
    cancel: () => running?.abort(),
    /** Forgets how the last job ended. */
    dismiss: () => store.setState({ result: null, stoppage: null }),
  };
}

export type LongJob<Result> = ReturnType<typeof createLongJob<Result>>;
