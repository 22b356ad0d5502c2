import type { Cancel, Clock } from '@/lib/clock';
import { LANGUAGE_TAGS, type LanguageTag } from '@/types/enums';

import { lettersByUse } from './letterOrder';
import type { Prediction } from './types';

/** Room for a touch to be answered between two lookups. */
const PAUSE_MS = 100;
const LENGTHS = [1, 2, 3];

/**
 * A language's first lookups compile its word lists and build the top of its tree of words, which takes
 * many times as long as a key should. So they are made as soon as its pack has loaded.
 */
export function warmUp(prediction: Prediction, clock: Clock): Cancel {
  const waiting: { lang: LanguageTag; before: string; count: number }[] = [];
  let cancelNext: Cancel | undefined;

  function lookUpNext() {
    const query = waiting.shift();
    cancelNext = query && clock.after(PAUSE_MS, lookUpNext);
    if (query) prediction.predictRow({ ...query, chips: prediction.predict(query).map(({ word }) => word) });
  }

  const unsubscribe = prediction.store.subscribe(({ packs }, earlier) => {
    for (const lang of LANGUAGE_TAGS) {
      if (packs[lang] !== 'ready' || earlier.packs[lang] === 'ready') continue;
      const letters = lettersByUse(lang).filter((letter) => letter !== ' ');
      waiting.push(
        ...LENGTHS.map((length) => ({ lang, before: letters.slice(0, length).join(''), count: 4 })),
      );
      cancelNext ??= clock.after(PAUSE_MS, lookUpNext);
    }
  });
  return () => {
    unsubscribe();
    cancelNext?.();
  };
}
