import type { i18n } from 'i18next';

import { stringsIn } from '@/i18n';
import { en } from '@/i18n/en';
import type { Passage } from '@/lib/text';
import type { History } from '@/services/history';
import { living, type Library, type RecordTables } from '@/services/library';
import { captionOf, type BoardTables, type Section } from '@/services/phrases';
import { wordingKey } from '@/services/talk';
import type { LanguageTag } from '@/types/enums';
import { phraseSchema, type Phrase } from '@/types/records';

import type { Line } from '.';

const MOST_FREQUENT = 50;

const SCRIPT = Object.keys(en.voiceScript) as (keyof typeof en.voiceScript)[];

interface Dependencies {
  boardOf(tables: BoardTables): Section[];
  device: { crypto: { uuid(): string } };
  history: Pick<History, 'repeated'>;
  i18n: i18n;
  library: Library;
}

const speaks = ({ deleted, opensOnly, text }: Phrase) => !deleted && !opensOnly && text.trim() !== '';

/** A record or a table is replaced when it changes, so what is worked out from one stays true. */
function onceEach<Given extends object, Answer>(work: (given: Given) => Answer) {
  const answers = new WeakMap<Given, Answer>();
  return (given: Given) => answers.get(given) ?? answers.set(given, work(given)).get(given)!;
}

const keyOf = onceEach(wordingKey);

/** A phrase for each wording: one with a recording, if there is any. */
const byWording = onceEach((table: RecordTables['phrase']) => {
  const phrases = new Map<string, Phrase>();
  table.forEach((phrase) => {
    if (speaks(phrase) && !phrases.get(keyOf(phrase))?.audioKey) phrases.set(keyOf(phrase), phrase);
  });
  return phrases;
});

/** Where My voice gets its lines. None offers words twice, or words that have a recording. */
export function createSources({ boardOf, device, history, i18n, library }: Dependencies) {
  const tables = library.store.getState;

  /** Words that are a phrase already are recorded into that phrase. */
  function linesOf(passages: readonly Passage[], most = Infinity): Line[] {
    const phrases = byWording(tables().phrase);
    const lines = new Map<string, Line>();
    for (const passage of passages) {
      if (lines.size === most) break;
      const key = keyOf(passage);
      const phrase = phrases.get(key);
      if (phrase?.audioKey || lines.has(key)) continue;
      const { id, text, lang, stretches } = phrase ?? { ...passage, id: device.crypto.uuid() };
      lines.set(key, { id, text, lang, stretches });
    }
    return [...lines.values()];
  }

  return {
    list: (texts: readonly string[], lang: LanguageTag) => linesOf(texts.map((text) => ({ text, lang }))),

    async script(lang: LanguageTag) {
      const t = await stringsIn(i18n, lang);
      return linesOf(SCRIPT.map((name) => ({ text: t(`voiceScript.${name}`), lang })));
    },

    async frequent() {
      // History names a recording that has no words by its label.
      const wordless = living(tables().phrase).filter(({ text }) => !text);
      const labels = new Set(wordless.map((phrase) => captionOf(phrase) || i18n.t('phrases.recording')));
      const said = (await history.repeated())
        .map(([text, , lang, uses, lastAt, stretches]) => ({ text, lang, stretches, uses, lastAt }))
        .filter(({ text }) => !labels.has(text) && phraseSchema.shape.text.safeParse(text).success)
        .sort((a, b) => b.uses - a.uses || b.lastAt - a.lastAt);
      return linesOf(said, MOST_FREQUENT);
    },

    /** The most used first, and otherwise as on the board. */
    unrecorded: () =>
      linesOf(
        boardOf(tables())
          .flatMap((section) => section.phrases.filter(speaks))
          .sort((a, b) => b.useCount - a.useCount),
      ),
  };
}
