import { expect, test, vi } from 'vitest';

import { readWav } from '@/lib/wav';
import { fakeClock } from '@test/fakes/clock';
import { fakeMedia } from '@test/fakes/media';
import { fakeSystem } from '@test/fakes/system';

import { createRecorder, type FinishedTake } from './recorder';

function setUp() {
  const clock = fakeClock();
  const { world, startRecording } = fakeMedia(clock);
  const { foreground } = fakeSystem();
  const restoreAudioMode = vi.fn();
  const recorder = createRecorder({ startRecording, restoreAudioMode, foreground, clock });
  const expectReleased = async () => {
    await clock.advance(0);
    expect(world.listening).toBe(false);
    expect(restoreAudioMode).toHaveBeenCalledOnce();
    expect(recorder.store.getState().phase).toBe('idle');
  };
  return { clock, world, foreground, recorder, expectReleased };
}

test('a stopped take is kept with its length and levels, and recording mode ends', async () => {
  const { clock, recorder, expectReleased } = setUp();
  const clip = recorder.record();
  await clock.advance(3000);
  expect(recorder.store.getState()).toMatchObject({ phase: 'recording', ms: 3000 });
  recorder.stop();
  expect(await clip).toMatchObject({ waveform: { ms: 3000, levels: Array(16).fill(50) } });
  await expectReleased();
});

test('at 60 seconds it stops by itself and keeps the clip', async () => {
  const { clock, recorder, expectReleased } = setUp();
  const clip = recorder.record();
  await clock.advance(90_000);
  expect(readWav(((await clip) as FinishedTake).file.bytes)).toMatchObject({
    sampleRate: 1000,
    length: 60_000,
  });
  await expectReleased();
});

test('leaving the app keeps what has been said so far', async () => {
  const { clock, foreground, recorder, expectReleased } = setUp();
  const clip = recorder.record();
  await clock.advance(2000);
  foreground.set(false);
  expect(await clip).toMatchObject({ waveform: { ms: 2000 } });
  await expectReleased();
});

test.each([null, 150])('a take cancelled after %s ms gives no clip', async (ms) => {
  const { clock, recorder, expectReleased } = setUp();
  const clip = recorder.record();
  if (ms) await clock.advance(ms);
  recorder.stop();
  expect(await clip).toBeNull();
  await expectReleased();
});

test('recording mode also ends after an error', async () => {
  const { clock, world, recorder, expectReleased } = setUp();
  const clip = recorder.record();
  await clock.advance(1000);
  world.microphoneFails = true;
  recorder.stop();
  await expect(clip).rejects.toThrow('unplugged');
  await expectReleased();
});

test('a refused microphone is reported as denied', async () => {
  const { world, recorder, expectReleased } = setUp();
  world.permitted = false;
  expect(await recorder.record()).toBe('denied');
  await expectReleased();
});

test('Stop works while the permission prompt is unanswered, and a late yes records nothing', async () => {
  const clock = fakeClock();
  const { world, startRecording } = fakeMedia(clock);
  const answeredLate = () => new Promise<void>((resolve) => clock.after(5000, resolve)).then(startRecording);
  const restoreAudioMode = vi.fn();
  const recorder = createRecorder({ ...fakeSystem(), clock, restoreAudioMode, startRecording: answeredLate });
  const clip = recorder.record();
  recorder.stop();
  expect(await clip).toBeNull();
  expect(restoreAudioMode).not.toHaveBeenCalled();
  await clock.advance(5000);
  expect(world).toMatchObject({ takes: 1, listening: false });
  expect(restoreAudioMode).toHaveBeenCalledOnce();
});
