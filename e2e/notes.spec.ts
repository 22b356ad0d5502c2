import { readFile } from 'node:fs/promises';

import { chip, expectMessage, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { drawing, drawStroke, shortcut, turnOnShortcuts } from './support/shortcuts';
import { button, expect, test } from './support/test';
import { spokenTexts } from './support/voices';

test('a note is written with the keys and chips, and can be drawn on, spoken, put in the message and deleted', async ({
  page,
}) => {
  await onboard(page);
  await turnOnShortcuts(page, 'Notes');
  await shortcut(page, 'Notes').click();
  await expect(page.getByText('No notes yet')).toBeVisible();
  await button(page, 'New note').click();
  await button(page, 'Done').click();
  await expect(page.getByText('No notes yet')).toBeVisible();

  await button(page, 'New note').click();
  await typeText(page, 'Thank ');
  await chip(page, 'you').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Edit').waitFor();
  await page.reload();

  await button(page, 'Draw').click();
  await drawStroke(page, [0.2, 0.2], [0.8, 0.8]);
  await button(page, 'Save to Notes').click();
  await expect(button(page, 'Remove drawing')).toBeVisible();
  await expect(drawing(page)).toBeVisible();
  await button(page, 'Speak').click();
  await expect.poll(() => spokenTexts(page)).toEqual(['Thank you']);
  await button(page, 'Put in message').click();
  await expectMessage(page, 'Thank you ');

  await shortcut(page, 'Notes').click();
  await button(page, 'Thank you').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No notes yet')).toBeVisible();
});

/** The colours of a picture down its middle, at shares of its height. */
const coloursDown = (png: Buffer, shares: number[]) => `(async () => {
  const image = await createImageBitmap(await (await fetch('data:image/png;base64,${png.toString('base64')}')).blob());
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return [${shares}].map((share) => context.getImageData(image.width / 2, image.height * share, 1, 1).data.join());
})()`;

test('a drawing outlasts Clear, leaving and turning the device, and is shared and saved as drawn', async ({
  page,
}) => {
  await page.addInitScript('delete Navigator.prototype.share');
  await onboard(page);
  await turnOnShortcuts(page, 'Draw', 'Notes');
  await shortcut(page, 'Draw').click();
  await expect(button(page, 'Save to Notes')).toBeDisabled();
  await drawStroke(page, [0.1, 0.2], [0.9, 0.2]);
  await page.getByRole('radio', { name: 'Red' }).click();
  await drawStroke(page, [0.5, 0.4]);
  await drawStroke(page, [0.1, 0.6], [0.9, 0.6]);
  for (const name of ['Undo', 'Clear', 'Undo', 'Back']) await button(page, name).click();

  await page.setViewportSize({ width: 844, height: 390 });
  await shortcut(page, 'Draw').click();
  await drawStroke(page, [0.45, 0.8], [0.55, 0.8]);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share').click()]);
  await expect(page.getByText('This browser cannot share it, so it was downloaded').first()).toBeVisible();
  const [black, red, white] = ['43,38,32,255', '198,40,40,255', '255,255,255,255'];
  const png = await readFile(await download.path());
  expect(await page.evaluate(coloursDown(png, [0.2, 0.4, 0.6, 0.8]))).toEqual([black, red, white, black]);

  await button(page, 'Save to Notes').click();
  await expect(page.getByRole('heading', { name: 'Note', exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await shortcut(page, 'Notes').click();
  await expect(button(page, 'Drawing')).toBeVisible();
});
