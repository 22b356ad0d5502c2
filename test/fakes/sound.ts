import { createStore } from 'zustand/vanilla';

import type { Clip, Delivery, DeviceVoice, PlaybackListener, Utterance } from '@/device/sound/types';
import type { Clock } from '@/lib/clock';
import { createListeners } from '@/lib/listeners';
import { LANGUAGE_TAGS } from '@/types/enums';

export const deviceVoice = (id: string, locale: string, more: Partial<DeviceVoice> = {}): DeviceVoice => ({
  id,
  name: id,
  locale,
  network: false,
  favoured: false,
  ...more,
});

/** `unreported` makes sound but never calls back; `dead` does neither; `stuck` claims to speak for ever. */
type Behaviour = 'works' | 'fails' | 'unreported' | 'dead' | 'stuck';

/** An engine with the offline voice `<tag>-voice` for every language. */
export function fakeSound(clock: Clock) {
  let voices = LANGUAGE_TAGS.map((tag) => deviceVoice(`${tag}-voice`, tag));
  let busy = false;
  let cancelEnd = () => {};
  const listeners = createListeners<void>();

  function begin(what: Utterance | Clip, progress: PlaybackListener) {
    sound.stop();
    const behaviour = sound.behaviourOf(what);
    if (behaviour === 'fails' || sound.blocked.getState()) return progress.onError();
    busy = behaviour !== 'dead';
    if (behaviour === 'dead' || behaviour === 'stuck') return;
    if (behaviour === 'works') progress.onStart('text' in what ? undefined : sound.durationMs);
    cancelEnd = clock.after(sound.durationMs, () => {
      busy = false;
      if (behaviour === 'works') progress.onEnd();
    });
  }

  const sound = {
    /** All that the engine was given, cues included, with the clock's `elapsed`. */
    said: [] as (Utterance & { at: number })[],
    played: [] as (Clip & Delivery & { at: number })[],
    audioModeRestored: 0,
    /** Set it to be a browser in which nothing has been pressed yet. */
    blocked: createStore(() => false),
    /** How long each utterance and clip lasts. */
    durationMs: 500,
    behaviourOf: (_what: Utterance | Clip): Behaviour => 'works',
    setVoices(next: DeviceVoice[], { announce = true } = {}) {
      voices = next;
      if (announce) listeners.tell();
    },

    listVoices: async () => voices,
    onVoicesChanged: listeners.add,
    say(utterance: Utterance, progress: PlaybackListener) {
      sound.said.push({ ...utterance, at: clock.elapsed() });
      begin(utterance, progress);
    },
    isSpeaking: async () => busy,
    play(clip: Clip, delivery: Delivery, progress: PlaybackListener) {
      sound.played.push({ ...clip, ...delivery, at: clock.elapsed() });
      begin(clip, progress);
    },
    stop() {
      busy = false;
      cancelEnd();
    },
    async restoreAudioMode() {
      sound.audioModeRestored++;
    },
  };
  return sound;
}
