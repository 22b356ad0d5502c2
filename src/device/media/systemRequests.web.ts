import type { SystemRequests } from './types';

export const systemRequests: SystemRequests = {
  openSystemSettings: null,
  // expo-web-browser would hide a blocked tab, and would let the page that it opens redirect ours.
  async openLink(url) {
    const tab = window.open(url, '_blank');
    if (!tab) throw new Error('The browser blocked the new tab');
    tab.opener = null;
  },
  keepStorage: async () => navigator.storage.persist(),
};
