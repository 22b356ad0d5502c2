import { version } from '../package.json';
import { moveIn } from './support/livedIn';
import { onboard } from './support/onboarding';
import { visit } from './support/routes';
import { button, expect, openTab, test } from './support/test';

const TABLET = { width: 1180, height: 820 };
test.use({ viewport: TABLET });

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('Settings, History and Notes show a list beside its page', async ({ page }) => {
  const { phrases } = await moveIn(page);
  await openTab(page, 'Settings');
  await expect(heading(page, 'Languages and Voices')).toBeVisible();
  await button(page, 'Shortcuts').click();
  await button(page, 'About').click();
  await expect(heading(page, 'About')).toBeVisible();
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'History');
  await button(page, 'Put in message').click();
  await expect(page.getByLabel('Message', { exact: true })).toContainText(phrases[3].text);

  await visit(page, '/notes');
  await page.getByRole('button', { name: /understand/ }).click();
  await expect(button(page, 'New note')).toBeVisible();
  await button(page, 'Put in message').click();
  await expect(page.getByLabel('Message', { exact: true })).toContainText('understand');
});

test('an editor shows its tile as it is typed, and keeps the form when the tablet turns', async ({
  page,
}) => {
  await onboard(page);
  await visit(page, '/edit/category');
  await page.getByLabel('Name', { exact: true }).fill('Garden');
  await expect(page.getByText('Garden', { exact: true })).toBeVisible();
  await expect(button(page, 'Garden')).toHaveCount(0);

  await button(page, 'Symbol').click();
  await page.getByRole('searchbox').fill('tree');
  await page.setViewportSize({ width: TABLET.height, height: TABLET.width });
  await expect(page.getByText('Garden', { exact: true })).toBeHidden();
  await expect(page.getByRole('searchbox')).toHaveValue('tree');
  await button(page, 'Close').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Garden');
});
