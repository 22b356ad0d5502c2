import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { endsSentence, slicePassage, splitSentences, type Passage } from '@/lib/text';
import type { Prediction } from '@/services/prediction';
import { inputOf, languageAt, passageIn, type Message } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import type { Change } from './writer';

const TYPING: readonly Change['edit']['type'][] = ['key', 'physical', 'chip', 'set'];

/** Marks that no number or abbreviation goes on after. A comma must follow a word, since 2,5 may be a number. */
const ENDED_BY_A_MARK = /(?:[\p{L}\p{M}][,…]+|[?!;،؛؟۔।॥。！？])["'’”“»)」』）]*$/u;
const WORD_AND_FULL_STOP = /^[^\p{L}\p{N}]*(\p{L}[\p{L}\p{M}'’\u200c-]+)\.+["'’”“»)]*$/u;
const WEB_ADDRESS = /^www\.|\w\.\w+\//i;
/** From the first letter, digit or sign of a word to its last, so that .5, -5 and $5 are said whole. */
const WORD = /(?:[^\s"'“„«(¿¡]\S*)?[\p{L}\p{M}\p{N}\p{S}%]/gu;

type Words = Pick<Prediction, 'isSpelledAsKnown'>;

/** A full stop may be inside 2.5, a.m. or jo.bloggs, so only a chip or a known word ends at one without a space. */
function endsAtFullStop(message: Message, last: string, start: number, words: Words): boolean {
  const word = WORD_AND_FULL_STOP.exec(last)?.[1];
  const lang = languageAt(message, start);
  return word !== undefined && lang !== undefined && words.isSpelledAsKnown(word, lang);
}

/** The text before the caret, less a last word that may still grow. */
function endedText(message: Message, words: Words): string {
  const { before } = inputOf(message);
  const start = Math.max(before.lastIndexOf(' '), before.lastIndexOf('\n')) + 1;
  const last = before.slice(start);
  const ended = ENDED_BY_A_MARK.test(last) || endsAtFullStop(message, last, start, words);
  return ended && !WEB_ADDRESS.test(last) ? before : before.slice(0, start);
}

const wordsIn = (text: string) => Array.from(text.matchAll(WORD), ([word]) => word);

function sentencesIn(text: string, lang: LanguageTag): string[] {
  const sentences = splitSentences(text, lang);
  return endsSentence(text, lang) ? sentences : sentences.slice(0, -1);
}

/** The words or the sentence that an edit has brought to their end, if any. */
export function justEnded(
  unit: 'word' | 'sentence',
  { edit, before, after }: Change,
  lang: LanguageTag,
  words: Words,
): Passage | null {
  const deleted = edit.type === 'set' && after.text.length <= before.text.length;
  if (deleted || !TYPING.includes(edit.type)) return null;

  function between(start: number, end: number) {
    const part = slicePassage(passageIn(after, lang), start, end);
    return part.text.trim() ? { ...part, text: part.text.trim() } : null;
  }

  // Without spaces, only a chip or an accepted reading shows where a word ends.
  if (unit === 'word' && edit.type === 'chip' && !LANGUAGES[lang].spaced)
    return { text: edit.text, lang: edit.lang ?? lang };
  if (unit === 'word' && isTypedByReading(lang)) {
    const accepted = inputOf(after).before.replace(/[\da-z]$/i, '');
    return before.composedIn ? between(inputOf(before).before.length, accepted.length) : null;
  }
  const unitsIn = unit === 'word' ? wordsIn : sentencesIn;
  const text = endedText(after, words);
  const ended = unitsIn(text, lang).slice(unitsIn(endedText(before, words), lang).length);
  const last = ended.at(-1);
  if (last === undefined) return null;
  const end = text.lastIndexOf(last) + last.length;
  return between(
    ended.reduceRight((at, part) => text.lastIndexOf(part, at - part.length), end),
    end,
  );
}
