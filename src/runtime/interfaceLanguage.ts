import { preferredLanguage } from '@/lib/locales';

import type { WithLanguages } from './parts/languages';

/** A fresh install starts in the device's language, so that one tap is enough to talk in it. */
async function adoptDeviceLanguage({ device, library, onboarded }: WithLanguages) {
  if (onboarded.getState() || library.store.getState().profile.size > 0) return;
  const primaryLang = preferredLanguage(device.locales());
  if (primaryLang === library.settings('profile').primaryLang) return;
  await library.saveSettings('profile', { primaryLang }, { keepStamp: true });
}

/** Keeps the interface in the primary language, unless another has been chosen for it on this device. */
export async function followInterfaceLanguage(base: WithLanguages): Promise<WithLanguages> {
  const { i18n, languages, library } = base;
  await adoptDeviceLanguage(base).catch(base.reportStorageFailure);

  let shown = i18n.language;
  async function show() {
    const lang = languages.interfaceLang.getState() ?? library.settings('profile').primaryLang;
    if (lang === shown) return;
    shown = lang;
    await i18n.changeLanguage(lang);
  }
  languages.interfaceLang.subscribe(show);
  library.store.subscribe(show);
  await show();
  return base;
}
