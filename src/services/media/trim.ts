import type { MediaFile } from '@/device/media/types';
import type { Playable } from '@/device/sound/types';
import { sliceAdts } from '@/lib/adts';
import { clamp } from '@/lib/clamp';
import { readWav, sliceWav, type Wav } from '@/lib/wav';
import type { Phrase } from '@/types/records';

import type { FinishedTake } from './recorder';
import type { MediaStore } from './types';
import { barsOf, levelOf } from './waveform';

type Trimmed = Partial<Pick<Phrase, 'audioKey' | 'trim'>>;

/** A phrase's trim, unless its recording has been changed since. */
export const trimOf = ({ audioKey, trim }: Trimmed) => (trim && trim.audioKey === audioKey ? trim : null);

/** The bytes are cut, and not sought in, because Android cannot seek in the AAC that it records. */
function cut({ bytes, type }: MediaFile, startMs: number, endMs: number): Playable | null {
  const wav = type === 'audio/wav' && sliceWav(bytes, startMs, endMs);
  const aac = type === 'audio/aac' && sliceAdts(bytes, startMs, endMs);
  return wav ? { wav } : aac ? { aac } : null;
}

/** What a phrase's recording sounds like. Null if it has none, or the file has not arrived. */
export async function playableOf(media: Pick<MediaStore, 'read' | 'uri'>, phrase: Trimmed) {
  if (!phrase.audioKey) return null;
  const trim = trimOf(phrase);
  const file = trim && (await media.read(phrase.audioKey));
  return (file && cut(file, trim.startMs, trim.endMs)) ?? media.uri(phrase.audioKey);
}

export type TakeLevel = 'silent' | 'quiet' | 'good' | 'clipped';

/** Enough to show where the silence was trimmed. */
export const TAKE_BARS = 40;

const STEP_MS = 50;
/** The tap on Record or Stop is heard this near an end. The margins are wider, so no word there is cut. */
const TAP_MS = 150;
const MARGIN_MS = { before: 200, after: 300 };
/** Less is a slow double press, which holds only the switch's clicks. */
const SHORTEST_LINE_MS = 600;
const PEAK = { silent: levelOf(-54), quiet: levelOf(-26), clipped: levelOf(0) };
/** In levels, of which ten make 6 dB. */
const SOUND = { overTheRoom: 10, alwaysWithin: 30, neverBeyond: 70 };

function peaksOf({ length, sampleRate, sampleAt }: Wav) {
  const step = Math.ceil((sampleRate * STEP_MS) / 1000);
  return Array.from({ length: Math.ceil(length / step) }, (_, index) => {
    let peak = 0;
    for (let at = index * step; at < Math.min(length, (index + 1) * step); at++)
      peak = Math.max(peak, Math.abs(sampleAt(at)));
    return levelOf(20 * Math.log10(peak));
  });
}

/** Where the voice is in a take, and how loud. A compressed take is judged by the meter's readings. */
export function judgeTake({
  file,
  waveform,
  readings,
}: Pick<FinishedTake, 'file' | 'waveform' | 'readings'>) {
  const wav = file.type === 'audio/wav' ? readWav(file.bytes) : null;
  const peaks = wav ? peaksOf(wav) : readings;
  const ms = wav ? (wav.length / wav.sampleRate) * 1000 : waveform.ms;
  const stepMs = ms / Math.max(1, peaks.length);
  const taps = Math.floor(TAP_MS / stepMs);
  const inner = peaks.slice(taps, peaks.length - taps);

  const loudest = Math.max(0, ...inner);
  const room = [...inner].sort((a, b) => a - b)[Math.floor(inner.length / 10)] ?? 0;
  // Whatever comes near the loudest counts, so that a weak voice in a noisy room is left whole.
  const silence = clamp(room + SOUND.overTheRoom, loudest - SOUND.neverBeyond, loudest - SOUND.alwaysWithin);
  const isSound = (peak: number) => peak > silence;
  const [first, last] = [inner.findIndex(isSound), inner.findLastIndex(isSound)];

  function level(): TakeLevel {
    if (loudest < PEAK.silent || ms < SHORTEST_LINE_MS) return 'silent';
    if (loudest < PEAK.quiet) return 'quiet';
    return inner.filter((peak) => peak >= PEAK.clipped).length > 1 ? 'clipped' : 'good';
  }

  return {
    level: level(),
    waveform: { ms: Math.ceil(ms), levels: barsOf(peaks, TAKE_BARS) },
    startMs: Math.max(0, Math.floor((taps + first) * stepMs - MARGIN_MS.before)),
    endMs: Math.ceil(Math.min(ms, (taps + last + 1) * stepMs + MARGIN_MS.after)),
  };
}
