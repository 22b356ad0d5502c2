import type { i18n as I18n } from 'i18next';

import { stringsToSay } from '@/i18n';
import type { Passage } from '@/lib/text';
import type { History } from '@/services/history';
import type { Library } from '@/services/library';
import type { PhraseSpeaker } from '@/services/phrases/speaker';
import type { Talk } from '@/services/talk';
import type { Phrase, QuickReply } from '@/types/records';

import { rewordingsIn } from './pins';

/** The speech store's tag while a note or a translation is being read out. */
export const READING_TAG = 'reading';

interface Dependencies {
  i18n: I18n;
  history: History;
  library: Library;
  talk: Talk;
  sayPhrase: PhraseSpeaker;
  onNothingSaid(): void;
}

/** What the shortcuts and pinned phrases say aloud. None of it touches the draft or learning. */
export function createReplies({ i18n, history, library, talk, sayPhrase, onNothingSaid }: Dependencies) {
  // It is one selection away anyway, so it does not displace a message that took minutes.
  const sayPinned = (phrase: Phrase) => sayPhrase(phrase, { aside: true });

  return {
    sayPinned,

    async reply(type: QuickReply) {
      const active = talk.writer.store.getState().lang;
      const own = rewordingsIn(library.store.getState().phrase, active).find(({ reply }) => reply === type);
      if (own) return sayPinned(own);
      const { t, lang } = await stringsToSay(i18n, active);
      return talk.say({ text: t(`shortcuts.names.${type}`), lang }, { tag: type, aside: true });
    },

    readOut: (passage: Passage, { synthetic = false } = {}) =>
      talk.say(passage, { tag: READING_TAG, synthetic }),

    async sayAgain() {
      const { last } = history.store.getState();
      if (!last) return onNothingSaid();
      const isDraft = last.text === talk.writer.store.getState().message.text.trim();
      await talk.say(last, { synthetic: isDraft && talk.recording.getState() === 'declined' });
    },
  };
}
