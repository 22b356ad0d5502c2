import { graphemeBefore, graphemes, snapToGrapheme, wordSpans } from '@/lib/text';

import { removeJamo } from '../inputMethods/hangul';
import { afterCaret, beforeCaret, rewrite } from './splice';
import type { EditOptions, Message } from './types';
import { splitUnfinished, withPresses, withUnfinished } from './unfinished';

/** Hebrew, Arabic, the Indic scripts, Thai and the joiners: each code point took a key of its own. */
const TYPED_ONE_BY_ONE = /[\u0590-\u06ff]|[\u0900-\u0e7f]|\u200c|\u200d/;

export function backspace(message: Message, options: EditOptions): Message {
  const before = beforeCaret(message);
  const { settled } = splitUnfinished(message);
  if (message.presses.length > 0) return withPresses(message, settled, message.presses.slice(0, -1), options);
  if (message.composing > 0) {
    return withUnfinished(message, settled, before.slice(settled.length, -1), options.lang);
  }
  if (message.justAdded === 'syllable') {
    const rest = removeJamo(before);
    return { ...rewrite(message, rest), justAdded: rest.length === before.length ? 'syllable' : null };
  }
  const length = TYPED_ONE_BY_ONE.test(before.slice(-1)) ? 1 : graphemeBefore(before).length;
  return rewrite(message, before.slice(0, before.length - length));
}

/** Removes the unfinished input, or else the word before the caret with the punctuation after it. */
export function deleteWord(message: Message, options: EditOptions): Message {
  if (message.composing > 0) return rewrite(message, splitUnfinished(message).settled);

  const { text, caret, inWord } = message;
  const word = wordSpans(text, options.segment ?? graphemes).findLast(({ start }) => start < caret);
  const trimmed = beforeCaret(message).trimEnd();
  const last = graphemeBefore(trimmed);
  // An emoji or a sign counts as a word, and does not take the one before it along.
  const start = /\p{S}/u.test(last) ? trimmed.length - last.length : snapToGrapheme(text, word?.start ?? 0);
  const restOfWord = inWord && word ? Math.max(0, snapToGrapheme(text, word.end) - caret) : 0;
  return rewrite(message, text.slice(0, start), afterCaret(message).slice(restOfWord));
}
