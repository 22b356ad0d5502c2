import { capitalise } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import { withoutDeadAccent } from '../inputMethods/greek';
import { finishRomaji } from '../inputMethods/kana';
import { startsSentence } from './capitals';
import { rewrite } from './splice';
import type { EditOptions, Message } from './types';

/** The text before the unfinished input, and that input. */
export function splitUnfinished({ text, caret, composing, composedIn }: Message) {
  const typed = text.slice(caret - composing, caret);
  return {
    settled: text.slice(0, caret - composing),
    unfinished: composedIn === 'ja' ? finishRomaji(typed) : typed,
  };
}

/** What the predictor needs: the settled text, then either a reading to convert or ten-key presses. */
export function inputOf(message: Message) {
  const { settled, unfinished } = splitUnfinished(message);
  const { presses } = message;
  return { before: withoutDeadAccent(settled), composing: presses.length > 0 ? '' : unfinished, presses };
}

export function withUnfinished(message: Message, settled: string, input: string, lang: LanguageTag): Message {
  return { ...rewrite(message, settled + input), composing: input.length, composedIn: input ? lang : null };
}

export function withPresses(message: Message, settled: string, presses: string[], options: EditOptions) {
  if (presses.length === 0) return rewrite(message, settled);
  const guess = options.guess?.(settled, presses) || presses.map((letters) => letters[0]).join('');
  const shown = startsSentence(settled, options) ? capitalise(guess, options.lang) : guess;
  return { ...withUnfinished(message, settled, shown, options.lang), presses };
}

/** Accepts the unfinished input as it stands. */
export function settle(message: Message): Message {
  if (message.composing === 0) return message;
  const { settled, unfinished } = splitUnfinished(message);
  return rewrite(message, settled + unfinished);
}
