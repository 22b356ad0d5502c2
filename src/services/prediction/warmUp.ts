import type { Cancel, Clock } from '@/lib/clock';
import { LANGUAGE_TAGS, type LanguageTag } from '@/types/enums';

import { lettersByUse } from './letterOrder';
import type { Prediction } from './types';

/** Room for the first chips to be drawn. */
const PAUSE_MS = 100;

/**
 * The first letter in a language compiles its word lists and builds the top of its tree of words. So one letter
 * is looked up soon after its pack has loaded, and the user's first key is as quick as any other.
 */
export function warmUp(prediction: Prediction, clock: Clock): Cancel {
  const waiting = new Map<LanguageTag, Cancel>();
  const unsubscribe = prediction.store.subscribe(({ packs }, earlier) => {
    for (const lang of LANGUAGE_TAGS) {
      if (packs[lang] !== 'ready' || earlier.packs[lang] === 'ready') continue;
      const before = lettersByUse(lang).find((letter) => letter !== ' ')!;
      waiting.set(
        lang,
        clock.after(PAUSE_MS, () => prediction.predict({ lang, before, count: 1 })),
      );
    }
  });
  return () => [unsubscribe, ...waiting.values()].forEach((cancel) => cancel());
}
