import { createDatabase, query } from '../test/postgres';
import { spawnServer } from '../test/serverProcess';
import {
  expectSynced,
  newCredentials,
  reconnect,
  registerAccount,
  signIn,
  submitCredentials,
  syncNow,
} from './support/account';
import { spaceOutTaps } from './support/fingers';
import { expectMessage, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import {
  addCategory,
  addPhrase,
  field,
  finishAdding,
  openCategory,
  record,
  startAdding,
} from './support/phrases';
import { button, expect, openSettings, openTab, test } from './support/test';
import { installVoices, spokenTexts } from './support/voices';

test('a guest’s phrase, photo and recording reach a second device that signs in at onboarding', async ({
  page,
  context,
  browser,
}) => {
  test.slow();
  await context.grantPermissions(['microphone']);
  await onboard(page);
  await addCategory(page, 'Food');
  await openCategory(page, 'Food');
  await startAdding(page);
  await field(page, 'What it says').fill('A cup of tea');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Gallery').click()]);
  await chooser.setFiles('public/icon-192.png');
  await record(page);
  await finishAdding(page);
  const account = await registerAccount(page);
  await signIn(page, account);

  const second = await browser.newPage();
  await installVoices(second);
  await spaceOutTaps(second);
  await second.goto('/');
  for (let step = 1; step <= 4; step++) {
    await second.getByText(`Step ${step} of 5`).waitFor();
    await button(second, 'Continue').click();
  }
  await button(second, 'Sign in').click();
  await submitCredentials(second, account);
  await syncNow(second);

  await openCategory(second, 'Food');
  const tile = button(second, 'A cup of tea');
  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 192);
  const played = await second.evaluateHandle(() => {
    const clips: HTMLMediaElement[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', () => clips.push(this), { once: true });
      return play.call(this);
    };
    return clips;
  });
  await tile.click();
  await expect.poll(() => played.evaluate(({ length }) => length)).toBe(1);
  expect(await spokenTexts(second)).toEqual([]);

  await addPhrase(second, 'Some water');
  await syncNow(second);
  await typeText(page, 'hi');
  await syncNow(page);
  await expectMessage(page, 'Hi');
  await openCategory(page, 'Food');
  await expect(button(page, 'Some water')).toBeVisible();
  await second.close();
});

/** Sends the page's calls to a server and a database that the test may break. */
const withOwnServer = test.extend<{ own: { url: string; setReachable(reachable: boolean): Promise<void> } }>({
  own: async ({ context }, run) => {
    const { name, serverUrl, url: DATABASE_URL, drop } = await createDatabase();
    const server = spawnServer({ DATABASE_URL, PORT: '0' });
    const url = await server.url();
    await context.route(
      ({ pathname }) => /^\/(auth\/|account$|supporters|sync$)/.test(pathname),
      async (route) => {
        const { pathname, search } = new URL(route.request().url());
        await route.fulfill({ response: await route.fetch({ url: url + pathname + search }) });
      },
    );
    await run({
      url: DATABASE_URL,
      async setReachable(reachable) {
        await query(serverUrl, `alter database ${name} allow_connections ${reachable}`);
        await query(serverUrl, 'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
          name,
        ]);
      },
    });
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await server.stop();
    await drop();
  },
});

withOwnServer(
  'losing the database, and then the app, in mid-sync loses nothing, and speech goes on',
  async ({ page, context, own }) => {
    test.slow();
    await onboard(page);
    await addCategory(page, 'Food');
    await openCategory(page, 'Food');
    await addPhrase(page, 'A cup of tea');
    await openTab(page, 'Keyboard');
    await typeText(page, 'hi');

    let atPush = () => own.setReachable(false);
    await page.route('**/sync', async (route) => {
      if (route.request().method() === 'POST') await atPush();
      await route.fallback();
    });
    await openSettings(page, 'Account and Sync');
    await button(page, 'Create an account').click();
    await submitCredentials(page, newCredentials());
    await button(page, 'I have saved it').click();
    await button(page, 'Add to the account').click();
    await expect(page.getByText('The server has a problem.')).toBeVisible();
    await expect(page.getByText('Changes not sent yet: 2')).toBeVisible();

    await button(page, 'Back').click();
    await openCategory(page, 'Food');
    await button(page, 'A cup of tea').click();
    await expect.poll(() => spokenTexts(page)).toEqual(['A cup of tea']);

    atPush = () => page.close();
    const killed = page.waitForEvent('close', { timeout: 0 });
    await own.setReachable(true);
    await reconnect(page);
    await killed;

    const reopened = await context.newPage();
    await installVoices(reopened);
    await reopened.goto('/');
    await expectMessage(reopened, 'Hi');
    await button(reopened, 'Speak').click();
    await expect.poll(() => spokenTexts(reopened)).toEqual(['Hi']);
    await openSettings(reopened, 'Account and Sync');
    await expectSynced(reopened);
    expect(JSON.stringify(await query(own.url, 'select * from records'))).toContain('A cup of tea');
  },
);
