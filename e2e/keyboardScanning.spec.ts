import { chip, chips, expectMessage, key } from './support/keyboard';
import { onboard } from './support/onboarding';
import { litNames, startScanning } from './support/switch';
import { button, expect, openSettings, test } from './support/test';
import { spokenTexts } from './support/voices';

test('a switch user gets our keys, chips first, for the message and for text fields', async ({ page }) => {
  await onboard(page);
  await chips(page).first().waitFor();
  await openSettings(page, 'Keyboard and prediction');
  await page.getByRole('radio', { name: 'System keyboard' }).click();
  await button(page, 'Back').click();
  const user = await startScanning(page, { moves: 'Switch' });

  await user.pick(key(page, 't'));
  const stops = [];
  for (let stop = 0; stop < 7; stop++) {
    stops.push(await litNames(page));
    await user.move();
  }
  expect(stops[0]).toEqual([...(await chips(page).allTextContents()), 'Speak']);
  expect(stops.slice(1, 6).map((row) => row.length)).toEqual([6, 6, 6, 6, 6]);
  expect(stops[1]).toContain('t');
  expect(stops[6]).toEqual(['Undo']);

  for (const letter of 'hank') await user.pick(key(page, letter));
  await user.pick(key(page, 'space'));
  await user.pick(chip(page, 'you'));
  await user.pick('Move cursor');
  for (const name of ['Previous word', 'Letters', 'r']) await user.pick(key(page, name));
  await expectMessage(page, 'Thank your ');
  await user.pick('Undo');
  await user.pick('Speak');
  await user.wait(500);
  expect(await spokenTexts(page)).toEqual(['Thank you']);

  await user.pick(page.getByRole('tab', { name: 'History' }));
  const search = page.getByRole('button', { name: /^Search/ });
  await search.waitFor();
  await user.pick(search);
  await user.pick(key(page, 'y'));
  await user.pick(chip(page, 'you'));
  await user.pick('Done');
  await expect(search).toContainText('you');
  await expect(page.getByText('Thank you')).toBeVisible();
});
