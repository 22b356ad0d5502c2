import { createStore } from 'zustand/vanilla';

import type { Denied, MediaFile, Take } from '@/device/media/types';
import type { Signal } from '@/device/system/types';
import type { Cancel, Clock } from '@/lib/clock';
import { nextState } from '@/lib/listeners';
import type { Waveform } from '@/types/records';

import type { GuardedTake } from './types';
import { barsOf, levelOf } from './waveform';

export const MAX_RECORDING_MS = 60_000;
const METER_MS = 100;
/** Less is a double tap, which must not replace a real recording. */
const SHORTEST_MS = 300;

interface RecorderState {
  phase: 'idle' | 'starting' | 'recording' | 'finishing';
  ms: number;
  /** The meter's readings so far, from 0 to 100. */
  levels: readonly number[];
}

export interface FinishedTake extends Pick<GuardedTake, 'close'> {
  file: MediaFile;
  waveform: Waveform;
  /** All the meter's readings, from 0 to 100. */
  readings: readonly number[];
}

interface Dependencies {
  startRecording(): Promise<GuardedTake | Denied>;
  /** An iPhone left in recording mode speaks faintly, through its earpiece. */
  restoreAudioMode(): unknown;
  foreground: Signal;
  clock: Clock;
}

const IDLE: RecorderState = { phase: 'idle', ms: 0, levels: [] };

export function createRecorder({ startRecording, restoreAudioMode, foreground, clock }: Dependencies) {
  const store = createStore(() => IDLE);
  const stop = () => store.setState(({ phase }) => ({ phase: phase === 'idle' ? phase : 'finishing' }));

  const stopped = () => nextState(store, ({ phase }) => phase !== 'recording');

  function meter(take: Take): Cancel {
    const start = clock.elapsed();
    let cancelTick = clock.after(METER_MS, function tick() {
      const ms = Math.min(MAX_RECORDING_MS, Math.round(clock.elapsed() - start));
      store.setState(({ levels }) => ({ ms, levels: [...levels, levelOf(take.decibels())] }));
      if (ms === MAX_RECORDING_MS) stop();
      else cancelTick = clock.after(Math.min(METER_MS, MAX_RECORDING_MS - ms), tick);
    });
    return () => cancelTick();
  }

  async function abandon(opening: Promise<GuardedTake | Denied>) {
    const take = await opening;
    if (take !== 'denied') await take.stop().finally(() => void take.close?.(null));
  }

  /** Resolves when `stop` is called or the time is up. Null if nothing was recorded. */
  async function record(): Promise<FinishedTake | Denied | null> {
    if (store.getState().phase !== 'idle') return null;
    store.setState({ phase: 'starting' });
    const [opening, ending] = [startRecording(), stopped()];
    let released = Promise.resolve();
    try {
      // A switch cannot answer the system's permission prompt, so Stop does not wait for it.
      const take = await Promise.race([ending, opening]);
      if (take === 'denied') return take;
      if (take) {
        store.setState({ phase: 'recording' });
        // The system may end an app that is out of sight, so what has been said is kept first.
        const watches = [meter(take), foreground.subscribe((visible) => visible || stop())];
        await ending;
        for (const cancel of watches) cancel();
        const { ms, levels } = store.getState();
        const waveform = { ms, levels: barsOf(levels) };
        if (ms >= SHORTEST_MS)
          return { file: await take.stop(), waveform, readings: levels, close: take.close };
      }
      released = abandon(opening);
      return null;
    } finally {
      void released.then(restoreAudioMode, restoreAudioMode);
      store.setState(IDLE);
    }
  }

  return { store, record, stop };
}

export type Recorder = ReturnType<typeof createRecorder>;
