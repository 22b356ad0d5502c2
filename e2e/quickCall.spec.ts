import type { Page } from '@playwright/test';

import { expectMessage, key } from './support/keyboard';
import { onboard } from './support/onboarding';
import { visit } from './support/routes';
import { chooseOption, litNames, pass, passUntil, startScanning, stopTime } from './support/switch';
import { button, expect, test } from './support/test';
import { spokenTexts } from './support/voices';

const urgent = (page: Page) => page.getByRole('dialog', { name: 'Urgent phrases' });

const startWith = (page: Page, way: string) =>
  startScanning(page, {}, () => chooseOption(page, 'Quick call for help', way));

test('a hold in mid-message calls, offers the user’s own wording, and leaves the message', async ({
  page,
}) => {
  await onboard(page);
  await visit(page, '/settings/urgent');
  await button(page, 'I’m choking').click();
  await page.getByRole('textbox').first().fill('I need suction');
  await button(page, 'Save').click();
  await button(page, 'I need suction').waitFor();
  await page.goto('/');

  const user = await startWith(page, 'Hold the switch');
  await user.pick(key(page, 'h'));
  await page.keyboard.down('Space');
  await pass(page, 1500);
  await expect(page.getByText('Keep holding to call for help')).toBeVisible();
  await pass(page, 1000);
  await expect(urgent(page)).toBeVisible();
  await page.keyboard.up('Space');
  await user.pick('I need suction');
  await expect.poll(() => spokenTexts(page)).toEqual(['I need suction']);
  await user.pick('Close');
  await expectMessage(page, 'H');
});

test('the notice that an urgent phrase is saved lies clear of Back', async ({ page }) => {
  await onboard(page);
  await visit(page, '/settings/urgent');
  await button(page, 'I’m choking').click();
  await page.getByRole('textbox').first().fill('I need suction');
  await stopTime(page);
  await button(page, 'Save').click();
  await passUntil(page, button(page, 'I need suction'));
  const back = (await button(page, 'Back').boundingBox())!;
  const notice = page.getByRole('alert').filter({ hasText: 'Saved' });
  await expect
    .poll(() => pass(page, 20).then(async () => (await notice.boundingBox())!.x))
    .toBeGreaterThanOrEqual(back.x + back.width);
});

test('for someone who cannot hold, one press after a letter calls, and two while resting', async ({
  page,
}) => {
  await onboard(page);
  const user = await startWith(page, 'Offer Call first');
  await user.pick(key(page, 'h'));
  expect(await litNames(page)).toEqual(['Call']);
  await user.select();
  await expect(urgent(page)).toBeVisible();
  for (const name of ['Close', 'Rest']) await user.pick(name);
  await user.select();
  await user.select();
  await expect(urgent(page)).toBeVisible();
});

test('five presses on Faster, as in a spasm, leave the scan as it was', async ({ page }) => {
  await onboard(page);
  const user = await startScanning(page);
  await user.pick('Faster');
  for (let presses = 0; presses < 4; presses++) await user.select();
  await user.wait(31_000);
  await user.pick(page.getByRole('tab', { name: 'Settings' }));
  await expect(button(page, 'Access')).toContainText('One switch, 1.0 s');
});
