import type { FileChooser, Page } from '@playwright/test';

import { button, openSettings } from './test';

export const sampleBank = (name: string) => `test/fixtures/message-banks/${name}`;

export async function openFilesScreen(page: Page, name: 'Import file' | 'Back up' | 'Restore' | 'Export') {
  await openSettings(page, 'Account and Sync');
  await button(page, name).click();
}

export async function openPicker(page: Page) {
  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  return picker;
}

/** On the Import or Restore screen. */
export const chooseFile = async (page: Page, file: Parameters<FileChooser['setFiles']>[0]) =>
  (await openPicker(page)).setFiles(file);

export const confirmPreview = (page: Page) => button(page, 'Add phrases').click();

export async function importFile(page: Page, file: Parameters<typeof chooseFile>[1]) {
  await chooseFile(page, file);
  await confirmPreview(page);
}
