import type { AndroidVoice, SpeechRequest } from '@/device/sound/speechModule';
import type { Clock } from '@/lib/clock';
import { createListeners } from '@/lib/listeners';

/** What the Swift and the Kotlin in modules/speech share. Each utterance lasts half a second. */
function fakeSpeaker(clock: Clock) {
  const listeners = createListeners<{ id: string; stage: string }>();
  const heard: SpeechRequest[] = [];
  let cancel: (() => void) | undefined;
  return {
    heard,
    utter(request: SpeechRequest) {
      heard.push(request);
      listeners.tell({ id: request.id, stage: 'started' });
      cancel = clock.after(500, () => {
        cancel = undefined;
        listeners.tell({ id: request.id, stage: 'ended' });
      });
      return true;
    },
    stop: async () => (cancel = void cancel?.()),
    isSpeaking: async () => cancel !== undefined,
    addListener: (_event: string, listener: () => void) => listeners.add(listener),
  };
}

export const androidVoice = (name: string, more: Partial<AndroidVoice> = {}) => ({
  name,
  language: 'en',
  country: 'GB',
  network: false,
  installed: true,
  enhanced: false,
  ...more,
});

/** The first engine is the system's. One that is not `bound` lists nothing and refuses speech, until it is bound again. */
export function fakeAndroidSpeech(clock: Clock, engines: Record<string, ReturnType<typeof androidVoice>[]>) {
  const speaker = fakeSpeaker(clock);
  /** A `hung` engine takes speech and does nothing with it. */
  const states = new Map<string, 'bound' | 'hung'>();
  const bindingMs: Record<string, number> = {};
  const voicesIn = (engine: string) => (states.has(engine) ? engines[engine] : []);
  return {
    ...speaker,
    engines,
    states,
    bindingMs,
    getEngines: async () => Object.keys(engines).map((name) => ({ name, label: name.toUpperCase() })),
    async bind(engine: string) {
      states.delete(engine);
      await new Promise<void>((resolve) => clock.after(bindingMs[engine] ?? 200, resolve));
      states.set(engine, 'bound');
    },
    getVoices: async (engine: string) =>
      voicesIn(engine).map((voice) => ({ ...voice, ofDefaultEngine: engine === Object.keys(engines)[0] })),
    async speak(request: Required<SpeechRequest>) {
      if (!voicesIn(request.engine).some(({ name }) => name === request.voice)) return false;
      return states.get(request.engine) === 'hung' || speaker.utter(request);
    },
  };
}

export const DANIEL = 'com.apple.voice.compact.en-GB.Daniel';
export const PERSONAL_VOICE = 'com.apple.speech.personalvoice.2EC375A4';

/** A Personal Voice joins `voices`, which is what expo-speech lists, only once it has been asked for. */
export function fakeAppleSpeech(clock: Clock) {
  const speaker = fakeSpeaker(clock);
  const voices = [{ identifier: DANIEL, name: 'Daniel', language: 'en-GB' }];
  return {
    ...speaker,
    voices,
    speak: async (request: SpeechRequest) =>
      voices.some(({ identifier }) => identifier === request.voice) && speaker.utter(request),
    requestPersonalVoice: async () =>
      void voices.push({ identifier: PERSONAL_VOICE, name: 'My voice', language: 'en-US' }),
  };
}
