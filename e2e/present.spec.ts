import { doubleTap } from './support/fingers';
import { messageBar } from './support/keyboard';
import { onboard } from './support/onboarding';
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

  await page.reload();
  await button(page, 'Speak the rest').click();
  await expect(button(page, 'Back to the start')).toBeVisible();
  expect(await spokenTexts(page)).toEqual(['I will be brief.', 'Cheers!']);
});
