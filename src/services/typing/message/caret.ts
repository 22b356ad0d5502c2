import { graphemeAfter, graphemeBefore, graphemes, snapToGrapheme, wordAround, wordSpans } from '@/lib/text';

import { rewrite } from './splice';
import type { EditOptions, Message } from './types';

/** The message with its caret at the start of the character that holds `position`. */
export function moveTo(message: Message, position: number): Message {
  const { text } = message;
  const caret = snapToGrapheme(text, position);
  const inWord = wordAround(text, caret).end > caret;
  return { ...rewrite(message, text.slice(0, caret), text.slice(caret)), inWord };
}

export function characterStop({ text, caret }: Message, step: 1 | -1): number {
  if (step < 0) return caret - graphemeBefore(text, caret).length;
  const start = snapToGrapheme(text, caret);
  return start + graphemeAfter(text, start).length;
}

/** The caret stops at the end of each word, where Backspace, Delete word and the chips can mend it. */
export function wordStop({ text, caret }: Message, step: 1 | -1, options: EditOptions): number {
  const ends = wordSpans(text, options.segment ?? graphemes).map((word) => snapToGrapheme(text, word.end));
  if (step > 0) return ends.find((end) => end > caret) ?? text.length;
  return ends.findLast((end) => end < caret) ?? 0;
}
