// Chromium, made to behave as Safari and Firefox do.
import { key, say } from './support/keyboard';
import { onboard } from './support/onboarding';
import { startPointing } from './support/pointer';
import { pass } from './support/switch';
import { button, expect, openTab, test } from './support/test';
import { installVoices, spoken, spokenTexts } from './support/voices';

test('on an iPad, someone who only points is told to get one press, and is heard from then on', async ({
  page,
}) => {
  await installVoices(page, { safari: true });
  const user = await startPointing(page);
  const warning = page.getByText('stays silent until someone taps');
  await expect(warning).toBeVisible();
  await warning.click();
  await pass(page, 100);
  await expect(warning).toBeHidden();

  await user.pick('Start talking now');
  await user.pick(key(page, 'o'));
  await user.pick('Speak', 3000);
  expect(await spokenTexts(page)).toEqual(['O']);
  const callSound = page.waitForRequest(/call.*\.wav/);
  await user.pick(page.getByRole('button', { name: /^Call/ }).first());
  await callSound;
  await expect(warning).toBeHidden();
});

test('Safari is given the rate on Apple’s scale', async ({ page }) => {
  const daniel = { name: 'Daniel', lang: 'en-GB', voiceURI: 'com.apple.voice.compact.en-GB.Daniel' };
  await installVoices(page, { safari: true, voices: [daniel] });
  await onboard(page);
  await openTab(page, 'Settings');
  await button(page, 'Languages and Voices').click();
  for (let step = 0; step < 3; step++) await button(page, 'Speaking rate: More').click();
  await expect(async () => {
    await button(page, 'Hear a sample').click();
    expect((await spoken(page)).at(-1)).toMatchObject({ rate: 1.1 });
  }).toPass();
});

test('the voices of Firefox on Linux count as offline', async ({ page }) => {
  const espeak = {
    name: 'English',
    lang: 'en-GB',
    localService: false,
    voiceURI: 'urn:moz-tts:speechd:English?en-GB',
  };
  await installVoices(page, { voices: [espeak] });
  await onboard(page);
  await say(page, 'Hello');
  expect(await spokenTexts(page)).toEqual(['Hello']);
});

test('a browser that will not keep the data leads to a backup', async ({ page }) => {
  await page.addInitScript('navigator.storage.persist = async () => false');
  await onboard(page);
  await openTab(page, 'Settings');
  await button(page, 'Keep your phrases safe').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Back up/ })
    .click();
  await expect(page).toHaveURL(/backup/);
});
