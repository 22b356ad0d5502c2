import { LANGUAGES } from '@/lib/languages';
import type { OnlineVoice } from '@/types/api';
import { LANGUAGE_TAGS, type LanguageTag } from '@/types/enums';

import { toPinyin } from './chinese';
import { createKanaReader } from './japanese';
import { somaliPhonemes } from './somali';

interface Recipe {
  /** espeak-ng's name for it. */
  voice: string;
  /** Tells one language's voices apart. */
  region?: string;
  approximate?: true;
  /** Rewrites text into what the voice can read. */
  spell?: (text: string) => string | Promise<string>;
}

/** Every other language has one voice, named by its tag. */
const exceptions = (): Partial<Record<LanguageTag, Recipe[]>> => ({
  // It misses many of the short vowels, which are not written.
  ar: [{ voice: 'ar', approximate: true }],
  en: [
    { voice: 'en-gb', region: 'UK' },
    { voice: 'en-us', region: 'US' },
  ],
  es: [
    { voice: 'es', region: 'España' },
    { voice: 'es-419', region: 'Latinoamérica' },
  ],
  fr: [{ voice: 'fr-fr' }],
  // Half the words come out with no vowel.
  he: [],
  ja: [{ voice: 'ja', spell: createKanaReader() }],
  pt: [
    { voice: 'pt-br', region: 'Brasil' },
    { voice: 'pt', region: 'Portugal' },
  ],
  so: [{ voice: 'ar', approximate: true, spell: somaliPhonemes }],
  // Vowels come out in the wrong place.
  th: [],
  zh: [{ voice: 'cmn-latn-pinyin', spell: toPinyin }],
});

export function espeakVoices() {
  const recipes = exceptions();
  return LANGUAGE_TAGS.flatMap((lang) =>
    (recipes[lang] ?? [{ voice: lang }]).map(({ voice, region, approximate, spell = (text) => text }) => ({
      voice,
      spell,
      listing: {
        id: `espeak:${region ? voice : lang}`,
        lang,
        name: `eSpeak ${LANGUAGES[lang].ownName}${region ? ` (${region})` : ''}${approximate ? ' (approximate)' : ''}`,
        approximate,
      } satisfies OnlineVoice,
    })),
  );
}
