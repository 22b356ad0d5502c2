import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { APP_NAME } from '@/lib/appName';

import { createScratchFolder, fileIn } from '../files/scratch';
import type { Sharing } from './types';

export const createSharing = (): Sharing => ({
  hasSheet: true,
  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.sharedAction ? 'shared' : 'cancelled';
  },
  async sharePicture(png) {
    // The other app may read the file long after the sheet closes, so it stays until the next start.
    const file = fileIn(createScratchFolder(), `${APP_NAME}.png`);
    file.write(png);
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    return 'shared';
  },
  async copy(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  },
  paste: () => getStringAsync(),
});
