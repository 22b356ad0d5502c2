import {
  endsSentence,
  isLearnable,
  lowerCase,
  splitSentences,
  stretchesOf,
  upperCase,
  wordsOf,
  type Passage,
} from '@/lib/text';
import { LONGEST_WORD, type NGram } from '@/types/ngram';

import type { Model } from '../ranking/model';
import { segmenterFor } from '../segment';
import { contextsAfter, OPENING } from './learned';

/** A sentence's first capital and a SHOUT say nothing about how a known word is spelled. */
function spellingToKeep({ lang, pack, learned }: Model, written: string, opensSentence: boolean): string {
  if (!opensSentence && written !== upperCase(written, lang)) return written;
  const id = pack?.idsOf(written).at(0);
  if (pack && id !== undefined) return pack.spellingAt(id);
  return learned.spellingOf(lowerCase(written, lang)) ?? written;
}

/** The words in the model's language, each with the two before it in its sentence, whatever theirs. */
function* wordsInContext({ lang, pack }: Model, message: Passage) {
  let previous: string[] = [];
  for (const stretch of stretchesOf(message)) {
    const own = stretch.lang === lang;
    for (const sentence of splitSentences(stretch.text, stretch.lang)) {
      for (const written of wordsOf(sentence, lang, segmenterFor(lang, pack))) {
        if (own) yield { written, previous };
        previous = [...previous.slice(-1), lowerCase(written, lang).slice(0, LONGEST_WORD)];
      }
      if (endsSentence(sentence, stretch.lang)) previous = [];
    }
  }
}

/** What messages teach: how often each word comes after no word, one word and two. */
export function ngramsOf(model: Model, messages: readonly Passage[]): NGram[] {
  const { lang } = model;
  const lastUsed = model.now();
  const ngrams = new Map<string, NGram>();
  for (const { written, previous } of messages.flatMap((message) => [...wordsInContext(model, message)])) {
    const word = lowerCase(written, lang);
    if (word.length > LONGEST_WORD || !isLearnable(word)) continue;
    const kept = spellingToKeep(model, written, previous.length === 0);
    for (const context of contextsAfter(previous)) {
      const id = `${context} ${word}`;
      const count = (ngrams.get(id)?.count ?? 0) + 1;
      ngrams.set(id, { lang, context, word, spelling: context === OPENING ? word : kept, count, lastUsed });
    }
  }
  return [...ngrams.values()];
}
