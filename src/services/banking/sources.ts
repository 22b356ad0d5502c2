import type { i18n } from 'i18next';

import type { Database } from '@/db/database';
import { recentSentences } from '@/db/repos/history';
import { stringsIn } from '@/i18n';
import { en } from '@/i18n/en';
import type { Passage } from '@/lib/text';
import { living, type Library } from '@/services/library';
import { boardOf, captionOf } from '@/services/phrases';
import { wordingKey } from '@/services/talk';
import type { LanguageTag } from '@/types/enums';
import { phraseSchema, type Phrase } from '@/types/records';

import type { Line } from '.';

/** "Most often" is counted over this many of the latest messages. */
const COUNTED_MESSAGES = 20_000;
const MOST_FREQUENT = 50;

const SCRIPT = Object.keys(en.voiceScript) as (keyof typeof en.voiceScript)[];

interface Dependencies {
  db: Database;
  device: { crypto: { uuid(): string } };
  i18n: i18n;
  library: Library;
}

const speaks = ({ opensOnly, text }: Phrase) => !opensOnly && text.trim() !== '';

/** Where My voice gets its lines. None offers words twice, or words that have a recording. */
export function createSources({ db, device, i18n, library }: Dependencies) {
  const phrases = () => living(library.store.getState().phrase);

  /** Words that are a phrase already are recorded into that phrase. */
  function linesOf(passages: readonly Passage[]): Line[] {
    const taken = new Set<string>();
    const unrecorded = new Map<string, Phrase>();
    for (const phrase of phrases().filter(speaks)) {
      if (phrase.audioKey) taken.add(wordingKey(phrase));
      else unrecorded.set(wordingKey(phrase), phrase);
    }
    return passages.flatMap((passage) => {
      const key = wordingKey(passage);
      if (taken.has(key)) return [];
      taken.add(key);
      const { id, text, lang, stretches } = unrecorded.get(key) ?? { ...passage, id: device.crypto.uuid() };
      return { id, text, lang, stretches };
    });
  }

  return {
    list: (texts: readonly string[], lang: LanguageTag) => linesOf(texts.map((text) => ({ text, lang }))),

    async script(lang: LanguageTag) {
      const t = await stringsIn(i18n, lang);
      return linesOf(SCRIPT.map((name) => ({ text: t(`voiceScript.${name}`), lang })));
    },

    async frequent() {
      // History names a recording that has no words by its label.
      const recorded = phrases().filter(({ audioKey }) => audioKey);
      const labels = new Set(
        recorded.map((phrase) => phrase.text || captionOf(phrase) || i18n.t('phrases.recording')),
      );
      const said = (await recentSentences(db, COUNTED_MESSAGES))
        .map(([text, , lang, uses, lastAt, stretches]) => ({ text, lang, stretches, uses, lastAt }))
        .filter(
          ({ text, uses }) =>
            uses > 1 && !labels.has(text) && phraseSchema.shape.text.safeParse(text).success,
        )
        .sort((a, b) => b.uses - a.uses || b.lastAt - a.lastAt);
      return linesOf(said).slice(0, MOST_FREQUENT);
    },

    /** The most used first, and otherwise as on the board. */
    unrecorded: () =>
      linesOf(
        boardOf(library.store.getState())
          .flatMap((section) => section.phrases.filter(speaks))
          .sort((a, b) => b.useCount - a.useCount),
      ),
  };
}
