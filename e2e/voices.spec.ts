import { expectMessage, say, speakAgain, typeText } from './support/keyboard';
import { onboard, pickLanguage } from './support/onboarding';
import { shortcut, turnOnShortcuts } from './support/shortcuts';
import { button, expect, openSettings, openTab, test } from './support/test';
import { installVoices, setVoices, spoken } from './support/voices';

const anna = { name: 'Anna', lang: 'en-GB' };
const ben = { name: 'Ben', lang: 'en-US' };

const shownLarge = (page) => page.getByRole('dialog', { name: 'Show large' });

async function chooseVoice(page, name) {
  await openSettings(page, 'Languages and Voices');
  await button(page, 'Voice for English').click();
  await page.getByRole('radio', { name }).click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await openTab(page, 'Keyboard');
}

// The server has no voices, unless a test gives it some.
test.beforeEach(({ context }) =>
  context.route('**/tts/voices', (route) => route.fulfill({ json: { voices: [] } })),
);

test('the languages, the voices and the rate can be changed', async ({ page }) => {
  await installVoices(page, { voices: [anna, { name: 'Zuri', lang: 'sw-KE' }] });
  await onboard(page);
  await openSettings(page, 'Languages and Voices');
  await button(page, 'Secondary language').click();
  await pickLanguage(page, 'so');
  await button(page, 'Voice for Somali').click();
  await button(page, 'Show all voices').click();
  await page.getByRole('radio', { name: 'Zuri' }).click();
  await button(page, 'Done').click();
  await button(page, 'Speaking rate for Somali: More').click();
  await button(page, 'Pitch: Less').click();
  await button(page, 'Back').click();
  await openTab(page, 'Keyboard');
  await page.getByRole('button', { name: 'Soomaali' }).click();
  await say(page, 'Haa');
  expect(await spoken(page)).toMatchObject([{ text: 'Haa', voice: 'Zuri', rate: 1.1, pitch: 0.9 }]);
});

test('a voice is found by any name of its language', async ({ page }) => {
  await onboard(page);
  await openSettings(page, 'Languages and Voices');
  await button(page, 'Voice for English').click();
  await page.getByRole('searchbox').fill('Farsi');
  await expect(page.getByRole('radio')).toHaveAccessibleName('fa-voice, Persian');
});

test('the quiet/loud shortcut lowers the voice and raises it again', async ({ page }) => {
  await onboard(page);
  await turnOnShortcuts(page, 'Quiet or loud');
  await shortcut(page, 'Volume: Normal').click();
  await say(page, 'Hush');
  await shortcut(page, 'Volume: Quiet').click();
  await speakAgain(page);
  await expect.poll(() => spoken(page)).toMatchObject([{ volume: 0.3 }, { volume: 1 }]);
});

test('a saved voice is kept when voices come late, replaced when it goes, and with none the message is shown', async ({
  page,
}) => {
  await installVoices(page, { voices: [anna, ben] });
  await onboard(page);
  await chooseVoice(page, 'Ben');

  await installVoices(page, { voices: [anna, ben], lateMs: 2000 });
  await page.goto('/settings/languages');
  await expect(button(page, 'Voice for English')).toContainText('Ben');
  await button(page, 'Back').click();
  await openTab(page, 'Keyboard');

  await setVoices(page, [anna]);
  await say(page, 'Hello');
  await expect(page.getByText('Your voice is not available, so Anna is speaking.')).toBeVisible();
  expect(await spoken(page)).toMatchObject([{ voice: 'Anna' }]);

  await setVoices(page, []);
  await speakAgain(page);
  await expect(page.getByText('No voice for English on this device')).toBeVisible();
  await button(page, 'OK').click();
  await expect(shownLarge(page)).toContainText('Hello');
});

test('Speak works again after an engine that never calls back', async ({ page }) => {
  await installVoices(page, { voices: [anna], dead: true });
  await onboard(page);
  await typeText(page, 'hello');
  await button(page, 'Speak').click();
  await expect(shownLarge(page)).toContainText('Hello');
  await button(page, 'Close').click();
  await button(page, 'Speak').click();
  expect(await spoken(page)).toHaveLength(2);
});

test('acceptance check 8: offline, an online voice says that it needs internet and offers an offline one', async ({
  page,
  context,
}) => {
  const sent = [];
  const headers = { 'access-control-allow-origin': '*' };
  await context.route('**/tts/voices', (route) =>
    route.fulfill({ headers, json: { voices: [{ id: 'piper:alba', lang: 'en', name: 'Alba' }] } }),
  );
  await context.route('**/tts', (route) => {
    sent.push(route.request().postDataJSON());
    return route.fulfill({ headers, contentType: 'audio/wav', path: 'assets/sounds/pause.wav' });
  });
  await installVoices(page, { voices: [anna] });
  await onboard(page);
  await chooseVoice(page, 'Alba, Online');
  await say(page, 'Hello');
  await expect.poll(() => sent).toMatchObject([{ text: 'Hello', voiceId: 'piper:alba' }]);

  await context.setOffline(true);
  await speakAgain(page);
  await expect(page.getByText('This voice needs internet')).toBeVisible();
  expect(await spoken(page)).toEqual([]);
  await button(page, 'Use offline voice').click();
  await expect.poll(() => spoken(page)).toMatchObject([{ text: 'Hello', voice: 'Anna' }]);
  await expectMessage(page, 'Hello');
  expect(sent).toHaveLength(1);
});
