import type { Page } from '@playwright/test';

import { onboard } from './support/onboarding';
import { passUntil, startScanning } from './support/switch';
import { button, expect, openSettings, test } from './support/test';

const caption = (page: Page, words: string) => page.getByRole('status').filter({ hasText: words });
const needsConnection = (page: Page) => page.getByRole('heading', { name: 'Videos need a connection' });

const videoOf = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => ({
    seconds: video.currentTime,
    paused: video.paused,
    frames: video.getVideoPlaybackQuality().totalVideoFrames,
  }));

async function expectPlaying(page: Page) {
  await expect.poll(async () => (await videoOf(page)).seconds).toBeGreaterThan(0.3);
  expect((await videoOf(page)).frames).toBeGreaterThan(1);
  await expect(page.getByText('Loading…')).toBeHidden();
}

test('each video plays, with captions that follow it to the end and back', async ({ page }) => {
  await onboard(page);
  await openSettings(page, 'Help');
  for (const title of ['Your phrases', 'Talk with one switch', 'Easier to see']) {
    await button(page, title).click();
    await expectPlaying(page);
    await button(page, 'Back').click();
  }

  await button(page, 'Type and speak').click();
  await expectPlaying(page);
  await page.locator('video').evaluate((video: HTMLVideoElement) => (video.playbackRate = 8));
  await button(page, 'Play').waitFor();
  await expect(caption(page, '“History” keeps what you said')).toBeVisible();

  await page.locator('video').evaluate((video: HTMLVideoElement) => (video.playbackRate = 0.1));
  await button(page, 'Play').click();
  await expect(caption(page, 'Type on the keys')).toBeVisible();
  await button(page, 'Pause').click();
  await button(page, 'Next step').click();
  await expect(caption(page, 'Choose suggestions')).toBeVisible();
  expect(await videoOf(page)).toMatchObject({ paused: true, seconds: 6 });
});

test('offline, or when a video will not load, the screen says that it needs a connection', async ({
  page,
  context,
}) => {
  await onboard(page);
  await openSettings(page, 'Help');
  await button(page, 'Your phrases').waitFor();
  await context.setOffline(true);
  await button(page, 'Your phrases').click();
  await expect(needsConnection(page)).toBeVisible();
  await context.setOffline(false);
  await expectPlaying(page);

  await button(page, 'Back').click();
  await page.route('**/videos/*.mp4', (route) => route.abort());
  await button(page, 'Easier to see').click();
  await expect(needsConnection(page)).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expectPlaying(page);
});

test('with one switch, a video can be started, paused, stepped through and left', async ({ page }) => {
  await onboard(page);
  const user = await startScanning(page);
  await user.pick(page.getByRole('tab', { name: 'Settings' }));
  await user.pick('Help');
  await passUntil(page, button(page, 'Type and speak'));
  // The video's time is real and the scan's is not, so the video must not run away.
  await page.evaluate(`addEventListener('play', ({ target }) => (target.playbackRate = 0.0625), true)`);
  await user.pick('Type and speak');
  await passUntil(page, button(page, 'Pause'));

  for (const name of ['Pause', 'Next step']) await user.pick(name);
  await expect(caption(page, 'Choose suggestions')).toBeVisible();
  expect(await videoOf(page)).toMatchObject({ paused: true });
  await user.pick('Back');
  await expect(page.locator('video')).toHaveCount(0);
});
