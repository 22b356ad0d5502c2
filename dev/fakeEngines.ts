import { encodeWav } from '@/lib/wav';
import { LANGUAGE_TAGS } from '@/types/enums';

import type { Engines } from '../server/engines/types';
import { refusal } from '../server/refusal';

const SAMPLE_RATE = 8000;

/** Half a second of a fading tone. */
function beep() {
  const length = SAMPLE_RATE / 2;
  const samples = Float32Array.from({ length }, (_, at) => (Math.sin(at * 0.4) * (1 - at / length)) / 4);
  return Buffer.from(encodeWav(samples, SAMPLE_RATE));
}

/** Engines that need nothing installed. Each answer says that it is a stand-in. */
export function createFakeEngines(): Required<Engines> {
  const voices = LANGUAGE_TAGS.map((lang) => ({
    id: `stand-in:${lang}`,
    lang,
    name: 'Stand-in voice (a beep)',
  }));
  return {
    assist: async ({ prompt }) => [1, 2, 3].map((number) => `Stand-in suggestion ${number}: ${prompt}`),
    translate: async ({ text, to }) => `Stand-in translation (${to}): ${text}`,
    speech: {
      voices: async () => voices,
      async speak({ voiceId }) {
        if (!voices.some(({ id }) => id === voiceId)) throw refusal('unsupportedVoice');
        return beep();
      },
    },
  };
}
