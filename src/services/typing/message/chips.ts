import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import {
  capitalise,
  graphemes,
  isCapitalised,
  snapToGrapheme,
  upperCase,
  wordAround,
  wordSpans,
} from '@/lib/text';

import { withoutDeadAccent } from '../inputMethods/greek';
import { DUTCH_ELISION, finishWord, startsSentence } from './capitals';
import { afterCaret, beforeCaret, rewrite, withAutoSpace } from './splice';
import type { Chip, EditOptions, Message } from './types';
import { accept, atEndOfReading, convert, inputOf } from './unfinished';

/** Whether a new word can follow with no space: after one, or after an opening mark or a hyphen. */
const OPEN_ENDED = /(?:^|[\s¿¡([“„«/-])["']?$/;

/** The text up to where a new word would start. */
function leadUpTo(message: Message, before: string, options: EditOptions): string {
  if (!LANGUAGES[options.lang].spaced || OPEN_ENDED.test(before.slice(-2))) return before;
  return `${finishWord(message, before, ' ', options)} `;
}

/** What stays in front of a chip's word, and what was typed of it. */
function aim(current: Message, chip: Chip, options: EditOptions) {
  const message = atEndOfReading(current);
  const before = withoutDeadAccent(beforeCaret(message));
  const atCaret = LANGUAGES[options.lang].spaced ? wordAround(before, before.length).text.length : 0;
  const unfinished = message.composing > 0 ? before.length - inputOf(message).before.length : 0;
  // The predictor counts the space that a mark has taken the place of.
  const unshown = message.justAdded === 'mark' ? inputOf(message).before.length - before.length : 0;
  const length = chip.replaces === undefined ? unfinished || atCaret : Math.max(0, chip.replaces - unshown);
  if (length === 0) return { lead: leadUpTo(message, before, options), typed: '' };
  const start = snapToGrapheme(before, before.length - length);
  return { lead: before.slice(0, start), typed: before.slice(start) };
}

/** A chip's word as it would be inserted: with the sentence's capital, or the capitals that were typed. */
export function chipFace(message: Message, chip: Chip, options: EditOptions): string {
  const { lead, typed } = aim(message, chip, options);
  // The capitals of a ten-key guess are not the user's.
  const chosen = message.presses.length > 0 ? '' : typed;
  if (/^\p{Lu}{2,}$/u.test(chosen) && !chip.text.includes(' ')) return upperCase(chip.text, options.lang);
  if (options.lang === 'nl' && DUTCH_ELISION.test(`${lead.slice(-2)}${chip.text} `)) return chip.text;
  const capital = isCapitalised(chosen) || startsSentence(lead, options);
  return capital ? capitalise(chip.text, options.lang) : chip.text;
}

function place(message: Message, before: string, after: string, { lang, plain }: EditOptions): Message {
  const spaceFollows = !plain && LANGUAGES[lang].spaced && !/\s/.test(before.slice(-1));
  return (spaceFollows ? withAutoSpace : rewrite)(message, before, after);
}

const endOfWord = ({ text, caret, inWord }: Message, { lang }: EditOptions): number =>
  inWord && LANGUAGES[lang].spaced ? wordAround(text, caret).end : caret;

/** Where no space shows the end of a word, the chip's own last letters do, or else the vocabulary. */
function endOfUnspacedWord(
  { text, caret, inWord }: Message,
  word: string,
  start: number,
  options: EditOptions,
) {
  if (!inWord || isTypedByReading(options.lang)) return caret;
  const { end } = wordAround(text, caret);
  const wordsFrom = (from: number) => wordSpans(text.slice(from, end), options.segment ?? graphemes);
  let rest = Math.min(end, start + word.length);
  while (rest > caret && !(word.endsWith(text.slice(caret, rest)) && snapToGrapheme(text, rest) === rest))
    rest--;
  // Letters that begin the next word would leave it in pieces.
  if (rest > caret && wordsFrom(rest).length <= wordsFrom(caret).length) return rest;
  return Math.max(caret, start + (wordsFrom(start).at(0)?.end ?? 0));
}

export function takeChip(current: Message, chip: Chip, options: EditOptions): Message {
  if (chip.consumes !== undefined) return convert(current, chip, options);
  const message = atEndOfReading(current);
  const { lead, typed } = aim(message, chip, options);
  const end = LANGUAGES[options.lang].spaced
    ? endOfWord(message, options)
    : endOfUnspacedWord(message, chip.text, lead.length, options);
  const after = typed ? message.text.slice(end) : afterCaret(message);
  return place(message, lead + chipFace(message, chip, options), after, options);
}

/** Adds a whole text as it was written, after the word that the caret is in. */
export function insertText(current: Message, text: string, options: EditOptions): Message {
  if (!text) return current;
  const message = accept(current, options);
  if (options.plain) return rewrite(message, beforeCaret(message) + text);
  const at = endOfWord(message, options);
  return place(
    message,
    leadUpTo(message, message.text.slice(0, at), options) + text,
    message.text.slice(at),
    options,
  );
}
