import { key } from './support/keyboard';
import { onboard } from './support/onboarding';
import { addPhrase, addStarters, openCategory } from './support/phrases';
import { startScanning } from './support/switch';
import { button, expect, test } from './support/test';
import { spokenTexts } from './support/voices';

// Six tiles to a page.
test.use({ viewport: { width: 390, height: 780 } });

test('someone with one switch plays a phrase on page 3, and creates one', async ({ page }) => {
  test.slow();
  await onboard(page);
  await addStarters(page, ['Food']);
  await openCategory(page, 'Food');
  for (const text of ['Salt', 'Pepper', 'Bread', 'Butter', 'The bill, please']) await addPhrase(page, text);
  const { pick, wait } = await startScanning(page);

  // Food is still open.
  await pick(page.getByRole('tab', { name: 'Phrases' }));
  for (const name of ['Next page', 'Next page', 'The bill, please']) await pick(name);
  await expect(page.getByText('3 of 3')).toBeVisible();
  await expect(button(page, 'The bill, please')).toBeInViewport({ ratio: 1 });
  expect(await spokenTexts(page)).toEqual(['The bill, please']);

  for (const name of ['Edit', 'Add', 'What it says']) await pick(name);
  for (const letter of 'tea') await pick(key(page, letter));
  for (const name of ['Done', 'Symbol', 'want', 'Save', 'Done', 'Tea']) await pick(name);
  await wait(100);
  expect(await spokenTexts(page)).toEqual(['The bill, please', 'Tea']);
});
