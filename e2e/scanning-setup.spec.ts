import { expectMessage, key, messageBar } from './support/keyboard';
import { onboard } from './support/onboarding';
import {
  chooseOption,
  lit,
  openBuilder,
  pass,
  passUntil,
  startScanning,
  stopTime,
  switchUser,
} from './support/switch';
import { button, expect, openSettings, openTab, test } from './support/test';
import { installVoices, spokenTexts } from './support/voices';

test('the builder explains what it refuses, maps a switch by its press, and shows why one was ignored', async ({
  page,
}) => {
  await onboard(page);
  await openBuilder(page);
  await stopTime(page);
  await button(page, 'One switch').click();
  await chooseOption(page, 'Selects with', 'Waiting (dwell)');
  await button(page, 'Use these settings').click();
  await expect(page.getByRole('dialog')).toContainText('nothing is left for you to press');
  await button(page, 'OK').click();

  await button(page, 'Two switches').click();
  async function map(name: string, code: string) {
    await button(page, name).click();
    await page.getByText('Press the switch now.').waitFor();
    await page.keyboard.press(code);
  }
  await map('Second switch', 'Space');
  await expect(page.getByText('Each switch needs its own key.')).toBeVisible();
  await map('Second switch', 'Digit2');

  await button(page, 'Fine tuning').click();
  await button(page, 'Hold time: More').click();
  await expect(page.getByText('Presses shorter than 0.05 s are ignored.')).toBeVisible();
  await page.keyboard.down('Digit2');
  await pass(page, 30);
  await page.keyboard.up('Digit2');
  await expect(page.getByText('Last press: 2, held 30 ms')).toBeVisible();
  await expect(page.getByText('Ignored: shorter than the hold time')).toBeVisible();
  await page.keyboard.press('x');
  await expect(page.getByText('Ignored: this key is not set as a switch')).toBeVisible();
  await button(page, 'Hold time: Less').click();

  await button(page, 'Use these settings').click();
  await button(page, 'Keep').waitFor();
  for (const code of ['Space', 'Digit2']) await page.keyboard.press(code);
  await pass(page, 31_000);
  await expect(button(page, 'Second switch')).toContainText('2');
  await expect(button(page, 'Rest')).toBeEnabled();
});

test('a switch that sends an unexpected key is noticed when it is tested, and mapped there', async ({
  page,
}) => {
  await onboard(page);
  await openBuilder(page);
  await stopTime(page);
  for (const name of ['One switch', 'Use these settings']) await button(page, name).click();
  const check = page.getByRole('dialog', { name: 'Test your switches first' });
  await check.waitFor();
  await page.keyboard.press('Digit1');
  await expect(check).toContainText('this key is not set as a switch');

  await check.getByRole('button', { name: 'Switch', exact: true }).click();
  await page.getByText('Press the switch now.').waitFor();
  await page.keyboard.press('Digit1');
  await button(page, 'Continue').click();
  await passUntil(page, lit(page).and(button(page, 'Keep')));
  await page.keyboard.press('Digit1');
  await pass(page, 31_000);
  await expect(button(page, 'Rest')).toBeEnabled();
});

test('a method that is not confirmed with that method goes back, by the clock and on a restart', async ({
  page,
}) => {
  await onboard(page);
  await openBuilder(page);
  await stopTime(page);
  await button(page, 'One switch').click();
  await button(page, 'Use these settings').click();
  await expect(page.getByRole('dialog')).toContainText('Still to press: Space');
  await page.keyboard.press('Space');
  await button(page, 'Go back').click();

  for (const giveUp of [() => pass(page, 30_000), () => page.reload()]) {
    await button(page, 'Try again').click();
    await button(page, 'Use these settings').click();
    await button(page, 'Keep').click();
    await expect(page.getByRole('dialog', { name: 'Keep these settings?' })).toBeVisible();
    await giveUp();
    await passUntil(page, button(page, 'Try again'));
    await expect(page.getByRole('switch', { name: 'Scanning' })).not.toBeChecked();
    await expect(page.getByRole('main')).toContainText('the old ones are back');
    await expect(lit(page)).toHaveCount(0);
  }
});

test('a newcomer with nothing but a switch sets up scanning and starts talking', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Start talking now').waitFor();
  await stopTime(page);
  const user = switchUser(page);
  await user.select();
  for (const name of ['One switch', 'Off', 'Hold the switch']) await user.pick(name);
  await button(page, 'Keep').waitFor();
  for (const name of ['Keep', 'Start talking now']) await user.pick(name);
  await user.pick(key(page, 'a'));
  await expectMessage(page, 'A');
  expect(await spokenTexts(page)).toContain('How many switches do you use?');
});

test('someone who types while talking without saving is not taken for a switch user', async ({
  page,
  context,
}) => {
  await onboard(page);
  const second = await context.newPage();
  await second.goto('/');
  for (const name of ['Talk without saving', 'Start talking now']) await button(second, name).click();
  await messageBar(second).waitFor();
  await second.keyboard.type('room 12');
  await expectMessage(second, 'Room 12');
});

test('Slower, Rest and Call need no PIN, and the PIN pad and a text field can be scanned', async ({
  page,
}) => {
  test.slow();
  await onboard(page);
  const user = await startScanning(page);
  await openSettings(page, 'Settings lock');
  await button(page, 'Set a PIN').click();
  for (const digit of '12121212') await button(page, digit).click();
  await button(page, 'Change PIN').waitFor();
  await page.goto('/');
  await passUntil(page, messageBar(page));

  await user.pick('Slower');
  await user.pick('Rest');
  await user.select();
  await user.wait(20_000);
  await expect(lit(page)).toHaveCount(0);
  await user.pick('Wake');

  await user.pick(page.getByRole('tab', { name: 'Settings' }));
  for (const digit of '1212') await user.pick(digit);
  await expect(button(page, 'Access')).toContainText('One switch, 1.2 s');
  for (const name of ['Keyboard and prediction', 'Abbreviations', 'Add']) await user.pick(name);
  const field = page.getByRole('dialog').getByRole('button').nth(1);
  await user.pick(field);
  await user.pick(key(page, 't'));
  await user.pick('Done');
  await expect(field).toHaveText('t');
});

test('when the screen is the switch, a supporter gets in by holding the corner', async ({ page }) => {
  await onboard(page);
  const user = await startScanning(page, { selects: 'Screen tap' });
  for (const heldMs of [2900, 3000]) {
    await button(page, 'Supporter: hold 3 s').hover();
    await page.mouse.down();
    await user.wait(heldMs);
    await page.mouse.up();
  }
  await openTab(page, 'Settings');
  await expect(lit(page)).toHaveCount(0);
  await openTab(page, 'Keyboard');
  await user.pick(key(page, 'a'));
  await expectMessage(page, 'A');
});

test('the user’s own method still works when their saved words cannot be opened', async ({
  page,
  context,
}) => {
  await onboard(page);
  await startScanning(page, { selects: 'Screen tap' });
  const second = await context.newPage();
  await installVoices(second);
  await second.goto('/');
  await passUntil(second, button(second, 'Supporter: hold 3 s'));
  const user = switchUser(second, { selects: 'Screen tap' });
  await user.pick('Talk without saving');
  await passUntil(second, button(second, 'Rest'));
  await user.pick('Start talking now');
  await user.pick(key(second, 'a'));
  await expectMessage(second, 'A');
});
