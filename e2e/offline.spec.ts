import { chip, say, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { addStarters, openCategory } from './support/phrases';
import { button, expect, test } from './support/test';
import { spokenTexts } from './support/voices';

test.use({ serviceWorkers: 'allow' });

test('once set up, the web app starts, predicts and speaks with no connection', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on(
    'request',
    (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin),
  );
  await onboard(page, { secondary: 'sv' });
  const storedPacks = async () =>
    (await (await caches.open('languages')).keys())
      .flatMap(({ url }) => url.match(/packs\/(\w+)\./)?.[1] ?? [])
      .sort();
  await expect.poll(() => page.evaluate(storedPacks), { timeout: 60_000 }).toEqual(['en', 'sv']);

  const browser = await context.newCDPSession(page);
  await browser.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.reload();
  await typeText(page, 'tha');
  await chip(page, 'Thank').click();
  await say(page, 'you');
  await button(page, 'Svenska').click();
  await typeText(page, 'ja');
  await expect(chip(page, 'Jag')).toBeVisible();
  await button(page, 'English').click();

  await addStarters(page, ['Greetings']);
  await openCategory(page, 'Greetings');
  await button(page, 'Good morning').click();
  await expect.poll(() => spokenTexts(page)).toEqual(['Thank you', 'Good morning']);
  expect([...origins]).toEqual([baseURL]);
});
