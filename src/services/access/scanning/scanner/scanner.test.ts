import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEFAULT_OPTIONS, PRESETS } from '../../settings/presets';
import {
  arrange,
  cuesOf,
  litStop,
  scan,
  SCAN_OFF,
  targetsOf,
  type ScanContext,
  type ScanEvent,
  type ScanNode,
} from '.';

const row = (id: string, length: number): ScanNode => ({
  id,
  children: Array.from({ length }, (_, index) => ({ id: `${id}.${index}`, cue: { text: `${index}` } })),
});
const screens = fc.array(fc.option(fc.nat(20)), { maxLength: 20 }).map((lengths): ScanNode => ({
  id: 'screen',
  children: lengths.map((length, index) =>
    length === null ? { id: `alone${index}` } : row(`row${index}`, length),
  ),
}));
const contextOf = (tree: ScanNode, options = {}, now = 0): ScanContext => ({
  options: { ...DEFAULT_OPTIONS, ...options },
  tree,
  sound: null,
  now,
});

test('arranging keeps every target in order, at most two presses away, in groups of two to eight', () => {
  fc.assert(
    fc.property(screens, (screen) => {
      const arranged = arrange(screen, 'rowColumn');
      expect(targetsOf(arranged)).toEqual(targetsOf(screen));
      expect(arrange(screen, 'linear').children).toEqual(targetsOf(screen));
      for (const { children } of arranged.children!.filter((stop) => stop.children)) {
        expect(children!.length).toBeGreaterThanOrEqual(2);
        expect(children!.length).toBeLessThanOrEqual(8);
        expect(children!.some((child) => child.children)).toBe(false);
      }
    }),
  );
});

test('a group is named by its contents, each in its own language', () => {
  const children = [
    { id: '1', cue: { text: 'å', lang: 'sv' } },
    { id: '2', cue: { text: 'Kan du öppna fönstret', lang: 'sv' } },
    { id: '3', cue: { text: 'space' } },
  ] as const;
  expect(cuesOf({ id: 'row', children })).toEqual([
    { text: 'å, Kan du öppna', lang: 'sv' },
    { text: 'space' },
  ]);
});

/** Runs sixty steps on timers that fire late, and gives the moment of each. */
function stepTimes(lateMs: (step: number) => number) {
  const tree = arrange(row('screen', 100), 'linear');
  const at = (now: number) => contextOf(tree, { intervalMs: 300 }, now);
  let { state } = scan(SCAN_OFF, { type: 'start' }, at(0));
  return Array.from({ length: 60 }, (_, step) => {
    const now = state.due + lateMs(step);
    state = scan(state, { type: 'timer', ticket: state.ticket }, at(now)).state;
    expect(litStop(state, DEFAULT_OPTIONS)?.id).toBe(`screen.${step + 1}`);
    return now;
  });
}

test('lateness does not add up over sixty steps', () => {
  expect(stepTimes(() => 12).at(-1)).toBe(18_012);
});

test('a 2 s stall skips no stop and hurries none', () => {
  const times = stepTimes((step) => (step === 10 ? 2000 : 0));
  expect([times[11] - times[10], times[59]]).toEqual([300, 20_000]);
});

test('whatever happens, only a lit target is activated, by a select or a dwell, and stale timers do nothing', () => {
  const types = [
    'next',
    'previous',
    'select',
    'back',
    'hold',
    'release',
    'suspend',
    'resume',
    'rest',
    'wake',
    'timer',
    'cued',
    'drawn',
  ] as const;
  const happenings = fc.array(fc.oneof({ arbitrary: fc.constantFrom(...types), weight: 8 }, screens), {
    minLength: 40,
    maxLength: 80,
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(PRESETS)),
      fc.boolean(),
      happenings,
      (preset, auditoryPreview, all) => {
        let context = contextOf(row('screen', 3), { ...preset, auditoryPreview });
        let { state } = scan(SCAN_OFF, { type: 'start' }, context);
        for (const happening of all) {
          if (typeof happening !== 'string') context = { ...context, tree: arrange(happening, 'rowColumn') };
          const type = typeof happening === 'string' ? happening : 'treeChanged';
          const outcome = scan(state, { type, ticket: state.ticket } as ScanEvent, context);
          for (const effect of outcome.effects.filter((one) => one.type === 'activate')) {
            expect(effect.target).toBe(litStop(state, context.options));
            expect(targetsOf(context.tree)).toContainEqual(effect.target);
            expect(preset.selectSource === 'dwell' ? ['select', 'timer'] : ['select']).toContain(type);
          }
          state = outcome.state;
          expect(scan(state, { type: 'timer', ticket: state.ticket - 1 }, context)).toEqual({
            state,
            effects: [],
          });
        }
      },
    ),
  );
});
