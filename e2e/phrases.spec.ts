import { expectMessage, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { addCategory, addPhrase, addStarters, field, openBoard, openCategory } from './support/phrases';
import { pass, stopTime } from './support/switch';
import { button, expect, test } from './support/test';
import { installVoices, spokenTexts } from './support/voices';

test.beforeEach(({ page }) => onboard(page));

test('starter phrases are added only when chosen, and can be paged, spoken, found and put in the message', async ({
  page,
}) => {
  await openBoard(page);
  await expect(page.getByText('No categories yet')).toBeVisible();
  await addStarters(page, ['Food', 'Feelings']);
  await expect(button(page, 'Greetings')).toBeHidden();

  await page.setViewportSize({ width: 360, height: 700 });
  await button(page, 'Food').click();
  await button(page, 'Next page').click();
  await expect(button(page, 'That was delicious')).toBeInViewport({ ratio: 1 });
  await button(page, 'That was delicious').click();
  await expect.poll(() => spokenTexts(page)).toEqual(['That was delicious']);
  await button(page, 'Edit').click();
  await button(page, 'Done').waitFor();
  await expect(button(page, 'That was delicious')).toBeInViewport({ ratio: 1 });
  await button(page, 'Done').click();
  await button(page, 'To message').waitFor();
  await button(page, 'That was delicious').hover();
  await page.mouse.wheel(0, -2000);
  await expect(page.getByText('1 of 2')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByLabel('Search phrases').fill('TÍRED');
  await button(page, 'To message').click();
  await button(page, 'I’m tired').click();
  await expectMessage(page, 'I’m tired ');
  expect(await spokenTexts(page)).toHaveLength(1);
});

test('a message is saved as a phrase without its words entering the address, and leaving asks first', async ({
  page,
}) => {
  await typeText(page, 'hi mum');
  await button(page, 'Save as phrase').click();
  await expect(field(page, 'What it says')).toHaveValue('Hi mum');
  expect(page.url()).not.toContain('mum');

  await field(page, 'Short label').fill('Mum');
  for (const leave of [() => button(page, 'Back').click(), () => page.evaluate('history.back()')]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Short label')).toHaveValue('Mum');
  }
  await button(page, 'Save').click();
  await expectMessage(page, 'Hi mum');

  await openCategory(page, 'Unsorted');
  await button(page, 'Mum').click();
  await expect.poll(() => spokenTexts(page)).toEqual(['Hi mum']);
});

test('a link tile shows where it leads and opens only when confirmed, and only a web address can be saved', async ({
  page,
  context,
}) => {
  await context.route('https://example.com/**', (route) => route.fulfill({ body: 'Menu' }));
  await addCategory(page, 'Out');
  await openCategory(page, 'Out');
  await addPhrase(page, 'Order our usual', { link: 'example.com/menu' });
  await button(page, 'Order our usual').click();
  await expect(page.getByRole('dialog')).toContainText('https://example.com/menu');
  expect(context.pages()).toHaveLength(1);
  const [tab] = await Promise.all([context.waitForEvent('page'), button(page, 'Open link').click()]);
  await expect(tab).toHaveURL('https://example.com/menu');
  expect(await tab.evaluate(() => window.opener)).toBeNull();
  await tab.close();

  await button(page, 'Order our usual').hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: 'Edit phrase' })).toBeVisible();
  await page.mouse.up();
  await field(page, 'Link').fill('javascript:alert(1)');
  await button(page, 'Save').click();
  await expect(page.getByRole('main').getByRole('alert')).toHaveText(
    'Enter a web address, such as example.com.',
  );
});

test('phrases are reordered without dragging, moved and deleted several at once, and restored', async ({
  page,
}) => {
  const tile = (name: string) => page.getByRole('checkbox', { name, exact: true });
  const answer = (name: string) => page.getByRole('dialog').getByRole('button', { name }).click();
  await addStarters(page, ['Greetings', 'Food']);
  await button(page, 'Greetings').click();
  await button(page, 'Hello').waitFor();
  await button(page, 'Edit').click();
  await button(page, 'Arrange').click();

  await tile('Hello').click();
  await button(page, 'Later').click();
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Good morning');
  await tile('Thank you').click();
  await button(page, 'Move').click();
  await page.getByRole('radio', { name: 'Food' }).click();
  await expect(tile('Hello')).toBeHidden();

  await tile('Good morning').click();
  await tile('Goodbye').click();
  await button(page, 'Delete').click();
  await answer('Delete');
  await button(page, 'Back').click();
  await button(page, 'Restore').click();
  await button(page, 'Good morning · Goodbye').click();
  await answer('Show each one');
  await button(page, 'Goodbye').click();
  await answer('Restore');
  await expect(page.getByText('Restored')).toBeVisible();

  await page.goto('/phrases');
  await expect(button(page, 'Greetings')).toContainText('5 phrases');
  await button(page, 'Edit').click();
  await button(page, 'Done').waitFor();
  await button(page, 'Food').click();
  await button(page, 'Delete').click();
  await answer('Move its phrases to Unsorted');
  await button(page, 'Done').click();
  await expect(button(page, 'Unsorted')).toContainText('10 phrases');
});

test('a slow touch that lands on a speaking tile does not say it again', async ({ page }) => {
  await installVoices(page, { durationMs: 2000 });
  await addStarters(page, ['Greetings']);
  await page.reload();
  await openCategory(page, 'Greetings');
  const tile = button(page, 'Hello');
  await tile.waitFor();
  await stopTime(page);
  await tile.click();
  await expect(tile).toHaveAttribute('aria-pressed', 'true');
  await pass(page, 1900);
  await page.mouse.down();
  await pass(page, 1500);
  await expect(tile).toHaveAttribute('aria-pressed', 'false');
  await page.mouse.up();
  await button(page, 'Good morning').click();
  await expect.poll(() => spokenTexts(page)).toEqual(['Hello', 'Good morning']);
});
