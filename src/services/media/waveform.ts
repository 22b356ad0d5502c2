import type { MediaFile } from '@/device/media/types';
import { decibelsOf, readWav } from '@/lib/wav';
import type { Waveform } from '@/types/records';

export const WAVEFORM_BARS = 16;

/** A quiet room. */
const SILENCE_DECIBELS = -60;
const PROBES_PER_BAR = 256;

/** From 0 for silence to 100 for full scale. */
export const levelOf = (decibels: number) =>
  decibels > SILENCE_DECIBELS ? Math.round(100 * Math.min(1, 1 - decibels / SILENCE_DECIBELS)) : 0;

/** Fits a meter's readings to the bars, keeping the peaks. */
export const barsOf = (levels: readonly number[], bars = WAVEFORM_BARS) =>
  Array.from({ length: bars }, (_, bar) => {
    const share = levels.length / bars;
    return Math.max(0, ...levels.slice(Math.floor(bar * share), Math.ceil((bar + 1) * share)));
  });

/** For an imported clip, which no meter has heard. Null if it is compressed. */
export function waveformOf({ bytes, type }: MediaFile): Waveform | null {
  const wav = type === 'audio/wav' ? readWav(bytes) : null;
  if (!wav?.length) return null;
  const levels = Array.from({ length: WAVEFORM_BARS }, (_, bar) => {
    const probes = Float32Array.from({ length: PROBES_PER_BAR }, (_, probe) =>
      wav.sampleAt(Math.floor(((bar + probe / PROBES_PER_BAR) / WAVEFORM_BARS) * wav.length)),
    );
    return levelOf(decibelsOf(probes));
  });
  return { ms: Math.round((wav.length / wav.sampleRate) * 1000), levels };
}
