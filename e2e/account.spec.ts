import { randomUUID } from 'node:crypto';

import {
  expectSynced,
  newCredentials,
  reconnect,
  registerAccount,
  signIn,
  submitCredentials,
} from './support/account';
import { key } from './support/keyboard';
import { onboard } from './support/onboarding';
import { addCategory, openBoard } from './support/phrases';
import { litNames, startScanning } from './support/switch';
import { button, expect, openSettings, test } from './support/test';
import { spokenTexts } from './support/voices';

function board(name: string, ...texts: string[]) {
  const category = { kind: 'category', id: randomUUID(), name, color: '#F8E9A0', order: 0 };
  const phrases = texts.map((text, order) => ({
    kind: 'phrase',
    id: randomUUID(),
    categoryId: category.id,
    text,
    lang: 'en',
    order,
  }));
  return [category, ...phrases];
}

test('two accounts share a browser, and the first comes back by its recovery code and is deleted', async ({
  page,
}) => {
  async function signOut() {
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await button(page, 'Sign in').click();
  }
  async function changeAccount({ email }: { email: string }) {
    await button(page, 'Continue').click();
    await expect(page.getByRole('dialog', { name: 'Signed in' })).toContainText(email);
    await button(page, 'OK').click();
    await openSettings(page, 'Account and Sync');
    await expectSynced(page);
  }
  async function expectOnly(mine: string, theirs: string) {
    await button(page, 'Back').click();
    await openBoard(page);
    await expect(button(page, mine)).toBeVisible();
    await expect(button(page, theirs)).toHaveCount(0);
    await openSettings(page, 'Account and Sync');
  }

  await onboard(page);
  await addCategory(page, 'Home');
  await openSettings(page, 'Account and Sync');
  await button(page, 'Create an account').click();
  const first = newCredentials();
  await submitCredentials(page, { email: 'nobody', password: first.password });
  await expect(page.getByText('Check this email address.')).toBeVisible();
  await submitCredentials(page, first);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy').click();
  const code = await page.getByText(/^\w{4}(-\w{4}){3}$/).innerText();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await page.keyboard.press('Escape');
  await button(page, 'I have saved it').click();
  await button(page, 'Add to the account').click();
  await expectSynced(page);

  const visitor = await registerAccount(page);
  await visitor.push(...board('Work'));
  await signOut();
  await submitCredentials(page, visitor);
  await changeAccount(visitor);
  await expectOnly('Work', 'Home');

  await page.reload();
  await signOut();
  await submitCredentials(page, { ...first, password: 'forgotten' });
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
  await button(page, 'Forgot your password?').click();
  await page.getByLabel('Recovery code').fill(code.toLowerCase());
  await page.getByLabel('New password').fill('a new password');
  await button(page, 'Reset password').click();
  await button(page, 'I have saved it').click();
  await changeAccount(first);

  await button(page, 'Delete account').click();
  await page.getByLabel('Password', { exact: true }).fill('a new password');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Create an account')).toBeVisible();
  await expectOnly('Home', 'Work');
});

test('data with no password kept asks for one as it is hidden, and opens with it', async ({ page }) => {
  const [first, next] = [await registerAccount(page), await registerAccount(page)];
  async function signOut() {
    await openSettings(page, 'Account and Sync');
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  }
  await onboard(page);
  await addCategory(page, 'Home');
  await signIn(page, first);
  await page.evaluate(() => localStorage.removeItem('sayleaf.password'));
  await signOut();
  await button(page, 'Sign in').click();
  await submitCredentials(page, next);
  await button(page, 'Continue').click();
  await page.getByRole('dialog', { name: 'Password' }).getByLabel('Password', { exact: true }).fill('teapot');
  await page.keyboard.press('Enter');
  await button(page, 'OK').click();

  await signOut();
  await button(page, 'Open an earlier account’s data').click();
  await submitCredentials(page, { email: first.email, password: 'teapot' });
  await button(page, 'Speak').waitFor();
  await openBoard(page);
  await expect(button(page, 'Home')).toBeVisible();
});

test('someone with one switch signs in again', async ({ page }) => {
  test.slow();
  await onboard(page);
  const account = await registerAccount(page, { ...newCredentials(), password: 'teeeeeee' });
  await signIn(page, account);
  const { pick } = await startScanning(page);
  const inDialog = (name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });

  await pick(page.getByRole('tab', { name: 'Settings' }));
  for (const control of ['Account and Sync', 'Sign out', inDialog('Sign out'), 'Sign in', 'Password'])
    await pick(control);
  for (const letter of account.password) await pick(key(page, letter));
  for (const control of ['Done', inDialog('Sign in')]) await pick(control);
  await expectSynced(page);
});

test('deleting the lit phrase by sync never activates its neighbour', async ({ page }) => {
  await onboard(page);
  const account = await registerAccount(page);
  const [drinks, tea, ...others] = board('Drinks', 'Tea', 'Water', 'Milk');
  await account.push(drinks, tea, ...others);
  await signIn(page, account);
  const { pick, move, select, wait } = await startScanning(page);
  await pick(page.getByRole('tab', { name: 'Phrases' }));
  await pick('Drinks');
  for (let names = await litNames(page); names.join() !== 'Tea'; names = await litNames(page)) {
    // The scan may have run its rounds while the category was loading.
    const paused = await page.getByRole('status').filter({ hasText: 'Paused.' }).count();
    await (paused || names.includes('Tea') ? select() : move());
  }
  await wait(400);

  await account.push({ ...tea, deleted: true });
  await reconnect(page);
  await expect(button(page, 'Tea')).toHaveCount(0);
  await select();
  expect(await spokenTexts(page)).toEqual([]);

  await pick('Water');
  expect(await spokenTexts(page)).toEqual(['Water']);
});
