import { isLearnable, lowerCase, tokenise, upperCase } from '@/lib/text';
import { LONGEST_WORD, type NGram } from '@/types/ngram';

import type { Model } from '../ranking/rank';
import { segmenterFor } from '../segment';
import { contextsAfter, OPENING } from './learned';

/** A sentence's first capital and a SHOUT say nothing about how a known word is spelled. */
function spellingToKeep({ lang, pack, learned }: Model, written: string, opensSentence: boolean): string {
  if (!opensSentence && written !== upperCase(written, lang)) return written;
  const id = pack?.idsOf(written).at(0);
  if (pack && id !== undefined) return pack.spellingAt(id);
  return learned.spellingOf(lowerCase(written, lang)) ?? written;
}

/** What messages teach: how often each word comes after no word, one word and two. */
export function ngramsOf(model: Model, messages: readonly string[]): NGram[] {
  const { lang, pack } = model;
  const lastUsed = model.now();
  const segment = segmenterFor(lang, pack);
  const ngrams = new Map<string, NGram>();
  for (const sentence of messages.flatMap((text) => tokenise(text, lang, segment))) {
    const previous: string[] = [];
    for (const written of sentence) {
      const word = lowerCase(written, lang);
      if (word.length <= LONGEST_WORD && isLearnable(word)) {
        const kept = spellingToKeep(model, written, previous.length === 0);
        for (const context of contextsAfter(previous)) {
          const id = `${context} ${word}`;
          const count = (ngrams.get(id)?.count ?? 0) + 1;
          ngrams.set(id, {
            lang,
            context,
            word,
            spelling: context === OPENING ? word : kept,
            count,
            lastUsed,
          });
        }
      }
      previous.push(word.slice(0, LONGEST_WORD));
    }
  }
  return [...ngrams.values()];
}
