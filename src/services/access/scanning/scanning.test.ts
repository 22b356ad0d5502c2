import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  accessSchema,
  ADVANCE_SOURCES,
  DEFAULT_SETTINGS,
  SELECT_SOURCES,
  type AccessOptions,
} from '@/types/records';
import { LETTERS, mountRows, startScanning } from '@test/scanning';

import { DEFAULT_METHOD, PRESETS } from '../settings/presets';

type App = Awaited<ReturnType<typeof startScanning>>;

const parse = (options: Partial<AccessOptions>) =>
  accessSchema.safeParse({ ...DEFAULT_SETTINGS.access, ...options });
const ALL_PAIRS = ADVANCE_SOURCES.flatMap((advanceSource) =>
  SELECT_SOURCES.map((selectSource) => ({ advanceSource, selectSource })),
);
const PAIRS = ALL_PAIRS.filter((pair) => parse(pair).success);

async function touch({ selector, wait }: App, half: 'first' | 'second', dx = 0, dy = 0, heldMs = 0) {
  selector.screen.down('finger', { x: 200, y: 200 }, half);
  await wait(heldMs);
  selector.screen.up('finger', { x: 200 + dx, y: 200 + dy });
  await wait(100);
}

/** Chooses a control with only the inputs that the pair gives. */
async function pick(app: App, { advanceSource, selectSource }: (typeof PAIRS)[number], label: string) {
  const move = {
    timer: () => app.wait(500),
    switch: () => app.press('Space'),
    tap: () => touch(app, 'first'),
    gesture: () => touch(app, 'first', 80, 0),
  }[advanceSource];
  const select = {
    dwell: () => app.wait(1500),
    switch: () => app.press('Enter'),
    tap: () => touch(app, 'second'),
    gesture: () => touch(app, 'first', 0, 80),
  }[selectSource];
  const before = app.chosen.length;
  for (let turns = 0; app.chosen.length === before && turns < 60; turns++)
    await (app.isOffered(label) ? select() : move());
}

describe('source pairs', () => {
  test('the schema refuses what nobody could use, and says why', () => {
    const reasonOf = (options: Partial<AccessOptions>) => parse(options).error?.issues[0].message;
    expect(PAIRS).toHaveLength(15);
    expect(reasonOf({ advanceSource: 'timer', selectSource: 'dwell' })).toBe('noInput');
    expect(reasonOf({ ...PRESETS.swipes, swipeSelect: 'right' })).toBe('sameSwipe');
    expect(reasonOf({ ...PRESETS.shortAndLong, switchHoldMs: 600 })).toBe('longPressTooShort');
  });

  test.each(PAIRS)('$advanceSource and $selectSource can choose anything, and nothing else', (pair) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom(...LETTERS.flat()), { minLength: 1, maxLength: 5 }),
        fc.record({
          scanPattern: fc.constantFrom('rowColumn', 'linear'),
          backFirst: fc.boolean(),
          actOnRelease: fc.boolean(),
        }),
        async (wanted, options) => {
          const app = await startScanning({ ...pair, ...options });
          for (const label of wanted) await pick(app, pair, label);
          expect(app.chosen).toEqual(wanted);
        },
      ),
      { numRuns: 6 },
    ),
  );

  test.each(PAIRS)('ten idle minutes of $advanceSource and $selectSource activate nothing', async (pair) => {
    const app = await startScanning({ ...pair, scanPattern: 'linear', auditoryPreview: true });
    await app.wait(600_000);
    expect(app.chosen).toEqual([]);
  });
});

