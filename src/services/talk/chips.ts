import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { fold, wordAround, wordSpans, type WordSpan } from '@/lib/text';
import type { Completion } from '@/services/history';
import type { Prediction, Scatter, WordQuery } from '@/services/prediction';
import { inputOf, languageAt, type Chip, type Message } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';
import type { Substitution } from '@/types/records';

/** Where a writer's chips come from. */
export interface WordSources {
  prediction: Pick<
    Prediction,
    'predict' | 'predictRow' | 'isUnknown' | 'isWithheld' | 'resolve' | 'convert' | 'segment'
  >;
  abbreviations(lang: LanguageTag): readonly Pick<Substitution, 'from' | 'to'>[];
  /** Shared by all of a user's writers, so that each knows how their hand scatters. */
  scatter?: Scatter;
  /** The one of the user's two languages that this is not. */
  otherLang?(lang: LanguageTag): LanguageTag | null;
  /** The rest of the phrase or earlier message that a text may become. */
  sentence?(typed: string, lang: LanguageTag): Completion | null;
}

export interface Offer {
  chip: Chip;
  /** The word as it would be inserted. */
  face: string;
  /** Where the caret stood when it was offered. */
  caret: number;
  /** It takes the place of a word that has been ended. */
  corrects?: boolean;
}

export interface OfferRow {
  offers: readonly Offer[];
  /** The rest of a phrase or an earlier message, which may have any number of words. */
  saved: boolean;
}

export type ChipQuery = Omit<WordQuery, 'before'>;

/** Words further than this from the caret are not checked, so that a long note costs no more than a message. */
const LETTERS_CHECKED = 240;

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
  if (message.composing > 0 && isTypedByReading(query.lang)) {
    return prediction.convert({ ...query, before, reading: composing || presses });
  }
  if (presses.length > 0)
    return prediction.resolve({ ...query, before, presses }).others.map((text) => ({ text }));
  // A caret put inside an unknown word asks for corrections of all of it.
  const around = message.inWord ? wordAround(message.text, message.caret) : null;
  const unknown = around && prediction.isUnknown(around.text, query.lang, query.otherLang);
  const rest = unknown ? message.text.slice(message.caret, around.end) : '';
  return prediction.predict({ ...query, before: before + rest }).map(({ word, replaces, ...foreign }) => ({
    ...foreign,
    text: word,
    replaces: Math.max(0, replaces - rest.length),
  }));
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

/** Whether a chip replaces more than the word under way. */
export function reachesBack(message: Message, { replaces = 0 }: Chip): boolean {
  return replaces > 0 && message.composing === 0 && /[\s.,?!]/.test(inputOf(message).before.slice(-replaces));
}

/** The finished words that may be mistakes. */
export function unknownWordsIn(sources: WordSources, message: Message, usual: LanguageTag): WordSpan[] {
  const { text, caret } = message;
  const from = text.lastIndexOf(' ', caret - LETTERS_CHECKED) + 1;
  const to = text.indexOf(' ', caret + LETTERS_CHECKED);
  const underWay = message.inWord ? -1 : wordAround(text, caret).start;
  return wordSpans(text.slice(from, to < 0 ? undefined : to))
    .map((word) => ({ ...word, start: from + word.start, end: from + word.end }))
    .filter((word) => {
      const lang = languageAt(message, word.start) ?? usual;
      const unfinished = word.start === underWay && word.start < caret;
      return !unfinished && sources.prediction.isUnknown(word.text, lang, sources.otherLang?.(lang));
    });
}
