import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { capitalise, fold, wordAround } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import { withoutDeadAccent } from '../inputMethods/greek';
import { finishRomaji } from '../inputMethods/kana';
import { startsSentence } from './capitals';
import { endsAClause } from './punctuation';
import { rewrite } from './splice';
import type { Chip, EditOptions, Message } from './types';

/** The message with its caret at the end of a reading that it was moved into. */
export const atEndOfReading = (message: Message): Message =>
  message.ahead === 0
    ? message
    : {
        ...message,
        caret: message.caret + message.ahead,
        composing: message.composing + message.ahead,
        ahead: 0,
      };

/** The text before the unfinished input, and that input as it would stay: without an accent that has no vowel. */
export function splitUnfinished(message: Message) {
  const { text, caret, composing, composedIn } = atEndOfReading(message);
  const typed = text.slice(caret - composing, caret);
  return {
    settled: text.slice(0, caret - composing),
    unfinished: composedIn === 'ja' ? finishRomaji(typed) : withoutDeadAccent(typed),
  };
}

/** The letters on each side of ten-key presses that were made inside a word. They count as presses too. */
function lettersAround(message: Message, settled: string, lang: LanguageTag) {
  const { spaced, inputMethod } = LANGUAGES[lang];
  if (!message.inWord || !spaced || inputMethod === 'hangul') return { head: '', tail: '' };
  const { text, start } = wordAround(settled + message.text.slice(message.caret), settled.length);
  return { head: text.slice(0, settled.length - start), tail: text.slice(settled.length - start) };
}

function wholeWord(message: Message, settled: string, presses: string[], lang: LanguageTag) {
  const { head, tail } = lettersAround(message, settled, lang);
  return {
    before: settled.slice(0, settled.length - head.length),
    presses: [...fold(head, lang), ...presses, ...fold(tail, lang)],
  };
}

/** What the predictor needs: the settled text, then either a reading to convert or ten-key presses. */
export function inputOf(message: Message) {
  const { settled, unfinished } = splitUnfinished(message);
  const { presses, composedIn, justAdded } = message;
  if (presses.length > 0 && composedIn)
    return { ...wholeWord(message, settled, presses, composedIn), composing: '' };
  // The next word will bring the chip's space back.
  const spaced = justAdded === 'mark' && endsAClause(settled.slice(-1));
  return { before: spaced ? `${settled} ` : settled, composing: unfinished, presses };
}

export function withUnfinished(message: Message, settled: string, input: string, lang: LanguageTag): Message {
  const { ahead } = message;
  const composedIn = input || ahead > 0 ? lang : null;
  return { ...rewrite(message, settled + input), composing: input.length, ahead, composedIn };
}

/** Shows the guess for these presses in place of the unfinished input. */
export function withPresses(
  current: Message,
  settled: string,
  presses: string[],
  options: EditOptions,
): Message {
  const { lang } = options;
  const message = atEndOfReading(current);
  if (presses.length === 0) return rewrite(message, settled);
  const { head, tail } = lettersAround(message, settled, lang);
  const whole = wholeWord(message, settled, presses, lang);
  const word = options.guess?.(whole.before, whole.presses) ?? '';
  const guess =
    word.slice(head.length, word.length - tail.length) || presses.map(([first]) => first).join('');
  const shown = startsSentence(settled, options) ? capitalise(guess, lang) : guess;
  const next = { ...withUnfinished(message, settled, shown, lang), presses };
  return moveInReading(next, next.caret - current.ahead) ?? next;
}

/** Pinyin or kana stays unfinished while the caret moves within it. Null for any other place. */
export function moveInReading(current: Message, position: number): Message | null {
  const message = atEndOfReading(current);
  const ahead = message.caret - position;
  const inside =
    message.composedIn && isTypedByReading(message.composedIn) && ahead >= 0 && ahead <= message.composing;
  return inside ? { ...message, caret: position, composing: message.composing - ahead, ahead } : null;
}

/** Converts the start of a reading and leaves the rest of it unfinished. */
export function convert(current: Message, { text, consumes = 0 }: Chip, options: EditOptions): Message {
  const message = atEndOfReading(current);
  const { settled } = splitUnfinished(message);
  if (message.presses.length > 0) {
    return withPresses(message, settled + text, message.presses.slice(consumes), options);
  }
  const rest = message.text.slice(settled.length + consumes, message.caret).replace(/^'/, '');
  return withUnfinished(message, settled + text, rest, options.lang);
}

/** Keeps the unfinished input as it stands. */
export function settle(current: Message): Message {
  const message = atEndOfReading(current);
  if (message.composing === 0) return message;
  const { settled, unfinished } = splitUnfinished(message);
  return rewrite(message, settled + unfinished);
}

/**
 * Pinyin, and the bare kana of ten-key presses, are nothing that a voice can read, so they take their first
 * candidate. Null for anything else: kana that was spelled out is Japanese as it stands.
 */
export function takeFirstCandidate(current: Message, options: EditOptions): Message | null {
  const message = atEndOfReading(current);
  const { composing, presses } = message;
  const unreadable =
    presses.length > 0 ? isTypedByReading(options.lang) : LANGUAGES[options.lang].inputMethod === 'pinyin';
  const first = composing > 0 && unreadable && options.firstChip?.(message);
  return first ? convert(message, { ...first, consumes: first.consumes || composing }, options) : null;
}

/** Ends the unfinished input. */
export function accept(message: Message, options: EditOptions): Message {
  const converted = takeFirstCandidate(message, options);
  return converted ? accept(converted, options) : settle(message);
}
