import { expect, test } from 'vitest';

import { LANGUAGE_TAGS } from '@/types/enums';

import { preferredLanguage } from '../locales';
import inSwedish from './names/sv.json';
import { searchByName, searchNamesOf } from './search';

const find = (query) => searchByName(LANGUAGE_TAGS, query, (lang) => searchNamesOf(lang, inSwedish[lang]));

test.each([
  ['Farsi', 'fa'],
  ['bengali ', 'bn'],
  ['Mandarin Chinese', 'zh'],
  ['tyska', 'de'],
  ['German', 'de'],
  ['espanol', 'es'],
  ['it', 'it'],
])('"%s" finds %s first in Swedish menus', (query, lang) => expect(find(query)[0]).toBe(lang));

test('a language that is not here finds nothing', () => expect(find('Klingon')).toEqual([]));

test.each([
  ['zh-HK', 'zh'],
  ['yue-Hant-HK', 'zh'],
  ['zh-Hant-TW', 'zh'],
  ['nn-NO', 'nb'],
  ['prs-AF', 'fa'],
  ['is-IS', 'en'],
])('a %s device starts in %s', (locale, lang) => expect(preferredLanguage([locale])).toBe(lang));
