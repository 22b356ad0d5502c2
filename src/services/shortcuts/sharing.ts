import type { ShareOutcome, Sharing } from '@/device/sharing/types';
import type { Passage } from '@/services/speech/types';
import type { Talk } from '@/services/talk';

interface Dependencies {
  sharing: Sharing;
  talk: Pick<Talk, 'current' | 'shared'>;
  /** Asks someone whose switch may not work in the share sheet. */
  mayOpenSheet(): Promise<boolean>;
  onDone(what: 'copied' | 'copiedInstead' | 'downloaded'): void;
  onFailure(): void;
  onNoMessage(): void;
}

/** Passes words and drawings to other apps. None of these rejects: the user is told how it went. */
export function createSharer({ sharing, talk, mayOpenSheet, onDone, onFailure, onNoMessage }: Dependencies) {
  /** Resolves to whether it left the app. */
  async function share(send: () => Promise<ShareOutcome>): Promise<boolean> {
    if (sharing.hasSheet && !(await mayOpenSheet())) return false;
    try {
      const outcome = await send();
      if (outcome === 'copied') onDone('copiedInstead');
      if (outcome === 'downloaded') onDone('downloaded');
      return outcome !== 'cancelled';
    } catch {
      onFailure();
      return false;
    }
  }

  const shareText = (text: string) => share(() => sharing.shareText(text));

  const withMessage = (act: (message: Passage) => Promise<void>) => async () => {
    const message = talk.current();
    return message.text === '' ? onNoMessage() : act(message);
  };

  return {
    shareText,
    sharePicture: (png: () => Promise<Uint8Array>) => share(async () => sharing.sharePicture(await png())),
    shareMessage: withMessage(async (message) => {
      if (await shareText(message.text)) talk.shared(message);
    }),
    copyMessage: withMessage(({ text }) => sharing.copy(text).then(() => onDone('copied'), onFailure)),
  };
}
