import * as z from 'zod';

import type { SqlWriter } from '@/db/database';
import {
  addNGrams,
  eraseNGrams,
  eraseWord,
  keepLargerNGrams,
  listNGrams,
  listSingleWords,
  subtractNGrams,
} from '@/db/repos/ngrams';
import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { checksum, graphemes, lowerCase, searchFold, stretchesOf, type Passage } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';
import type { NGram } from '@/types/ngram';

import { ngramsOf } from './learning/ngrams';
import { createModels, type PredictionNeeds } from './loader';
import type { Model } from './ranking/model';
import { segmenterFor } from './segment';
import { convert } from './suggest/convert';
import { nextWordIn, predictRow, type NextWord } from './suggest/row';
import { isSpelledAsKnown, isUnknown } from './suggest/spaced';
import { resolve } from './suggest/tenKey';
import { predict } from './suggest/words';
import type { Prediction } from './types';

export function createPrediction(needs: PredictionNeeds): Prediction {
  const { db } = needs;
  // Checksums, so that the list of what was forgotten does not spell it out.
  const forgotten = needs.local.define('forgottenWords', z.array(z.string()), []);
  const models = createModels(needs, (word) => forgotten.getState().includes(checksum(word)));
  const nextWords = new Map<Model, NextWord>();
  models.store.subscribe(() => nextWords.clear());

  /** Memory takes its counts from the database, so the two cannot drift apart. */
  async function change(job: (sql: SqlWriter) => Promise<NGram[]>) {
    for (const ngram of await db.write(job)) models.current(ngram.lang).learned.set(ngram);
    models.announce();
  }

  function taughtBy(messages: readonly Passage[]) {
    const langs = new Set(messages.flatMap(stretchesOf).map(({ lang }) => lang));
    return Promise.all(
      Array.from(langs, async (lang) => {
        const model = await models.forSplitting(lang);
        return { model, ngrams: ngramsOf(model, messages) };
      }),
    );
  }

  /** Chinese and Japanese words are filed under readings, which are not what another language's letters mean. */
  const otherModel = (lang?: LanguageTag | null) =>
    lang && !isTypedByReading(lang) ? models.current(lang) : undefined;

  return {
    store: models.store,
    use: models.use,
    predict: (query) => predict(models.current(query.lang), query, otherModel(query.otherLang)),
    predictRow(query) {
      const model = models.current(query.lang);
      if (!nextWords.has(model)) nextWords.set(model, nextWordIn(model));
      return predictRow(model, query, nextWords.get(model)!);
    },
    isUnknown: (word, lang, otherLang) =>
      LANGUAGES[lang].spaced && isUnknown(models.current(lang), word, otherModel(otherLang)),
    isSpelledAsKnown: (word, lang) => !LANGUAGES[lang].spaced || isSpelledAsKnown(models.current(lang), word),
    isForgotten: (word, lang) => models.current(lang).isForgotten(lowerCase(word, lang)),
    isWithheld(word, lang) {
      const { isHeldBack, isForgotten } = models.current(lang);
      return isHeldBack(lowerCase(word, lang)) || isForgotten(lowerCase(word, lang));
    },
    resolve: (query) => resolve(models.current(query.lang), query),
    convert: (query) => convert(models.current(query.lang), query),
    segment: (run, lang) => (segmenterFor(lang, models.current(lang).pack) ?? graphemes)(run),

    async learn(text, lang, stretches) {
      const taught = await taughtBy([{ text, lang, stretches }]);
      // Someone whose storage has failed still gets their words back until the app closes.
      for (const { model, ngrams } of taught) ngrams.forEach(model.learned.add);
      const all = taught.flatMap(({ ngrams }) => ngrams);
      await change((sql) => addNGrams(sql, all));
    },
    async unlearn(messages) {
      const all = (await taughtBy(messages)).flatMap(({ ngrams }) => ngrams);
      await change((sql) => subtractNGrams(sql, all));
    },
    forget(word, lang) {
      const text = lowerCase(word, lang);
      void forgotten.set([...new Set([...forgotten.getState(), checksum({ text, lang })])]);
      return change((sql) => eraseWord(sql, lang, text));
    },
    forgetAll: (lang) => db.write((sql) => eraseNGrams(sql, lang)).then(models.refresh),

    async listWords(lang, search = '') {
      const wanted = searchFold(search.trim());
      return (await listSingleWords(db, lang))
        .filter(({ word }) => wanted === '' || searchFold(word).includes(wanted))
        .map(({ spelling, count, lastUsed }) => ({ word: spelling, count, lastUsed }))
        .sort((a, b) => b.count - a.count || b.lastUsed - a.lastUsed);
    },
    exportNGrams: () => listNGrams(db),
    mergeNGrams: (ngrams) => db.write((sql) => keepLargerNGrams(sql, ngrams)).then(models.refresh),
  };
}
