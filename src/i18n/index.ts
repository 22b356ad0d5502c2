import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import type { LanguageTag } from '@/types/enums';

import en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React draws strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** The strings of another language than the interface's, for what a voice of that language says. */
export async function stringsIn(instance: i18n, lang: LanguageTag): Promise<TFunction> {
  await instance.loadLanguages(lang);
  return instance.getFixedT(lang);
}
