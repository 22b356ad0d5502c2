import { expectMessage, say, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { button, expect, openSettings, openTab, test } from './support/test';
import { installVoices, spokenTexts } from './support/voices';

test('a second tab waits, and takes over with the draft when the first closes', async ({ page, context }) => {
  await onboard(page);
  await typeText(page, 'hello');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Sayleaf is open in another tab')).toBeVisible();
  await page.close();
  await expectMessage(second, 'Hello');
});

test('someone who cannot close the other tab can still talk', async ({ page, context }) => {
  await onboard(page);
  const second = await context.newPage();
  await installVoices(second);
  await second.goto('/');
  await button(second, 'Talk without saving').click();
  await button(second, 'Start talking now').click();
  await say(second, 'help');
  expect(await spokenTexts(second)).toEqual(['Help']);
  await expect(second.getByText('Changes are not being saved.')).toBeVisible();
});

test('with the storage full, speech goes on, the user is told and nothing older is lost', async ({
  page,
  context,
  baseURL,
}) => {
  await page.clock.install();
  await onboard(page);
  await say(page, 'first words');
  await openTab(page, 'History');
  await expect(page.getByText('First words')).toBeVisible();
  await openTab(page, 'Keyboard');

  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await page.reload();
  const warning = page.getByText('Changes are not being saved.');
  for (let round = 0; round < 20 && !(await warning.isVisible()); round++) {
    await say(
      page,
      Array.from(
        { length: 30 },
        (_, word) => `w${'abcdefghijklmnopqrst'[round]}${'x'.repeat(word % 6)}${'aeiou'[word % 5]}`,
      ).join(' '),
    );
  }
  await expect(warning).toBeVisible();
  await say(page, 'still talking');
  expect((await spokenTexts(page)).at(-1)).toBe('Still talking');

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  // A write that was already under way may still fail, which starts the warning's time afresh.
  await expect(async () => {
    await page.clock.fastForward('03:00');
    await say(page, 'room again');
    expect(await warning.isVisible()).toBe(false);
  }).toPass();
  await page.goto('/history');
  await expect(page.getByText('First words')).toBeVisible();
});

test('going back past a reload keeps the app open, with the draft', async ({ page }) => {
  await onboard(page);
  await typeText(page, 'hello');
  await openSettings(page, 'Access');
  await page.reload();
  await button(page, 'Scanning').waitFor();
  await page.goBack();
  await openTab(page, 'Keyboard');
  await expectMessage(page, 'Hello');
});
