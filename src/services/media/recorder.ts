import { createStore } from 'zustand/vanilla';

import type { Denied, Media, MediaFile, Take } from '@/device/media/types';
import type { Signal } from '@/device/system/types';
import type { Cancel, Clock } from '@/lib/clock';
import type { Waveform } from '@/types/records';

import { barsOf, levelOf } from './waveform';

export const MAX_RECORDING_MS = 60_000;
const METER_MS = 100;

export interface RecorderState {
  phase: 'idle' | 'starting' | 'recording' | 'finishing';
  ms: number;
  /** The meter's readings so far, from 0 to 100. */
  levels: readonly number[];
}

export interface Clip {
  file: MediaFile;
  waveform: Waveform;
}

interface Dependencies extends Pick<Media, 'startRecording'> {
  /** An iPhone left in recording mode speaks faintly, through its earpiece. */
  restoreAudioMode(): unknown;
  foreground: Signal;
  clock: Clock;
}

const IDLE: RecorderState = { phase: 'idle', ms: 0, levels: [] };

export function createRecorder({ startRecording, restoreAudioMode, foreground, clock }: Dependencies) {
  const store = createStore(() => IDLE);
  const stop = () => store.setState(({ phase }) => ({ phase: phase === 'idle' ? phase : 'finishing' }));

  /** Reads the meter until the phase moves on. */
  const meter = (take: Take) =>
    new Promise<void>((resolve) => {
      const start = clock.elapsed();
      let cancelTick: Cancel;
      const tick = () => {
        const ms = Math.min(MAX_RECORDING_MS, Math.round(clock.elapsed() - start));
        cancelTick = clock.after(Math.min(METER_MS, MAX_RECORDING_MS - ms), tick);
        store.setState(({ levels }) => ({ ms, levels: [...levels, levelOf(take.decibels())] }));
        if (ms === MAX_RECORDING_MS) stop();
      };
      cancelTick = clock.after(METER_MS, tick);
      store.setState({ phase: 'recording' });
      // The system may end an app that is out of sight, so what has been said is kept first.
      const unwatch = foreground.subscribe((visible) => visible || stop());
      const unsubscribe = store.subscribe(({ phase }) => {
        if (phase === 'recording') return;
        for (const cancel of [cancelTick, unwatch, unsubscribe]) cancel();
        resolve();
      });
    });

  /** Resolves when `stop` is called or the time is up. Null if nothing was recorded. */
  async function record(): Promise<Clip | Denied | null> {
    if (store.getState().phase !== 'idle') return null;
    store.setState({ phase: 'starting' });
    try {
      const take = await startRecording();
      if (take === 'denied') return take;
      if (store.getState().phase === 'starting') await meter(take);
      const { ms, levels } = store.getState();
      // A double tap leaves nothing to decode, and must not replace a real recording.
      if (ms < 3 * METER_MS)
        return await take.stop().then(
          () => null,
          () => null,
        );
      return { file: await take.stop(), waveform: { ms, levels: barsOf(levels) } };
    } finally {
      restoreAudioMode();
      store.setState(IDLE);
    }
  }

  return { store, record, stop };
}

export type Recorder = ReturnType<typeof createRecorder>;
