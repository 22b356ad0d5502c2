import { chips, expectMessage, key, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { button, expect, openSettings, openTab, test } from './support/test';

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
