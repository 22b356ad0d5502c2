import type { Page } from '@playwright/test';

import { chip, chips, expectMessage, key, messageBar, pressKeys, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { button, expect, openSettings, openTab, test } from './support/test';
import { installVoices, spokenTexts } from './support/voices';

async function choose(page: Page, option: string, setting?: string) {
  await openSettings(page, 'Keyboard and prediction');
  if (setting) await button(page, setting).click();
  const radio = page.getByRole('radio', { name: option, exact: true });
  await radio.click();
  await (setting ? expect(button(page, setting)).toContainText(option) : expect(radio).toBeChecked());
  await button(page, 'Back').click();
  await openTab(page, 'Keyboard');
}

test('the other letter orders have wider keys', async ({ page }) => {
  await onboard(page);
  const standard = (await key(page, 'a').boundingBox())!;
  for (const order of ['Alphabetical', 'Most used first']) {
    await choose(page, order, 'Letter order');
    expect((await key(page, 'a').boundingBox())!.width).toBeGreaterThan(standard.width * 1.3);
    await typeText(page, 'quiz ');
  }
  await expectMessage(page, 'Quiz quiz ');
});

test('ten-key resolves words, offers their rivals, spells and has digits', async ({ page }) => {
  await onboard(page);
  await choose(page, 'Ten-key');
  await chips(page).first().waitFor();
  await pressKeys(page, 'tuv', 'def', 'pqrs', 'wxyz', 'space', 'ghi', 'mno', 'mno', 'def');
  await expectMessage(page, 'Very good');
  await chip(page, 'home').click();
  await pressKeys(page, 'spell', 'wxyz', 'z', 'pqrs', 'q', 'space', 'Punctuation', 'Numbers', '4', '2');
  await button(page, 'Speak').click();
  expect(await spokenTexts(page)).toEqual(['Very home zq 42']);
});

test('the system keyboard composes and dictates, under the message, chips and Speak', async ({ page }) => {
  await onboard(page);
  await choose(page, 'System keyboard');
  await expect(key(page, 'space')).toBeHidden();
  // What an open keyboard leaves of a phone.
  await page.setViewportSize({ width: 390, height: 380 });
  await expect(messageBar(page)).toBeFocused();
  for (const part of [messageBar(page), chips(page).first(), button(page, 'Speak')]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }

  const inputMethod = await page.context().newCDPSession(page);
  for (const text of ['n', 'ni']) {
    await inputMethod.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await page.keyboard.insertText('你');
  await page.keyboard.insertText(' means you. Thank y');
  await chip(page, 'you').click();
  await page.keyboard.type('.');
  await expectMessage(page, '你 means you. Thank you.');

  await button(page, 'Speak').click();
  await page.keyboard.insertText('Next one');
  await expectMessage(page, 'Next one');
  await button(page, 'Undo').click();
  await expectMessage(page, '你 means you. Thank you.');
});

test('with a Bluetooth keyboard a key picks a chip, Enter speaks and Escape stops', async ({ page }) => {
  await installVoices(page, { durationMs: 600_000 });
  await onboard(page);
  await choose(page, 'Bluetooth keyboard');
  await expect(key(page, 'space')).toBeHidden();
  await expect(messageBar(page)).toBeFocused();

  await page.keyboard.type('thnk y');
  for (let step = 0; step < 4; step++) await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('a');
  await page.keyboard.press('End');
  await expect(chip(page, 'you')).toContainText('F1');
  await page.keyboard.press('F1');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Stop')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Speak')).toBeVisible();

  await page.keyboard.type('all\nbye');
  await expectMessage(page, 'Bye');
  await page.keyboard.press('Control+z');
  await expectMessage(page, 'By');
  expect(await spokenTexts(page)).toEqual(['Thank you', 'Thank you all']);
});

test('a physical keyboard works beside the keys on the screen, and Tab still reaches them', async ({
  page,
}) => {
  await onboard(page);
  await typeText(page, 'hi');
  await page.keyboard.type(' there. i am herr');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('e\n');
  expect(await spokenTexts(page)).toEqual(['Hi there. I am here']);

  await key(page, 'q').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await page.keyboard.type('e go');
  await expectMessage(page, 'We go');
});

for (const type of ['System keyboard', 'Bluetooth keyboard']) {
  test(`${type}: text stands as typed, and Backspace after Speak goes on with it`, async ({ page }) => {
    await onboard(page, { secondary: 'ko' });
    await choose(page, type);
    await expect(messageBar(page)).toBeFocused();
    await page.keyboard.type('give me .5 mg at 7 a.m. please ;-)x');
    await button(page, 'Speak').click();
    await page.keyboard.press('Backspace');
    await button(page, '한국어').click();
    await page.keyboard.type(' TV');
    await expectMessage(page, 'Give me .5 mg at 7 a.m. please ;-) TV');
  });
}

test('a number in a right-to-left field is kept in order, and can be corrected', async ({ page }) => {
  await onboard(page, { secondary: 'he' });
  await choose(page, 'Bluetooth keyboard');
  await button(page, 'עברית').click();
  await page.keyboard.type('050 13-45678');
  await page.keyboard.press('Backspace');
  await messageBar(page).evaluate((field: HTMLTextAreaElement) => field.setSelectionRange(6, 6));
  await page.keyboard.type('2');
  await expectMessage(page, '\u202d050 123-4567\u202c');
  await button(page, 'Speak').click();
  expect(await spokenTexts(page)).toEqual(['050 123-4567']);
});
