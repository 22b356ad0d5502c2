import type { ShareOutcome } from '@/device/sharing/types';

/** A share sheet and a clipboard. A test sets how the sheet ends, and reads what it was given. */
export function fakeSharing() {
  async function open(content: string | Uint8Array) {
    sharing.offered.push(content);
    return sharing.ending();
  }
  const sharing = {
    offered: [] as (string | Uint8Array)[],
    clipboard: '',
    ending: (): ShareOutcome => 'shared',
    hasSheet: true,
    shareText: open,
    sharePicture: open,
    paste: async (): Promise<string> => sharing.clipboard,
    async copy(text: string) {
      sharing.clipboard = text;
    },
  };
  return sharing;
}
