import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { accountInUse, addressesOf, moveIn } from './support/livedIn';
import { COMMUNICATOR_ROUTES, WEB_PLATFORM_ROUTES, settle, visit } from './support/routes';
import { button, expect, test } from './support/test';
import { textFaults } from './support/textFaults';
import { DESKTOP, openWebPlatform } from './support/webPlatform';

async function violations(page: Page) {
  // Legacy mode works in the page itself. The usual one opens another page for every check.
  const results = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 120)}`),
  );
}

/** Listens to the console from now on, and gives a check of whatever the page shows. */
function inspect(page: Page) {
  const complaints: string[] = [];
  page.on('console', (message) => {
    // Chromium's own tips are verbose, and Playwright remarks on the service worker that it blocks.
    const ours = String(message.type()) !== 'verbose' && !message.text().includes('blocked by Playwright');
    if (ours) complaints.push(`console: ${message.text()}`);
  });
  return async (address: string) => {
    await settle(page);
    const faults = [...(await violations(page)), ...(await textFaults(page)), ...complaints.splice(0)];
    expect.soft(faults, address).toEqual([]);
  };
}

test('every route passes axe, with its text whole and the console clean', async ({ page }) => {
  test.slow();
  const check = inspect(page);
  await page.goto('/');
  await button(page, 'Start talking now').waitFor();
  await check('/onboarding');

  const home = await moveIn(page);
  for (const address of COMMUNICATOR_ROUTES.flatMap((route) => addressesOf(route, home))) {
    await visit(page, address);
    await expect(page).toHaveURL(address);
    await check(address);
  }
});

test('every page of the web platform passes axe, with its text whole and the console clean', async ({
  page,
}) => {
  test.slow();
  const check = inspect(page);
  await page.setViewportSize(DESKTOP);
  await page.goto('/manage');
  await button(page, 'Sign in').waitFor();
  await check('/manage, signed out');

  const home = await accountInUse(page);
  await openWebPlatform(page, home.account);
  for (const address of WEB_PLATFORM_ROUTES.flatMap((route) => addressesOf(route, home))) {
    await visit(page, address);
    await expect(page).toHaveURL(address);
    await check(address);
  }
});
