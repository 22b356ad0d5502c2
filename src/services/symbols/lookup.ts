import { lowerCase, wordSpans } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';
import { MAX_PHRASE_TEXT } from '@/types/records';

import { idsOf, type CataloguePack, type KeywordPack } from './packs';

export interface NamedSymbol {
  id: string;
  name: string;
}

/** In words, or in the letters of a script without spaces. */
const LONGEST_NAME = 18;
const LONGEST_ENDING = 3;

/** Finds the symbols that stand for one language's words. Unlike a search, it ignores keywords and keeps accents. */
export function createLookup(catalogue: CataloguePack, pack: KeywordPack, lang: LanguageTag) {
  const keyOf = (text: string) => lowerCase(text, lang).replace(/['’\s]+/g, ' ');
  const symbols = idsOf(catalogue).map((id, index): NamedSymbol => ({ id, name: pack[index][0] }));
  const everyday = new Set(catalogue.words);
  const shortestStem = lang === 'ko' ? 1 : 4;

  const byWord = new Map<string, NamedSymbol>();
  function claim(word: string, index: number) {
    const key = keyOf(word);
    if (!byWord.has(key)) byWord.set(key, symbols[index]);
  }
  pack.forEach(([name, , words], index) => words && claim(name, index));
  pack.forEach(([, , words], index) => words?.forEach((word) => claim(word, index)));
  pack.forEach(([name], index) => claim(name, index));

  function stemOf(word: string) {
    for (
      let end = word.length;
      end >= Math.max(shortestStem, word.length - LONGEST_ENDING, word.length / 2);
      end--
    )
      if (byWord.has(word.slice(0, end))) return word.slice(0, end);
    return word;
  }

  return {
    forWord: (word: string) => byWord.get(keyOf(word)),

    /** The most telling first: what the text is about before everyday words, and long words before short. */
    forText(text: string): NamedSymbol[] {
      const plain = keyOf(text.slice(0, MAX_PHRASE_TEXT).normalize());
      const spans = wordSpans(plain, (run) => [...run]);
      const found: { symbol: NamedSymbol; weight: number }[] = [];
      for (let first = 0; first < spans.length;) {
        const upTo = (last: number) => plain.slice(spans[first].start, spans[last].end);
        let last = Math.min(first + LONGEST_NAME, spans.length) - 1;
        while (last > first && !byWord.has(upTo(last))) last--;
        const word = stemOf(upTo(last));
        const symbol = byWord.get(word);
        if (symbol)
          found.push({ symbol, weight: word.length + (everyday.has(symbol.id) ? 0 : plain.length) });
        first = last + 1;
      }
      return [...new Set(found.sort((a, b) => b.weight - a.weight).map(({ symbol }) => symbol))];
    },
  };
}

export type SymbolLookup = ReturnType<typeof createLookup>;
