import { preferredLanguage } from '@/lib/locales';

import type { Needs } from './types';

/** A fresh install starts in the device's language, so that one tap is enough to talk in it. */
async function adoptDeviceLanguage({
  device,
  library,
  onboarded,
}: Needs<'device' | 'library' | 'onboarded'>) {
  if (onboarded.getState() || library.store.getState().profile.size > 0) return;
  const primaryLang = preferredLanguage(device.locales());
  if (primaryLang === library.settings('profile').primaryLang) return;
  await library.saveSettings('profile', { primaryLang }, { keepStamp: true });
}

/** Keeps the interface in the primary language, unless another has been chosen for it on this device. */
export async function followInterfaceLanguage(
  needs: Needs<'device' | 'i18n' | 'languages' | 'library' | 'onboarded' | 'reportStorageFailure'>,
) {
  const { i18n, languages, library } = needs;
  await adoptDeviceLanguage(needs).catch(needs.reportStorageFailure);

  // Starting to talk in a language chooses it, even the default. Otherwise a carer's phone would fill the gap with its own.
  function chooseLanguage() {
    if (!needs.onboarded.getState()) return;
    const { primaryLang } = library.settings('profile');
    library.saveSettings('profile', { primaryLang }, { keepStamp: true }).catch(needs.reportStorageFailure);
  }
  needs.onboarded.subscribe(chooseLanguage);
  if (library.store.getState().profile.size === 0) chooseLanguage();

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
}
