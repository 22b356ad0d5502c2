import { AFTER_READING, AFTER_SYLLABLE } from '@/services/prediction/pack/format';
import { chipsFor, hasCandidates } from '@/services/talk/chips';
import type { LanguageTag } from '@/types/enums';

import { startPrediction } from '../bench/support/prediction';
import { splitterFor } from '../scripts/packs/splitters';
import type { Typist } from './typist';

/** As many as the Keyboard's long list holds. */
const CANDIDATES = 240;

/** What the typist needs for Chinese and Japanese: a dictionary's readings, and the shipped candidates. */
export async function conversionFor(lang: LanguageTag): Promise<Pick<Typist, 'readings' | 'candidates'>> {
  const splitter = hasCandidates(lang) && (await splitterFor(lang));
  if (!splitter) return {};
  const prediction = await startPrediction();
  await prediction.use([lang]);

  return {
    candidates: (message) =>
      chipsFor({ prediction, abbreviations: () => [] }, message, { lang, count: CANDIDATES }),
    readings(text) {
      const run = /^\p{Script=Han}[\p{Script=Han}ぁ-ゖ]*/u.exec(text)?.[0];
      if (!run) return [];
      // The whole word if the list has it, or else its first character by any of its readings.
      const alone = splitter.essentials.filter((entry) => entry.endsWith(AFTER_READING + [...run][0]));
      return [splitter.segment(run)[0], ...alone].map((entry) =>
        entry.split(AFTER_READING)[0].trim().replaceAll(AFTER_SYLLABLE, "'"),
      );
    },
  };
}
