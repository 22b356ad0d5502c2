import type { Page } from '@playwright/test';

import { onboard } from './support/onboarding';
import { addStarters } from './support/phrases';
import { COMMUNICATOR_ROUTES } from './support/routes';
import { passUntil, startScanning, type switchUser } from './support/switch';
import { button, expect, test } from './support/test';

type User = ReturnType<typeof switchUser>;

const ROUTES = COMMUNICATOR_ROUTES.map((route) => route.replace(/[[\]+]/g, ''));

const PARTS = 4;
const WAYS_BACK = ['Back to Keyboard', 'Keyboard', 'Back', 'Done', 'Cancel', 'Close'];

/** Whatever a finger could work. The covered part of the page is inert, and so left out. */
const CONTROLS =
  ':is(button, a[href], input, textarea, select, [controls], [role=button], [role=link], [role=tab], ' +
  '[role=radio], [role=checkbox], [role=switch], [role=slider]):not([aria-disabled=true], [inert] *):visible';

/** Steps through a whole pass, and names the controls that the highlight never offered. */
async function unreachable(page: Page, user: User) {
  await page.evaluate('window.offered = new WeakSet()');
  for (let step = 0; ; step++) {
    const missed = await page.locator(CONTROLS).evaluateAll((controls) => {
      const { offered } = window as unknown as { offered: WeakSet<Element> };
      for (const control of controls) if (control.ariaCurrent === 'true') offered.add(control);
      return controls
        .filter((one) => !offered.has(one))
        .map((one) => one.ariaLabel ?? one.outerHTML.slice(0, 80));
    });
    if (missed.length === 0 || step === 60) return missed;
    await user.move();
  }
}

async function scanBackToKeyboard(page: Page, user: User) {
  const home = page.getByRole('tab', { name: 'Keyboard', selected: true });
  for (let screens = 0; screens < 6 && !(await home.isVisible()); screens++) {
    const names = await page
      .locator(CONTROLS)
      .evaluateAll((controls) => controls.map((one) => one.ariaLabel));
    const way = WAYS_BACK.find((name) => names.includes(name));
    if (way) await user.pick(way);
    await user.wait(300);
  }
  return home.isVisible();
}

for (let part = 0; part < PARTS; part++) {
  test(`every control of every route can be scanned, and leads back to the Keyboard (${part + 1} of ${PARTS})`, async ({
    page,
  }) => {
    test.slow();
    await onboard(page, { secondary: 'sv' });
    await addStarters(page);
    const user = await startScanning(page, { moves: 'Switch' });
    await page.keyboard.type('Hello');
    await user.pick('Speak');

    for (const route of ROUTES.filter((_, index) => index % PARTS === part)) {
      await page.goto(route);
      await passUntil(page, button(page, 'Rest'));
      await page.waitForLoadState('networkidle');
      await passUntil(page, page.getByRole('main').or(page.getByRole('dialog')).locator(CONTROLS).first());
      await user.wait(1000);
      expect.soft(await unreachable(page, user), `Out of the scan on ${route}`).toEqual([]);
      expect.soft(await scanBackToKeyboard(page, user), `A way back from ${route}`).toBe(true);
    }
  });
}

test('a control that the scan cannot reach is found out', async ({ page }) => {
  await onboard(page);
  const user = await startScanning(page, { moves: 'Switch' });
  await page.evaluate(
    `document.body.insertAdjacentHTML('afterbegin', '<button aria-label="Stray">x</button>')`,
  );
  expect(await unreachable(page, user)).toEqual(['Stray']);
  expect(ROUTES).toEqual(expect.arrayContaining(['/', '/phrases', '/settings/scanning']));
});
