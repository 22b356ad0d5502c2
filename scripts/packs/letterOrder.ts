import { fold } from '@/lib/text';
import { scanLetters } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';
import { typeWords } from '@test/conversion';

import { wordSources } from '../../bench/support/prediction';
import { typicalLines, type Texts } from './corpus';
import { splitterFor } from './splitters';

const LINES_TYPED = 2000;

/** Ranks the keys by how often they are still pressed once the chips have done their part. */
async function rankLetters(pack: Uint8Array, texts: Texts, lang: LanguageTag): Promise<string[]> {
  const typist = { lang, sources: await wordSources(lang, pack), chips: 5 };
  const splitter = await splitterFor(lang);
  const presses = new Map(scanLetters(lang).map((letter) => [letter, 0]));
  for (const line of typicalLines(texts, LINES_TYPED)) {
    for (const { target: letter } of typeWords(line, typist, splitter?.segment)) {
      if (typeof letter !== 'string') continue;
      // A letter with no key of its own starts from its plain one.
      const key = presses.has(letter) ? letter : fold(letter, lang);
      const count = presses.get(key);
      if (count !== undefined) presses.set(key, count + 1);
    }
  }
  return [...presses].sort((a, b) => b[1] - a[1]).map(([letter]) => letter);
}

/** Users know the scanning keys by heart, so the released order stays. Only new letters are ranked, after the rest. */
export async function letterOrder(released: string[], pack: Uint8Array, texts: Texts, lang: LanguageTag) {
  const letters = scanLetters(lang);
  const kept = released.filter((letter) => letters.includes(letter));
  return kept.length === letters.length
    ? kept
    : [...new Set([...kept, ...(await rankLetters(pack, texts, lang))])];
}
