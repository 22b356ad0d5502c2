import { LANGUAGES } from '@/lib/languages';
import { capitalise, isCapitalised, snapToGrapheme, upperCase, wordAround } from '@/lib/text';

import { withoutDeadAccent } from '../inputMethods/greek';
import { finishWord, startsSentence } from './capitals';
import { afterCaret, beforeCaret, rewrite, withAutoSpace } from './splice';
import type { Chip, EditOptions, Message } from './types';
import { settle, splitUnfinished, withPresses, withUnfinished } from './unfinished';

/** Whether a new word can follow with no space: after one, or after an opening mark or a hyphen. */
const OPEN_ENDED = /(?:^|[\s¿¡([“„«/-])["']?$/;

/** The text up to where a new word would start. */
function leadUpTo(before: string, options: EditOptions): string {
  if (!LANGUAGES[options.lang].spaced || OPEN_ENDED.test(before.slice(-2))) return before;
  return `${finishWord(before, ' ', options)} `;
}

/** What stays in front of a chip's word, and what was typed of it. */
function aim(message: Message, chip: Chip, options: EditOptions) {
  const before = withoutDeadAccent(beforeCaret(message));
  const atCaret = LANGUAGES[options.lang].spaced ? wordAround(before, before.length).text.length : 0;
  const length = chip.replaces ?? (message.composing || atCaret);
  if (length === 0) return { lead: leadUpTo(before, options), typed: '' };
  const start = snapToGrapheme(before, before.length - length);
  return { lead: before.slice(0, start), typed: before.slice(start) };
}

/** A chip's word as it would be inserted: with the sentence's capital, or the capitals that were typed. */
export function chipFace(message: Message, chip: Chip, options: EditOptions): string {
  const { lead, typed } = aim(message, chip, options);
  // The capitals of a ten-key guess are not the user's.
  const chosen = message.presses.length > 0 ? '' : typed;
  if (/^\p{Lu}{2,}$/u.test(chosen) && !chip.text.includes(' ')) return upperCase(chip.text, options.lang);
  const capital = isCapitalised(chosen) || startsSentence(lead, options);
  return capital ? capitalise(chip.text, options.lang) : chip.text;
}

function place(message: Message, before: string, after: string, { lang, plain }: EditOptions): Message {
  const spaceFollows = !plain && LANGUAGES[lang].spaced && !/\s/.test(before.slice(-1));
  return (spaceFollows ? withAutoSpace : rewrite)(message, before, after);
}

/** Converts the start of a reading and leaves the rest of it unfinished. */
function convert(message: Message, text: string, consumes: number, options: EditOptions): Message {
  const { settled } = splitUnfinished(message);
  if (message.presses.length > 0) {
    return withPresses(message, settled + text, message.presses.slice(consumes), options);
  }
  const rest = message.text.slice(settled.length + consumes, message.caret).replace(/^'/, '');
  return withUnfinished(message, settled + text, rest, options.lang);
}

function endOfWord({ text, caret, inWord }: Message, { lang }: EditOptions): number {
  return inWord && LANGUAGES[lang].spaced ? wordAround(text, caret).end : caret;
}

export function takeChip(message: Message, chip: Chip, options: EditOptions): Message {
  if (chip.consumes !== undefined) return convert(message, chip.text, chip.consumes, options);
  const { lead, typed } = aim(message, chip, options);
  const after = typed ? message.text.slice(endOfWord(message, options)) : afterCaret(message);
  return place(message, lead + chipFace(message, chip, options), after, options);
}

/** Adds a whole text as it was written, after the word that the caret is in. */
export function insertText(current: Message, text: string, options: EditOptions): Message {
  if (!text) return current;
  const message = settle(current);
  if (options.plain) return rewrite(message, beforeCaret(message) + text);
  const at = endOfWord(message, options);
  return place(message, leadUpTo(message.text.slice(0, at), options) + text, message.text.slice(at), options);
}