describe('timed scanning', () => {
  test('it pauses after exactly two passes, and the waking press selects nothing', async () => {
    const app = await startScanning({ loops: 2 });
    const seen = [];
    for (let second = 0; second < 7; second++) {
      await app.wait(999);
      seen.push(app.lit());
      await app.wait(1);
    }
    const pass = ['[a+b+c]', '[d+e+f]', '[g+h+i]'];
    expect(seen).toEqual([...pass, ...pass, '']);
    await app.press();
    expect([app.lit(), app.chosen]).toEqual(['[a+b+c]', []]);
  });

  test('the first item has extra time after a selection', async () => {
    const app = await startScanning();
    await app.press('Space', 0, 1499);
    expect(app.lit()).toBe('a');
    await app.wait(1);
    expect(app.lit()).toBe('b');
  });

  test('a step redraws only what changed', async () => {
    const app = await startScanning();
    await app.press('Space', 0, 0);
    app.redrawn.length = 0;
    await app.wait(1500);
    expect(app.redrawn).toEqual(['a', 'b']);
  });

  test('the Back stop and the pass limit both leave a wrong row, and resume at the one before it', async () => {
    const app = await startScanning({ firstStopExtraMs: 0 });
    await app.wait(1000);
    await app.press('Space', 0, 3000);
    expect(app.lit()).toBe('back');
    await app.press();
    expect(app.lit()).toBe('[a+b+c]');
    await app.wait(1000);
    await app.press('Space', 0, 4000);
    expect([app.lit(), app.chosen]).toEqual(['[a+b+c]', []]);
  });

  test('a control that is often wanted twice keeps the highlight for one step', async () => {
    const app = await startScanning({ firstStopExtraMs: 0 });
    app.selector.registry.put({ ...app.controls.d, stays: true });
    await app.wait(1000);
    for (let presses = 0; presses < 3; presses++) await app.press();
    expect([app.lit(), app.chosen]).toEqual(['d', ['d', 'd']]);
    await app.wait(1000);
    expect(app.lit()).toBe('[a+b+c]');
  });

  test('when asked to pause after a selection, nothing moves or sounds until a press that types nothing', async () => {
    const app = await startScanning({ pauseAfterSelect: true, scanPattern: 'linear', auditoryPreview: true });
    await app.wait(600);
    await app.press();
    const { said, played } = app.device.sound;
    const sounds = said.length + played.length;
    await app.wait(30_000);
    expect([app.lit(), said.length + played.length]).toEqual(['', sounds]);
    await app.press();
    expect([app.lit(), app.chosen]).toEqual(['a', ['a']]);
  });

  test('a resting user is scanned for one pass and then left in peace', async () => {
    const app = await startScanning({ firstStopExtraMs: 0 });
    app.selector.rest();
    await app.press('Space', 0, 2999);
    expect(app.lit()).toBe('[g+h+i]');
    await app.wait(1);
    expect(app.selector.scan.getState()).toMatchObject({ phase: 'paused', resting: true });
  });

  test('the screen stays awake, and the background pauses the scan and forgets a held switch', async () => {
    const app = await startScanning({ switchHoldMs: 300, scanPattern: 'linear' });
    const { input, foreground } = app.device;
    expect(input.isAwake()).toBe(true);
    input.down('Space');
    foreground.set(false);
    await app.wait(5000);
    expect(input.isAwake()).toBe(false);
    foreground.set(true);
    await app.press('Space', 300);
    expect([app.lit(), app.chosen, input.isAwake()]).toEqual(['a', [], true]);
  });
});

describe('switches', () => {
  test('a press that starts 10 ms before a move, under a 300 ms hold, selects the earlier stop', async () => {
    const app = await startScanning({ switchHoldMs: 300, scanPattern: 'linear' });
    await app.wait(990);
    await app.press('Space', 400);
    expect(app.chosen).toEqual(['a']);
  });

  test('a press that is too short is reported, and the scan goes on', async () => {
    const app = await startScanning({ switchHoldMs: 300, scanPattern: 'linear' });
    await app.press('Space', 140, 1000);
    expect(app.selector.lastPress.getState()).toEqual({ input: 'Space', heldMs: 140, result: 'tooShort' });
    expect([app.lit(), app.chosen]).toEqual(['b', []]);
  });

  test('a 50 ms press selects, three contacts within 60 ms act once, and so does a hold of 5 s', async () => {
    const app = await startScanning({ ...PRESETS.oneSwitch, scanPattern: 'linear', holdToRepeat: true });
    await app.press('Space', 50);
    for (let contacts = 0; contacts < 3; contacts++) await app.press('Space', 10, 10);
    expect(app.selector.lastPress.getState()?.result).toBe('tooSoon');
    await app.wait(100);
    for (let ms = 0; ms < 5000; ms += 250) {
      app.device.input.down('Space', ms > 0);
      await app.wait(250);
    }
    app.device.input.up('Space');
    expect(app.chosen).toEqual(['a', 'a', 'a']);
  });

  test.each([
    { holdToRepeat: false, lit: 'b' },
    { holdToRepeat: true, lit: 'e' },
  ])(
    'a move key held for 3 s reaches $lit when holdToRepeat is $holdToRepeat',
    async ({ holdToRepeat, lit }) => {
      const app = await startScanning({ ...PRESETS.twoSwitches, scanPattern: 'linear', holdToRepeat });
      await app.press('Space', 3000, 5000);
      expect(app.lit()).toBe(lit);
    },
  );

  test('a lost key-up neither freezes the scan nor swallows the next press', async () => {
    const app = await startScanning({ actOnRelease: true, scanPattern: 'linear' });
    app.device.input.down('Space');
    await app.wait(16_000);
    await app.press();
    expect(app.chosen).toEqual(['b']);
  });

  test('leaving a wrong row of three keys costs four presses, or one with a back input', async () => {
    const app = await startScanning({ ...PRESETS.twoSwitches, longPress: 'back' });
    app.access.adopt({}, { ...DEFAULT_METHOD.keys, back: 'Digit3' });
    for (const code of ['Space', 'Enter', 'Space', 'Space', 'Space', 'Enter']) await app.press(code);
    expect(app.lit()).toBe('[d+e+f]');
    for (const code of ['Enter', 'Digit3']) await app.press(code);
    expect(app.lit()).toBe('[d+e+f]');
    await app.press('Enter');
    await app.press('Enter', 900);
    expect([app.lit(), app.chosen]).toEqual(['[d+e+f]', []]);
  });

  test('a short press moves and a long one selects as soon as it is long enough', async () => {
    const app = await startScanning({ ...PRESETS.shortAndLong, scanPattern: 'linear' });
    await app.press('Space', 799);
    app.device.input.down('Space');
    await app.wait(800);
    expect(app.chosen).toEqual(['b']);
  });

  test('step and wait shows its countdown, and can choose nothing', async () => {
    const app = await startScanning(PRESETS.stepAndWait);
    await app.press();
    expect(app.marks.get('[a+b+c]')).toEqual({ look: 'lit', countdownMs: 1500 });
    for (let presses = 0; presses < 3; presses++) await app.press();
    await app.wait(60_000);
    expect([app.lit(), app.chosen]).toEqual(['', []]);
  });

  test('only the keys that are switches are taken from the keyboard', async () => {
    const { input } = (await startScanning()).device;
    expect([input.down('Space'), input.down('KeyA')]).toEqual([true, false]);
    expect((await startScanning(PRESETS.screenTap)).device.input.down('Space')).toBe(false);
  });
});

