import type { Clip, Delivery, Sound } from '@/device/sound/types';
import type { Clock } from '@/lib/clock';

import type { OnlineEngine, Voice } from './types';
import { serverIdOf } from './voiceList';
import { watch, type Ending } from './watch';

export interface Manner extends Delivery {
  /** How long an engine may stay silent before it counts as having failed. */
  patienceMs: number;
}

/** Stands in when a file does not give its length. */
const UNKNOWN_CLIP_MS = 120_000;

/** Each of these is a syllable or more: digits, symbols, emoji, and the East Asian scripts. */
const SLOW_CHARACTERS = /[\p{N}\p{S}\u3040-\ud7af]/gu;

/** On the long side, since it matters only when an engine never reports the end. */
const speakingMs = (text: string) => text.length * 150 + (text.match(SLOW_CHARACTERS)?.length ?? 0) * 500;

/** Plays one clip or says one passage, and always tells how that ended. */
export function createOutput(clock: Clock, sound: Sound, server: OnlineEngine) {
  async function play(clip: Clip, { patienceMs, ...delivery }: Manner, signal: AbortSignal) {
    const ending = await watch(clock, {
      begin: (progress) => sound.play(clip, delivery, progress),
      signal,
      patienceMs,
      expectedMs: (ms) => (ms && Number.isFinite(ms) ? ms : UNKNOWN_CLIP_MS) / delivery.rate,
    });
    // Frees the player, and keeps a clip that was given up on from starting later.
    if (!signal.aborted) sound.stop();
    return ending;
  }

  async function sayOnline(text: string, voice: Voice, manner: Manner, signal: AbortSignal): Promise<Ending> {
    const request = { text, voiceId: serverIdOf(voice), rate: manner.rate };
    const audio = await server.tts(request, { signal }).catch(() => null);
    if (audio) return play({ wav: audio.bytes }, { ...manner, rate: 1 }, signal);
    return signal.aborted ? 'stopped' : 'failed';
  }

  function say(text: string, voice: Voice, manner: Manner, signal: AbortSignal): Promise<Ending> {
    if (voice.source === 'server') return sayOnline(text, voice, manner, signal);
    const { patienceMs, ...delivery } = manner;
    return watch(clock, {
      begin: (progress) => sound.say({ text, voice, pitch: 1, ...delivery }, progress),
      signal,
      patienceMs,
      expectedMs: () => speakingMs(text) / delivery.rate,
      isBusy: sound.isSpeaking,
    });
  }

  return { play, say };
}

export type Output = ReturnType<typeof createOutput>;
