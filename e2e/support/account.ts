import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import { button, openSettings, openTab } from './test';

/** The production build is served by the API itself. A page from Metro is told where it is. */
const serverUrl = () => process.env.EXPO_PUBLIC_SERVER_URL ?? test.info().project.use.baseURL;

export const newCredentials = () => ({
  email: `${randomUUID().slice(0, 13)}@example.com`,
  password: 'correct horse battery',
});

/** An account of the test's own, and a way to read and write its records as another device would. */
export async function registerAccount(page: Page, credentials = newCredentials()) {
  async function call(path: string, options: object) {
    return (await page.request.fetch(`${serverUrl()}${path}`, { ...options, failOnStatusCode: true })).json();
  }
  const { token, accountId, recoveryCode } = await call('/auth/register', {
    method: 'POST',
    data: credentials,
  });
  const headers = { Authorization: `Bearer ${token}` };
  return {
    ...credentials,
    token,
    accountId,
    recoveryCode,
    post: (path: string, data: object) => call(path, { method: 'POST', headers, data }),
    pull: async () => (await call('/sync', { headers })).records,
    /** Stamps each record as edited now. */
    async push(...edits: object[]) {
      const records = edits.map((edit) => ({ ...edit, updatedAt: Date.now(), editId: randomUUID() }));
      expect((await call('/sync', { method: 'POST', headers, data: { records } })).refused).toEqual([]);
    },
  };
}

type Credentials = ReturnType<typeof newCredentials>;

/** Fills in and sends the form that is showing, to sign in or to create an account. */
export async function submitCredentials(page: Page, { email, password }: Credentials) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

export const expectSynced = (page: Page) => expect(page.getByText('Up to date')).toBeVisible();

async function onAccountScreen(page: Page, act: () => Promise<void>) {
  await openSettings(page, 'Account and Sync');
  await act();
  await expectSynced(page);
  await button(page, 'Back').click();
  await openTab(page, 'Keyboard');
}

/** From any tab. Adds what is on the device to the account, waits for the sync and ends on the Keyboard. */
export const signIn = (page: Page, credentials: Credentials) =>
  onAccountScreen(page, async () => {
    await button(page, 'Sign in').click();
    await submitCredentials(page, credentials);
    const merge = button(page, 'Add to the account');
    await merge.or(button(page, 'Sync now')).waitFor();
    if (await merge.isVisible()) await merge.click();
  });

/** From any tab. Ends on the Keyboard. */
export const syncNow = (page: Page) =>
  onAccountScreen(page, async () => {
    await Promise.all([page.waitForResponse(/\/sync(\?|$)/), button(page, 'Sync now').click()]);
  });

/** Starts a sync without touching the screen. The page must see the connection gone before it is back. */
export async function reconnect(page: Page) {
  await page.context().setOffline(true);
  await expect.poll(() => page.evaluate(() => navigator.onLine)).toBe(false);
  await page.context().setOffline(false);
}
