import * as z from 'zod';

import { stretchesOf, type Passage, type Segmenter } from '@/lib/text';
import { LANGUAGE_TAGS, type LanguageTag } from '@/types/enums';

const offset = z.int().min(0);

/** Everything about a message but its text and its past. Positions and lengths are in UTF-16 units. */
const cursorSchema = z.object({
  caret: offset,
  /**
   * How much of the text before the caret is unfinished: pinyin, kana, a Greek accent or a ten-key guess.
   * It stands in the text itself, so whatever speaks, stores or shares the message cannot lose it.
   */
  composing: offset,
  /** How much more of it stands after the caret, which was moved back into a reading. */
  ahead: offset.default(0),
  composedIn: z.enum(LANGUAGE_TAGS).nullable(),
  /** The letters on each ten-key key pressed for the unfinished word. */
  presses: z.array(z.string()),
  /**
   * The character before the caret is a space that nobody typed, a mark in the place of such a space, a Hangul
   * syllable still being built, or part of a Latin name among pinyin or romaji.
   */
  justAdded: z.enum(['space', 'mark', 'syllable', 'latin']).nullable(),
  /** That mark, and any just before it, were added to a message that had been said. */
  afterSpeech: z.boolean().optional(),
  /** The caret was put inside a word, so a chip replaces the rest of that word too. */
  inWord: z.boolean(),
});

/** Each language holds from its start up to the next one's. */
const langsSchema = z.array(z.object({ start: offset, lang: z.enum(LANGUAGE_TAGS) }));
export type LanguageStart = z.infer<typeof langsSchema>[number];

/** Undoing puts `removed` back in place of the `added` units at `at`, and `langs` if they changed. */
const stepSchema = cursorSchema.extend({
  at: offset,
  added: offset,
  removed: z.string(),
  langs: langsSchema.optional(),
});

export const messageSchema = cursorSchema
  .extend({ text: z.string(), langs: langsSchema.default([]), past: z.array(stepSchema) })
  .refine(({ text, caret, composing, ahead }) => composing <= caret && caret + ahead <= text.length);

export type Message = z.infer<typeof messageSchema>;

export const EMPTY_MESSAGE: Message = {
  text: '',
  langs: [],
  caret: 0,
  composing: 0,
  ahead: 0,
  composedIn: null,
  presses: [],
  justAdded: null,
  inWord: false,
  past: [],
};

/** A text to go on with. */
export function messageOf(written: Passage): Message {
  let end = 0;
  const langs = stretchesOf(written).map(({ text, lang }) => ({
    start: (end += text.length) - text.length,
    lang,
  }));
  return {
    ...EMPTY_MESSAGE,
    text: written.text,
    caret: written.text.length,
    langs: written.text ? langs : [],
  };
}

/** With neither number, a chip replaces the unfinished input, or else the word at the caret. */
export interface Chip {
  text: string;
  /** For a word that is not in the writer's language. */
  lang?: LanguageTag;
  stretches?: Passage['stretches'];
  /** How much of the text before the caret it stands for. With 0 it is the next word. */
  replaces?: number;
  /** How many letters or presses at the start of the unfinished input it stands for. The rest stay. */
  consumes?: number;
}

export interface Keystroke {
  text: string;
  /** Overrides the automatic capital, either way. */
  capital?: boolean;
  /** How Latin letters are meant in a language that is written otherwise. */
  latin?: 'literal' | 'romaji';
}

/** Without `lang`, it is in the writer's language. */
export type Insertion = Partial<Passage> & { text: string };

export type Edit =
  | ({ type: 'key' } & Keystroke)
  /** A character from a hardware keyboard. */
  | { type: 'physical'; text: string }
  /** A ten-key key. */
  | { type: 'press'; letters: string }
  | ({ type: 'chip' } & Chip)
  /** A whole text, at the caret. */
  | ({ type: 'insert' } & Insertion)
  /** A whole text, in place of the message. */
  | ({ type: 'replace' } & Insertion)
  /** The whole message was meant in this language. */
  | { type: 'language'; lang: LanguageTag }
  /** What a system keyboard has made of the field, taken as it is. */
  | { type: 'set'; text: string; caret: number }
  | { type: 'move'; by: 'character' | 'word'; step: 1 | -1 }
  | { type: 'moveTo'; position: number }
  | { type: 'backspace' }
  | { type: 'deleteWord' }
  | { type: 'clear' }
  | { type: 'undo' }
  /** Finishes the last word. Pinyin takes its first candidates, unless it is wanted `asTyped`. */
  | { type: 'commit'; asTyped?: boolean };

export interface EditOptions {
  lang: LanguageTag;
  /** No automatic spaces or capitals, for passwords and addresses. */
  plain?: boolean;
  /** What to show for a run of ten-key presses. */
  guess?: (before: string, presses: string[]) => string | undefined;
  /** What is offered first for a message's unfinished input. */
  firstChip?: (message: Message) => Chip | undefined;
  /** The device's own input methods are in use, so a Latin letter that arrives is meant as one. */
  deviceInput?: boolean;
  /** Finds the words of Chinese, Japanese and Thai. Without it, each character counts as one. */
  segment?: Segmenter;
}

/** The words of a stored message that is otherwise damaged. */
export const messageWordsSchema = z
  .object({ text: z.string() })
  .transform(({ text }): Message => ({ ...EMPTY_MESSAGE, text, caret: text.length }));
