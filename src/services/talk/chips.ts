import { LANGUAGES } from '@/lib/languages';
import { fold } from '@/lib/text';
import type { Prediction } from '@/services/prediction';
import { inputOf, type Chip, type Message } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';
import type { Substitution } from '@/types/records';

/** Where a writer's chips come from. */
export interface WordSources {
  prediction: Pick<Prediction, 'predict' | 'resolve' | 'convert' | 'segment'>;
  abbreviations(lang: LanguageTag): readonly Pick<Substitution, 'from' | 'to'>[];
}

interface ChipQuery {
  lang: LanguageTag;
  count: number;
  neighbours?: (letter: string) => string;
}

/** Chinese and Japanese are typed by their sound, which the chips then turn into characters. */
export const hasCandidates = (lang: LanguageTag) =>
  ['pinyin', 'kana'].includes(LANGUAGES[lang].inputMethod ?? '');

/** How much of the text before the caret is this abbreviation, or 0. */
function lengthTyped(abbreviation: string, { text, caret, composing, presses }: Message, lang: LanguageTag) {
  const wanted = fold(abbreviation, lang);
  if (presses.length > 0) {
    const letters = [...wanted];
    const pressed =
      letters.length === presses.length && letters.every((letter, at) => presses[at].includes(letter));
    return pressed ? composing : 0;
  }
  const start = caret - (composing || abbreviation.length);
  if (start < 0 || fold(text.slice(start, caret), lang) !== wanted) return 0;
  const endsAnotherWord =
    LANGUAGES[lang].spaced && /[\p{L}\p{M}\p{N}]['’]?$/u.test(text.slice(Math.max(0, start - 2), start));
  return endsAnotherWord ? 0 : caret - start;
}

function predicted({ prediction }: WordSources, message: Message, query: ChipQuery): Chip[] {
  const { before, composing, presses } = inputOf(message);
  if (message.composing > 0 && hasCandidates(query.lang)) {
    return prediction.convert({ ...query, before, reading: composing || presses });
  }
  if (presses.length > 0)
    return prediction.resolve({ ...query, before, presses }).others.map((text) => ({ text }));
  return prediction.predict({ ...query, before }).map(({ word, replaces }) => ({ text: word, replaces }));
}

/** What to offer at the caret. An abbreviation was typed on purpose, so its text comes first. */
export function chipsFor(sources: WordSources, message: Message, query: ChipQuery): Chip[] {
  const expansions = sources
    .abbreviations(query.lang)
    .map(({ from, to }) => ({ text: to, replaces: lengthTyped(from.trim(), message, query.lang) }))
    .filter(({ replaces }) => replaces > 0);
  const words = predicted(sources, message, query).filter(
    (word) => !expansions.some(({ text }) => text === word.text),
  );
  return [...expansions, ...words].slice(0, query.count);
}
