import { chips, expectMessage, key, typeText } from './support/keyboard';
import { moveIn } from './support/livedIn';
import { onboard } from './support/onboarding';
import { visit } from './support/routes';
import { stringsOf } from './support/strings';
import { button, expect, openSettings, openTab, test } from './support/test';
import { textFaults } from './support/textFaults';

test('Appearance changes the Keyboard, which stays whole at the largest text size', async ({ page }) => {
  await onboard(page);
  await expect(chips(page)).toHaveCount(4);
  await openSettings(page, 'Appearance');
  await page.getByRole('radio', { name: 'High contrast' }).click();
  await page.getByRole('radiogroup', { name: 'Key colour' }).getByRole('radio', { name: 'Yellow' }).click();
  for (let press = 0; press < 2; press++) await button(page, 'Word suggestions: More').click();
  for (let press = 0; press < 10; press++) await button(page, 'Text size: More').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Appearance')).toContainText('High contrast · 300%');

  await page.reload();
  await openTab(page, 'Keyboard');
  await expect(chips(page)).toHaveCount(6);
  await expect(key(page, 'a').getByText('a')).toHaveCSS('color', 'rgb(0, 0, 0)');
  for (const control of await page.getByRole('button').all())
    await expect(control).toBeInViewport({ ratio: 0.99 });
  await typeText(page, 'hi');
  await expectMessage(page, 'Hi');
});

test('long words stay whole and legible on the narrowest phone at the largest text size', async ({
  page,
}) => {
  const { account, note } = await moveIn(page, 'ta');
  const strings = stringsOf('ta');
  await button(page, strings.common.clear).click();
  await page.setViewportSize({ width: 320, height: 640 });
  await account.push({ kind: 'appearance', id: 'appearance', fontScale: 3 });
  await visit(page, '/settings/account');
  await button(page, strings.account.syncNow).click();
  await visit(page, '/settings');
  await expect(button(page, strings.settings.titles.appearance)).toContainText('300%');

  for (const address of ['/', '/history', `/notes/${note}`, '/edit/board', '/settings/about']) {
    await visit(page, address);
    await expect.poll(() => textFaults(page), address).toEqual([]);
  }
});
