import { LANGUAGES } from '@/lib/languages';
import { endsSentence, slicePassage, splitSentences, type Passage } from '@/lib/text';
import { hasCandidates, inputOf, passageIn, type Message } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import type { Change } from './writer';

const TYPING: readonly Change['edit']['type'][] = ['key', 'physical', 'chip', 'set'];

/** A mark ends a plain word. After a digit or a single letter it may be inside 2.5 or a.m., so a space must follow. */
const ENDED_BY_A_MARK =
  /(?:^[^\p{L}\p{N}]*\p{L}[\p{L}\p{M}'’\u200c-]+[.,…]+|[?!;،؛؟۔।॥。！？])["'’”“»)」』）]*$/u;
/** From the first letter, digit or sign of a word to its last, so that .5, -5 and $5 are said whole. */
const WORD = /(?:[^\s"'“„«(¿¡]\S*)?[\p{L}\p{M}\p{N}\p{S}%]/gu;

/** The text before the caret, less a last word that may still grow. */
function endedText(message: Message): string {
  const { before } = inputOf(message);
  const start = Math.max(before.lastIndexOf(' '), before.lastIndexOf('\n')) + 1;
  return ENDED_BY_A_MARK.test(before.slice(start)) ? before : before.slice(0, start);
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
  if (unit === 'word' && hasCandidates(lang)) {
    const accepted = inputOf(after).before.replace(/[\da-z]$/i, '');
    return before.composedIn ? between(inputOf(before).before.length, accepted.length) : null;
  }
  const unitsIn = unit === 'word' ? wordsIn : sentencesIn;
  const text = endedText(after);
  const ended = unitsIn(text, lang).slice(unitsIn(endedText(before), lang).length);
  const last = ended.at(-1);
  if (last === undefined) return null;
  const end = text.lastIndexOf(last) + last.length;
  return between(
    ended.reduceRight((at, part) => text.lastIndexOf(part, at - part.length), end),
    end,
  );
}
