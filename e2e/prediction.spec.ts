import { chip, chips, expectMessage, key, messageBar, rowWord, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { expect, test } from './support/test';

test('a misspelt word is marked and corrected after its space, and the row adds several words', async ({
  page,
}) => {
  await onboard(page);
  await typeText(page, 'thnak ');
  await expectMessage(page, 'Thnak ');
  await expect(messageBar(page).getByText('Thnak', { exact: true })).toHaveCSS(
    'text-decoration-style',
    'dotted',
  );
  await chip(page, 'Thank').click();
  await rowWord(page, 'you for').click();
  await expectMessage(page, 'Thank you for ');
});

test('the side of the key that was touched decides the first chip', async ({ page }) => {
  await onboard(page);
  await typeText(page, 'i am ');
  const { width, height } = (await key(page, 'j').boundingBox())!;
  await key(page, 'j').click({ position: { x: width / 2, y: height / 2 } });
  await expect(chips(page).first()).toHaveAccessibleName(/^j/);
  await key(page, 'Backspace').click();
  await key(page, 'j').click({ position: { x: 1, y: height / 2 } });
  await expectMessage(page, 'I am j');
  await expect(chips(page).first()).toHaveAccessibleName(/^h/);
});

test('a touch in the gap where four keys meet types the nearest', async ({ page }) => {
  await onboard(page);
  await typeText(page, 'a');
  const { x, y } = (await key(page, 's').boundingBox())!;
  await page.mouse.click(x + 1, y + 1);
  await expectMessage(page, 'As');
});
