import type { Page } from '@playwright/test';

import { expectSynced, signIn, submitCredentials, syncNow } from './support/account';
import { importFile, sampleBank } from './support/importAndBackup';
import { onboard } from './support/onboarding';
import { field, openCategory, record } from './support/phrases';
import { lit } from './support/switch';
import { button, expect, openSettings } from './support/test';
import { spokenTexts } from './support/voices';
import { accountWithFood, editorField, goTo, openWebPlatform, test } from './support/webPlatform';

const REFRESH_MS = 10_000;

const stored = (page: Page) =>
  page.evaluate(async () => ({
    names: [...Object.keys(localStorage), ...Object.keys(sessionStorage)],
    databases: await indexedDB.databases(),
    files: await Array.fromAsync((await navigator.storage.getDirectory()).keys()),
    cookies: document.cookie,
  }));

test('acceptance check 11: a phrase edited on the web platform reaches the device at Sync now, with its photo and recording', async ({
  page: device,
  supporter,
}) => {
  test.slow();
  const account = await accountWithFood(device);
  await device.clock.install();
  await onboard(device);
  await signIn(device, account);
  await openSettings(device, 'Account and Sync');
  const lastSync = device.getByText(/^Last synced/).filter({ visible: true });
  const before = await lastSync.innerText();

  await openWebPlatform(supporter, account);
  await button(supporter, 'Edit “A cup of tea”').click();
  await editorField(supporter, 'What it says').fill('Green tea, please');
  const [chooser] = await Promise.all([
    supporter.waitForEvent('filechooser'),
    button(supporter, 'Gallery').click(),
  ]);
  await chooser.setFiles('public/icon-192.png');
  await button(supporter, 'Remove picture').waitFor();
  await record(supporter);
  await button(supporter, 'Save').click();
  await expect(supporter.getByRole('row', { name: 'Green tea, please' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    192,
  );

  // The time is shown to the minute.
  await device.clock.setSystemTime(Date.now() + 2 * 60_000);
  await button(device, 'Sync now').click();
  await expect(lastSync).not.toHaveText(before);
  await expectSynced(device);
  await button(device, 'Back').click();
  await openCategory(device, 'Food');
  const tile = button(device, 'Green tea, please');
  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 192);

  const played = await device.evaluateHandle(() => {
    const seconds: number[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', () => seconds.push(this.duration), { once: true, capture: true });
      return play.call(this);
    };
    return seconds;
  });
  await tile.click();
  await expect.poll(() => played.evaluate((seconds) => seconds[0] ?? 0)).toBeGreaterThan(0.5);
  expect(await spokenTexts(device)).toEqual([]);
});

test('remote scanning reaches the device as a trial, never starts for the supporter, and they see it go back', async ({
  page: device,
  supporter,
}) => {
  test.slow();
  const account = await accountWithFood(device);
  await device.clock.install();
  await supporter.clock.install();
  await onboard(device);
  await signIn(device, account);

  await openWebPlatform(supporter, account, '/manage/access');
  await expect(supporter.getByText('reaches the device as a trial')).toBeVisible();
  await supporter.getByRole('switch', { name: 'Scanning' }).click();
  await goTo(supporter, 'Phrases');
  await expect(supporter.getByRole('dialog')).toContainText('not in use yet');
  await button(supporter, 'Cancel').click();
  await button(supporter, 'Use these settings').click();
  await expect.poll(account.pull).toContainEqual(expect.objectContaining({ scanEnabled: true }));

  await openSettings(device, 'Account and Sync');
  await button(device, 'Sync now').click();
  await expect(device.getByText('Keep these settings?')).toBeVisible();
  await expect(lit(device).first()).toBeVisible();
  await expect(lit(supporter)).toHaveCount(0);

  await device.clock.fastForward(60_000);
  await expect(device.getByText('Keep these settings?')).toBeHidden();
  await button(device, 'Back').click();
  await syncNow(device);
  await supporter.clock.fastForward(REFRESH_MS);
  await expect(supporter.getByText('not kept on a device')).toBeVisible();

  for (const name of ['Try again', 'Use these settings']) await button(supporter, name).click();
  await expect(supporter.getByText('not kept on a device')).toBeHidden();
  await device.clock.fastForward(120_000);
  await expect(device.getByText('Keep these settings?')).toBeVisible();
});

test('the communicator’s theme, language and touch filters are not the supporter’s, even beside their open tab', async ({
  page: communicator,
  context,
}) => {
  await onboard(communicator);
  const account = await accountWithFood(communicator);
  await account.push(
    { kind: 'access', id: 'access', holdMs: 2000, scanEnabled: true },
    { kind: 'appearance', id: 'appearance', theme: 'lowVision', fontScale: 3 },
    { kind: 'profile', id: 'profile', primaryLang: 'ar' },
  );
  const page = await context.newPage();
  await openWebPlatform(page, account);
  await goTo(page, 'Appearance');
  await expect(page.getByRole('radio', { name: 'Low vision' })).toBeChecked();
  await page.getByRole('radio', { name: 'Dark', exact: true }).click();
  await expect.poll(account.pull).toContainEqual(expect.objectContaining({ theme: 'dark', fontScale: 3 }));
  const title = page.getByRole('heading', { name: 'Appearance' });
  await expect(title).toHaveCSS('color', 'rgb(43, 38, 32)');
  await expect(title).toHaveCSS('font-size', '28px');
  await expect(title).toHaveCSS('direction', 'ltr');
  await expect(lit(page)).toHaveCount(0);
});

test('a failed save and a 401 both keep the form, and signing out leaves nothing', async ({
  supporter: page,
}) => {
  const account = await accountWithFood(page);
  await page.clock.install();
  const signedIn = page.waitForResponse(/\/auth\/login$/);
  await openWebPlatform(page, account);
  const login = await signedIn;
  await page.getByRole('radio', { name: 'Tiles' }).click();
  await button(page, 'A cup of tea').click();
  await field(page, 'What it says').fill('Tea with honey');

  await page.route(/\/sync(\?|$)/, (route) => route.abort());
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'That was not saved' })).toContainText('cannot be reached');
  await button(page, 'OK').click();
  await expect(button(page, 'Could not sync')).toBeVisible();
  await button(page, 'Some water').click();
  await button(page, 'Keep editing').click();
  await field(page, 'What it says').press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'What it says')).toHaveValue('Tea with honey');

  const headers = { Authorization: `Bearer ${(await login.json()).token}` };
  await page.request.post(login.url().replace(/login$/, 'logout'), { headers, failOnStatusCode: true });
  await page.unrouteAll();
  await page.clock.fastForward(REFRESH_MS);
  await expect(page.getByText('You were signed out')).toBeVisible();
  await submitCredentials(page, account);
  await expect(field(page, 'What it says')).toHaveValue('Tea with honey');
  await button(page, 'Save').click();
  await expect.poll(account.texts).toEqual(['Tea with honey', 'Some water']);

  await page.getByText('Choose a phrase to edit').waitFor();
  await goTo(page, 'Notes');
  expect((await stored(page)).names).toEqual(['sayleaf.supporter', account.accountId]);
  await goTo(page, 'Sign out');
  await expect(field(page, 'Email')).toHaveValue('');
  await page.goBack();
  await expect(field(page, 'Email')).toBeVisible();
  expect(await page.content()).not.toMatch(/Tea with honey|Food|@example\.com/);
  expect(await stored(page)).toEqual({ names: [], databases: [], files: [], cookies: '' });
});

