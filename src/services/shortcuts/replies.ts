import type { i18n as I18n } from 'i18next';

import { stringsToSay } from '@/i18n';
import type { History } from '@/services/history';
import type { Library } from '@/services/library';
import type { Speech } from '@/services/speech';
import type { SpeechOutcome, Passage } from '@/services/speech/types';
import type { Talk } from '@/services/talk';
import type { Phrase } from '@/types/records';

/** The speech store's tag while a note or a translation is being read out. */
export const READING_TAG = 'reading';
const REPLY_TAG = 'reply';

interface Dependencies {
  i18n: I18n;
  history: History;
  library: Library;
  speech: Speech;
  talk: Talk;
  sayPhrase(phrase: Phrase): Promise<SpeechOutcome>;
  onNothingSaid(): void;
}

/** What the shortcuts say aloud. None of it touches the draft, history or learning. */
export function createReplies({
  i18n,
  history,
  library,
  speech,
  talk,
  sayPhrase,
  onNothingSaid,
}: Dependencies) {
  /** Of what was last said: none for the Keyboard's message, and the id of a phrase or a history entry. */
  let tag: string | undefined;
  let reading: Passage | undefined;

  speech.store.subscribe(({ sounding }) => {
    // A quick reply is one selection away anyway, so it does not displace a message that took minutes.
    if (sounding?.kind === 'message' && sounding.tag !== REPLY_TAG) tag = sounding.tag ?? undefined;
  });

  async function lastWords() {
    if (tag === undefined) return history.store.getState().last;
    return tag === READING_TAG ? reading : (await history.list({ id: tag })).at(0);
  }

  async function repeatPhrase(phrase: Phrase) {
    if ((await sayPhrase(phrase)) === 'unspoken' && phrase.text !== '') talk.showLarge(phrase);
  }

  return {
    async reply(type: 'yes' | 'no' | 'wait') {
      const { t, lang } = await stringsToSay(i18n, talk.writer.store.getState().lang);
      await talk.say(t(`shortcuts.names.${type}`), lang, { tag: REPLY_TAG });
    },

    readOut(passage: Passage) {
      reading = passage;
      return talk.say(passage.text, passage.lang, { tag: READING_TAG, stretches: passage.stretches });
    },

    async sayAgain() {
      const phrase = library.store.getState().phrase.get(tag ?? '');
      if (phrase && !phrase.deleted) return repeatPhrase(phrase);
      const last = await lastWords();
      return last ? talk.say(last.text, last.lang, { tag, stretches: last.stretches }) : onNothingSaid();
    },
  };
}
