import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { isCapitalised } from '@/lib/text';
import { idOfUnlisted } from '@/services/prediction/pack';
import { AFTER_READING, FIRST_WORD, UNKNOWN_WORD } from '@/services/prediction/pack/format';
import { readingIn, spellingIn } from '@/services/prediction/pack/vocabulary';
import { keyOf } from '@/services/prediction/ranking/spelling';
import type { LanguageTag } from '@/types/enums';

import type { Corpus } from './corpus';
import type { Dictionary } from './dictionary';
import { isStockName, maskStockNames } from './names';
import { nonWordsIn } from './nonWords';
import { spellingsOf, usagesIn, type Usage } from './spellings';

const MOST_WORDS = 120_000;
const LONGEST_ENTRY = 40;
const FEWEST_FOR_A_NAME = 3;
/** A name with more than this share of its uses in stories is a character's. */
const STORY_NAME_SHARE = 0.75;
/** A lost space or a wrong encoding, as in "queTom" and "estÃ", but not "iPhone". */
const CAPITAL_INSIDE = /^\p{Ll}{2,}\p{Lu}/u;

export interface WordRules {
  lang: LanguageTag;
  /** The names that example sentences use over and over. */
  stockNames: Set<string>;
  isCorpusWord(word: string): boolean;
  /** Words that are never offered unasked. */
  isHeldBack(word: string): boolean;
  dictionary?: Dictionary;
  essentials?: string[];
}

function isWanted(
  entry: string,
  usage: Usage,
  { lang, stockNames, isCorpusWord, isHeldBack, dictionary }: WordRules,
): boolean {
  const word = spellingIn(entry);
  const { script, cased } = LANGUAGES[lang];
  if (entry.length > LONGEST_ENTRY || !/^\p{L}\P{N}*$/u.test(word) || isHeldBack(word)) return false;
  if (isTypedByReading(lang) && !entry.includes(AFTER_READING)) return false;
  if (usage.isOwn) return true;
  if (CAPITAL_INSIDE.test(word)) return false;
  if (script !== 'Latn' && /[a-z]/i.test(word)) return false;
  if (isCorpusWord(word) || (cased && isStockName(word, stockNames))) return false;
  if (isCapitalised(word) && usage.storyCount > STORY_NAME_SHARE * usage.count) return false;
  if (lang !== 'de' && isCapitalised(word)) return usage.count >= FEWEST_FOR_A_NAME;
  return usage.count > 1 || (usage.editedCount > 0 && !dictionary);
}

const compare = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/**
 * Chooses a pack's words, puts them in the order of their keys, and rewrites the corpus in their ids. One more id,
 * the last, stands for the names that are left out, so that an unknown word is not followed as "Tom" is.
 */
export function withVocabulary(raw: Corpus, rules: WordRules): Corpus {
  const { lang, dictionary } = rules;
  const corpus = maskStockNames(raw, rules.stockNames);
  const usages = usagesIn(corpus, lang);
  const nonWords = dictionary ? new Set<Usage>() : nonWordsIn(corpus, usages, lang);
  const keyOfEntry = (entry: string) => keyOf(readingIn(entry), lang);

  const entries = new Set(rules.essentials?.filter((entry) => entry.includes(AFTER_READING)));
  const chosen = new Map<Usage, string[]>();
  const commonestByKey = new Map<string, string[]>();
  for (const usage of [...new Set(usages)].sort((a, b) => b.importance - a.importance)) {
    if (nonWords.has(usage) && !usage.isOwn) continue;
    const spellings = spellingsOf(usage, lang, dictionary);
    const key = keyOfEntry(usage.lower);
    const twin = commonestByKey.get(key);
    // "dont" counts as "don't", and a word that only hasty writers leave unaccented as the accented one.
    const doubtful = spellings.length === 0 || (usage.editedCount === 0 && !isTypedByReading(lang));
    const wanted = spellings.filter((entry) => isWanted(entry, usage, rules));
    if (twin && doubtful) chosen.set(usage, twin);
    else if (wanted.includes(spellings[0]) && entries.size < MOST_WORDS) {
      for (const entry of wanted) entries.add(entry);
      chosen.set(usage, wanted);
      if (!twin) commonestByKey.set(key, wanted);
    }
  }

  const sorted = Array.from(entries, (entry) => ({ entry, key: keyOfEntry(entry) }))
    .sort((a, b) => compare(a.key, b.key) || compare(a.entry, b.entry))
    .map(({ entry }) => entry);
  const ids = new Map(sorted.map((entry, index) => [entry, FIRST_WORD + index]));
  const leftOut = FIRST_WORD + sorted.length;
  const idOf = (word: string, options: string[] = []) =>
    ids.get(options[0]) ?? (rules.isCorpusWord(word) ? leftOut : idOfUnlisted(word));
  const opening = corpus.words.map((word, id) => (id < FIRST_WORD ? id : idOf(word, chosen.get(usages[id]))));
  opening[UNKNOWN_WORD] = leftOut;
  const inside = corpus.words.map((word, id) => ids.get(word) ?? opening[id]);

  const tokens = corpus.tokens.map((id) => inside[id]);
  for (const start of corpus.starts.subarray(0, -1)) tokens[start + 1] = opening[corpus.tokens[start + 1]];
  return { ...corpus, words: [...corpus.words.slice(0, FIRST_WORD), ...sorted, ''], tokens };
}