describe('the screen as a switch', () => {
  test('a slow swipe selects what was lit at touch-down', async () => {
    const app = await startScanning({ selectSource: 'gesture', scanPattern: 'linear' });
    await app.wait(900);
    await touch(app, 'first', -70, 0, 2500);
    expect(app.chosen).toEqual(['a']);
  });

  test('a movement between a tap and a swipe does neither', async () => {
    const app = await startScanning({ advanceSource: 'gesture', selectSource: 'tap', scanPattern: 'linear' });
    await touch(app, 'first', 40, 0);
    expect([app.lit(), app.chosen]).toEqual(['a', []]);
    await touch(app, 'first', 15, 0);
    expect(app.chosen).toEqual(['a']);
  });
});

describe('a screen that changes', () => {
  test('deleting the lit item never activates its neighbour, even when the list reuses its view', async () => {
    const app = await startScanning(PRESETS.twoSwitches);
    for (const code of ['Enter', 'Space']) await app.press(code);
    const { b, c } = app.controls;
    app.selector.registry.put({ ...b, label: c.label, onSelect: c.onSelect });
    app.selector.registry.remove('c');
    await app.wait(5000);
    await app.press('Enter');
    expect(app.chosen).toEqual([]);
    await app.press('Enter');
    expect(app.chosen).toEqual(['c']);
  });

  test('the highlight stays on its item when another arrives before it', async () => {
    const app = await startScanning({ ...PRESETS.twoSwitches, scanPattern: 'linear' });
    await app.press('Space');
    app.selector.registry.put({ ...app.controls.a, id: 'new', label: 'new', order: -1 });
    await app.wait(0);
    await app.press('Enter');
    expect(app.chosen).toEqual(['b']);
  });

  test('a screen that arrives just after the selection that opened it is scanned from its top', async () => {
    const app = await startScanning({ ...PRESETS.twoSwitches, scanPattern: 'linear' });
    await app.press('Enter', 0, 400);
    app.selector.registry.put({ ...app.controls.a, id: 'new', label: 'new', order: -1, showScan() {} });
    await app.wait(0);
    await app.press('Space');
    expect(app.lit()).toBe('a');
  });

  test('plus keeps the highlight when it enables minus beside it', async () => {
    const app = await startScanning(PRESETS.twoSwitches, [['back'], ['minus', 'plus']]);
    const { registry } = app.selector;
    registry.put({ ...app.controls.minus, disabled: true });
    registry.put({ ...app.controls.plus, stays: true, onSelect: () => registry.put(app.controls.minus) });
    await app.wait(0);
    for (const code of ['Space', 'Enter']) await app.press(code);
    expect(app.lit()).toBe('plus');
  });

  test('only the topmost scope is scanned, and disabled controls are skipped', async () => {
    const app = await startScanning(PRESETS.twoSwitches);
    const dialog = mountRows(app.selector, [['busy', 'close']], 'dialog');
    app.selector.registry.put({ ...dialog.controls.busy, disabled: true });
    await app.wait(0);
    expect([app.lit(), dialog.lit()]).toEqual(['', 'close']);
    app.selector.registry.remove('dialog');
    await app.wait(0);
    expect(app.lit()).toBe('[a+b+c]');
  });
});

test('a double press deletes one word, and a later press another', async () => {
  const app = await startScanning({ scanPattern: 'linear' });
  app.selector.registry.put({ ...app.controls.a, stays: true, repeats: false });
  await app.wait(0);
  for (const chosen of ['a', 'a', 'aa']) {
    await app.press('Space', 0, 300);
    expect(app.chosen.join('')).toBe(chosen);
  }
});

test('a double press on Record does not end the take', async () => {
  const app = await startScanning({ scanPattern: 'linear' });
  await app.press('Space', 0, 300);
  const take = mountRows(app.selector, [['Stop']], 'take');
  app.selector.registry.put({ kind: 'scope', id: 'take', parentId: null, silent: true, view: () => null });
  for (const chosen of [[], ['Stop']]) {
    await app.press('Space', 0, 300);
    expect(take.chosen).toEqual(chosen);
  }
});
