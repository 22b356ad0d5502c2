import { chip, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { addCategory, addStarters, field, finishAdding, openCategory, startAdding } from './support/phrases';
import { button, expect, openSettings, openTab, test } from './support/test';
import { textFaults } from './support/textFaults';
import { spokenTexts } from './support/voices';

test.beforeEach(({ page }) => onboard(page));

test('Core words say "I want more juice" in six selections, even on a small phone', async ({ page }) => {
  await addStarters(page, ['Core words']);
  await page.setViewportSize({ width: 320, height: 568 });
  await openCategory(page, 'Core words');
  await expect(button(page, 'different')).toBeVisible();
  await expect
    .poll(async () => (await textFaults(page)).filter((fault) => /^(tiny|split)/.test(fault)))
    .toEqual([]);
  for (const name of ['I', 'want', 'more', 'Drinks', 'juice', 'Speak']) await button(page, name).click();
  await expect.poll(() => spokenTexts(page)).toEqual(['I want more juice']);
});

test('the editor suggests a symbol from the text, and uses it only when chosen', async ({ page }) => {
  await addCategory(page, 'Care');
  await openCategory(page, 'Care');
  await startAdding(page);
  await field(page, 'What it says').fill('I need suction');
  await expect(button(page, 'Use the symbol for suction')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove/ })).toBeHidden();
  await button(page, 'Use the symbol for suction').click();
  await finishAdding(page);
  await expect(button(page, 'I need suction').locator('img')).toBeVisible();
});

test('chips show symbols once that is turned on', async ({ page }) => {
  await typeText(page, 'i wan');
  await expect(chip(page, 'want')).toBeVisible();
  await expect(chip(page, 'want').locator('img')).toHaveCount(0);
  await openSettings(page, 'Appearance');
  await page.getByRole('switch', { name: 'Symbols on word suggestions' }).click();
  await button(page, 'Back').click();
  await openTab(page, 'Keyboard');
  await expect(chip(page, 'want').locator('img')).toBeVisible();
});
