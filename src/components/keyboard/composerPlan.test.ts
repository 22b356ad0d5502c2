import { expect, test } from 'vitest';

import { planComposer, type ComposerNeeds } from './composerPlan';

const plan = (width: number, height: number, more: Partial<ComposerNeeds> = {}) =>
  planComposer({
    window: { width, landscape: width > height, short: height < 480, tablet: Math.min(width, height) >= 600 },
    height: height - 60,
    barHeight: 56,
    chipsHeight: 56,
    shortcutsHeight: 0,
    keyRows: 4,
    fewKeys: false,
    sentence: true,
    ...more,
  });

test.each([
  [320, 568, 'column'],
  [844, 390, 'panes'],
  [768, 1024, 'column'],
  [1180, 760, 'wide'],
])('a %i by %i window is set out as %s, with full-size keys and the sentence', (width, height, shape) => {
  expect(plan(width, height)).toMatchObject({ shape, sentence: true, keys: { flexBasis: 4 * 48 } });
});

test('on the smallest phone the sentence gives way before the keys shrink', () => {
  expect(plan(320, 568, { shortcutsHeight: 56 })).toMatchObject({
    sentence: false,
    keys: { flexBasis: 4 * 48 },
  });
  expect(plan(320, 568, { shortcutsHeight: 112, keyRows: 6 }).keys.flexBasis).toBe(6 * 40);
});

test('a system keyboard never brings the panes, which would take the focus from its field', () => {
  expect([390, 190].map((height) => plan(844, height, { keyRows: 0 }).shape)).toEqual(['wide', 'wide']);
});
