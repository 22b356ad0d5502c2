import { searchFold, searchTermsOf } from '@/lib/text';
import type { Phrase } from '@/types/records';

import type { Section } from './board';

/** Finds the phrases that hold every word of a query, in board order, so results do not jump about. */
export function createPhraseSearch() {
  // Records are replaced when they change, so each is folded once.
  const folded = new WeakMap<Phrase, string>();
  function wordsIn(phrase: Phrase) {
    let words = folded.get(phrase);
    if (words === undefined) {
      words = searchFold(phrase.label ? `${phrase.label} ${phrase.text}` : phrase.text);
      folded.set(phrase, words);
    }
    return words;
  }

  return (board: readonly Section[], query: string): Phrase[] => {
    const terms = searchTermsOf(query);
    const found: Phrase[] = [];
    for (const { phrases } of board) {
      for (const phrase of phrases) {
        const words = wordsIn(phrase);
        if (terms.every((term) => words.includes(term))) found.push(phrase);
      }
    }
    return found;
  };
}

/** The categories whose names hold every word of a query. */
export function findCategories(board: readonly Section[], query: string, unsortedName: string): Section[] {
  const terms = searchTermsOf(query);
  return board.filter(({ category }) => {
    const name = searchFold(category?.name ?? unsortedName);
    return terms.every((term) => name.includes(term));
  });
}
