import { registerAccount, signIn, submitCredentials } from './support/account';
import { importFile, openFilesScreen, sampleBank } from './support/importAndBackup';
import { chip, expectMessage, say, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { addStarters, openBoard } from './support/phrases';
import { passUntil, startScanning } from './support/switch';
import { button, expect, openSettings, openTab, test } from './support/test';

/** A page of the same origin that does not run the app. */
const OUTSIDE = '/manifest.json';

/** Leaves the app and works on the database's file in OPFS, where a page of expo-sqlite's own comes first. */
async function tamper(page, how: 'empty' | 'header' | 'history' | 'hold') {
  await page.goto(OUTSIDE);
  const harm = async (how) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      const text = new TextDecoder('latin1').decode(await (await handle.getFile()).arrayBuffer());
      if (!text.startsWith('/sayleaf.db\0')) continue;
      const file = await handle.createWritable({ keepExistingData: how !== 'empty' });
      if (how === 'hold') return void (window.held = file);
      const at = how === 'header' ? 4096 : text.indexOf('First wordsfirst words');
      const data = new Uint8Array(how === 'header' ? 100 : 4096).fill(255);
      if (how !== 'empty') await file.write({ type: 'write', position: at - (at % 4096), data });
      return file.close();
    }
    throw new Error('No database');
  };
  await expect(() => page.evaluate(harm, how)).toPass();
}

async function withRecordings(page) {
  await onboard(page);
  await openFilesScreen(page, 'Import file');
  await importFile(page, sampleBank('01-check-10.zip'));
  await button(page, 'Show phrases').click();
}

test('a switch user whose database is cut to nothing rescues the recordings alone', async ({ page }) => {
  await withRecordings(page);
  const user = await startScanning(page);
  await tamper(page, 'empty');
  await page.goto('/');
  for (const name of ['Repair and go on', 'Bring back what was lost', 'Keep them as phrases']) {
    await passUntil(page, button(page, name));
    await user.pick(name);
  }
  await passUntil(page, button(page, 'Rescued'));
});

test('a damaged header is noticed, and the rescue can wait', async ({ page }) => {
  await withRecordings(page);
  await tamper(page, 'header');
  await page.goto('/');
  for (const name of ['Repair and go on', 'Later']) await button(page, name).click();
  await typeText(page, 'hello');
  await openSettings(page, 'Account and Sync');
  await page.reload();
  await button(page, 'Bring back what was lost').click();
  await expect(page.getByText('Recordings and pictures without a phrase: 2')).toBeVisible();
});

test('a bad page of history does not keep the phrases from a backup, or from a repair', async ({ page }) => {
  await onboard(page);
  await say(page, 'first words');
  await addStarters(page, ['Greetings']);
  await button(page, 'Greetings').waitFor();
  await tamper(page, 'history');
  await page.goto('/');
  await button(page, 'Later').click();
  await openFilesScreen(page, 'Back up');
  await button(page, 'Back up now').click();
  await expect(page.getByText('The backup holds all that could be read.')).toBeVisible();
  for (const name of ['Back', 'Repair and go on']) await button(page, name).click();
  await expect(page.getByText('History or learned words may be missing.')).toBeVisible();
  await button(page, 'Later').click();
  await page.goto('/phrases');
  await expect(page.getByText('Greetings')).toBeVisible();
});

test('Try again recovers once the file is no longer held by another page', async ({ page, context }) => {
  await onboard(page);
  await typeText(page, 'hello');
  await button(page, 'Speak').click();
  await openTab(page, 'History');
  // Writes take turns, so the draft has been stored by the time that its entry has.
  await button(page, 'Hello').waitFor();
  await tamper(page, 'hold');
  const second = await context.newPage();
  await second.goto('/');
  await button(second, 'Try again').waitFor();
  await expect(button(second, 'Repair and go on')).toBeHidden();
  await page.evaluate(() => window.held.abort());
  await button(second, 'Try again').click();
  await expectMessage(second, 'Hello');
});

test('an earlier account’s data opens by its password, with no server', async ({ page }) => {
  const [first, next] = [await registerAccount(page), await registerAccount(page)];
  async function signOut() {
    await page.goto('/settings/account');
    await button(page, 'Sign out').click();
    await page
      .getByRole('alertdialog')
      .or(page.getByRole('dialog'))
      .getByRole('button', { name: 'Sign out' })
      .click();
  }
  await onboard(page);
  await addStarters(page, ['Greetings']);
  await signIn(page, first);
  await signOut();
  await button(page, 'Sign in').click();
  await submitCredentials(page, next);
  for (const name of ['Continue', 'OK']) await button(page, name).click();
  await signOut();

  await page.route(/\/(auth|sync)\b/, (route) => route.abort());
  await button(page, 'Open an earlier account’s data').click();
  await submitCredentials(page, { ...first, password: 'a guess' });
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
  await submitCredentials(page, first);
  await page.getByLabel('Password', { exact: true }).waitFor({ state: 'hidden' });
  await page.goto('/');
  await openBoard(page);
  await expect(button(page, 'Greetings')).toBeVisible();
});

test.describe('stored packs', () => {
  test.use({ serviceWorkers: 'allow' });

  const storedPacks = (page) =>
    page.evaluate(async () =>
      (await (await caches.open('languages')).keys())
        .map(({ url }) => url)
        .filter((url) => url.includes('/packs/')),
    );

  async function storedPack(page) {
    await onboard(page);
    await expect.poll(() => storedPacks(page), { timeout: 60_000 }).toHaveLength(1);
    await page.goto(OUTSIDE);
    return (await storedPacks(page))[0];
  }

  /** An empty message offers openers only from a pack. */
  async function expectPrediction(page) {
    await page.goto('/');
    await expect(chip(page, 'I')).toBeVisible();
  }

  async function goOffline(page) {
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.context().setOffline(true);
  }

  test('a damaged one is fetched again, and stored in its place', async ({ page }) => {
    await page.evaluate(
      async (url) => {
        const cache = await caches.open('languages');
        const bytes = new Uint8Array(await (await cache.match(url)).arrayBuffer());
        await cache.put(url, new Response(bytes.fill(0, 1000, 100_000)));
      },
      await storedPack(page),
    );
    await expectPrediction(page);
    await goOffline(page);
    await expectPrediction(page);
  });

  test('a new release brings its own version of each as it installs', async ({ page }) => {
    const current = await storedPack(page);
    await page.evaluate(async (url) => {
      const cache = await caches.open('languages');
      await cache.delete(url);
      await cache.put(url.replace(/[0-9a-f]{32}/, '0'.repeat(32)), new Response('The last release’s pack'));
      await (await navigator.serviceWorker.ready).unregister();
    }, current);
    await page.reload();
    await page.evaluate(() => void navigator.serviceWorker.register('/sw.js'));
    await expect.poll(() => storedPacks(page)).toEqual([current]);
    await goOffline(page);
    await expectPrediction(page);
  });
});
