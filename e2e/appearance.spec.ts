import type { Page } from '@playwright/test';

import { chips, expectMessage, key, typeText } from './support/keyboard';
import { moveIn } from './support/livedIn';
import { onboard } from './support/onboarding';
import { visit } from './support/routes';
import { stringsOf } from './support/strings';
import { button, expect, openSettings, openTab, test } from './support/test';
import { textFaults } from './support/textFaults';

const SMALL_PHONE = { width: 320, height: 568 };

async function moveInWithLargestText(page: Page, lang = 'en', theme = 'light') {
  const home = await moveIn(page, lang);
  const strings = stringsOf(lang);
  await home.account.push({ kind: 'appearance', id: 'appearance', fontScale: 3, theme });
  await visit(page, '/settings/account');
  await button(page, strings.account.syncNow).click();
  await visit(page, '/settings');
  await expect(button(page, strings.settings.titles.appearance)).toContainText('300');
  await visit(page, '/');
  return home;
}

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
  const { note } = await moveInWithLargestText(page, 'ta');
  const strings = stringsOf('ta');
  await button(page, strings.common.clear).click();
  await page.setViewportSize({ width: 320, height: 640 });

  for (const address of ['/', '/history', `/notes/${note}`, '/edit/board', '/settings/about']) {
    await visit(page, address);
    await expect.poll(() => textFaults(page), address).toEqual([]);
  }
});

test('a small phone at the largest text size shows what each screen is for, without scrolling', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await moveInWithLargestText(page);
  for (const [address, wanted] of [
    ['/help/tutorial/message', key(page, 'space')],
    ['/help/tutorial/recording', button(page, 'Record')],
    ['/settings/lock', button(page, 'Set a PIN')],
  ] as const) {
    await visit(page, address);
    await expect(wanted, address).toBeInViewport({ ratio: 0.99 });
  }
  await visit(page, '/translate');
  await expect(page.getByText(/^Stand-in translation/)).toBeInViewport({ ratio: 0.75 });
  await visit(page, '/present');
  const title = page.getByRole('heading', { name: 'Present' });
  await expect
    .poll(() => title.evaluate((text) => parseFloat(getComputedStyle(text).fontSize)))
    .toBeGreaterThanOrEqual(20);
});

test('a sheet keeps the words of its rows whole', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  const { phrases } = await moveInWithLargestText(page, 'de');
  await visit(page, `/edit/phrase?id=${phrases[0].id}`);
  await page
    .getByRole('button', { name: `${stringsOf('de').phrases.editor.category}:` })
    .first()
    .click();
  await page.getByRole('radio', { name: stringsOf('de').phrases.unsorted }).waitFor();
  await expect.poll(() => textFaults(page)).toEqual([]);
});

test('the list beside a page of Settings shows which one it is, in High contrast and large text', async ({
  page,
}) => {
  await moveInWithLargestText(page, 'en', 'highContrast');
  await page.setViewportSize({ width: 1180, height: 820 });
  await openSettings(page, 'About');
  const current = page.getByRole('button', { name: 'About', pressed: true });
  await expect(current).toBeInViewport({ ratio: 0.99 });
  await expect(current).toHaveCSS('border-top-width', '4px');
});
