import { languageOfLocale } from '@/lib/locales';
import { createSpeech } from '@/services/speech';

import type { WithMedia } from './media';

/** A fresh install starts in the device's language, so that one tap is enough to talk in it. */
async function adoptDeviceLanguage({ device, library, onboarded }: WithMedia) {
  if (onboarded.getState() || library.store.getState().profile.size > 0) return;
  const primaryLang = device.locales().map(languageOfLocale).find(Boolean);
  if (!primaryLang || primaryLang === library.settings('profile').primaryLang) return;
  await library.saveSettings('profile', { primaryLang }, { keepStamp: true });
}

export async function withSpeech(base: WithMedia) {
  const { sound, online, platform, locales } = base.device;
  const speech = createSpeech({ ...base, sound, online, platform, locales, server: base.api });
  base.onClose(speech.close);
  await adoptDeviceLanguage(base).catch(base.reportStorageFailure);
  return { ...base, speech };
}

export type WithSpeech = Awaited<ReturnType<typeof withSpeech>>;
