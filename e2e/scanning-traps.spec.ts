import { reconnect, registerAccount, signIn } from './support/account';
import { middleOf } from './support/fingers';
import { expectMessage, key, say } from './support/keyboard';
import { onboard } from './support/onboarding';
import { openBuilder, pass, startScanning, stopTime, switchUser } from './support/switch';
import { button, expect, openSettings, test } from './support/test';
import { spokenTexts } from './support/voices';

test.beforeEach(({ page }) => onboard(page));

test('Access and Scanning share a draft, and Try again brings back its switch keys', async ({ page }) => {
  await openSettings(page, 'Access');
  await page.getByRole('switch', { name: 'Auditory preview' }).click();
  for (const name of ['Scanning', 'One switch', 'Switch']) await button(page, name).click();
  await page.getByText('Press the switch now.').waitFor();
  await page.keyboard.press('Digit7');
  await button(page, 'Use these settings').click();
  await expect(button(page, 'Read back')).toBeVisible();
  await button(page, 'Go back').dblclick();
  await expect(button(page, 'Switch')).toContainText('Space');
  await button(page, 'Try again').click();
  await expect(button(page, 'Switch')).toContainText('7');
});

test('in the test of Screen tap, the whole window is the switch', async ({ page }) => {
  await openBuilder(page);
  await stopTime(page);
  for (const name of ['Screen tap', 'Start']) await button(page, name).click();
  const { x, y } = await middleOf(button(page, 'Back'));
  await page.mouse.click(x, y);
  await expect(page.getByText('Last press: Screen tap')).toBeVisible();
  await switchUser(page, { selects: 'Screen tap' }).pick('Star');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/settings/access');
});

test('a live test that is still running gives the switch back for the trial', async ({ page }) => {
  const user = await startScanning(page);
  await openBuilder(page);
  for (const name of ['Loops before pause: More', 'Start', 'Use these settings'])
    await button(page, name).click();
  await user.pick('Keep');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Try again')).toBeHidden();
});

test('a switch that a trial has no use for neither types into the covered message nor speaks it', async ({
  page,
}) => {
  const account = await registerAccount(page);
  await signIn(page, account);
  await say(page, 'hello');
  await account.push({ kind: 'access', id: 'access', pointerEnabled: true });
  await reconnect(page);
  await button(page, 'Keep').waitFor();
  for (const code of ['Space', 'Enter', 'Escape']) await page.keyboard.press(code);
  await expectMessage(page, 'Hello');
  expect(await spokenTexts(page)).toEqual(['Hello']);
});

test('a hand that rests on the corner does not stop the scan, and taps cannot keep it off', async ({
  page,
}) => {
  const user = await startScanning(page, { selects: 'Screen tap' });
  const corner = button(page, 'Supporter: hold 3 s');
  for (const [heldMs, opens] of [
    [20_000, false],
    [3500, true],
  ] as const) {
    await corner.hover();
    await page.mouse.down();
    for (const ms of [3000, heldMs - 3000]) await pass(page, ms);
    await page.mouse.up();
    await expect(opens ? button(page, 'Scan again') : corner).toBeVisible();
  }
  for (let taps = 0; taps < 3; taps++) {
    await key(page, 'e').click();
    await user.wait(7000);
  }
  await expect(corner).toBeVisible();
});

test('someone with one switch can leave “Switch to leave a row” with it', async ({ page }) => {
  const user = await startScanning(page);
  await openBuilder(page);
  for (const name of ['Switch to leave a row', 'None']) await user.pick(button(page, name));
  await expect(button(page, 'Switch to leave a row')).toContainText('None');
  await expect(button(page, 'Use these settings')).toBeDisabled();
});
