import { doubleTap } from './support/fingers';
import { messageBar } from './support/keyboard';
import { onboard } from './support/onboarding';
import { visit } from './support/routes';
import { button, expect, test } from './support/test';
import { spokenTexts } from './support/voices';

test.use({ hasTouch: true });

test('a long message is presented a sentence at a time, from where it was before a reload', async ({
  page,
}) => {
  await onboard(page);
  await messageBar(page).waitFor();
  await page.keyboard.type('Good evening. I will be brief. Cheers!');
  await button(page, 'Show large').click();
  await button(page, 'Present').click();
  await doubleTap(button(page, 'Next'));
  await expect(button(page, '2 of 3, Go to')).toBeVisible();
  expect(await spokenTexts(page)).toEqual(['Good evening.']);

  // History is read from the database, which has stored the place by then.
  await visit(page, '/history');
  await button(page, 'Good evening.').waitFor();
  await page.goto('/present');
  await button(page, 'Speak the rest').click();
  await expect(button(page, 'Back to the start')).toBeVisible();
  expect(await spokenTexts(page)).toEqual(['I will be brief.', 'Cheers!']);
});
