import { branches, hasWords, narrow, narrowEach, type Search, type Span } from '../ranking/lexicon';

/** A tremor doubles letters and brushes neighbours more often than it does anything else. */
const LIKELY = 1;
const POSSIBLE = 0.4;
const UNLIKELY = 0.1;

/** The words that start with what `key` would be, but for one wrong, extra, missing or swapped letter. */
export function oneTypoFrom(key: string, neighbours?: (letter: string) => string[]): Search {
  return (lexicon) => {
    const found: Span[] = [];
    function add(spans: Span[], rest: string, weight: number) {
      for (const span of narrowEach(lexicon, spans, [rest])) found.push({ ...span, weight });
    }

    let head = lexicon.all();
    for (let at = 0; at < key.length && hasWords(head); at++) {
      const letter = key[at];
      const rest = key.slice(at + 1);
      const anyLetter = branches(lexicon, head);
      add([head], rest, letter === key[at - 1] ? LIKELY : UNLIKELY);
      add(anyLetter, letter + rest, at === 0 ? UNLIKELY : POSSIBLE);
      if (rest) add([head], rest[0] + letter + rest.slice(1), POSSIBLE);
      if (neighbours) add(narrowEach(lexicon, [head], neighbours(letter)), rest, LIKELY);
      else add(anyLetter, rest, UNLIKELY);
      head = narrow(lexicon, head, letter);
    }
    // A word that two typos lead to is scored by the first span that holds it.
    return found.sort((a, b) => b.weight - a.weight);
  };
}
