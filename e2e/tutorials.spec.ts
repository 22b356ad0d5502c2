import type { Page } from '@playwright/test';

import { chips, expectMessage, key, messageBar, typeText } from './support/keyboard';
import { onboard, pickLanguage } from './support/onboarding';
import { record } from './support/phrases';
import { passUntil, startScanning, stopTime, switchUser } from './support/switch';
import { button, expect, openSettings, openTab, test } from './support/test';
import { spoken, spokenTexts } from './support/voices';

test.use({ permissions: ['microphone'] });

const note = (page: Page, words: string) => page.getByRole('status').filter({ hasText: words });
const told = (page: Page, words: string) => expect(note(page, words)).toBeVisible();
const dashedRow = (page: Page) => page.getByRole('group', { name: 'Suggested sentence' });

async function finish(page: Page, title: string) {
  await button(page, 'Done').click();
  await expect(button(page, `${title}, Done`)).toBeVisible();
}

test('the Keyboard tutorials follow each step, and leave the draft, history and languages alone', async ({
  page,
}) => {
  await onboard(page);
  await typeText(page, 'mine');
  await openSettings(page, 'Help');

  await button(page, 'Your first message').click();
  await told(page, 'Start typing');
  await expectMessage(page, '');
  const keyAtFirst = await key(page, 'h').boundingBox();
  await page.keyboard.type('hi');
  await told(page, 'choose “Speak”');
  await button(page, 'Speak').click();
  await told(page, 'Choose “Clear”');
  expect(await key(page, 'h').boundingBox()).toEqual(keyAtFirst);
  await button(page, 'Clear').click();
  await told(page, 'Choose “Undo”');
  await button(page, 'Undo').click();
  await told(page, 'Choose “Hold”');
  await button(page, 'Hold').click();
  await told(page, 'Choose “Resume”');
  await button(page, 'Resume: Hi').click();
  await expectMessage(page, 'Hi');
  await finish(page, 'Your first message');

  await button(page, 'Fewer keys with suggestions').click();
  await key(page, 't').click();
  for (const words of ['suggested words', 'next word']) {
    await told(page, words);
    await chips(page).first().click();
  }
  await told(page, 'dashed row');
  await dashedRow(page).getByRole('button').last().click();
  await told(page, 'learns from what you say');
  await button(page, 'Speak').click();
  await finish(page, 'Fewer keys with suggestions');

  await button(page, 'Two languages').click();
  await pickLanguage(page, 'sv');
  await told(page, 'Choose “Svenska”');
  await button(page, 'Svenska').click();
  await typeText(page, 'på');
  await button(page, 'Speak').click();
  await told(page, 'Choose “English”');
  await button(page, 'English').click();
  await finish(page, 'Two languages');
  expect((await spoken(page)).at(-1)).toMatchObject({ text: 'På', voice: 'sv-voice' });

  await page.goto('/');
  await expectMessage(page, 'Mine');
  await expect(button(page, 'Svenska')).toBeHidden();
  await button(page, 'Speak').click();
  await openTab(page, 'History');
  await expect(page.getByText(/^(Mine|Hi|På)$/)).toHaveText(['Mine']);
});

test('the step for the dashed row is passed over in a window that has no room for it', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 520 });
  await onboard(page);
  await openSettings(page, 'Help');
  await button(page, 'Fewer keys with suggestions').click();
  await key(page, 't').click();
  for (const words of ['suggested words', 'next word']) {
    await told(page, words);
    await chips(page).first().click();
  }
  await expect(dashedRow(page)).toHaveCount(0);
  await told(page, 'learns from what you say');
});

test('a phrase is recorded and a switch set up in practice, and neither is kept', async ({ page }) => {
  await onboard(page);
  await openSettings(page, 'Help');

  await button(page, 'A recorded phrase').click();
  await told(page, 'Choose “Record”');
  await record(page);
  await told(page, 'Play the recording');
  await button(page, 'Play recording').click();
  await told(page, 'Choose “Save”');
  await button(page, 'Save').click();
  await told(page, 'Choose the tile');
  await button(page, 'Good morning').click();
  await finish(page, 'A recorded phrase');
  expect(await spokenTexts(page)).toEqual([]);

  await button(page, 'Setting up a switch').click();
  await button(page, 'One switch').waitFor();
  await stopTime(page);
  await button(page, 'One switch').click();
  await told(page, 'press your switch');
  await button(page, 'Switch').click();
  await page.getByText('Press the switch now.').waitFor();
  await page.keyboard.press('Enter');
  await told(page, 'Change the time');
  await button(page, 'Time on each item: More').click();
  await told(page, 'Pick the star');
  await switchUser(page).pick('Star');
  await told(page, 'To scan everywhere');
  await page.clock.resume();
  await finish(page, 'Setting up a switch');

  await page.goto('/settings');
  await expect(button(page, 'Access')).toContainText('Direct touch');
  await openTab(page, 'Phrases');
  await expect(page.getByText('No categories yet')).toBeVisible();
});

test('with one switch, a tutorial can be worked, skipped and left', async ({ page }) => {
  await onboard(page);
  const user = await startScanning(page);
  await user.pick(page.getByRole('tab', { name: 'Settings' }));
  await user.pick('Help');
  await passUntil(page, button(page, 'Your first message'));
  await user.pick('Your first message');
  await passUntil(page, messageBar(page));

  await user.pick(key(page, 'o'));
  await user.pick('Speak');
  expect(await spokenTexts(page)).toHaveLength(1);
  await user.pick('Skip');
  await told(page, 'Choose “Undo”');
  await user.pick('Leave tutorial');

  // Trying another way to scan does not take away the one in use.
  await user.pick('Setting up a switch');
  await user.pick('Swipes');
  await told(page, 'Pick the star');
  for (const name of ['Skip', 'Done']) await user.pick(name);
  await expect(page.getByRole('heading', { name: 'Help', exact: true })).toBeVisible();
});
