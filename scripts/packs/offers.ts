/**
 * What a new user is offered most, on the chips and in the dashed row, for reading before a pack is committed:
 *
 *   npm run -s packs:offers -- TAG...
 *
 * Words of the everyday sentences in `sentences/` are known to be fit, and are left out.
 */
import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { lowerCase, wordSpans, wordsOf } from '@/lib/text';
import { openPack } from '@/services/prediction/pack';
import type { LanguageTag } from '@/types/enums';
import { languageTag } from '@/types/records/fields';

import { readPack, wordSources } from '../../bench/support/prediction';
import { ownSentences } from './corpus';

const CHIPS = 6;
const ROW = 5;
const WORDS_LISTED = 250;
const MOST_OPENINGS = 300;
/** How many openings are tried before each first letter, and before each first two. */
const OPENINGS_BEFORE = [10, 2];
const MOST_BEGINNINGS = [40, 150];

function commonestFirst(items: readonly string[]): string[] {
  const counts = new Map<string, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]).map(([item]) => item);
}

async function mostOffered(lang: LanguageTag): Promise<string[]> {
  const { prediction } = await wordSources(lang);
  const pack = await openPack(await readPack(lang), lang);
  const segment = (run: string) => prediction.segment(run, lang);
  const space = LANGUAGES[lang].spaced ? ' ' : '';
  const openings = commonestFirst(
    ownSentences(lang).flatMap((line) => [
      '',
      ...wordSpans(line, segment).map(({ end }) => line.slice(0, end) + space),
    ]),
  );

  function offersAfter(opening: string, letters = ''): string[] {
    if (letters && isTypedByReading(lang))
      return prediction
        .convert({ lang, before: opening, reading: letters, count: CHIPS })
        .map((it) => it.text);
    const query = { lang, before: opening + letters };
    const chips = prediction.predict({ ...query, count: CHIPS }).map(({ word }) => word);
    return [...chips, ...prediction.predictRow({ ...query, count: ROW, chips }).words];
  }

  const offered = openings.slice(0, MOST_OPENINGS).flatMap((opening) => offersAfter(opening));
  const { start, end } = pack.all();
  const keys = Array.from({ length: end - start }, (_, index) => pack.keyAt(start + index));
  for (const [index, tries] of OPENINGS_BEFORE.entries()) {
    const beginnings = commonestFirst(keys.map((key) => key.slice(0, index + 1)));
    for (const letters of beginnings.slice(0, MOST_BEGINNINGS[index]))
      offered.push(...openings.slice(0, tries).flatMap((opening) => offersAfter(opening, letters)));
  }
  const fit = new Set(wordsOf(lowerCase(ownSentences(lang).join('\n'), lang), lang, segment));
  return commonestFirst(offered.filter((word) => !fit.has(lowerCase(word, lang)))).slice(0, WORDS_LISTED);
}

async function main(named: string[]) {
  const { data: langs } = languageTag.array().nonempty().safeParse(named);
  if (!langs) throw new Error('usage: npm run packs:offers -- TAG...');
  for (const lang of langs) console.log(`${lang}: ${(await mostOffered(lang)).join(' ')}`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
