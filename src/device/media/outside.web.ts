import type { Outside } from './types';

export const outside: Outside = {
  openSystemSettings: null,
  // expo-web-browser would hide a blocked tab, and would let the page that it opens redirect ours.
  async openLink(url) {
    const tab = window.open(url, '_blank');
    if (!tab) throw new Error('The browser blocked the new tab');
    tab.opener = null;
  },
  keepStorage: () => void navigator.storage.persist(),
};
