import { expectMessage, key, messageBar } from './support/keyboard';
import { onboard } from './support/onboarding';
import { pointerUser, startPointing } from './support/pointer';
import { COMMUNICATOR_ROUTES, visit } from './support/routes';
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

test('a pointer pages a long screen to reach its last row', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  const user = await startPointing(page);
  await user.pick('Start talking now');
  await user.pick(page.getByRole('tab', { name: 'Settings' }));
  const last = page.getByRole('button', { name: /^About/ });
  await expect(last).not.toBeInViewport();
  await expect(async () => {
    await user.pick('Down');
    await expect(last).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await user.pick(last);
  await expect(page).toHaveURL('/settings/about');
});

test('every route has Call and Rest, and page buttons for whatever scrolls', async ({ page }) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 568 });
  const user = await startPointing(page);
  await user.pick('Start talking now');
  await page.clock.resume();
  const tools = page.getByRole('complementary', { name: 'Call and rest' });
  const hasMore = () =>
    page
      .locator('main div:visible')
      .evaluateAll((views) =>
        views.some(
          (view) => getComputedStyle(view).overflowY === 'auto' && view.scrollHeight > view.clientHeight + 8,
        ),
      );

  for (const route of COMMUNICATOR_ROUTES.map((pattern) => pattern.replace(/[[\]+]/g, ''))) {
    await visit(page, route);
    for (const name of ['Call', 'Rest']) await expect(tools.getByLabel(name), route).toBeInViewport();
    if (await hasMore())
      await expect(
        page.getByRole('button', { name: /^(Down|Next page)$/, disabled: false }),
        route,
      ).not.toHaveCount(0);
  }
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
