import type { Page } from '@playwright/test';

import { middleOf } from './support/fingers';
import { expectMessage, key } from './support/keyboard';
import { onboard } from './support/onboarding';
import { pass, stopTime } from './support/switch';
import { button, expect, openSettings, openTab, test } from './support/test';

/** Makes the same mistake again and again: each key, after its wait. */
async function repeat(page: Page, touches: [string, number][]) {
  await stopTime(page);
  const spots = await Promise.all(touches.map(([name]) => middleOf(key(page, name))));
  for (let count = 0; count < 102; count++) {
    const place = count % touches.length;
    await pass(page, touches[place][1]);
    await page.mouse.click(spots[place].x, spots[place].y);
  }
  await page.clock.resume();
}

/** The wait keeps the second Back from being taken for a double tap. */
async function backToSettings(page: Page) {
  for (const parent of ['/settings/access', '/settings']) {
    await pass(page, 1000);
    await button(page, 'Back').click();
    await expect(page).toHaveURL(parent);
  }
}

async function openTuneUp(page: Page) {
  await openSettings(page, 'Access');
  await expect(button(page, 'Tune-up')).toContainText('has a suggestion');
  await button(page, 'Tune-up').click();
}

test('doubled touches lead to a repeat guard, which is a trial', async ({ page }) => {
  test.slow();
  await onboard(page);
  await repeat(page, [
    ['a', 2500],
    ['a', 250],
    ['Backspace', 2500],
  ]);
  await button(page, 'Clear').click();
  await openTuneUp(page);
  await expect(page.getByRole('heading', { name: 'Doubles can be ignored' })).toBeVisible();
  for (const name of ['Try it', 'Keep']) await button(page, name).click();
  await expect(page.getByText('Write a little more first')).toBeVisible();

  await backToSettings(page);
  await openTab(page, 'Keyboard');
  await key(page, 'b').waitFor();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await key(page, 'b').dblclick();
  await expectMessage(page, 'B');
});

test('landing one key off leads to larger keys, which can be tried before they are kept', async ({
  page,
}) => {
  test.slow();
  await onboard(page);
  await repeat(page, [
    ['s', 2500],
    ['Backspace', 2500],
    ['d', 2500],
  ]);
  await openTuneUp(page);
  await button(page, 'Try it').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^g ?h ?i/i })
    .click();
  await button(page, 'Keep').click();
  await backToSettings(page);
  await expect(button(page, 'Keyboard and prediction')).toContainText('Ten-key');
});
