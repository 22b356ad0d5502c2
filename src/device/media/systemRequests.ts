import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { SystemRequests } from './types';

export const systemRequests: SystemRequests = {
  openSystemSettings: () => openSettings(),
  openLink: async (url) => void (await openBrowserAsync(url)),
  // A phone never clears an app's documents.
  keepStorage: async () => true,
};
