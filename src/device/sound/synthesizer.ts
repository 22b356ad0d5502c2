import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Clock } from '@/lib/clock';

import { createAndroidEngines } from './androidEngines';
import { findSpeechModule } from './speechModule';
import type { PlaybackListener, Sound } from './types';

type Synthesizer = Pick<
  Sound,
  'listVoices' | 'say' | 'isSpeaking' | 'stop' | 'reconnect' | 'requestPersonalVoice'
>;

const FIRST_IOS_WITH_PERSONAL_VOICE = 17;

/** It knows one Android engine, which it binds once, and neither Personal Voice nor phone calls. */
const expoSpeech: Synthesizer = {
  listVoices: async () =>
    (await Speech.getAvailableVoicesAsync()).map(({ identifier, name, language, quality }) => ({
      id: identifier,
      name,
      locale: language,
      // Android's own flag is not passed on, but Google's engine names such voices this way.
      network: identifier.endsWith('-network'),
      favoured: quality === Speech.VoiceQuality.Enhanced,
    })),
  say: ({ text, voice, ...delivery }, { onStart, onEnd, onError }) =>
    Speech.speak(text, {
      ...delivery,
      voice: voice.id,
      // Android takes `sv-SE` for the name of a language.
      language: voice.locale.split(/[-_]/)[0],
      onStart: () => onStart(),
      onDone: onEnd,
      onStopped: onEnd,
      onError,
    }),
  isSpeaking: Speech.isSpeakingAsync,
  stop: () => void Speech.stop(),
};

/** A phone's speech: through our own native module if the app was built with it, or else expo-speech. */
export function createSynthesizer(clock: Clock, onVoicesChanged: () => void): Synthesizer {
  const module = findSpeechModule();
  if (!module) return expoSpeech;

  const engines = 'bind' in module ? createAndroidEngines(module, clock, onVoicesChanged) : null;
  let utterances = 0;
  let current: { id: string; progress: PlaybackListener } | undefined;

  module.addListener('progress', ({ id, stage }) => {
    if (id !== current?.id) return;
    const { onStart, onEnd, onError } = current.progress;
    ({ started: onStart, ended: onEnd, failed: onError })[stage]();
  });

  return {
    listVoices: engines?.listVoices ?? expoSpeech.listVoices,
    say(utterance, progress) {
      const request = { ...utterance, id: String(++utterances), voice: utterance.voice.id };
      current = { id: request.id, progress };
      const taken = engines
        ? engines.speak(request, () => current?.id === request.id)
        : module.speak(request);
      taken.then((yes) => yes || progress.onError(), progress.onError);
    },
    isSpeaking: () => module.isSpeaking(),
    stop() {
      current = undefined;
      void module.stop();
    },
    reconnect: engines?.reconnect,
    requestPersonalVoice:
      'requestPersonalVoice' in module &&
      parseInt(String(Platform.Version), 10) >= FIRST_IOS_WITH_PERSONAL_VOICE
        ? () => module.requestPersonalVoice()
        : undefined,
  };
}
