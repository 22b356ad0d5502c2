import type { NGram } from '@/types/ngram';

/** How often the user said one word after one context. */
export type Tally = Omit<NGram, 'lang' | 'context'> & { key: string };

/** The words that the user said after one context. */
export interface Tallies {
  total: number;
  byWord: Map<string, Tally>;
  /** Most said first. It is made when first needed, and kept in order from then on. */
  ranked: Tally[] | null;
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
  const before = byWord.get(tally.word);
  tallies.total += tally.count - (before?.count ?? 0);
  if (before) ranked?.splice(ranked.lastIndexOf(before, rankOf(ranked, before.count)), 1);
  if (tally.count === 0) byWord.delete(tally.word);
  else {
    byWord.set(tally.word, tally);
    ranked?.splice(rankOf(ranked, tally.count), 0, tally);
  }
}

export function mostSaid(tallies: Tallies, prefix: string, limit: number): string[] {
  const ranked = (tallies.ranked ??= [...tallies.byWord.values()].sort((a, b) => b.count - a.count));
  const words: string[] = [];
  for (let rank = 0, { length } = ranked; rank < length; rank++) {
    if (ranked[rank].key.startsWith(prefix) && words.push(ranked[rank].word) === limit) break;
  }
  return words;
}
