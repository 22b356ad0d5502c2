import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  ACCESS_RANGES,
  ADVANCE_SOURCES,
  lateAllowanceOf,
  longPressOf,
  SCAN_PATTERNS,
  scanProblemOf,
  SELECT_SOURCES,
} from '@/types/records';
import { LETTERS, startScanning } from '@test/scanning';

import { DEFAULT_OPTIONS, isScanning } from '..';

const NUMBERS = [
  'intervalMs',
  'loops',
  'groupLoops',
  'firstStopExtraMs',
  'debounceMs',
  'switchHoldMs',
  'dwellMs',
  'longPressMs',
  'lateMs',
  'callHoldMs',
];
const TOGGLES = [
  'backFirst',
  'pauseAfterSelect',
  'waitForCue',
  'actOnRelease',
  'holdToRepeat',
  'auditoryPreview',
];

function anyValueOf(name) {
  const { min, max, step } = ACCESS_RANGES[name];
  return fc.oneof(
    fc.constantFrom(min, max),
    fc.nat((max - min) / step).map((steps) => min + steps * step),
  );
}

const accepted = fc
  .record({
    ...Object.fromEntries(NUMBERS.map((name) => [name, anyValueOf(name)])),
    ...Object.fromEntries(TOGGLES.map((name) => [name, fc.boolean()])),
    scanPattern: fc.constantFrom(...SCAN_PATTERNS),
    advanceSource: fc.constantFrom('timer', ...ADVANCE_SOURCES),
    selectSource: fc.constantFrom(...SELECT_SOURCES),
    longPress: fc.constantFrom('off', 'select', 'back'),
    callBy: fc.constantFrom('off', 'hold'),
  })
  .map((options) => ({ ...DEFAULT_OPTIONS, ...options, scanEnabled: true }))
  .filter((options) => !scanProblemOf(options));

/** Someone who goes by the highlight, knows nothing of the repeat guard, and lets go `slowMs` late where they may. */
async function reachAll(options, slowMs) {
  const app = await startScanning(options);
  const { advanceSource, selectSource, switchHoldMs, longPressMs, holdToRepeat } = options;
  const longPress = longPressOf(options);
  const state = app.selector.scan.getState;

  async function operate(source, selects) {
    const mustBeBrief = selects ? longPress === 'back' : longPress !== 'off' || holdToRepeat;
    const heldMs =
      (selects && longPress === 'select' ? longPressMs : switchHoldMs) + (mustBeBrief ? 0 : slowMs);
    if (source === 'switch') return app.press(selects ? 'Enter' : 'Space', heldMs, 0);
    const travel = source === 'gesture' ? 80 : 0;
    app.selector.screen.down('finger', { x: 0, y: 0 }, selects ? 'second' : 'first');
    await app.wait(heldMs);
    app.selector.screen.up('finger', selects ? { x: 0, y: travel } : { x: travel, y: 0 });
  }

  for (const label of LETTERS.flat()) {
    const before = app.chosen.length;
    for (let turns = 0; app.chosen.length === before && turns < 600; turns++) {
      const { phase, passed, due } = state();
      const now = app.clock.elapsed();
      const offered = app.isOffered(label);
      if (phase === 'paused')
        await (selectSource === 'dwell' ? operate(advanceSource, false) : operate(selectSource, true));
      else if (!isScanning(state()) || phase === 'cueing') await app.wait(100);
      else if (offered ? selectSource === 'dwell' : advanceSource === 'timer')
        await app.wait(Math.max(0, due - now - 100));
      else if (!offered) await operate(advanceSource, false);
      else if (!passed || now - passed.at >= lateAllowanceOf(options)) await operate(selectSource, true);
      await app.wait(100);
    }
  }
  return app.chosen;
}

test.each([
  [{ debounceMs: 1500 }, 0],
  [{ debounceMs: 1000 }, 600],
  [{}, 2000],
])(
  'one switch at 1.0 s with %o and presses of %i ms reaches the first item of a row',
  async (options, slowMs) =>
    expect(await reachAll({ ...DEFAULT_OPTIONS, ...options, scanEnabled: true }, slowMs)).toEqual(
      LETTERS.flat(),
    ),
);

test('every accepted set-up reaches every item, and chooses nothing else', () =>
  fc.assert(
    fc.asyncProperty(accepted, fc.constantFrom(0, 400, 1000), async (options, slowMs) => {
      expect(await reachAll(options, slowMs)).toEqual(LETTERS.flat());
    }),
    { seed: 1, numRuns: 120, endOnFailure: true },
  ));
