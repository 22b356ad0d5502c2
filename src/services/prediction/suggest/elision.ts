import { fold, lowerCase } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

interface Elision {
  /** The short words that join the next one. */
  joining: RegExp;
  /** Those of them that take no plural. */
  singular: RegExp;
  plural: RegExp;
}

/** These join an article to any word that starts with a vowel, and no pack can list every pair. */
const ELISIONS: Partial<Record<LanguageTag, Elision>> = {
  ca: { joining: /^[dlmnst]'/, singular: /^l'/, plural: /s$/ },
  fr: { joining: /^(?:[cdjlmnst]|\p{L}*qu)'/u, singular: /^l'/, plural: /[sx]$/ },
  it: { joining: /^(?:[cdlmstv]|un|\p{L}+ll|quest)'/u, singular: /(?:l|un|quest)'/, plural: /i$/ },
};

/** Parts "l'ambulance" into its article and the rest, in a language that elides. */
export function splitElision(word: string, lang: LanguageTag) {
  const article = ELISIONS[lang]?.joining.exec(lowerCase(word, lang).replace('’', "'"))?.[0];
  return article && word.length > article.length ? { article, rest: word.slice(article.length) } : null;
}

export function canFollowArticle(article: string, word: string, lang: LanguageTag): boolean {
  const { singular, plural } = ELISIONS[lang]!;
  return /^[aeiouyh][^']*$/.test(fold(word, lang)) && !(singular.test(article) && plural.test(word));
}
