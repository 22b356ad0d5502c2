import fc from 'fast-check';
import { expect, test } from 'vitest';

import { settle } from '@test/fakes/clock';

import { createGate } from './gate';

/** A caller is named by two letters: its group and its device. */
function watch(size) {
  const gate = createGate(size);
  const [started, refused, running] = [[], [], []];
  const ask = (name, signal = new AbortController().signal) =>
    gate(
      [...name],
      signal,
      () => new Promise((finish) => (started.push(name), running.push({ name, finish }))),
    ).catch(() => refused.push(name));
  async function finish(index = 0) {
    running.splice(index, 1)[0]?.finish();
    await settle();
  }
  async function drain() {
    await settle();
    while (running.length > 0) await finish();
  }
  return { ask, finish, drain, started, refused, running };
}

test('groups take turns, and so do the devices of a group', async () => {
  const { ask, drain, started } = watch({ running: 1, each: 1, waiting: 10 });
  for (const name of ['a1', 'a1', 'a1', 'a2', 'a3', 'b1', 'b1']) ask(name);
  await drain();
  expect(started).toEqual(['a1', 'b1', 'a2', 'b1', 'a3', 'a1', 'a1']);
});

test('a full queue turns away whoever has the most, and a caller who has gone gives up their place', async () => {
  const { ask, drain, started, refused } = watch({ running: 1, each: 1, waiting: 3 });
  const leaving = new AbortController();
  for (const name of ['a1', 'a1', 'a1', 'a1', 'a2']) ask(name);
  ask('b1', leaving.signal);
  leaving.abort();
  ask('c1');
  await drain();
  expect({ started, refused }).toEqual({ started: ['a1', 'c1', 'a2', 'a1'], refused: ['a1', 'a1', 'b1'] });
});

test('no limit is ever passed, and every job is run or turned away', async () => {
  const steps = fc.array(fc.oneof(fc.constantFrom('a1', 'a2', 'b1', 'c1'), fc.nat(2)), {
    maxLength: 60,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const { ask, finish, drain, started, refused, running } = watch({ running: 3, each: 2, waiting: 4 });
      for (const step of script) {
        await (typeof step === 'number' ? finish(step) : (ask(step), settle()));
        expect(running.length).toBeLessThanOrEqual(3);
        expect(running.filter(({ name }) => name[0] === 'a').length).toBeLessThanOrEqual(2);
      }
      await drain();
      expect([...started, ...refused].sort()).toEqual(
        script.filter((step) => typeof step === 'string').sort(),
      );
    }),
  );
});
