import { LANGUAGES } from '@/lib/languages';
import type { Segmenter } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import type { Pack } from './pack';

export const LONGEST_SEGMENT = 16;
/** In nats. An unknown word costs more than any known one, and a little more for each letter. */
const UNKNOWN_WORD_COST = 17;
const UNKNOWN_LETTER_COST = 2.5;
/** Thai vowels and marks that lean on the letter before them, or on the one after. */
const NO_BREAK = /^(?:.[\u0e30-\u0e3a\u0e45\u0e47-\u0e4eゃゅょァィゥェォャュョー]|[\u0e40-\u0e44].)/;
/** An unknown name stays in one piece, so that it can be learned. Han characters are words by themselves. */
const UNKNOWN_WORD = /^(?:.|[\u0e01-\u0e4e]+|[ァ-ヺー]+|[ぁ-ゖ][ゃゅょー]+)$/u;

/** The cheapest way to split each beginning of a run into words. */
export function splitRun(pack: Pack, run: string) {
  const costs = [0];
  const cuts = [0];
  for (let end = 1; end <= run.length; end++) {
    costs[end] = Infinity;
    cuts[end] = 0;
    if (NO_BREAK.test(run.slice(end - 1, end + 1))) continue;
    for (let start = Math.max(0, end - LONGEST_SEGMENT); start < end; start++) {
      if (costs[start] >= costs[end]) continue;
      const word = run.slice(start, end);
      const id = pack.idsOf(word).at(0);
      const known = id !== undefined;
      const cost =
        costs[start] +
        (known ? -Math.log(pack.frequencyOf(id)) : UNKNOWN_WORD_COST + UNKNOWN_LETTER_COST * word.length);
      if (cost < costs[end] && (known || UNKNOWN_WORD.test(word))) {
        costs[end] = cost;
        cuts[end] = start;
      }
    }
  }
  function wordsUpTo(end: number): string[] {
    const words: string[] = [];
    for (; end > 0; end = cuts[end]) words.push(run.slice(cuts[end], end));
    return words.reverse();
  }
  return { costs, wordsUpTo };
}

/** Only the pack decides, so a message splits the same way when it is learned and when it is taken back. */
export function segmenterFor(lang: LanguageTag, pack: Pack | null): Segmenter | undefined {
  if (LANGUAGES[lang].spaced || !pack) return undefined;
  return (run) => splitRun(pack, run).wordsUpTo(run.length);
}
