import type { Page } from '@playwright/test';

import { fingersOn, middleOf } from './support/fingers';
import { say } from './support/keyboard';
import { onboard } from './support/onboarding';
import { settle } from './support/routes';
import { litNames, startScanning } from './support/switch';
import { button, expect, openSettings, openTab, test } from './support/test';
import { spokenTexts } from './support/voices';

test.use({ hasTouch: true });

const asked = (page: Page) => page.getByRole('heading', { name: 'Enter the PIN' });

async function enter(page: Page, pin: string) {
  for (const digit of pin) await button(page, digit).click();
}

async function setPin(page: Page) {
  await onboard(page);
  await openSettings(page, 'Settings lock');
  await button(page, 'Set a PIN').click();
  await enter(page, '24682468');
  await button(page, 'Change PIN').waitFor();
  await button(page, 'Back').click();
}

test('a PIN guards Settings and the editors, by deep link and after a reload', async ({ page }) => {
  await setPin(page);
  await openTab(page, 'Keyboard');
  await openTab(page, 'Settings');
  await expect(asked(page)).toBeVisible();
  for (const path of ['/edit/category', '/settings/appearance']) {
    await page.goto(path);
    await expect(asked(page)).toBeVisible();
  }
  await enter(page, '2468');
  await expect(page.getByRole('radio', { name: 'High contrast' })).toBeVisible();
});

test('two thumbs that overlap lose no digit of the PIN', async ({ page }) => {
  await setPin(page);
  for (const name of ['Keyboard', 'Settings']) await openTab(page, name);
  await settle(page);
  const fingers = await fingersOn(page);
  for (const pair of ['24', '68']) {
    for (const thumb of [0, 1]) await fingers.land(await middleOf(button(page, pair[thumb])), thumb);
    for (const thumb of [0, 1]) await fingers.lift(thumb);
  }
  await expect(button(page, 'Appearance')).toBeVisible();
});

test('five wrong PINs pause the pad through a restart, and speech goes on', async ({ page }) => {
  await page.clock.setFixedTime(Date.now());
  await setPin(page);
  await page.reload();
  await enter(page, '1111'.repeat(5));
  await expect(page.getByText('Too many tries.')).toBeVisible();
  await button(page, 'Cancel').click();
  await say(page, 'help');
  expect(await spokenTexts(page)).toEqual(['Help']);

  await page.goto('/settings');
  await expect(button(page, '2')).toBeDisabled();
  await page.clock.fastForward(60_000);
  await enter(page, '2468');
  await expect(button(page, 'Appearance')).toBeVisible();
});

test('the PIN can be given, and a forgotten one cleared, with one switch', async ({ page }) => {
  await setPin(page);
  const user = await startScanning(page);
  for (const name of ['Settings', ...'2468']) await user.pick(name);
  await expect(button(page, 'Appearance')).toBeVisible();

  for (const name of ['Keyboard', 'Settings']) await user.pick(page.getByRole('tab', { name }));
  for (const name of ['Forgot PIN', 'Remove PIN']) await user.pick(name);
  await expect(button(page, 'Keep PIN')).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect(button(page, 'Settings lock')).toContainText('Off');
});

test('the lock shuts by itself on Settings, and Help needs no PIN', async ({ page }) => {
  await page.clock.install();
  await setPin(page);
  await expect(button(page, 'Appearance')).toBeVisible();
  await page.clock.fastForward('03:01');
  await expect(asked(page)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Help' }).click();
  await expect(page.getByRole('heading', { name: 'Tutorials' })).toBeVisible();
  await button(page, 'Back').click();
  await enter(page, '2468');
  await expect(asked(page)).toBeHidden();
});

test('Clear all in History is scanned late, and needs the PIN', async ({ page }) => {
  await setPin(page);
  await openTab(page, 'Keyboard');
  await say(page, 'help');
  await openTab(page, 'Settings');
  await enter(page, '2468');
  const user = await startScanning(page);
  await user.pick(page.getByRole('tab', { name: 'History' }));
  await expect
    .poll(() => user.wait(20).then(() => litNames(page)))
    .toEqual([expect.stringMatching(/^Search/)]);
  await user.pick('Clear all');
  await expect(asked(page)).toBeVisible();
  for (const digit of '2468') await user.pick(digit);
  await expect(page.getByRole('dialog', { name: 'Clear all history?' })).toBeVisible();
});
