import { preferredLanguage } from '@/lib/locales';

import type { Needs } from './types';

/** A fresh install starts in the device's language, and so does one whose profile was lost to damage. */
async function adoptDeviceLanguage({
  damage,
  device,
  library,
  onboarded,
}: Needs<'damage' | 'device' | 'library' | 'onboarded'>) {
  const hasChosen = onboarded.getState() && !damage.getState()?.lost.includes('records');
  if (hasChosen || library.store.getState().profile.size > 0) return;
  const primaryLang = preferredLanguage(device.locales());
  if (primaryLang === library.settings('profile').primaryLang) return;
  await library.saveSettings('profile', { primaryLang }, { keepStamp: true });
}

/** Keeps the interface in the primary language, unless another has been chosen for it on this device. */
export async function followInterfaceLanguage(
  needs: Needs<'damage' | 'device' | 'i18n' | 'languages' | 'library' | 'onboarded' | 'reportStorageFailure'>,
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
