import type { Href } from 'expo-router';

/** In the order of the navigation. */
export const PAGES = [
  { name: 'phrases', icon: 'phrases', label: 'common.tabs.phrases' },
  { name: 'notes', icon: 'notes', label: 'shortcuts.names.notes' },
  { name: 'languages', icon: 'languages', label: 'webPlatform.pages.languages' },
  { name: 'access', icon: 'access', label: 'settings.titles.access' },
  { name: 'keyboard', icon: 'keyboardTab', label: 'common.tabs.keyboard' },
  { name: 'appearance', icon: 'appearance', label: 'settings.titles.appearance' },
  { name: 'shortcuts', icon: 'shortcuts', label: 'settings.titles.shortcuts' },
  { name: 'import', icon: 'import', label: 'webPlatform.pages.import' },
  { name: 'export', icon: 'export', label: 'backup.export.title' },
  { name: 'backup', icon: 'backup', label: 'backup.title' },
  { name: 'print', icon: 'print', label: 'print.title' },
  { name: 'deleted', icon: 'delete', label: 'phrases.deleted.title' },
] as const;

export type PageName = (typeof PAGES)[number]['name'] | 'account' | 'supporters' | 'people' | 'starters';

export const hrefOf = (page: PageName): Href => (page === 'phrases' ? '/manage' : `/manage/${page}`);
