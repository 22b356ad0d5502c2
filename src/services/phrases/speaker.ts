import pLimit from 'p-limit';
import type { Library } from '@/services/library';
import type { MediaStore } from '@/services/media';
import type { SpeechOutcome, Speech } from '@/services/speech';
import type { Phrase } from '@/types/records';

interface Dependencies {
  library: Library;
  media: MediaStore;
  speech: Speech;
  onNotDownloaded(): void;
  reportStorageFailure(error: unknown): void;
}

/** Says a phrase. While it sounds, the phrase's id is the speech store's tag. */
export function createPhraseSpeaker({
  library,
  media,
  speech,
  onNotDownloaded,
  reportStorageFailure,
}: Dependencies) {
  const counting = pLimit(1);

  function sound({ id: tag, audioKey, text, lang, stretches }: Phrase): Promise<SpeechOutcome> {
    if (audioKey === null) return speech.speak(text, lang, { tag, stretches });
    // The clip takes its turn before it is found, so that Stop or a later tile overrules it.
    return speech.play(
      { uri: media.uri(audioKey), text, lang, stretches, onMissing: onNotDownloaded },
      { tag },
    );
  }

  async function countUse(id: string) {
    const phrase = library.store.getState().phrase.get(id);
    if (phrase)
      await library.save([{ kind: 'phrase', id, fields: { useCount: phrase.useCount + 1 } }], {
        keepStamp: true,
      });
  }

  return async function say(phrase: Phrase): Promise<SpeechOutcome> {
    const outcome = await sound(phrase);
    counting(() => countUse(phrase.id)).catch(reportStorageFailure);
    return outcome;
  };
}

export type PhraseSpeaker = ReturnType<typeof createPhraseSpeaker>;
