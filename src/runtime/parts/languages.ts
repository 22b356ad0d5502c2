import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { preferredLanguage } from '@/lib/locales';
import type { LanguageTag } from '@/types/enums';
import { languageTag } from '@/types/records/fields';

import type { WithStorage } from './storage';

interface LanguagePair {
  /** The language of the keyboard, the predictions and the voice. */
  active: LanguageTag;
  /** Where the toggle leads. */
  other: LanguageTag | null;
}

/** A fresh install starts in the device's language, so that one tap is enough to talk in it. */
async function adoptDeviceLanguage({ device, library }: WithStorage) {
  const primaryLang = preferredLanguage(device.locales());
  if (library.store.getState().profile.size > 0 || primaryLang === library.settings('profile').primaryLang)
    return;
  await library.saveSettings('profile', { primaryLang }, { keepStamp: true });
}

/** The interface is in the primary language, unless another one has been chosen for it on this device. */
async function followInterfaceLanguage({ i18n, library, local }: WithStorage) {
  const chosen = local.define('interfaceLang', languageTag.nullable(), null);
  let shown = i18n.language;
  async function show() {
    const lang = chosen.getState() ?? library.settings('profile').primaryLang;
    if (lang !== shown) await i18n.changeLanguage((shown = lang));
  }
  chosen.subscribe(show);
  library.store.subscribe(show);
  await show();
  return chosen;
}

export async function withLanguages(base: WithStorage) {
  const { library, local } = base;
  const onboarded = local.define('onboarded', z.boolean(), false);
  if (!onboarded.getState()) await adoptDeviceLanguage(base).catch(base.reportStorageFailure);

  // It belongs to the device, so that toggling never overrides a supporter's edit of the profile.
  const slot = local.define('activeLang', z.enum(['primary', 'secondary']), 'primary');

  function currentPair(): LanguagePair {
    const { primaryLang, secondaryLang } = library.settings('profile');
    if (secondaryLang === null || secondaryLang === primaryLang) return { active: primaryLang, other: null };
    return slot.getState() === 'primary'
      ? { active: primaryLang, other: secondaryLang }
      : { active: secondaryLang, other: primaryLang };
  }

  const store = createStore(currentPair);
  const refresh = () => store.setState((pair) => (shallow(pair, currentPair()) ? pair : currentPair()));
  slot.subscribe(refresh);
  library.store.subscribe(refresh);

  const languages = {
    store,
    toggle: () => void slot.set(slot.getState() === 'primary' ? 'secondary' : 'primary'),
    interfaceLang: await followInterfaceLanguage(base),
  };
  return { ...base, languages, onboarded };
}

export type WithLanguages = Awaited<ReturnType<typeof withLanguages>>;
