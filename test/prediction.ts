import { readFile } from 'node:fs/promises';

import { unsavedDatabase } from '@/db/database';
import { loadLocalValues } from '@/services/localValues';
import { createPrediction } from '@/services/prediction';
import type { PredictionNeeds } from '@/services/prediction/loader';
import type { LanguageTag } from '@/types/enums';

import { fakeClock } from './fakes/clock';
import { testDatabase } from './sqlite';

export const shippedPack = (lang: LanguageTag) => readFile(`assets/packs/${lang}.pack`);

/** The predictor on real SQLite and the shipped packs. Passing an earlier one's `db` restarts it. */
export async function testPrediction(langs: LanguageTag[] = ['en'], given: Partial<PredictionNeeds> = {}) {
  const clock = fakeClock();
  const db = given.db ?? (await testDatabase());
  const failures: unknown[] = [];
  const onStorageFailure = (error: unknown) => void failures.push(error);
  const local = await loadLocalValues(db, onStorageFailure).catch(() =>
    loadLocalValues(unsavedDatabase(), onStorageFailure),
  );
  const prediction = createPrediction({
    db,
    clock,
    local,
    readPack: shippedPack,
    onStorageFailure,
    ...given,
  });
  await prediction.use(langs);
  const chips = (before: string, lang = langs[0], count = 5) =>
    prediction.predict({ lang, before, count }).map(({ word }) => word);
  return { ...prediction, chips, db, clock, failures };
}
