import { LANGUAGES } from '@/lib/languages';
import { remembered } from '@/lib/remembered';
import { lowerCase } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import { exactly, seek } from '../ranking/lexicon';
import { keyOf } from '../ranking/spelling';
import { backOffChainAfter, type BackOffChain } from './backOff';
import { openEndings } from './endings';
import { openFollowers } from './followers';
import { NUMBER, ORDER, PROBABILITY_OF_COST, readPackData, SENTENCE_START, UNKNOWN_WORD } from './format';
import { openVocabulary, type Vocabulary } from './vocabulary';

const WORDS_BETWEEN_PAUSES = 2000;

/** A language's bundled model. */
export interface Pack extends Vocabulary {
  /** The entries for a word, commonest first: "may" and "May", or one for each reading. */
  idsOf(word: string): readonly number[];
  /** A word's probability with no context. */
  frequencyOf(id: number): number;
  /** What may follow these words, which open a sentence. */
  after(words: readonly string[]): BackOffChain;
  /** How many times likelier it is that a sentence ends after these words than that it goes on. */
  oddsOfEnding(words: readonly string[]): number;
}

export const idOfUnlisted = (word: string) => (/^\p{N}/u.test(word) ? NUMBER : UNKNOWN_WORD);

/** Splitting text into words tries every stretch of it, which needs a quicker lookup than a search. */
async function indexBySpelling(vocabulary: Vocabulary, pause: () => Promise<void>) {
  const index = new Map<string, number[]>();
  const { start, end } = vocabulary.all();
  for (let id = start; id < end; id++) {
    const spelling = vocabulary.spellingAt(id);
    index.set(spelling, index.get(spelling)?.concat(id) ?? [id]);
    if (id % WORDS_BETWEEN_PAUSES === 0) await pause();
  }
  return (word: string) => index.get(word) ?? [];
}

function searchByKey(vocabulary: Vocabulary, lang: LanguageTag) {
  const all = vocabulary.all();
  return (word: string) => {
    const prefix = keyOf(word, lang);
    const lower = lowerCase(word, lang);
    const span = exactly(vocabulary, { ...all, prefix, start: seek(vocabulary, prefix, all.start, all.end) });
    const ids: number[] = [];
    for (let id = span.start; id < span.end; id++) {
      if (lowerCase(vocabulary.spellingAt(id), lang) === lower) ids.push(id);
    }
    return ids;
  };
}

/** `pause` lets the screen answer a key while a large vocabulary is indexed. */
export async function openPack(file: Uint8Array, lang: LanguageTag, pause = async () => {}): Promise<Pack> {
  const data = readPackData(file);
  const { costs } = data;
  const followersOf = openFollowers(data);
  const vocabulary = openVocabulary(data, followersOf([])!, lang);
  const endingOdds = openEndings(data.endings);
  const find = LANGUAGES[lang].spaced
    ? remembered(searchByKey(vocabulary, lang))
    : await indexBySpelling(vocabulary, pause);
  function idsOf(word: string) {
    const ids = find(word);
    return ids.length > 1 ? ids.sort((a, b) => costs[a] - costs[b]) : ids;
  }

  function contextId(word: string, opensSentence: boolean): number {
    const ids = idsOf(word);
    // A capital says something only inside a sentence, and its absence says little.
    const capitalised = !opensSentence && ids.length > 1 && word !== lowerCase(word, lang);
    const asWritten = capitalised ? ids.find((id) => vocabulary.spellingAt(id) === word) : undefined;
    return asWritten ?? ids.at(0) ?? idOfUnlisted(word);
  }

  // Every letter of a word asks about the same few contexts.
  const chainAfter = remembered((text) => {
    const words = text.split(' ');
    const opens = words[0] === '';
    const ids = words.map((word, at) => (word === '' ? SENTENCE_START : contextId(word, opens && at === 1)));
    return backOffChainAfter(followersOf, ids);
  });
  const after = (sentence: readonly string[]) =>
    chainAfter((sentence.length < ORDER ? ['', ...sentence] : sentence.slice(1 - ORDER)).join(' '));

  function oddsOfEnding(sentence: readonly string[]) {
    const [previous, id] = sentence.slice(-2).map((word) => contextId(word, true));
    // A first word, such as "Please", is not taken for a whole sentence.
    return sentence.length < 2 ? 0 : endingOdds(id, previous);
  }

  return {
    ...vocabulary,
    idsOf,
    frequencyOf: (id) => PROBABILITY_OF_COST[costs[id]],
    after,
    oddsOfEnding,
  };
}
