import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { lowerCase, wordsOf, type Segmenter } from '@/lib/text';
import { AFTER_READING, AFTER_SYLLABLE } from '@/services/prediction/pack/format';
import { readingIn, spellingIn } from '@/services/prediction/pack/vocabulary';
import type { LanguageTag } from '@/types/enums';

import { wordSources } from '../bench/support/prediction';
import { splitterFor } from '../scripts/packs/splitters';
import { typeOut, type Typist } from './typist';

/** What the typist needs for Chinese and Japanese: a dictionary's readings, and the shipped candidates. */
export async function conversionFor(lang: LanguageTag): Promise<Pick<Typist, 'readings' | 'sources'>> {
  const splitter = isTypedByReading(lang) && (await splitterFor(lang));
  if (!splitter) return {};

  return {
    sources: await wordSources(lang),
    readings(text) {
      const run = /^\p{Script=Han}[\p{Script=Han}ぁ-ゖ]*/u.exec(text)?.[0];
      if (!run) return [];
      // The whole word if the list has it, or else its first character by any of its readings.
      const alone = splitter.essentials.filter((entry) => entry.endsWith(AFTER_READING + [...run][0]));
      return [splitter.segment(run)[0], ...alone].map((entry) =>
        entry.split(AFTER_READING)[0].trim().replaceAll(AFTER_SYLLABLE, "'"),
      );
    },
  };
}

/** Types a line's words in lower case and without punctuation. `segment` gives Chinese and Japanese their readings. */
export function typeWords(line: string, typist: Typist, segment?: Segmenter) {
  const { lang } = typist;
  const readingAt = new Map<number, string[]>();
  let text = '';
  for (const entry of wordsOf(lowerCase(line, lang), lang, segment)) {
    if (isTypedByReading(lang)) readingAt.set(text.length, [readingIn(entry).replaceAll(AFTER_SYLLABLE, '')]);
    text += spellingIn(entry) + (LANGUAGES[lang].spaced ? ' ' : '');
  }
  const readings = (rest: string) => readingAt.get(text.length - rest.length) ?? [];
  const wordEnds = isTypedByReading(lang) ? [...readingAt.keys(), text.length] : undefined;
  return typeOut(text, { ...typist, readings, wordEnds, anyCase: true }).selections;
}
