import { expectMessage, messageBar, say, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { pinnedPhrases, shortcut, shortcutBar, shortcutToggle, turnOnShortcuts } from './support/shortcuts';
import { startScanning } from './support/switch';
import { button, expect, openSettings, test } from './support/test';
import { spokenTexts } from './support/voices';

/** Chromium on Linux has no share sheet. This one records what it is opened with. */
const SHARE_SHEET = 'window.shared = []; navigator.share = async (data) => void shared.push(data)';

test('acceptance check 9: Share opens the share sheet with "Hello"', async ({ page }) => {
  await page.addInitScript(SHARE_SHEET);
  await onboard(page);
  await expect(shortcutBar(page)).toHaveCount(0);
  await turnOnShortcuts(page, 'Share');
  await typeText(page, 'Hello');
  await shortcut(page, 'Share').click();
  await expect.poll(() => page.evaluate('shared')).toEqual([{ text: 'Hello' }]);
  await expectMessage(page, 'Hello');
});

test('the bar takes eight in the order chosen, each large enough on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await onboard(page);
  await openSettings(page, 'Shortcuts');
  const others = ['Notes', 'Share', 'Translate', 'AI Chat', 'Draw', 'Say again'];
  for (const name of ['No', 'Yes', ...others, 'Copy']) await shortcutToggle(page, name).click();
  await expect(page.getByText('The bar has room for 8. Turn one off first.').first()).toBeVisible();
  await expect(shortcutToggle(page, 'Copy')).not.toBeChecked();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await button(page, 'Earlier').click();
  await expect(button(page, 'Earlier')).toBeDisabled();

  await page.goto('/');
  const buttons = shortcutBar(page).getByRole('button');
  await expect(buttons).toContainText(others);
  await expect(pinnedPhrases(page)).toHaveText(['Yes', 'No']);
  for (const one of await buttons.or(pinnedPhrases(page)).all()) {
    const { width, height } = (await one.boundingBox())!;
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
  }
  for (const part of [messageBar(page), shortcutBar(page), button(page, 'space')]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
});

test('quick replies, Say again, Copy and a browser with no share sheet all leave the draft alone', async ({
  page,
  context,
}) => {
  await page.addInitScript('delete Navigator.prototype.share');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const clipboard = () => page.evaluate('navigator.clipboard.readText()');
  await onboard(page);
  await turnOnShortcuts(page, 'Yes', 'No', "Wait, I'm typing", 'Say again', 'Copy', 'Share');
  await say(page, 'Good morning');
  await typeText(page, 'I wan');
  for (const name of ['Yes', 'No', "Wait, I'm typing", 'Say again']) await button(page, name).click();
  await expect
    .poll(() => spokenTexts(page))
    .toEqual(['Good morning', 'Yes', 'No', "Wait, I'm typing", 'Good morning']);

  await shortcut(page, 'Copy').click();
  await expect.poll(clipboard).toBe('I wan');
  await typeText(page, 't');
  await shortcut(page, 'Share').click();
  await expect(page.getByText('This browser cannot share it, so it was copied').first()).toBeVisible();
  expect(await clipboard()).toBe('I want');
  await expectMessage(page, 'I want');
});

test('with one switch, a note is written, put in the message and shared after a warning', async ({
  page,
}) => {
  test.slow();
  await page.addInitScript(SHARE_SHEET);
  await onboard(page);
  await turnOnShortcuts(page, 'Notes', 'Share');
  const user = await startScanning(page);
  for (const name of ['Notes', 'New note', 'e', 'Done', 'Put in message', 'Share']) await user.pick(name);
  expect(await page.evaluate('shared')).toEqual([]);
  await user.pick('Continue');
  await expect.poll(() => page.evaluate('shared')).toEqual([{ text: 'E' }]);
});
