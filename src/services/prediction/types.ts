import type { StoreApi } from 'zustand/vanilla';

import type { Passage } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';
import type { NGram } from '@/types/ngram';

import type { TypedLetter } from './correction/costs';

export interface Query {
  lang: LanguageTag;
  /** The text before the caret, without any ten-key presses or reading still to be resolved. */
  before: string;
  count: number;
}

export interface WordQuery extends Query {
  /** The latest presses of the app's own keys. Any other letter is taken to come from a physical keyboard. */
  typedLetters?: readonly TypedLetter[];
  /** The words, in lower case, that were on show while this one was being typed. */
  passedOver?: ReadonlySet<string>;
  /** The user's other language, whose words are offered for letters that begin none of this one's. */
  otherLang?: LanguageTag | null;
}

export interface RowQuery extends WordQuery {
  /** The words on the chips, which the row need not offer by themselves. */
  chips: readonly string[];
}

/** Words that may follow one another. `replaces` is that of the first. */
export interface Row extends Pick<Suggestion, 'replaces'> {
  words: string[];
}

export interface Suggestion {
  /** As written inside a sentence. The message model adds a sentence's capital and the spaces. */
  word: string;
  /** How many UTF-16 units before the caret it takes the place of. With 0 it is the next word. */
  replaces: number;
  /** Only for a word of the other language. */
  lang?: LanguageTag;
}

/** One entry for each press of an ambiguous key, holding that key's letters: `['ghi', 'mno']`. */
export type Presses = readonly string[];

export interface Resolution {
  /** The likeliest word of exactly these presses, if there is one. */
  word: string | null;
  /** What to show meanwhile: `word`, else the start of the likeliest longer word, else the keys' first letters. */
  shown: string;
  /** The other words of these presses and the longer ones, likeliest first. */
  others: string[];
}

export interface Candidate {
  text: string;
  /** How many letters (or presses) at the start of the reading it stands for. */
  consumes: number;
}

interface LearnedWord {
  word: string;
  count: number;
  lastUsed: number;
}

export type PackStatus = 'loading' | 'ready' | 'failed';

export interface PredictionState {
  /** Only the chosen languages are here. Without its pack, a language offers the user's own words. */
  packs: Partial<Record<LanguageTag, PackStatus>>;
  /** Goes up whenever the same question could get a new answer. */
  revision: number;
}

/** Lookups answer at once from whatever has loaded. Changes reject when they cannot be stored. */
export interface Prediction {
  store: Pick<StoreApi<PredictionState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Loads these languages, tries failed packs again and lets go of the rest. Never rejects. */
  use(langs: readonly LanguageTag[]): Promise<void>;

  /** Completions and corrections of the word at the caret, or next words. Half-built Hangul syllables match too. */
  predict(query: WordQuery): Suggestion[];
  /** Up to `count` words in a row, from the word at the caret on. */
  predictRow(query: RowQuery): Row;
  /** Whether a word may be a mistake, because neither language has it. */
  isUnknown(word: string, lang: LanguageTag, otherLang?: LanguageTag | null): boolean;
  /** Whether a word is known, and has its capital if it takes one. "jo" is not "Jo". */
  isSpelledAsKnown(word: string, lang: LanguageTag): boolean;
  /** Whether a word is held back or forgotten, so that no sentence that Sayleaf puts together may bring it. */
  isWithheld(word: string, lang: LanguageTag): boolean;
  /** Whether the user had a word forgotten, and has not used it since. */
  isForgotten(word: string, lang: LanguageTag): boolean;
  /** Ten-key: the words that a run of presses may spell. */
  resolve(query: Query & { presses: Presses }): Resolution;
  /** Chinese and Japanese: what toneless pinyin or hiragana may be written as, likeliest first. */
  convert(query: Query & { reading: string | Presses }): Candidate[];
  /** Cuts a run of Chinese, Japanese or Thai into words, or into characters until the pack has loaded. */
  segment(run: string, lang: LanguageTag): string[];

  /** For a message that was spoken or shared. Each word is learned in its own language. */
  learn(text: string, lang: LanguageTag, stretches?: Passage['stretches']): Promise<void>;
  /** Takes back one `learn` of each message. */
  unlearn(messages: readonly Passage[]): Promise<void>;
  /** Removes a word, its forms with an apostrophe, and all that was learned to follow them. */
  forget(word: string, lang: LanguageTag): Promise<void>;
  /** Of one language, or of all. */
  forgetAll(lang?: LanguageTag): Promise<void>;
  /** Most used first. `search` matches anywhere in a word, whatever its capitals and accents. */
  listWords(lang: LanguageTag, search?: string): Promise<LearnedWord[]>;

  /** Everything learned, in every language, for a backup. */
  exportNGrams(): Promise<NGram[]>;
  /** Keeps the larger count and the later use of each, so restoring twice changes nothing. */
  mergeNGrams(ngrams: readonly NGram[]): Promise<void>;
}
