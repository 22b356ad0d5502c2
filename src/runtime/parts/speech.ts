import { createSpeech } from '@/services/speech';

import type { WithMedia } from './media';

export function withSpeech(base: WithMedia) {
  const { sound, online, platform, locales } = base.device;
  const speech = createSpeech({ ...base, sound, online, platform, locales, server: base.api });
  base.onClose(speech.close);
  return { ...base, speech };
}

export type WithSpeech = ReturnType<typeof withSpeech>;
