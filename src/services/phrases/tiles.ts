import type { Clock } from '@/lib/clock';
import type { Library } from '@/services/library';
import type { Speech } from '@/services/speech';
import type { Talk } from '@/services/talk';
import type { Phrase } from '@/types/records';

import { targetOf, messageTextOf } from './board';
import type { PhraseSpeaker } from './speaker';
import type { Trail } from './trail';

interface Dependencies {
  clock: Clock;
  library: Library;
  speech: Speech;
  talk: Talk;
  trail: Trail;
  say: PhraseSpeaker;
  /** Asks before it opens the page. */
  offerLink(link: string): Promise<void>;
  /** A tile that does nothing but open a category has lost it. */
  onTargetGone(): void;
}

/** The same word again as soon as this is a bounce of the finger. */
const BOUNCE_MS = 400;

/** What selecting a tile does, wherever the tile is drawn. */
export function createTiles(deps: Dependencies) {
  const { clock, library, speech, talk, trail } = deps;
  const { writer } = talk;
  /** The message as each of the latest tiles found it. Any other edit ends the run. */
  let added: { id: string; at: number; before: { text: string; caret: number } }[] = [];
  writer.onChange(({ before, after }) => {
    if (before.text !== after.text || before.caret !== after.caret) added = [];
  });

  const insert = (phrase: Phrase) => talk.insert(messageTextOf(phrase), phrase);

  function add(phrase: Phrase) {
    const { message, finished } = writer.store.getState();
    const { text, caret } = finished ? { text: '', caret: 0 } : message;
    const earlier = finished ? [] : added;
    insert(phrase);
    added = [...earlier, { id: phrase.id, at: clock.elapsed(), before: { text, caret } }];
  }

  /** A category that speaks goes on doing so within a sentence, so "I can't breathe" is never only written. */
  function express(phrase: Phrase, inSentence: boolean) {
    const words = messageTextOf(phrase);
    if (!inSentence || !words) {
      void deps.say(phrase);
    } else {
      const last = added.at(-1);
      if (last?.id === phrase.id && clock.elapsed() - last.at < BOUNCE_MS) return;
      const own = library.store.getState().category.get(phrase.categoryId);
      if (!own?.addsToMessage || own.deleted) void deps.say(phrase);
      else if (library.settings('typing').speakAsTyped === 'word')
        void speech.speak(words, phrase.lang, { asTyped: true, stretches: phrase.stretches });
      add(phrase);
    }
    if (phrase.link) void deps.offerLink(phrase.link);
  }

  return {
    /** Puts the tile's words in the message, and does nothing else. */
    insert,

    /** `shownIn` is the open category, which a result of a search lacks. Returns the category to show next, if any. */
    select(phrase: Phrase, shownIn?: string): string | null {
      const target = targetOf(phrase, library.store.getState());
      if (!phrase.opensOnly)
        express(phrase, Boolean(target?.addsToMessage || (shownIn && trail.buildsSentence(shownIn))));
      else if (!target) deps.onTargetGone();
      if (target) trail.follow(target.id);
      return target?.id ?? null;
    },

    /** Takes back the last tile whole, or else the last word. */
    deleteLast() {
      const last = added.at(-1);
      const earlier = added.slice(0, -1);
      writer.edit(last ? { type: 'set', ...last.before } : { type: 'deleteWord' });
      added = earlier;
    },
  };
}
