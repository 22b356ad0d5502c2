import type { Speech } from '@/services/speech';
import type { Talk } from '@/services/talk';
import type { Phrase } from '@/types/records';

import { wordsOf } from './board';
import type { PhraseSpeaker } from './speaker';

interface Dependencies {
  speech: Speech;
  talk: Talk;
  say: PhraseSpeaker;
  /** Asks before it opens the page. */
  offerLink(link: string): Promise<void>;
}

/** What selecting a tile does, wherever the tile is drawn. */
export function createTiles({ speech, talk, say, offerLink }: Dependencies) {
  async function sayOrShow(phrase: Phrase) {
    const text = wordsOf(phrase);
    if ((await say(phrase)) === 'unspoken' && text) talk.showLarge({ text, lang: phrase.lang });
  }

  return {
    /** Puts the tile's words in the message. */
    insert: (phrase: Phrase) => talk.insert(wordsOf(phrase)),

    select(phrase: Phrase) {
      if (speech.store.getState().sounding?.tag === phrase.id) return speech.stop();
      void sayOrShow(phrase);
      if (phrase.link) void offerLink(phrase.link);
    },
  };
}
