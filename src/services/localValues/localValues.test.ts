import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import * as z from 'zod';

import { connect } from '@test/sqlite';

import { openDatabase } from '@/db/database';
import { readLocalValues } from '@/db/repos/localValues';

import { loadLocalValues } from '.';

/** `works` says of each write in turn whether it gets through. */
async function openWith(works) {
  const file = connect();
  const runAsync = (...write) => (works() ? file.runAsync(...write) : Promise.reject(new Error('cut off')));
  const onFailure = vi.fn();
  const local = await loadLocalValues(await openDatabase({ ...file, runAsync }), onFailure);
  const [draft, held] = ['draft', 'held'].map((name) => local.define(name, z.string(), ''));
  return { local, draft, held, onFailure, stored: () => readLocalValues(file) };
}

test('two values that swap are never stored half swapped, whichever writes fail', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.boolean(), { minLength: 8 }), async (outcomes) => {
      let works = () => true;
      const { draft, held, stored } = await openWith(() => works());
      await Promise.all([draft.set('tea'), held.set('window')]);
      works = () => outcomes.pop() ?? true;
      while (outcomes.length > 0) {
        const [first, second] = [draft.getState(), held.getState()];
        await Promise.all([draft.set(second), held.set(first)]);
        expect([...(await stored()).values()].sort()).toEqual(['tea', 'window']);
      }
    }),
    { numRuns: 20 },
  ));

test('a value whose write failed is reported, and stored by a retry', async () => {
  let works = false;
  const { local, draft, onFailure, stored } = await openWith(() => works);
  await draft.set('tea');
  expect(onFailure).toHaveBeenCalledOnce();
  works = true;
  local.retry();
  await expect.poll(stored).toEqual(new Map([['draft', 'tea']]));
});
