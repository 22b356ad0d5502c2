import type { Page } from '@playwright/test';

import { registerAccount, signIn } from './support/account';
import { expectMessage, key } from './support/keyboard';
import { onboard } from './support/onboarding';
import { shortcut, turnOnShortcuts } from './support/shortcuts';
import { pass, passUntil, startListening, startScanning, stopTime } from './support/switch';
import { button, expect, test } from './support/test';
import { spoken, spokenTexts } from './support/voices';

const unavailable = (page: Page) => page.getByText('Assistant unavailable, try again');

async function startSignedIn(page: Page, id: string, languages = {}) {
  await onboard(page, languages);
  const account = await registerAccount(page);
  await account.push({ kind: 'shortcut', id, enabled: true, order: 1 });
  await signIn(page, account);
  await key(page, 'space').waitFor();
}

test('acceptance check 12: after 20 s without an answer the assistant is unavailable, and the message is kept', async ({
  page,
}) => {
  await startSignedIn(page, 'aiChat');
  await page.route('**/assist', () => undefined);
  await page.keyboard.type('cold window');
  const ask = () => Promise.all([page.waitForRequest('**/assist'), shortcut(page, 'AI Chat').click()]);
  await ask();
  const cancelled = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/assist'));
  await Promise.all([cancelled, button(page, 'Cancel').click()]);

  await stopTime(page);
  await ask();
  await pass(page, 19_900);
  await expect(button(page, 'Cancel')).toBeVisible();
  await expect(unavailable(page)).toBeHidden();
  await pass(page, 100);
  await pass(page, 10);
  await expect(unavailable(page)).toBeVisible();
  await button(page, 'Back').click();
  await expectMessage(page, 'Cold window');
});

test('AI Chat sends only the message, and a suggestion is silent until chosen and can be undone', async ({
  page,
  context,
}) => {
  await startSignedIn(page, 'aiChat');
  await shortcut(page, 'AI Chat').click();
  await expect(page.getByText('Type a message first')).toBeVisible();
  await button(page, 'Back to Keyboard').click();
  await key(page, 'space').waitFor();
  await page.keyboard.type('cold window');

  await context.setOffline(true);
  await shortcut(page, 'AI Chat').click();
  await expect(unavailable(page)).toBeVisible();
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await context.setOffline(false);
  const [request] = await Promise.all([page.waitForRequest('**/assist'), button(page, 'Try again').click()]);
  expect(request.postDataJSON()).toEqual({ prompt: 'Cold window', lang: 'en' });

  await button(page, 'Stand-in suggestion 2: Cold window').click();
  await expectMessage(page, 'Stand-in suggestion 2: Cold window ');
  await button(page, 'Undo').click();
  await expectMessage(page, 'Cold window');
  expect(await spokenTexts(page)).toEqual([]);

  await shortcut(page, 'AI Chat').click();
  await button(page, 'Speak: Stand-in suggestion 1: Cold window').click();
  await expect.poll(() => spokenTexts(page)).toEqual(['Stand-in suggestion 1: Cold window']);
});

test('a translation is spoken in its own language, also from the message, and a long text is refused', async ({
  page,
}) => {
  await startSignedIn(page, 'translate', { secondary: 'sv' });
  await page.keyboard.type('hello');
  // The message stays English, whichever keys are on show.
  await button(page, 'Svenska').click();
  await shortcut(page, 'Translate').click();
  await button(page, 'Swap languages').click();
  await expect(page.getByText('Stand-in translation (en): Hello')).toBeVisible();
  await button(page, 'Swap languages').click();

  const translation = { text: 'Stand-in translation (sv): Hello', voice: 'sv-voice' };
  await expect(page.getByText(translation.text)).toBeVisible();
  await button(page, 'Speak').click();
  await button(page, 'Put in message').click();
  await key(page, 'å').waitFor();
  await button(page, 'Speak').click();
  await expect.poll(() => spoken(page)).toMatchObject([translation, translation]);

  await page.evaluate((text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', text);
    document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, 'hej '.repeat(251));
  await shortcut(page, 'Translate').click();
  await expect(page.getByText('Shorten it to 1,000 characters or fewer.')).toBeVisible();
});

test('signed out, or with one language, each screen says what is missing and leads there', async ({
  page,
}) => {
  await onboard(page);
  await turnOnShortcuts(page, 'Translate', 'AI Chat');
  await shortcut(page, 'Translate').click();
  await expect(page.getByText('Choose a second language first')).toBeVisible();
  await button(page, 'Back').click();
  await shortcut(page, 'AI Chat').click();
  await expect(page.getByText('Sign in to use this')).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Account and Sync' })).toBeVisible();
});

test('with one switch, a suggestion is asked for and spoken', async ({ page }) => {
  await startSignedIn(page, 'aiChat');
  await page.keyboard.type('tea');
  const user = await startScanning(page);
  await user.pick('AI Chat');
  const speak = button(page, 'Speak: Stand-in suggestion 2: Tea');
  await passUntil(page, speak);
  await user.pick(speak);
  await expect.poll(() => spokenTexts(page)).toEqual(['Stand-in suggestion 2: Tea']);
});

test('by the cues alone, a failure is heard, tried again, and its answer spoken', async ({ page }) => {
  test.slow();
  await startSignedIn(page, 'aiChat');
  await page.keyboard.type('tea');
  const { find, hear } = await startListening(page);
  await page.route('**/assist', (route) => route.abort(), { times: 1 });
  await find('AI Chat');
  await hear('Assistant unavailable');
  await find('Try again');
  await hear('Choose one for your message');
  await find('Speak', 'Stand-in suggestion 2: Tea');
  const aloud = async () => (await spoken(page)).filter(({ volume }) => volume === 1);
  await expect
    .poll(() => pass(page, 100).then(aloud))
    .toMatchObject([{ text: 'Stand-in suggestion 2: Tea' }]);
});
