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
import { graphemes, lowerCase, searchFold, stretchesOf, type Passage } from '@/lib/text';
import type { NGram } from '@/types/ngram';

import { ngramsOf } from './learning/ngrams';
import { createModels, type PredictionNeeds } from './loader';
import { segmenterFor } from './segment';
import { convert } from './suggest/convert';
import { resolve } from './suggest/tenKey';
import { predict } from './suggest/words';
import type { Prediction } from './types';

export function createPrediction(needs: PredictionNeeds): Prediction {
  const { db } = needs;
  const models = createModels(needs);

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

  return {
    store: models.store,
    use: models.use,
    predict: (query) => predict(models.current(query.lang), query),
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
    forget: (word, lang) => change((sql) => eraseWord(sql, lang, lowerCase(word, lang))),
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
