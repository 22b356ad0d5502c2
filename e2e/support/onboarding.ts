import type { Page } from '@playwright/test';

import { LANGUAGES } from '../../src/lib/languages';
import type { LanguageTag } from '../../src/types/enums';
import { spaceOutTaps } from './fingers';

interface Languages {
  primary?: LanguageTag;
  secondary?: LanguageTag;
}

/** Picks a language in the open picker. */
export async function pickLanguage(page: Page, lang: LanguageTag) {
  const { ownName } = LANGUAGES[lang];
  await page.getByRole('searchbox').fill(ownName);
  await page.getByRole('radio', { name: ownName }).click();
}

/**
 * Takes a fresh install to the Keyboard. The interface follows the primary language, so a test
 * that looks for English names passes its other language as `secondary`.
 */
export async function onboard(page: Page, { primary = 'en', secondary }: Languages = {}) {
  await spaceOutTaps(page);
  await page.goto('/');
  const tabs = page.getByRole('tab').first();
  if (primary === 'en' && !secondary) {
    await page.getByRole('button', { name: 'Start talking now' }).click();
    return tabs.waitFor();
  }

  // Buttons are found by their place, since their names change with the language.
  const buttons = page.getByRole('main').getByRole('button');
  async function goOn(place: number) {
    const button = await buttons.nth(place).elementHandle();
    await button?.click();
    await button?.waitForElementState('hidden');
    await buttons.last().waitFor();
  }

  await pickLanguage(page, primary);
  await goOn(-2);
  if (secondary) await pickLanguage(page, secondary);
  while (!(await tabs.isVisible())) await goOn(-1);
}
