import fc from 'fast-check';
import { expect, test } from 'vitest';

import { chipTextSize } from './chips/chipGrid';
import { planComposer } from './composerPlan';
import { countFitting, inLines } from './conversation/pinLayout';
import { letterSize } from './keys/keySizes';

function plan(width, height, { scale = 1, count = null, ...more } = {}) {
  const tablet = Math.min(width, height) >= 600;
  const fontSize = Math.round(18 * scale);
  return planComposer({
    window: { landscape: width > height, short: height < 480, tablet },
    width,
    height: height - 60,
    freedHeight: scale >= 1.5 && height < 700 && !tablet ? 12 : 0,
    barHeight: 54,
    shortcutsHeight: 0,
    chips: { count, tablet, wideWords: false, fontSize, leading: 1.36 },
    keyRows: 4,
    keyColumns: 10,
    scanning: false,
    sentence: true,
    conversation: true,
    pins: false,
    ...more,
  });
}

function textSizes(width, height, { keyColumns = 10, keyRows = 4, ...more }) {
  const { chips, keysWidth, keysHeight } = plan(width, height, { keyColumns, keyRows, ...more });
  const pad = { width: keysWidth, columns: keyColumns, keyHeight: keysHeight / keyRows, gap: 4 };
  return [
    letterSize(22 * more.scale, pad),
    ...['something', 'well', 'I'].map((it) => chipTextSize(it, chips)),
  ];
}

test.each([
  [320, 568, 'column'],
  [844, 390, 'panes'],
  [768, 1024, 'column'],
  [1180, 760, 'wide'],
])('a %i by %i window is set out as %s, with full-size keys and the dashed row', (width, height, shape) => {
  expect(plan(width, height)).toMatchObject({ shape, sentence: true });
  expect(plan(width, height).keysHeight).toBeGreaterThanOrEqual(4 * 48);
});

test('short of height, the pinned phrases share a row and the dashed row goes before the keys shrink', () => {
  expect(plan(390, 844, { pins: true, shortcutsHeight: 54 })).toMatchObject({
    pinsRow: true,
    sentence: true,
  });
  expect(plan(320, 568, { pins: true })).toMatchObject({ pinsRow: false, sentence: true });
  expect(plan(320, 568, { shortcutsHeight: 54 })).toMatchObject({ sentence: false, keysHeight: 4 * 48 });
  expect(plan(320, 568, { shortcutsHeight: 112, keyRows: 6 }).keysHeight).toBe(6 * 40);
});

test('a system keyboard never brings the panes, which would take the focus from its field', () => {
  expect([390, 190].map((height) => plan(844, height, { keyRows: 0 }).shape)).toEqual(['wide', 'wide']);
});

test('Low vision at 300% on a small phone has legible chips and ten-key letters', () => {
  const [letters, longWord] = textSizes(360, 640, { scale: 3.25, count: 6, keyColumns: 3, barHeight: 58 });
  expect(letters).toBeGreaterThanOrEqual(30);
  expect(longWord).toBeGreaterThanOrEqual(18);
});

const windows = fc.tuple(fc.integer({ min: 320, max: 1400 }), fc.integer({ min: 320, max: 1400 }));
const setups = fc.record({
  count: fc.constantFrom(null, 3, 4, 5, 6),
  keyColumns: fc.constantFrom(3, 6, 10, 12),
  keyRows: fc.integer({ min: 4, max: 6 }),
  scanning: fc.boolean(),
  pins: fc.boolean(),
  shortcutsHeight: fc.constantFrom(0, 54),
});

test('a larger font size never makes a chip or a letter smaller', () => {
  const scales = Array.from({ length: 26 }, (_, step) => 0.8 + step / 10);
  fc.assert(
    fc.property(windows, setups, ([width, height], setup) => {
      const sizes = scales.map((scale) => textSizes(width, height, { ...setup, scale }));
      for (const at of sizes[0].keys()) {
        const ofOneText = sizes.map((all) => all[at]);
        expect(ofOneText).toEqual(ofOneText.toSorted((a, b) => a - b));
      }
    }),
    { numRuns: 400 },
  );
});

test('a scan meets Speak after at most four chips, in any window', () => {
  fc.assert(
    fc.property(
      windows,
      setups,
      (window, setup) => plan(...window, { ...setup, scanning: true }).chips.columns <= 4,
    ),
  );
});

test('pinned phrases leave a place for More only when they need one, and short ones share a line', () => {
  expect([152, 151, 48].map((room) => countFitting([48, 48, 48], room, 4))).toEqual([3, 1, 0]);
  const lines = inLines(['Yes', 'No', 'OK', 'Thank you'].map((label) => ({ label })));
  expect(lines.map((line) => line.length)).toEqual([2, 1, 1]);
});
