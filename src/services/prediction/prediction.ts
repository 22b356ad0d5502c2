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
import { graphemes, lowerCase, searchFold } from '@/lib/text';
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

  return {
    store: models.store,
    use: models.use,
    predict: (query) => predict(models.current(query.lang), query),
    resolve: (query) => resolve(models.current(query.lang), query),
    convert: (query) => convert(models.current(query.lang), query),
    segment: (run, lang) => (segmenterFor(lang, models.current(lang).pack) ?? graphemes)(run),

    async learn(text, lang) {
      const model = await models.forSplitting(lang);
      const ngrams = ngramsOf(model, [text]);
      // Someone whose storage has failed still gets their words back until the app closes.
      ngrams.forEach(model.learned.add);
      await change((sql) => addNGrams(sql, ngrams));
    },
    async unlearn(messages) {
      const taught = await Promise.all(
        Array.from(new Set(messages.map(({ lang }) => lang)), async (lang) => {
          const texts = messages.filter((message) => message.lang === lang).map(({ text }) => text);
          return ngramsOf(await models.forSplitting(lang), texts);
        }),
      );
      await change((sql) => subtractNGrams(sql, taught.flat()));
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
