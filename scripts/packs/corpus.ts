import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { tokenise, type Segmenter } from '@/lib/text';
import { FIRST_WORD, SENTENCE_START } from '@/services/prediction/pack/format';
import type { LanguageTag } from '@/types/enums';

import { SPOKEN_SOURCES, OWN, tuningShares } from './recipe';

export interface Source {
  name: string;
  /** The index of its first sentence. */
  first: number;
  sentences: number;
}

export interface Corpus {
  sources: Source[];
  /** The text of each token id. */
  words: string[];
  /** Every sentence, each after a start marker. */
  tokens: Uint32Array;
  /** Where each sentence starts in `tokens`, and where the last one ends. */
  starts: Uint32Array;
}

/** The lines of each source, by its name. */
export type Texts = Map<string, string[]>;

export function readLines(file: string): string[] {
  if (!existsSync(file)) return [];
  const bytes = readFileSync(file);
  return (file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString().split(/\r?\n/).filter(Boolean);
}

export const ownSentences = (lang: LanguageTag) => readLines(join(__dirname, 'sentences', `${lang}.txt`));

export function readTexts(folder: string, lang: LanguageTag): Texts {
  const texts = new Map([[OWN, ownSentences(lang)]]);
  for (const file of readdirSync(folder).sort()) {
    const name = /^(.+)\.txt(?:\.gz)?$/.exec(file)?.[1];
    if (name) texts.set(name, readLines(join(folder, file)));
  }
  return texts;
}

/** About so many lines, or all that there are, from each source by its part in what users are expected to say. */
export function typicalLines(texts: Texts, count: number): string[] {
  const shares = tuningShares(Array.from(texts, ([name, lines]) => ({ name, sentences: lines.length })));
  return [...texts.values()].flatMap((lines, source) => {
    const stride = Math.ceil(lines.length / (shares[source] * count));
    return lines.filter((_, index) => index % stride === 0);
  });
}

/** A line that a source has n times counts √n times, so that no stock reply drowns the rest. */
function withFewerRepeats(lines: readonly string[]): string[] {
  const seen = new Map<string, number>();
  return lines.filter((line) => {
    const times = (seen.get(line) ?? 0) + 1;
    seen.set(line, times);
    return Number.isInteger(Math.sqrt(times));
  });
}

export function tokeniseTexts(texts: Texts, lang: LanguageTag, segment?: Segmenter): Corpus {
  const words = new Array<string>(FIRST_WORD).fill('');
  const ids = new Map<string, number>();
  const sources: Source[] = [];
  const starts: number[] = [];
  let tokens = new Uint32Array(1 << 16);
  let length = 0;

  function push(id: number) {
    if (length === tokens.length) {
      const larger = new Uint32Array(length * 2);
      larger.set(tokens);
      tokens = larger;
    }
    tokens[length++] = id;
  }

  for (const [name, lines] of texts) {
    const first = starts.length;
    for (const line of SPOKEN_SOURCES.includes(name) ? lines : withFewerRepeats(lines)) {
      for (const sentence of tokenise(line, lang, segment)) {
        starts.push(length);
        push(SENTENCE_START);
        for (const word of sentence) {
          let id = ids.get(word);
          if (id === undefined) ids.set(word, (id = words.push(word) - 1));
          push(id);
        }
      }
    }
    if (starts.length > first) sources.push({ name, first, sentences: starts.length - first });
  }
  starts.push(length);
  return { sources, words, tokens: tokens.slice(0, length), starts: Uint32Array.from(starts) };
}

export const tokensOf = ({ tokens, starts }: Corpus, { first, sentences }: Source): Uint32Array =>
  tokens.subarray(starts[first], starts[first + sentences]);

export const sentencesOf = ({ first, sentences }: Source): Uint32Array =>
  new Uint32Array(sentences).map((_, index) => first + index);

/** On how a word is written, each of our own sentences has the say of ten others. */
export const votesOf = ({ sources: [first] }: Corpus, sentence: number): number =>
  first.name === OWN && sentence < first.sentences ? 10 : 1;
