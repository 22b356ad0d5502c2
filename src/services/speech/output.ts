import { createStore } from 'zustand/vanilla';

import type { Clip, Delivery, Sound } from '@/device/sound/types';
import { clamp } from '@/lib/clamp';
import type { Cancel, Clock } from '@/lib/clock';
import { cancelAll } from '@/lib/listeners';
import { SPEECH_RATE } from '@/types/records';

import type { OnlineEngine, Voice } from './types';
import { serverIdOf } from './voiceList';
import { watch, type Ending } from './watch';

export interface Manner extends Delivery {
  /** How long an engine may stay silent before it counts as having failed. */
  patienceMs: number;
  /** How long the server may take, if less than any request may. */
  serverPatienceMs?: number;
  pitch?: number;
}

const NOTICEABLE_WAIT_MS = 700;

/** Stands in when a file does not give its length. */
const UNKNOWN_CLIP_MS = 120_000;

/** Each of these is a syllable or more: digits, symbols, emoji, and the East Asian scripts. */
const SLOW_CHARACTERS = /[\p{N}\p{S}\u3040-\ud7af]/gu;

/** On the long side, since it matters only when an engine never reports the end. */
const speakingMs = (text: string) => text.length * 150 + (text.match(SLOW_CHARACTERS)?.length ?? 0) * 500;

/** Plays one clip or says one passage, and always tells how that ended. */
export function createOutput(clock: Clock, sound: Sound, server: OnlineEngine) {
  /** Whether an online voice is slow to start. */
  const waiting = createStore(() => false);

  function beginWaiting(): Cancel {
    const cancel = clock.after(NOTICEABLE_WAIT_MS, () => waiting.setState(true));
    return cancelAll([cancel, () => waiting.setState(false)]);
  }

  async function play(clip: Clip, { patienceMs, rate, volume }: Manner, signal: AbortSignal) {
    const ending = await watch(clock, {
      begin: (progress) => sound.play(clip, { rate, volume }, progress),
      signal,
      patienceMs,
      expectedMs: (ms) => (ms && Number.isFinite(ms) ? ms : UNKNOWN_CLIP_MS) / rate,
    });
    // Frees the player, and keeps a clip that was given up on from starting later.
    if (!signal.aborted) sound.stop();
    return ending;
  }

  async function sayByServer(
    text: string,
    voice: Voice,
    manner: Manner,
    signal: AbortSignal,
  ): Promise<Ending> {
    const { pitch = 1, serverPatienceMs } = manner;
    // The server has no pitch. Its speech is made slower and played faster, which raises it.
    const rate = clamp(manner.rate / pitch, SPEECH_RATE.min, SPEECH_RATE.max);
    const request = new AbortController();
    const giveUp = () => request.abort();
    signal.addEventListener('abort', giveUp);
    const timers = [beginWaiting(), ...(serverPatienceMs ? [clock.after(serverPatienceMs, giveUp)] : [])];
    const audio = await server
      .tts({ text, voiceId: serverIdOf(voice), rate }, { signal: request.signal })
      .catch(() => null)
      .finally(cancelAll([...timers, () => signal.removeEventListener('abort', giveUp)]));
    if (audio) return play({ wav: audio.bytes }, { ...manner, rate: manner.rate / rate }, signal);
    return signal.aborted ? 'stopped' : 'failed';
  }

  async function say(text: string, voice: Voice, manner: Manner, signal: AbortSignal): Promise<Ending> {
    if (voice.source === 'server') return sayByServer(text, voice, manner, signal);
    const { patienceMs, rate, volume, pitch = 1 } = manner;
    const endWaiting = voice.source === 'network' ? beginWaiting() : undefined;
    const ending = await watch(clock, {
      begin(progress) {
        function onStart() {
          endWaiting?.();
          progress.onStart();
        }
        sound.say({ text, voice, rate, volume, pitch }, { ...progress, onStart });
      },
      signal,
      patienceMs,
      expectedMs: () => speakingMs(text) / rate,
      // An engine also calls itself busy while it waits for an online voice that never answers.
      isBusy: voice.source === 'device' ? sound.isSpeaking : undefined,
    });
    endWaiting?.();
    if (ending === 'failed' && !signal.aborted) sound.stop();
    return ending;
  }

  return { play, say, waiting };
}

export type Output = ReturnType<typeof createOutput>;
