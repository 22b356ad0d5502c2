import { expect, test, vi } from 'vitest';

import { startTalking } from '@test/talk';

import { warmUp } from '.';

test('each language is looked up in once its pack has loaded, until that is cancelled', async () => {
  const { prediction, clock } = await startTalking();
  const predictRow = vi.fn(prediction.predictRow);
  const cancel = warmUp({ ...prediction, predictRow }, clock);
  const warmed = () => [...new Set(predictRow.mock.calls.map(([{ lang }]) => lang))].sort();

  await prediction.use(['en', 'ar', 'zh']);
  await clock.advance(1000);
  expect(warmed()).toEqual(['ar', 'zh']);

  await prediction.use(['sv']);
  cancel();
  await clock.advance(1000);
  expect(warmed()).toEqual(['ar', 'zh']);
});
