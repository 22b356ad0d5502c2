import { createInstance, type BackendModule, type i18n, type TFunction } from 'i18next';

import type { LanguageTag } from '@/types/enums';

import { en } from './en';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const bundled: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (lang, _namespace, done) =>
    void Promise.resolve()
      .then(TRANSLATIONS[lang])
      .then(({ default: strings }) => done(null, strings))
      .catch((error: Error) => done(error, false)),
};

export function createI18n(): i18n {
  const instance = createInstance().use(bundled);
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    partialBundledLanguages: true,
    react: { useSuspense: false },
    initAsync: false,
    // React draws strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** The strings of another language than the interface's, for what a voice of that language says. */
export async function stringsIn(instance: i18n, lang: LanguageTag): Promise<TFunction> {
  const loaded = () => instance.hasResourceBundle(lang, 'translation');
  if (!loaded()) await instance.reloadResources(lang);
  // English in its place would be read out by the other language's voice.
  if (!loaded()) throw new Error(`The strings for ${lang} could not be loaded`);
  return instance.getFixedT(lang);
}

/** For words that must be said whatever happens: in English if need be, and then `lang` says so. */
export const stringsToSay = (
  instance: i18n,
  lang: LanguageTag,
): Promise<{ t: TFunction; lang: LanguageTag }> =>
  stringsIn(instance, lang).then(
    (t) => ({ t, lang }),
    () => ({ t: instance.getFixedT('en'), lang: 'en' }),
  );
