import { test as base, expect, type Page } from '@playwright/test';

import { spaceOutTaps } from './fingers';
import { installVoices } from './voices';

/** Every page has a recording speech engine, and an uncaught error fails the test. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await installVoices(page);
    await spaceOutTaps(page);
    await run(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export async function openSettings(page: Page, name: string) {
  await openTab(page, 'Settings');
  await button(page, name).click();
}
