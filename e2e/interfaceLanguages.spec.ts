import type { Locator, Page } from '@playwright/test';

import type { LanguageTag } from '../src/types/enums';
import { addressesOf, moveIn } from './support/livedIn';
import { onboard, pickLanguage } from './support/onboarding';
import { visit } from './support/routes';
import { pinnedPhrases, turnOnShortcuts } from './support/shortcuts';
import { stringsOf } from './support/strings';
import { lit, stopTime, switchUser } from './support/switch';
import { button, expect, openSettings, openTab, test } from './support/test';
import { textFaults } from './support/textFaults';
import { spoken } from './support/voices';

// prettier-ignore
const MAIN_ROUTES = [
  '/', '/phrases', '/phrases/[id]', '/history', '/notes', '/edit/board', '/edit/phrase', '/settings',
  '/settings/languages', '/settings/access', '/settings/scanning', '/settings/keyboard',
  '/settings/appearance', '/settings/shortcuts', '/settings/account', '/help',
];

const [en, de, ar] = (['en', 'de', 'ar'] as const).map(stringsOf);

const leftOf = async (control: Locator) => (await control.boundingBox())!.x;

/** From any tab, by touch. Ends on the Settings tab. */
async function setMenus(page: Page, from: LanguageTag, to: LanguageTag) {
  const { common, settings, speech } = stringsOf(from);
  await openTab(page, common.tabs.settings);
  await button(page, settings.titles.languages).click();
  await button(page, speech.interface).click();
  await pickLanguage(page, to);
  await button(page, stringsOf(to).common.back).click();
}

test.use({ viewport: { width: 360, height: 740 } });

for (const lang of ['de', 'fi', 'ta', 'ar', 'ur', 'zh'] as const) {
  test(`no text on the main screens is clipped or overlaps at 360 points wide (${lang})`, async ({
    page,
  }) => {
    const home = await moveIn(page, lang);
    for (const address of MAIN_ROUTES.flatMap((route) => addressesOf(route, home))) {
      await visit(page, address);
      await expect.poll(() => textFaults(page), address).toEqual([]);
    }
  });
}

test('text that is clipped, split, tiny or overlapping is found out', async ({ page }) => {
  await page.setContent(`
    <p>Whole</p>
    <p style="width: 20px; overflow: hidden">Clipped</p>
    <p style="width: 20px; overflow-wrap: anywhere">Broken</p>
    <p style="font-size: 6px">Small</p>
    <div style="height: 2px">Under</div><div>Above</div>`);
  expect(await textFaults(page)).toEqual([
    'clipped: Clipped',
    'split: Broken',
    'tiny: Small',
    'over “Under”: Above',
  ]);
});

test('the menus follow the primary language or are set apart, and the voice keeps its own language', async ({
  page,
}) => {
  await onboard(page);
  await openSettings(page, en.settings.titles.languages);
  await button(page, en.speech.primary).click();
  await pickLanguage(page, 'de');
  await button(page, de.common.back).click();
  await setMenus(page, 'de', 'en');

  await turnOnShortcuts(page, en.shortcuts.names.wait);
  await pinnedPhrases(page).first().click();
  await openTab(page, 'Phrases');
  await button(page, en.phrases.empty.starters).click();
  await page.getByRole('checkbox', { name: en.phrases.starter.greetings }).click();
  await button(page, 'Add').click();
  await button(page, de.phrases.starter.greetings).click();
  await button(page, de.phrases.starter.goodMorning).click();
  await expect
    .poll(() => spoken(page))
    .toMatchObject(
      [de.shortcuts.names.wait, de.phrases.starter.goodMorning].map((text) => ({ text, voice: 'de-voice' })),
    );
});

test('Arabic menus mirror the layout, arrows and scan order at once, but not the rows of keys', async ({
  page,
}) => {
  await onboard(page);
  await page.evaluate('window.neverReloaded = true');
  await setMenus(page, 'en', 'ar');
  const tabs = page.getByRole('tab');
  expect(await leftOf(tabs.first())).toBeGreaterThan(await leftOf(tabs.last()));
  const arrow = button(page, ar.settings.titles.help).locator('[aria-hidden]').last();
  await expect(arrow).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
  await openTab(page, ar.common.tabs.keyboard);
  expect(await leftOf(button(page, 'q'))).toBeLessThan(await leftOf(button(page, 'p')));

  await visit(page, '/settings/scanning');
  await stopTime(page);
  await button(page, ar.access.presets.twoSwitches).click();
  for (const key of ['Space', 'Enter']) await page.keyboard.press(key);
  await button(page, ar.access.builder.use).click();
  const user = switchUser(page, { moves: 'Switch' });
  await button(page, ar.access.trial.keep).waitFor();
  await user.pick(ar.access.trial.keep);
  const preset = button(page, ar.access.presets.twoSwitches);
  await user.wait(1000);
  for (let turn = 0; turn < 30 && !(await preset.and(lit(page)).isVisible()); turn++) await user.move();
  await user.select();
  const first = await leftOf(lit(page));
  await user.move();
  expect(await leftOf(lit(page))).toBeLessThan(first);
  expect(await page.evaluate('window.neverReloaded')).toBe(true);
});
