import { graphemeBefore, graphemes, snapToGrapheme, wordSpans } from '@/lib/text';

import { removeJamo } from '../inputMethods/hangul';
import { recompose } from './keys';
import { endsAClause } from './punctuation';
import { afterCaret, beforeCaret, rewrite, withAutoSpace } from './splice';
import type { EditOptions, Message } from './types';
import { atEndOfReading, splitUnfinished, withPresses, withUnfinished } from './unfinished';

/** Hebrew, Arabic, the Indic scripts, Thai and the joiners: each code point took a key of its own. */
const TYPED_ONE_BY_ONE = /[\u0590-\u06ff]|[\u0900-\u0e7f]|\u200c|\u200d/;

/** A mark that was hit by mistake after a chip gives the chip its space back. */
function withoutMark(message: Message): Message {
  const rest = beforeCaret(message).slice(0, -1).trimEnd();
  return endsAClause(rest.slice(-1))
    ? { ...rewrite(message, rest), justAdded: 'mark' }
    : withAutoSpace(message, rest);
}

export function backspace(message: Message, options: EditOptions): Message {
  const before = beforeCaret(message);
  const { settled } = splitUnfinished(message);
  const { presses, composing, ahead } = message;
  if (composing > 0 && presses.length > 0) {
    const last = Math.max(0, presses.length - ahead - 1);
    return withPresses(
      message,
      settled,
      presses.filter((_, index) => index !== last),
      options,
    );
  }
  if (composing > 0) return withUnfinished(message, settled, before.slice(settled.length, -1), options.lang);
  if (message.justAdded === 'mark') return withoutMark(message);
  if (message.justAdded === 'syllable') {
    const rest = removeJamo(before);
    return { ...rewrite(message, rest), justAdded: rest.length === before.length ? 'syllable' : null };
  }
  const length = TYPED_ONE_BY_ONE.test(before.slice(-1)) ? 1 : graphemeBefore(before).length;
  const rest = before.slice(0, before.length - length);
  if (ahead > 0) return { ...withUnfinished(message, rest, '', options.lang), presses };
  return recompose(message, rest, '', options);
}

/** Removes the unfinished input, or else the word before the caret with the punctuation after it. */
export function deleteWord(message: Message, options: EditOptions): Message {
  if (message.composedIn) return rewrite(atEndOfReading(message), splitUnfinished(message).settled);

  const { text, caret, inWord } = message;
  const word = wordSpans(text, options.segment ?? graphemes).findLast(({ start }) => start < caret);
  const trimmed = beforeCaret(message).trimEnd();
  const last = graphemeBefore(trimmed);
  // An emoji or a sign counts as a word, and does not take the one before it along.
  const start = /\p{S}/u.test(last) ? trimmed.length - last.length : snapToGrapheme(text, word?.start ?? 0);
  const restOfWord = inWord && word ? Math.max(0, snapToGrapheme(text, word.end) - caret) : 0;
  return rewrite(message, text.slice(0, start), afterCaret(message).slice(restOfWord));
}
