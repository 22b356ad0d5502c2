import { chip, expectMessage, say, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { button, expect, openSettings, openTab, test } from './support/test';
import { spokenTexts } from './support/voices';

async function openList(page, name) {
  await openSettings(page, 'Keyboard and prediction');
  await button(page, name).click();
}

async function backToKeyboard(page) {
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Keyboard and prediction' })).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Keyboard');
}

test.beforeEach(({ page }) => onboard(page));

test('the last message is repeated in two selections after a restart, and can be reused or saved', async ({
  page,
}) => {
  await say(page, 'Open the window');
  await openTab(page, 'History');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await page.goto('/');
  await button(page, 'Clear').click();

  await openTab(page, 'History');
  await button(page, 'Open the window').click();
  expect(await spokenTexts(page)).toEqual(['Open the window']);

  await button(page, 'More: Open the window').click();
  await button(page, 'Put in message').click();
  await expectMessage(page, 'Open the window ');
  await button(page, 'Clear').click();
  await typeText(page, 'op');

  await openTab(page, 'History');
  await button(page, 'More: Open the window').click();
  await button(page, 'Save as phrase').click();
  await expect(page.getByRole('textbox').first()).toHaveValue('Open the window');
});

test('history is searched, and deleting from it offers to forget what it taught', async ({ page }) => {
  await say(page, 'Ask Zorblat');
  await say(page, 'Good morning');
  await openTab(page, 'History');
  await page.getByRole('searchbox').fill('zorb');
  await expect(button(page, 'Good morning')).toBeHidden();
  await button(page, 'More: Ask Zorblat').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete and forget its words').click();
  await expect(page.getByText('Nothing found')).toBeVisible();

  await button(page, 'Clear all').click();
  await button(page, 'Clear history').click();
  await expect(page.getByText('Nothing said yet')).toBeVisible();
  await openList(page, 'My words');
  await expect(button(page, 'Forget: morning')).toBeVisible();
  await expect(button(page, 'Forget: Zorblat')).toBeHidden();
});

test('on a tablet, the message beside the list stays the one that Delete was asked about', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  for (const text of ['A secret', 'Good morning']) await say(page, text);
  await openTab(page, 'History');
  for (const name of ['More: A secret', 'Delete', 'Cancel', 'Delete', 'Delete and forget its words'])
    await button(page, name).click();
  await expect(page.getByText('A secret')).toHaveCount(0);
  await expect(button(page, 'Good morning')).toBeVisible();
});

test('a new name is suggested after a restart until it is forgotten, and a pause learns nothing', async ({
  page,
}) => {
  await say(page, 'Please call Zorblat');
  await openTab(page, 'History');
  await expect(button(page, 'Please call Zorblat')).toBeVisible();
  await page.goto('/');
  await typeText(page, 'zo');
  await expect(chip(page, 'Zorblat')).toBeVisible();

  await openList(page, 'My words');
  await page.getByRole('searchbox').fill('blat');
  await expect(button(page, 'Forget: call')).toBeHidden();
  await button(page, 'Forget: Zorblat').click();
  await button(page, 'Forget').click();
  await page.getByRole('switch', { name: 'Pause history and learning' }).click();
  await backToKeyboard(page);
  await expect(page.getByText('History paused')).toBeVisible();
  await say(page, 'rblat again');
  await typeText(page, 'zo');
  await expectMessage(page, 'Zo');
  await expect(chip(page, 'Zorblat')).toBeHidden();
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: 'More:' })).toHaveCount(1);
});

test('an abbreviation is checked, offered as a chip and deleted', async ({ page }) => {
  await openList(page, 'Abbreviations');
  await button(page, 'Add').click();
  await page.getByLabel('Short form').fill('hay');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await page.getByLabel('Full text').fill('How are you?');
  await button(page, 'Save').click();

  await button(page, 'Add').click();
  await page.getByLabel('Short form').fill('HAY');
  await button(page, 'Save').click();
  await expect(page.getByText('This is in the list already.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await backToKeyboard(page);
  await typeText(page, 'hay');
  await chip(page, 'How are you?').click();
  await expectMessage(page, 'How are you? ');

  await openList(page, 'Abbreviations');
  await button(page, 'hay').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete “hay”?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No abbreviations yet')).toBeVisible();
});

test('only the voice gets a pronunciation', async ({ page }) => {
  await openList(page, 'Pronunciations');
  await button(page, 'Add').click();
  await page.getByRole('textbox', { name: 'Word' }).fill('Siobhan');
  await page.getByLabel('Say it as').fill('Shivawn');
  await button(page, 'Hear a sample').click();
  await button(page, 'Save').click();
  await backToKeyboard(page);

  await say(page, 'Hello Siobhan');
  expect(await spokenTexts(page)).toEqual(['Shivawn', 'Hello Shivawn']);
  await expectMessage(page, 'Hello Siobhan');
  await openTab(page, 'History');
  await expect(button(page, 'Hello Siobhan')).toBeVisible();
  await openList(page, 'My words');
  await expect(button(page, 'Forget: Siobhan')).toBeVisible();
  await expect(page.getByText('Shivawn')).toBeHidden();
});
