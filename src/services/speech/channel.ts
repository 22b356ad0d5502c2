import { createStore } from 'zustand/vanilla';

import type { Sound } from '@/device/sound/types';
import { nextState } from '@/lib/listeners';

import type { Sounding } from './types';

/** Lets one job make sound at a time. Each new job stops the one before it. */
export function createChannel(sound: Sound) {
  const store = createStore<{ sounding: Sounding | null }>(() => ({ sounding: null }));
  let current: AbortController | null = null;

  function handTo(next: AbortController | null, sounding: Sounding | null) {
    current = next;
    if (store.getState().sounding !== sounding) store.setState({ sounding });
  }

  function interrupt() {
    current?.abort();
    sound.stop();
  }

  /** The job starts before this returns, so that a tap reaches the engine with no wait. */
  async function run<Result>(sounding: Sounding | null, job: (signal: AbortSignal) => Promise<Result>) {
    interrupt();
    const turn = new AbortController();
    handTo(turn, sounding);
    try {
      return await job(turn.signal);
    } finally {
      if (current === turn) handTo(null, null);
    }
  }

  function stop() {
    interrupt();
    handTo(null, null);
  }

  const isSounding = () => store.getState().sounding !== null;

  const quiet = () => (isSounding() ? nextState(store, () => !isSounding()) : Promise.resolve());

  return { store, run, stop, isSounding, quiet };
}

export type Channel = ReturnType<typeof createChannel>;
