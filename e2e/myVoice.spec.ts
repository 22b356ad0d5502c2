import type { Page } from '@playwright/test';

import { messageBar } from './support/keyboard';
import { onboard } from './support/onboarding';
import { passUntil, startScanning } from './support/switch';
import { button, expect, openSettings, test } from './support/test';

test.use({ permissions: ['microphone'] });

const saved = (page: Page) => page.getByRole('status').filter({ hasText: 'Saved' });

test('a pasted list is banked with two selections a line, across a reload, and then speaks in that voice', async ({
  page,
}) => {
  async function record(start: string) {
    await button(page, start).click();
    await page
      .getByRole('timer')
      .filter({ hasNotText: /1:00|0:59/ })
      .waitFor();
    await button(page, 'Stop').click();
    await expect(saved(page)).toBeVisible();
  }

  await onboard(page);
  await openSettings(page, 'My voice');
  await button(page, 'Paste a list').click();
  await page
    .getByRole('dialog')
    .getByRole('textbox')
    .fill('1. Hello there\n2. Night night\n3. Put the kettle on');
  await button(page, 'Continue').click();
  await record('Record');
  await record('Record the next');
  await page.reload();
  await expect(button(page, '2 of 3, Go to')).toBeVisible();
  await record('Record the next');
  await button(page, 'Done').click();
  await expect(button(page, 'Suggested messages')).toBeVisible();
  await expect(button(page, 'Carry on recording')).toBeHidden();

  await page.goto('/');
  await messageBar(page).waitFor();
  await page.keyboard.type('Night night');
  await expect(page.getByText('In your voice')).toBeVisible();
});

test('one switch records a line with two presses, since the scan starts on Record', async ({ page }) => {
  await onboard(page);
  const user = await startScanning(page);
  await user.pick(page.getByRole('tab', { name: 'Settings' }));
  await user.pick('My voice');
  await passUntil(page, page.getByText('Lines to record: 40'));
  await user.pick('Suggested messages');
  for (const name of ['Record', 'Record the next']) {
    await passUntil(page, button(page, name).and(page.locator('[aria-current="true"]')));
    await user.select();
    await passUntil(page, page.getByRole('timer').filter({ hasText: '0:58' }));
    await user.select();
    await passUntil(page, saved(page));
  }
  await expect(button(page, '2 of 40, Go to')).toBeVisible();
  await expect(button(page, 'Record the next')).toHaveAttribute('aria-current', 'true');
});
