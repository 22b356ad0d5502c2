import type { Page } from '@playwright/test';

import { chips, expectMessage, key } from './support/keyboard';
import { onboard } from './support/onboarding';
import { addStarters } from './support/phrases';
import {
  chooseOption,
  lit,
  litNames,
  passUntil,
  startListening,
  startScanning,
  type Chooser,
  type Mover,
} from './support/switch';
import { button, expect, openSettings, test } from './support/test';
import { spoken, spokenTexts } from './support/voices';

const MOVERS: Mover[] = ['Timer', 'Screen tap', 'Switch', 'Swipe'];
const CHOOSERS: Chooser[] = ['Screen tap', 'Switch', 'Swipe', 'Waiting (dwell)'];
const PAIRS = MOVERS.flatMap((moves) => CHOOSERS.map((selects) => ({ moves, selects }))).filter(
  ({ moves, selects }) => moves !== 'Timer' || selects !== 'Waiting (dwell)',
);

const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** Two languages, and tiles so large that the greetings fill several pages. */
async function furnish(page: Page) {
  await onboard(page, { secondary: 'sv' });
  await addStarters(page, ['Greetings']);
  await openSettings(page, 'Appearance');
  await chooseOption(page, 'Tile size', 'Large');
  await button(page, 'Back').click();
}

/** The names of the sounds that the page goes on to play. */
async function listenForSounds(page: Page) {
  await page.evaluate(`{
    const { play } = HTMLMediaElement.prototype;
    window.sounds = [];
    HTMLMediaElement.prototype.play = function () {
      sounds.push(this.src);
      return play.call(this);
    };
  } 0`);
  return () => page.evaluate<string>('sounds.join()');
}

for (const pair of PAIRS) {
  test(`${pair.moves} to move and ${pair.selects} to select are enough for a conversation`, async ({
    page,
  }) => {
    test.slow();
    await furnish(page);
    const sounds = await listenForSounds(page);
    const user = await startScanning(page, pair);

    for (const name of ['h', 'a', 'Backspace', 'i']) await user.pick(key(page, name));
    await user.pick('Speak');
    for (const control of [tab(page, 'Phrases'), 'Greetings', 'Next page', 'Next page', 'Thank you'])
      await user.pick(control);
    await expect(page.getByText(/^3 of /)).toBeVisible();
    await user.pick('Call');
    await expect.poll(sounds).toContain('call');
    await user.wait(10_000);
    await user.pick(tab(page, 'Keyboard'));
    await user.pick(page.getByRole('button', { name: 'Svenska' }));

    await expect(key(page, 'å')).toBeVisible();
    await expectMessage(page, 'Hi');
    expect(await spokenTexts(page)).toEqual(['Hi', 'Thank you']);
  });
}

test('someone with two switches and no sight holds the same conversation by the cues alone', async ({
  page,
}) => {
  test.slow();
  await furnish(page);
  const sounds = await listenForSounds(page);
  const { find, ...user } = await startListening(page);
  const aloud = async () => (await spoken(page)).filter(({ volume }) => volume === 1).map(({ text }) => text);

  const beforeTyping = (await spokenTexts(page)).length;
  for (const name of ['h', 'a', 'Backspace', 'i']) await find(name);
  expect(await spokenTexts(page)).toEqual(expect.arrayContaining(['Keep these settings?', 'Deleted']));
  expect(await spokenTexts(page)).not.toContain('Hi');
  await find('Read back', 'Call and rest');
  expect(await spokenTexts(page)).toContain('Hi');
  expect(await aloud()).toEqual([]);
  const cues = (await spokenTexts(page)).slice(beforeTyping).flatMap((cue) => cue.split(', '));
  expect(cues.filter((cue) => cue.split(' ').length > 3)).toEqual([]);

  await find('Speak');
  await find('Phrases', 'Screens');
  await find('Greetings');
  for (let pages = 0; pages < 2; pages++) await find('Next page', 'Pages');
  await find('Thank you');
  await find('Call', 'Call and rest');
  await expect.poll(sounds).toContain('call');
  await user.wait(10_000);
  await find('Keyboard', 'Screens');
  await find('Svenska', 'Delete or hold');
  await find('å');
  expect((await spoken(page)).findLast(({ text }) => text === 'å')).toMatchObject({ voice: 'sv-voice' });
  expect(await aloud()).toEqual(['Hi', 'Thank you']);
});

test('acceptance check 7: at 1000 ms and 2 loops the highlight moves each second and stops after two passes', async ({
  page,
}) => {
  await onboard(page);
  const user = await startScanning(page, {}, () => button(page, 'Loops before pause: Less').click());
  await page.reload();
  await passUntil(page, chips(page).and(lit(page)).first());

  const seen: string[] = [];
  for (let now = (await litNames(page)).join(); now !== ''; now = (await litNames(page)).join()) {
    expect(now).not.toBe(seen.at(-1));
    seen.push(now);
    await user.wait(950);
    expect((await litNames(page)).join()).toBe(now);
    await user.wait(50);
  }
  const onePass = [...new Set(seen)];
  expect(onePass.length).toBeGreaterThan(5);
  expect(seen).toEqual([...onePass, ...onePass]);

  await expect(page.getByText('Paused. Press to start.')).toBeVisible();
  await user.select();
  expect((await litNames(page)).join()).toBe(onePass[0]);
  await expectMessage(page, '');
});

test('in a right-to-left language, phrases are scanned from the right, row by row', async ({ page }) => {
  await onboard(page);
  await addStarters(page, ['Greetings']);
  await button(page, 'Greetings').click();
  await button(page, 'Hello').waitFor();
  const greetings = page.url();
  const user = await startScanning(page, { moves: 'Switch' }, () =>
    chooseOption(page, 'Pattern', 'One item at a time'),
  );
  await openSettings(page, 'Languages and Voices');
  await button(page, 'Primary language').click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.locator('[dir=rtl]').getByRole('main').waitFor();
  await page.goto(greetings);
  await passUntil(page, button(page, 'Hello'));

  for (let steps = 0; steps < 40 && (await litNames(page))[0] !== 'Hello'; steps++) await user.move();
  const places = [];
  for (let tiles = 0; tiles < 3; tiles++) {
    places.push((await lit(page).boundingBox())!);
    await user.move();
  }
  const [first, second, third] = places;
  expect([second.x < first.x, second.y === first.y]).toEqual([true, true]);
  expect([third.x === first.x, third.y > first.y]).toEqual([true, true]);
});
