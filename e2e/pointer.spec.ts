import { expectMessage, key, messageBar } from './support/keyboard';
import { onboard } from './support/onboarding';
import { pointerUser, startPointing } from './support/pointer';
import { chooseOption, lit, pass, stopTime } from './support/switch';
import { button, expect, openSettings, test } from './support/test';
import { spokenTexts } from './support/voices';

test('a newcomer who can only point sets up dwell, writes, rests and speaks', async ({ page }) => {
  const user = await startPointing(page);
  await user.pick('Start talking now');
  for (const letter of 'too') await user.pick(key(page, letter));
  await pass(page, 10_000);
  await user.lookAt(messageBar(page), 10_000);
  await expect(key(page, 'a')).toBeVisible();

  await user.pick('Rest');
  await user.pick(key(page, 'x'), 10_000);
  await user.pick('Wake', 2000);
  await expectMessage(page, 'Too');
  await user.pick('Speak', 10_000);
  expect(await spokenTexts(page)).toEqual(['Too']);
});

test('a pointer pages a long screen, and cannot choose what is out of sight', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  const user = await startPointing(page);
  await user.pick('Start talking now');
  await user.pick(page.getByRole('tab', { name: 'Settings' }));
  const last = page.getByRole('button', { name: /^About/ });
  await expect(last).not.toBeInViewport();
  await expect(async () => {
    await user.pick('Next page');
    await expect(last).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await user.pick(last);
  await expect(page).toHaveURL('/settings/about');
});

test('dwell is practised first and kept only by dwelling, and a switch can then do the selecting', async ({
  page,
}) => {
  await onboard(page);
  await openSettings(page, 'Access');
  await button(page, 'Eye or head pointer').click();
  await page.getByRole('switch', { name: 'Eye or head pointer' }).click();
  await stopTime(page);
  const user = pointerUser(page);
  await user.pick('2');
  await expect(page.getByText('Selected: 2')).toBeVisible();
  for (const name of ['Use these settings', 'Keep']) await button(page, name).click();
  await expect(page.getByRole('dialog', { name: 'Keep these settings?' })).toBeVisible();
  await user.pick('Keep');

  await chooseOption(page, 'Selects with', 'Switch');
  await user.pick('Use these settings');
  await user.pick('Keep', 5000);
  await expect(lit(page)).toHaveAccessibleName('Keep');
  await page.keyboard.press('Space');
  await pass(page, 31_000);
  await expect(button(page, 'Selects with')).toContainText('Switch');
});
