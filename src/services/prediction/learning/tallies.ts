import type { NGram } from '@/types/ngram';

const MOST_SAID = 12;

/** How often the user said one word after one context. */
export type Tally = Omit<NGram, 'lang' | 'context'> & { key: string };

/** The words that the user said after one context. */
export interface Tallies {
  total: number;
  byWord: Map<string, Tally>;
  /** Most said first. It is made when first needed, and kept in order from then on. */
  ranked: Tally[] | null;
  /** The answers of `mostSaid`, by prefix, since the last change. */
  answers?: Map<string, string[]>;
}

export const noTallies = (): Tallies => ({ total: 0, byWord: new Map(), ranked: null });

function rankOf(ranked: readonly Tally[], count: number): number {
  let start = 0;
  let end = ranked.length;
  while (start < end) {
    const middle = (start + end) >>> 1;
    if (ranked[middle].count >= count) start = middle + 1;
    else end = middle;
  }
  return start;
}

/** A count of 0 removes the word. */
export function setTally(tallies: Tallies, tally: Tally): void {
  const { byWord, ranked } = tallies;
  tallies.answers?.clear();
  const before = byWord.get(tally.word);
  tallies.total += tally.count - (before?.count ?? 0);
  if (before) ranked?.splice(ranked.lastIndexOf(before, rankOf(ranked, before.count)), 1);
  if (tally.count === 0) byWord.delete(tally.word);
  else {
    byWord.set(tally.word, tally);
    ranked?.splice(rankOf(ranked, tally.count), 0, tally);
  }
}

const rankedOf = (tallies: Tallies) =>
  (tallies.ranked ??= [...tallies.byWord.values()].sort((a, b) => b.count - a.count));

/** That of the most said word, if it was said often enough. */
export function largestShare(tallies: Tallies, leastUses: number): number {
  const count = rankedOf(tallies).at(0)?.count ?? 0;
  return count < leastUses ? 0 : count / tallies.total;
}

export function mostSaid(tallies: Tallies, prefix: string): string[] {
  const known = tallies.answers?.get(prefix);
  if (known) return known;
  const ranked = rankedOf(tallies);
  const words: string[] = [];
  for (let rank = 0, { length } = ranked; rank < length; rank++) {
    if (ranked[rank].key.startsWith(prefix) && words.push(ranked[rank].word) === MOST_SAID) break;
  }
  if (ranked.length > MOST_SAID) (tallies.answers ??= new Map()).set(prefix, words);
  return words;
}
