import { LANGUAGES } from '@/lib/languages';
import { endsSentence, splitSentences, wordAround, wordSpans } from '@/lib/text';
import { inputOf } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import { hasCandidates } from './chips';
import type { Change } from './writer';

const TYPING: readonly Change['edit']['type'][] = ['key', 'physical', 'chip', 'set'];

const endedWords = (text: string) => wordSpans(text.slice(0, wordAround(text, text.length).start));

/** The word or the sentence that an edit has brought to its end, or ''. */
export function justEnded(
  unit: 'word' | 'sentence',
  { edit, before, after }: Change,
  lang: LanguageTag,
): string {
  const deleted = edit.type === 'set' && after.text.length <= before.text.length;
  if (deleted || !TYPING.includes(edit.type)) return '';
  const earlier = inputOf(before).before;
  const settled = inputOf(after).before;

  if (unit === 'sentence') {
    const ended = endsSentence(settled, lang) && !endsSentence(earlier, lang);
    return ended ? (splitSentences(settled, lang).at(-1) ?? '').trim() : '';
  }
  // Without spaces, only a chip or an accepted reading shows where a word ends.
  if (edit.type === 'chip' && !LANGUAGES[lang].spaced) return edit.text;
  if (hasCandidates(lang)) return before.composing > 0 ? settled.slice(earlier.length) : '';
  return endedWords(settled)
    .slice(endedWords(earlier).length)
    .map(({ text }) => text)
    .join(' ');
}
