import { expect, test, vi } from 'vitest';

import { startTalking } from '@test/talk';

import { warmUp } from '.';

test('each language is looked up in once its pack has loaded, until that is cancelled', async () => {
  const { prediction, clock } = await startTalking();
  const predict = vi.fn(prediction.predict);
  const cancel = warmUp({ ...prediction, predict }, clock);
  const warmed = () => [...new Set(predict.mock.calls.map(([{ lang }]) => lang))].sort();

  await prediction.use(['en', 'ar', 'zh']);
  await clock.advance(1000);
  expect(warmed()).toEqual(['ar', 'zh']);

  await prediction.use(['sv']);
  cancel();
  await clock.advance(1000);
  expect(warmed()).toEqual(['ar', 'zh']);
});
