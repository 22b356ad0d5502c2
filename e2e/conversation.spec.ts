import { chips, expectMessage, key, say, typeText } from './support/keyboard';
import { onboard } from './support/onboarding';
import { field, record } from './support/phrases';
import { pinnedPhrases, turnOnShortcuts } from './support/shortcuts';
import { litNames, startScanning } from './support/switch';
import { button, expect, openTab, test } from './support/test';
import { installVoices, spokenTexts } from './support/voices';

const COUNT_CLIPS = `
  window.clips = 0;
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    if (this.src.startsWith('blob:')) clips++;
    return play.call(this);
  };`;

test('messages wait on hold through an answer', async ({ page }) => {
  await onboard(page);
  for (const text of ['first', 'second']) {
    await typeText(page, text);
    await button(page, 'Hold').click();
  }
  await say(page, 'no thanks');
  await button(page, 'Messages on hold: 2').click();
  await page.getByRole('dialog').getByRole('button', { name: 'First' }).click();
  await expectMessage(page, 'First');
  await typeText(page, 'ly');
  await button(page, 'Resume: Second').click();
  await expectMessage(page, 'Second');
  await expect(button(page, 'Resume: Firstly')).toBeVisible();
});

test('a pinned phrase is stopped on its own note, so a late Stop cannot speak the draft', async ({
  page,
}) => {
  await installVoices(page, { durationMs: 60_000 });
  await onboard(page);
  await turnOnShortcuts(page, 'Yes');
  await typeText(page, 'not yet');
  await pinnedPhrases(page).click();
  await expect.poll(() => page.evaluate('speechSynthesis.speaking')).toBe(true);
  await expect(button(page, 'Speak')).toBeVisible();
  await pinnedPhrases(page).click();
  await expect.poll(() => page.evaluate('speechSynthesis.speaking')).toBe(false);
  expect(await spokenTexts(page)).toEqual(['Yes']);
});

test('a reworded and recorded reply plays from its pin, from Speak and from History', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  await page.addInitScript(COUNT_CLIPS);
  const expectClips = (count: number) => expect.poll(() => page.evaluate('clips')).toBe(count);
  await onboard(page);
  await typeText(page, 'of cours');
  await button(page, 'Pin phrases').click();
  await button(page, 'Reword or record: Yes').click();
  await field(page, 'What it says').fill('Of course');
  await record(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('switch', { name: 'Of course' })).toBeChecked();
  await button(page, 'Back').click();

  await pinnedPhrases(page).click();
  await expectClips(1);
  await expectMessage(page, 'Of cours');
  await typeText(page, 'e');
  await expect(button(page, 'Speak')).toContainText('In your voice');
  await button(page, 'Speak').click();
  await expectClips(2);
  await page.getByRole('switch', { name: 'Use my recording' }).click();
  await button(page, 'Speak').click();
  await openTab(page, 'History');
  await button(page, 'Of course').filter({ hasText: 'In your voice' }).first().click();
  await expectClips(3);
  expect(await spokenTexts(page)).toEqual(['Of course']);
});

test('on a tablet, a switch holds and resumes, and what waits slows neither Speak nor a letter', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await onboard(page);
  await typeText(page, 'tea');
  await chips(page).first().waitFor();
  const user = await startScanning(page, { moves: 'Switch' });
  await user.pick('Hold');
  await user.move();
  expect(await litNames(page)).toContain('t');
  await user.pick('Resume: Tea');
  await user.pick(key(page, 's'));
  for (const step of [user.select, user.move, user.move, user.move, user.select]) await step();
  expect(await spokenTexts(page)).toEqual(['Teas']);
});
