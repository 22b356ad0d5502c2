import { APP_NAME } from '@/lib/appName';

import { download } from '../files/download';
import type { ShareOutcome, Sharing } from './types';

/** The second is what a repeated press gets while the sheet is still open. */
const CANCELLATIONS = ['AbortError', 'InvalidStateError'];

/** Null if no sheet opened: the browser has none, has none for files, or wanted a press and got a dwell. */
async function openSheet(data: ShareData): Promise<ShareOutcome | null> {
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    return CANCELLATIONS.includes((error as Error).name) ? 'cancelled' : null;
  }
}

function save(file: File): ShareOutcome {
  download(file.name, file);
  return 'downloaded';
}

const copy = (text: string) => navigator.clipboard.writeText(text);

const copyOrSave = (text: string) =>
  copy(text).then(
    (): ShareOutcome => 'copied',
    () => save(new File([text], `${APP_NAME}.txt`, { type: 'text/plain' })),
  );

export const createSharing = (): Sharing => ({
  hasSheet: 'share' in navigator,
  shareText: async (text) => (await openSheet({ text })) ?? copyOrSave(text),
  async sharePicture(png) {
    const file = new File([new Uint8Array(png)], `${APP_NAME}.png`, { type: 'image/png' });
    return (await openSheet({ files: [file] })) ?? save(file);
  },
  copy,
  paste: async () => navigator.clipboard.readText(),
});
