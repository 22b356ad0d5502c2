import { expect, test } from '@playwright/test';
import { spawn } from 'node:child_process';

import { messageBar } from '../support/keyboard';
import { onboard } from '../support/onboarding';
import { button } from '../support/test';

const SAMPLE_RATE = 8000;
/** Unsigned 8-bit samples rest at 128. */
const isAudible = (sample: number) => Math.abs(sample - 128) > 3;

/** Follows what reaches the loudspeaker. Time is counted in samples, so a slow machine changes nothing. */
function listen() {
  const format = ['--raw', '--format=u8', '--channels=1', `--rate=${SAMPLE_RATE}`];
  const recorder = spawn('parec', ['--device=out.monitor', '--latency-msec=50', ...format]);
  let audible = 0;
  let quiet = 0;
  recorder.stdout.on('data', (samples: Buffer) => {
    for (const sample of samples) {
      quiet = isAudible(sample) ? 0 : quiet + 1;
      if (quiet === 0) audible++;
    }
  });

  return {
    close: () => recorder.kill(),
    untilSound: () => expect.poll(() => audible).toBeGreaterThan(0),
    /** Waits for a second of silence, and gives the seconds of sound since the last call. */
    async untilSilence() {
      quiet = 0;
      await expect.poll(() => quiet).toBeGreaterThan(SAMPLE_RATE);
      const seconds = audible / SAMPLE_RATE;
      audible = 0;
      return seconds;
    },
  };
}

test('Speak, Stop and the call sound reach the loudspeaker', async ({ page }) => {
  const ear = listen();
  page.on('close', ear.close);

  async function expectSoundFrom(name: string) {
    await button(page, name).click();
    await ear.untilSound();
    const seconds = await ear.untilSilence();
    console.log(`${name}: ${seconds.toFixed(2)} s of sound`);
    expect(seconds).toBeGreaterThan(0.3);
  }

  await onboard(page, { secondary: 'sv' });
  await messageBar(page).waitFor();
  await page.keyboard.type('I would like a cup of tea');
  expect(await ear.untilSilence()).toBe(0);
  await expectSoundFrom('Speak');

  await page.getByRole('button', { name: 'Svenska' }).click();
  await button(page, 'Clear').click();
  await page.keyboard.type('Jag vill ha en kopp te');
  await expectSoundFrom('Speak');
  await expectSoundFrom('Call sound');

  // Read out in full, these numbers would outlast the wait for silence.
  await button(page, 'Clear').click();
  await page.keyboard.type('987654321 '.repeat(10));
  await button(page, 'Speak').click();
  await ear.untilSound();
  await button(page, 'Stop').click();
  await ear.untilSilence();
  await expect(page.getByRole('dialog')).toBeHidden();
});
