import { onboard } from './support/onboarding';
import { button, expect, openSettings, test } from './support/test';

/** The browser goes back only when the test lets it, as a very slow one would. */
const SLOW_HISTORY = `{
  const { go } = History.prototype;
  History.prototype.go = (steps) => {
    window.arrive = () => go.call(history, steps);
    setTimeout(() => (window.routerGaveUp = true), 150);
  };
  addEventListener('popstate', () => (window.arrived = true));
}`;

test('a browser that is slow to go back does not undo what the user did next', async ({ page }) => {
  await page.addInitScript(SLOW_HISTORY);
  await onboard(page);
  await openSettings(page, 'Appearance');
  await button(page, 'Back').click();
  await page.waitForFunction(() => window.routerGaveUp);
  await button(page, 'Shortcuts').click();
  const heading = page.getByRole('heading', { name: 'Shortcuts', exact: true });
  await expect(heading).toBeVisible();

  await page.evaluate('arrive()');
  await page.waitForFunction(() => window.arrived);
  await expect(page).toHaveURL('/settings/shortcuts');
  await expect(heading).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Appearance')).toBeVisible();
});
