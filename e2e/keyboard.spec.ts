import {
  chip,
  chips,
  expectMessage,
  key,
  messageBar,
  pressKeys,
  rowWord,
  say,
  typeText,
} from './support/keyboard';
import { onboard } from './support/onboarding';
import { button, expect, openSettings, openTab, test } from './support/test';
import { spoken, spokenTexts } from './support/voices';

test('acceptance check 2: "tea" is the first prediction after it has been spoken three times', async ({
  page,
}) => {
  await onboard(page);
  for (let time = 0; time < 3; time++) {
    await typeText(page, 'I want tea');
    await button(page, 'Speak').click();
    await expectMessage(page, 'I want tea');
  }
  expect(await spokenTexts(page)).toEqual(['I want tea', 'I want tea', 'I want tea']);

  await typeText(page, 'I want');
  await expect(chips(page).first()).toHaveAccessibleName('tea');
  await typeText(page, ' ');
  await expect(chips(page).first()).toHaveAccessibleName('tea');

  await test.step('a full stop closes up to the chip, and a capital follows', async () => {
    await key(page, 'Backspace').click();
    await chip(page, 'tea').click();
    await typeText(page, '.');
    await expectMessage(page, 'I want tea.');
    await typeText(page, 'n');
    await expectMessage(page, 'I want tea. N');
  });
});

test('acceptance check 3: the toggle changes keys, predictions and voice, and keeps the draft', async ({
  page,
}) => {
  await onboard(page, { secondary: 'sv' });
  await typeText(page, 'hj');
  await expect(key(page, 'å')).toBeHidden();
  await expect(chip(page, 'Hjälp')).toBeHidden();

  await button(page, 'Svenska').click();
  await expect(key(page, 'å')).toBeVisible();
  await expectMessage(page, 'Hj');
  await chip(page, 'Hjälp').click();
  await button(page, 'Speak').click();
  expect(await spoken(page)).toMatchObject([{ text: 'Hjälp', voice: 'sv-voice' }]);
  await expect(button(page, 'English')).toBeVisible();
});

test('the word on a chip at touch-down is the one inserted', async ({ page }) => {
  await onboard(page);
  await typeText(page, 'for y');
  await chip(page, 'you').hover();
  await page.mouse.down();
  await page.keyboard.type('ellow');
  await expect(chip(page, 'you')).toBeHidden();
  await page.mouse.up();
  await expectMessage(page, 'For you ');
});

test('Shift, digits and accents are typed, and deleting is undone after a reload', async ({ page }) => {
  await onboard(page);
  await typeText(page, 'see ');
  await pressKeys(page, 'Shift', 'z', 'o', 'Numbers and punctuation', 'More letters', 'é', 'space');
  await pressKeys(page, 'Numbers and punctuation', '3', 'colon', '4', '5', 'Backspace', '0', 'space');
  await expectMessage(page, 'See Zoé 3:40 ');
  await button(page, 'Delete word').click();
  await expectMessage(page, 'See Zoé ');
  await button(page, 'Clear').click();
  await typeText(page, 'x');

  // A saved setting shows that everything before it has been stored too.
  await openSettings(page, 'Keyboard and prediction');
  await page.getByRole('switch', { name: 'Clear after speaking' }).click();
  await expect(page.getByRole('switch', { name: 'Clear after speaking' })).toBeChecked();
  await page.goto('/');
  await expectMessage(page, 'X');
  for (const earlier of ['', 'See Zoé ', 'See Zoé 3:40 ']) {
    await button(page, 'Undo').click();
    await expectMessage(page, earlier);
  }
});

test('the caret moves by touch and by keys, and stays in view in a long message', async ({ page }) => {
  await onboard(page);
  await typeText(page, 'tea now');
  await messageBar(page).click({ position: { x: 2, y: 20 } });
  await typeText(page, 'a');
  await expectMessage(page, 'ATea now');

  await pressKeys(
    page,
    'Numbers and punctuation',
    'Move cursor',
    'Backspace',
    'End',
    'Previous word',
    'Previous letter',
  );
  await pressKeys(page, 'Letters', 'x');
  await expectMessage(page, 'Texa now');

  await page.keyboard.press('End');
  for (let line = 0; line < 12; line++) await page.keyboard.press('Shift+Enter');
  await typeText(page, 'end');
  const caret = messageBar(page).locator('span:empty');
  await expect(caret).toBeInViewport({ ratio: 0.9 });
});

test('an earlier sentence is suggested, shown large, flipped and saved as a phrase', async ({ page }) => {
  const sentence = 'Could you open the window?';
  await onboard(page);
  await say(page, sentence);
  await button(page, 'Clear').click();
  const spaceBar = await key(page, 'space').boundingBox();
  await typeText(page, 'could you open');
  await expect(rowWord(page, 'the window?')).toBeVisible();
  expect(await key(page, 'space').boundingBox()).toEqual(spaceBar);
  await rowWord(page, 'the window?').click();

  await button(page, 'Show large').click();
  const large = page.getByRole('dialog').getByText(sentence);
  expect((await large.boundingBox())!.height).toBeGreaterThan(300);
  await button(page, 'Flip').click();
  await expect(large.locator('xpath=ancestor::*[@dir="ltr"][1]')).toHaveCSS(
    'transform',
    'matrix(-1, 0, 0, -1, 0, 0)',
  );
  await page.keyboard.type('x');
  await button(page, 'Close').click();
  await expectMessage(page, `${sentence} `);

  await button(page, 'Save as phrase').click();
  await expect(page.getByRole('textbox', { name: 'What it says' })).toHaveValue(sentence);
});

test('the call sound takes one touch and keeps the draft', async ({ page }) => {
  await page.addInitScript(`
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => void (window.soundSeconds = this.duration));
    };`);
  await onboard(page);
  await typeText(page, 'wait');
  await button(page, 'Call sound').click();
  await expect.poll(() => page.evaluate('window.soundSeconds ?? 0')).toBeGreaterThan(0.5);
  await expectMessage(page, 'Wait');
});

test('words are spoken as they are typed, and the message clears after Speak', async ({ page }) => {
  await onboard(page);
  await openSettings(page, 'Keyboard and prediction');
  await button(page, 'Speak as I type').click();
  await page.getByRole('radio', { name: 'Each word' }).click();
  await page.getByRole('switch', { name: 'Clear after speaking' }).click();
  await expect(page.getByRole('switch', { name: 'Clear after speaking' })).toBeChecked();
  await button(page, 'Back').click();
  await openTab(page, 'Keyboard');

  await typeText(page, 'good ni');
  await chip(page, 'night').click();
  await expect.poll(() => spokenTexts(page)).toEqual(['Good', 'night']);
  await button(page, 'Speak').click();
  await expectMessage(page, '');
  expect(await spokenTexts(page)).toEqual(['Good', 'night', 'Good night']);
});
