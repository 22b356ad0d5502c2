import type { Page } from '@playwright/test';

import { signIn } from './support/account';
import { accountWithCoreWords } from './support/boards';
import { middleOf } from './support/fingers';
import { expectMessage } from './support/keyboard';
import { onboard } from './support/onboarding';
import { field, openBoard, openCategory, startAdding } from './support/phrases';
import { startPointing } from './support/pointer';
import { pass, startScanning } from './support/switch';
import { button, expect, openTab } from './support/test';
import { spokenTexts } from './support/voices';
import { goTo, openWebPlatform, test } from './support/webPlatform';

async function start(page: Page) {
  await onboard(page);
  await signIn(page, await accountWithCoreWords(page));
  await page.goto('/');
}

test('a sentence is built across two categories, and is the Keyboard’s message', async ({ page }) => {
  await start(page);
  await openCategory(page, 'Core words');
  for (const name of ['I', 'want', 'more', 'Drinks', 'tea', 'Delete', 'juice'])
    await button(page, name).click();
  await openTab(page, 'Keyboard');
  await button(page, 'Undo').waitFor();
  await expectMessage(page, 'I want more juice ');
  await openTab(page, 'Phrases');
  await expect(page.getByRole('heading', { name: 'Drinks' })).toBeVisible();
  await button(page, 'Speak').click();
  await expect.poll(() => spokenTexts(page)).toEqual(['I want more juice']);
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Core words' })).toBeVisible();
});

test('a pointer builds a sentence, and lingering on a link chooses nothing behind it', async ({ page }) => {
  const { pick } = await startPointing(page);
  await pick('Start talking now');
  await pick(page.getByRole('tab', { name: 'Phrases' }));
  await pick('Choose starter phrases');
  await pick(page.getByRole('checkbox', { name: 'Core words' }));
  await pick('Add');
  for (const name of ['Core words', 'I', 'want', 'more', 'Drinks', 'juice', 'Speak']) {
    await pick(name);
    for (const ms of [100, 3000]) await pass(page, ms);
  }
  expect(await spokenTexts(page)).toEqual(['I want more juice']);
});

test('one switch builds a sentence too', async ({ page }) => {
  test.slow();
  await start(page);
  const { pick, wait } = await startScanning(page);
  await pick(page.getByRole('tab', { name: 'Phrases' }));
  for (const name of ['Core words', 'more', 'Drinks', 'juice', 'Speak']) await pick(name);
  await wait(100);
  expect(await spokenTexts(page)).toEqual(['more juice']);
});

test('a tile that is made in a gap keeps that place when the device is turned', async ({ page }) => {
  await start(page);
  await openCategory(page, 'Core words');
  for (const name of ['Edit', 'Empty place, row 2, column 2', 'Opens a category: None'])
    await button(page, name).click();
  await page.getByRole('radio', { name: 'Drinks' }).click();
  await field(page, 'Name').fill('Thirsty');
  for (const name of ['Save', 'Done']) await button(page, name).click();
  await button(page, 'Speak').waitFor();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(async () => {
    const [tile, above, beside] = await Promise.all(
      ['Thirsty', 'want', 'you'].map((name) => middleOf(button(page, name))),
    );
    expect(tile).toEqual({ x: above.x, y: beside.y });
    expect(tile.x).toBeCloseTo(422, -1);
  }).toPass({ timeout: 15_000 });
  await button(page, 'Thirsty').click();
  await expect(page.getByRole('heading', { name: 'Drinks' })).toBeVisible();
  await expectMessage(page, '');
});

test('a name that is taken is refused clear of Back, and the draft outlasts a reload', async ({ page }) => {
  await start(page);
  await openBoard(page);
  await startAdding(page);
  await field(page, 'Name').fill('drinks');
  await button(page, 'Save').click();
  const refusals = page.getByRole('alert').filter({ hasText: 'Another category has this name' });
  await expect(refusals).toHaveCount(2);
  const back = (await button(page, 'Back').boundingBox())!;
  await expect
    .poll(async () => (await refusals.last().boundingBox())!.y)
    .toBeGreaterThan(back.y + back.height);
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('drinks');
});

test('a supporter prints the letter board and every category, a sheet of paper each', async ({
  supporter,
}) => {
  await openWebPlatform(supporter, await accountWithCoreWords(supporter));
  await goTo(supporter, 'Print');
  await supporter.getByRole('checkbox', { name: 'All categories' }).click();
  await button(supporter, 'Print 3 pages').click();
  const html = (await supporter.locator('iframe').getAttribute('srcdoc'))!;

  const paper = await supporter.context().newPage();
  await paper.setContent(html);
  await expect(paper.getByRole('heading')).toHaveText(['Letter board', 'Core words', 'Drinks']);
  await expect(paper.getByText('Turn to page 3')).toBeVisible();
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
});