test('on a phone, from onboarding: paste a list, arrange it, and import a message bank', async ({ page }) => {
  const account = await accountWithFood(page);
  await page.goto('/');
  await page.getByRole('link', { name: 'Manage remotely' }).click();
  await submitCredentials(page, account);

  await button(page, 'Add phrases').click();
  await field(page, 'paste a list').fill('1. Soup, please\r\n2. Some water\r\n\r\n3. Crème brûlée\r\n');
  await expect(page.getByText('there already: 1')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(account.texts).toEqual(['A cup of tea', 'Some water', 'Soup, please', 'Crème brûlée']);
  expect(await page.evaluate(async () => (await navigator.locks.query()).held)).toEqual([]);

  await button(page, 'Arrange').click();
  await page.getByRole('checkbox', { name: 'Soup, please' }).click();
  await button(page, 'First').click();
  await page.getByRole('searchbox').fill('CREME');
  await button(page, 'Select all').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(account.texts).toEqual(['Soup, please', 'A cup of tea', 'Some water']);

  const downloads: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'GET' && /\/media\/\w{64}$/.test(request.url())) downloads.push(request.url());
  });
  await goTo(page, 'Import');
  await importFile(page, sampleBank('01-check-10.zip'));
  await expect(page.getByText('2 phrases added')).toBeVisible();
  await expect(page.getByText('Skipped: 1')).toBeVisible();
  await button(page, 'Show phrases').click();
  await button(page, 'Hello').click();
  await expect(button(page, 'Play recording')).toBeEnabled();
  expect(new Set(downloads).size).toBe(1);
});

test('Enter keeps the category editor open, and a deleted category comes back after a reload', async ({
  supporter: page,
}) => {
  const account = await accountWithFood(page);
  await openWebPlatform(page, account);
  await button(page, 'Edit category').click();
  await field(page, 'Name').press('Enter');
  await button(page, 'Delete').click();
  await button(page, 'Delete its phrases too').click();
  await expect(page.getByText('No categories yet')).toBeVisible();

  await page.goto('/manage/deleted');
  await button(page, 'Food').click();
  await button(page, 'Restore all').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  expect(await account.texts()).toEqual(['A cup of tea', 'Some water']);
});

test('a supporter changes the password, and deletes the account with the new one', async ({
  supporter: page,
}) => {
  const account = await accountWithFood(page);
  await openWebPlatform(page, account, '/manage/account');
  await button(page, 'Change password').click();
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByLabel('New password').fill('a different password');
  await expect(page.locator('form:has([type=password]) [autocomplete=username]')).toHaveValue(account.email);
  await page.keyboard.press('Enter');
  await button(page, 'I have saved it').click();
  await button(page, 'Delete account').click();
  await page.getByLabel('Password', { exact: true }).fill('a different password');
  await page.keyboard.press('Enter');
  await submitCredentials(page, { ...account, password: 'a different password' });
  await expect(page.getByText('The email or password is wrong')).toBeVisible();
});
