import type { Page } from '@playwright/test';

import { LANGUAGES } from '../src/lib/languages';
import type { LanguageTag } from '../src/types/enums';

import { chip, chips, expectMessage, key, messageBar, pressKeys, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { button, expect, test } from './support/test';
import { installVoices, spoken } from './support/voices';

async function toggleTo(page: Page, secondary: LanguageTag) {
  await onboard(page, { secondary });
  await button(page, LANGUAGES[secondary].ownName).click();
}

async function expectSpeech(page: Page, ...passages: [text: string, lang: LanguageTag][]) {
  await button(page, 'Speak').click();
  const heard = async () => (await spoken(page)).map(({ text, voice }) => [text.trim(), voice]);
  await expect.poll(heard).toEqual(passages.map(([text, lang]) => [text, `${lang}-voice`]));
}

/** The message's characters as they stand on the screen, from the left. */
const leftToRight = (page: Page) =>
  messageBar(page).evaluate((bar) => {
    const letters: [number, string][] = [];
    const nodes = document.createTreeWalker(bar, NodeFilter.SHOW_TEXT);
    while (nodes.nextNode()) {
      [...nodes.currentNode.textContent!].forEach((letter, at) => {
        const range = new Range();
        range.setStart(nodes.currentNode, at);
        range.setEnd(nodes.currentNode, at + 1);
        letters.push([range.getBoundingClientRect().left, letter]);
      });
    }
    return letters
      .sort(([a], [b]) => a - b)
      .map(([, letter]) => letter)
      .join('');
  });

test('Arabic runs right to left under English menus, with digits and a Latin name in order', async ({
  page,
}) => {
  await toggleTo(page, 'ar');
  await key(page, 'ض').waitFor();
  const [first, second] = await Promise.all([0, 1].map((slot) => chips(page).nth(slot).boundingBox()));
  expect(first!.x).toBeGreaterThan(second!.x);

  await typeText(page, 'اري');
  await chip(page, 'أريد').click();
  await page.keyboard.type('25 ');
  await typeText(page, 'من ');
  await page.keyboard.type('Sam');
  await expectMessage(page, 'أريد 25 من Sam');
  expect(await leftToRight(page)).toBe(['Sam', 'نم', '25', 'ديرأ'].join(' '));
  await expectSpeech(page, ['أريد 25 من', 'ar'], ['Sam', 'en']);
});

test('a telephone number keeps its order in Arabic, and the message its direction', async ({ page }) => {
  await toggleTo(page, 'ar');
  await typeText(page, 'رقم ');
  await page.keyboard.type('050-123 4567');
  expect(await leftToRight(page)).toBe('050-123 4567 مقر');
  await button(page, 'English').click();
  await key(page, 'q').waitFor();
  expect(await leftToRight(page)).toBe('050-123 4567 مقر');
});

test('each word is said in its own language, until the whole message is corrected', async ({ page }) => {
  await toggleTo(page, 'sv');
  await page.keyboard.type('jag vill se');
  await button(page, 'English').click();
  await key(page, 'space').click();
  await page.keyboard.type('The Crown');
  await expectSpeech(page, ['Jag vill se', 'sv'], ['The Crown', 'en']);
  await button(page, 'Correct the language').click();
  await expectSpeech(page, ['Jag vill se', 'sv'], ['The Crown', 'en'], ['Jag vill se The Crown', 'en']);
});

test('Urdu is typed right to left and spoken', async ({ page }) => {
  await toggleTo(page, 'ur');
  await typeText(page, 'درد ہے');
  expect(await leftToRight(page)).toMatch(/ درد$/);
  await expectSpeech(page, ['درد ہے', 'ur']);
});

test('Hindi takes vowel signs, and Backspace removes one at a time', async ({ page }) => {
  await toggleTo(page, 'hi');
  const sign = (mark: string) => page.getByText(`◌${mark}`, { exact: true }).click();
  await typeText(page, 'प');
  await sign('ा');
  await typeText(page, 'न');
  await sign('ि');
  await key(page, 'Backspace').click();
  await expectMessage(page, 'पान');
  await sign('ी');
  await expectSpeech(page, ['पानी', 'hi']);
});

test('Chinese is typed in pinyin, with the space bar, chips and the long list', async ({ page }) => {
  await toggleTo(page, 'zh');
  await chips(page).first().waitFor();
  await typeText(page, 'wo yao');
  await expectMessage(page, '我yao');
  await chip(page, '要').click();
  await typeText(page, 'shi');
  await button(page, 'More characters').click();
  await button(page, 'Next page').click();
  const rare = page
    .getByRole('dialog')
    .getByRole('button', { name: /^[一-鿿]$/ })
    .first();
  const character = await rare.textContent();
  await rare.click();
  await expectSpeech(page, [`我要${character}`, 'zh']);
});

test('one Backspace removes ğ, composed or not', async ({ page }) => {
  await toggleTo(page, 'tr');
  await pressKeys(page, 'd', 'a', 'ğ');
  await page.evaluate(() => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', 'dag\u0306');
    document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  });
  await pressKeys(page, 'Backspace', 'Backspace');
  await expectMessage(page, 'Dağ da');
  await pressKeys(page, 'Backspace', 'Backspace', 'Backspace', 'Backspace');
  await expectMessage(page, 'Da');
});

test('a language with no voice can be typed, and is shown large after the advice', async ({ page }) => {
  await installVoices(page, { voices: [{ name: 'en-voice', lang: 'en' }] });
  await toggleTo(page, 'so');
  await typeText(page, 'biyo');
  await button(page, 'Speak').click();
  await expect(page.getByRole('dialog')).toContainText(/voice/);
  await page.getByRole('dialog').getByRole('button').first().click();
  await expect(page.getByRole('dialog', { name: 'Show large' })).toContainText('Biyo');
  await button(page, 'Close').click();
  await expectMessage(page, 'Biyo');
  expect(await spoken(page)).toEqual([]);
});
