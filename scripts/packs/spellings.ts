import { isCapitalised, lowerCase } from '@/lib/text';
import { FIRST_WORD } from '@/services/prediction/pack/format';
import type { LanguageTag } from '@/types/enums';

import { tokensOf, votesOf, type Corpus } from './corpus';
import type { Dictionary } from './dictionary';
import { OWN, STORY_SOURCES, tuningShares, UNEDITED_SOURCES } from './recipe';

/** A second way to capitalise a word, as with "may" and "May", is kept when it is this common. */
const VARIANT_SHARE = 0.04;
const VARIANT_COUNT = 25;

/** What the corpus shows of one word, whatever its capitals. */
export interface Usage {
  lower: string;
  /** Its share of the text that users are expected to say. */
  importance: number;
  count: number;
  editedCount: number;
  storyCount: number;
  isOwn: boolean;
  /** How often it is written each way inside a sentence. */
  inside: Map<string, number>;
}

/** The usage of each token id. Ids that differ only in capitals share one. */
export function usagesIn(corpus: Corpus, lang: LanguageTag): Usage[] {
  const { words, tokens, starts, sources } = corpus;
  const byLower = new Map<string, Usage>();
  const usages = words.map((word) => {
    const lower = lowerCase(word, lang);
    const fresh = {
      lower,
      importance: 0,
      count: 0,
      editedCount: 0,
      storyCount: 0,
      isOwn: false,
      inside: new Map(),
    };
    const usage = byLower.get(lower) ?? fresh;
    byLower.set(lower, usage);
    return usage;
  });

  const shares = tuningShares(sources);
  for (const [index, source] of sources.entries()) {
    const own = tokensOf(corpus, source);
    const counts = new Uint32Array(words.length);
    for (let position = 0; position < own.length; position++) counts[own[position]]++;
    counts.forEach((count, id) => {
      if (count === 0 || id < FIRST_WORD) return;
      usages[id].importance += count * (shares[index] / own.length + 1 / tokens.length);
      usages[id].count += count;
      usages[id].editedCount += UNEDITED_SOURCES.includes(source.name) ? 0 : count;
      usages[id].storyCount += STORY_SOURCES.includes(source.name) ? count : 0;
      usages[id].isOwn ||= source.name === OWN;
    });
  }

  // A writer who gave the sentence no capital gave its names none either.
  const careless = words.map((word) => word !== '' && !isCapitalised(word));
  const inside = new Uint32Array(words.length);
  for (let sentence = 0; sentence + 1 < starts.length; sentence++) {
    if (careless[tokens[starts[sentence] + 1]]) continue;
    const votes = votesOf(corpus, sentence);
    for (let position = starts[sentence] + 2; position < starts[sentence + 1]; position++)
      inside[tokens[position]] += votes;
  }
  inside.forEach((count, id) => count > 0 && usages[id].inside.set(words[id], count));
  return usages;
}

/** The one or two ways to write a word, commonest first. None if it seems misspelt. */
export function spellingsOf(usage: Usage, lang: LanguageTag, dictionary?: Dictionary): string[] {
  const { lower, inside, isOwn } = usage;
  const timesOf = (spelling: string) => inside.get(spelling) ?? 0;
  const seen = [...inside.keys()].sort(
    (a, b) => timesOf(b) - timesOf(a) || Number(b === lower) - Number(a === lower),
  );
  let options = [...new Set([...seen, lower])];
  if (dictionary) {
    // A typo is not let in as the abbreviation that it happens to spell.
    const isUsual = (spelling: string) =>
      spelling === lower || timesOf(spelling) >= VARIANT_SHARE * timesOf(seen[0]);
    const accepted = options.filter((spelling) => dictionary.accepts(spelling) && isUsual(spelling));
    const headword = accepted.find((spelling) => spelling === lower || dictionary.lists(spelling));
    if (accepted.length === 0) return isOwn ? options.slice(0, 1) : [];
    options = [...new Set([headword ?? accepted[0], ...accepted])];
  }
  const [main, second = ''] = options;
  return timesOf(second) >= Math.max(VARIANT_COUNT, VARIANT_SHARE * timesOf(main)) ? [main, second] : [main];
}
