import type { Page } from '@playwright/test';

import { messageBar } from './keyboard';
import { button, expect, openSettings, openTab } from './test';

export const shortcutBar = (page: Page) => page.getByRole('group', { name: 'Shortcuts', exact: true });

export const shortcut = (page: Page, name: string) =>
  shortcutBar(page).getByRole('button', { name, exact: true });

export const pinnedPhrases = (page: Page) =>
  page.getByRole('group', { name: 'Pinned phrases', exact: true }).getByRole('button');

export const shortcutToggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });

/** From any tab. Ends on the Keyboard. */
export async function turnOnShortcuts(page: Page, ...names: string[]) {
  await openSettings(page, 'Shortcuts');
  for (const name of names) {
    await shortcutToggle(page, name).click();
    await expect(shortcutToggle(page, name)).toBeChecked();
  }
  await button(page, 'Back').click();
  await openTab(page, 'Keyboard');
  await messageBar(page).waitFor();
}

export const drawing = (page: Page) => page.getByRole('img', { name: 'Drawing', exact: true });

/** Draws one stroke through points given as shares of the paper's width and height. */
export async function drawStroke(page: Page, ...points: [number, number][]) {
  const { x, y, width, height } = (await drawing(page).boundingBox())!;
  for (const [index, [across, down]] of points.entries()) {
    await page.mouse.move(x + across * width, y + down * height);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
