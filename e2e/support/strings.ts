import { readFileSync } from 'node:fs';

import { en } from '../../src/i18n/en';
import type { LanguageTag } from '../../src/types/enums';

/** The interface's strings in a language, to find controls by their names in it. */
export const stringsOf = (lang: LanguageTag): typeof en =>
  lang === 'en' ? en : JSON.parse(readFileSync(`src/i18n/locales/${lang}.json`, 'utf8'));
