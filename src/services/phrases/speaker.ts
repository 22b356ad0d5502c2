import pLimit from 'p-limit';

import type { Library } from '@/services/library';
import type { Talk } from '@/services/talk';
import type { Phrase } from '@/types/records';

import { messageTextOf } from './board';

interface Dependencies {
  library: Library;
  talk: Pick<Talk, 'say'>;
  /** What History calls a recording that has neither words nor a label. */
  unnamed(): string;
  reportStorageFailure(error: unknown): void;
}

/** Says a phrase. While it sounds, the phrase's id is the speech store's tag. */
export function createPhraseSpeaker({ library, talk, unnamed, reportStorageFailure }: Dependencies) {
  const counting = pLimit(1);

  async function countUse(id: string) {
    const phrase = library.store.getState().phrase.get(id);
    if (phrase && !library.settings('typing').learningPaused)
      await library.save([{ kind: 'phrase', id, fields: { useCount: phrase.useCount + 1 } }], {
        keepStamp: true,
      });
  }

  return async function say(phrase: Phrase, { aside = false, urgent = false } = {}) {
    const { id, lang, stretches } = phrase;
    const text = messageTextOf(phrase) || unnamed();
    const outcome = await talk.say({ text, lang, stretches, phraseId: id }, { tag: id, aside, urgent });
    counting(() => countUse(id)).catch(reportStorageFailure);
    return outcome;
  };
}

export type PhraseSpeaker = ReturnType<typeof createPhraseSpeaker>;
