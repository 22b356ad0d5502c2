import { expectMessage, key, say } from './support/keyboard';
import { onboard } from './support/onboarding';
import { stopTime, switchUser } from './support/switch';
import { button, expect, openTab, test } from './support/test';
import { installVoices, spoken } from './support/voices';

test('acceptance check 1: English and Swedish lead to an empty message and no categories', async ({
  page,
}) => {
  await onboard(page, { primary: 'en', secondary: 'sv' });
  await expectMessage(page, '');
  await expect(page.getByRole('button', { name: 'Svenska' })).toBeVisible();
  await openTab(page, 'Phrases');
  await expect(page.getByText('No categories yet')).toBeVisible();
});

test('a language is found by its translated name, and a voice is heard before it is chosen', async ({
  page,
}) => {
  const voices = [
    { name: 'Anna', lang: 'en-GB' },
    { name: 'Ben', lang: 'en-US' },
  ];
  await installVoices(page, { voices });
  await page.goto('/');
  await button(page, 'Continue').click();
  await page.getByRole('searchbox').fill('arabic');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await button(page, 'Continue').click();

  await button(page, 'Hear Ben').click();
  await expect.poll(() => spoken(page)).toMatchObject([{ voice: 'Ben' }]);
  await expect(page.getByRole('radio', { name: 'Anna' })).toBeChecked();
  await page.getByRole('radio', { name: 'Ben' }).click();

  await button(page, 'Continue').click();
  await expect(page.getByText('No voice for Arabic on this device')).toBeVisible();
  await expect(page.getByText('speech settings')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'Ben' })).toBeChecked();
  await button(page, 'Continue').click();
  await button(page, 'Continue').click();
  await button(page, 'Continue').click();
  await button(page, 'Start talking').click();
  await say(page, 'hi');
  await expect.poll(async () => (await spoken(page))[1]).toMatchObject({ text: 'Hi', voice: 'Ben' });
});

test('one switch is enough to set up, answer a voice’s question and say a message again', async ({
  page,
}) => {
  test.slow();
  await installVoices(page, { voices: [{ name: 'Cloud', lang: 'en-GB', localService: false }] });
  await page.goto('/');
  await expect(page.getByRole('radio', { name: 'العربية, Arabic' })).toBeVisible();
  await stopTime(page);
  const user = switchUser(page);
  await user.select();
  for (const name of [
    'One switch',
    'Off',
    'Not now',
    'Keep',
    'Continue',
    'العربية, Arabic',
    'Continue',
    'Continue',
    'Continue',
    'Continue',
    'Start talking',
  ]) {
    await user.pick(name);
  }
  await user.pick(key(page, 'o'));
  for (const name of ['Speak', 'Use online voice', 'History', 'O']) await user.pick(name);
  expect(await spoken(page)).toMatchObject([{ text: 'O' }, { text: 'O' }]);
});

test.describe('on a Swedish device', () => {
  test.use({ locale: 'sv-SE' });

  test('one tap starts talking in the device’s language', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('radio').first()).toHaveAccessibleName(/Svenska/);
    await expect(page.getByRole('radio').first()).toBeChecked();
    await page.getByRole('button').last().click();
    await expect(button(page, 'å')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Inställningar' })).toBeVisible();
  });
});
