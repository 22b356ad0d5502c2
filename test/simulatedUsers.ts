import fc from 'fast-check';

import { clamp } from '@/lib/clamp';
import { methodOf, PRESETS, review, type Advice } from '@/services/access';
import type { AccessOptions } from '@/types/records';

import { KEY_SIZE, mountRows, startAccess } from './scanning';

/** A mean and its standard deviation, in milliseconds. */
type Spread = [number, number];

interface Person {
  options: Partial<AccessOptions>;
  /** From seeing what they want to pressing it. With a pointer, how long a glance at another key lasts. */
  takes: Spread;
  holds?: Spread;
  /** How often a press comes twice, a stray one comes first, or they go for the wrong letter. */
  doubles?: number;
  bumps?: number;
  misspells?: number;
  /** The standard deviation of their aim, in points. */
  scatter?: number;
}

const scan = { scanEnabled: true };
const pointer = { pointerEnabled: true };

export const PEOPLE = {
  'switch, a little late': { options: scan, takes: [880, 170] },
  'switch, slow and uneven': { options: scan, takes: [900, 380] },
  'switch, quicker than the scan': { options: { ...scan, intervalMs: 1500 }, takes: [420, 70] },
  'switch, doubled presses': { options: scan, takes: [620, 100], doubles: 0.2 },
  'switch, stray bumps': { options: scan, takes: [620, 100], holds: [350, 50], bumps: 0.08 },
  'switch, well tuned': { options: scan, takes: [620, 100] },
  'switch, well tuned, misspells': { options: scan, takes: [620, 100], misspells: 0.12 },
  'step and wait, hurried': {
    options: { ...scan, ...PRESETS.stepAndWait, dwellMs: 1000 },
    takes: [750, 200],
  },
  'touch, tremor': { options: {}, takes: [1200, 250], doubles: 0.25 },
  'touch, brushes keys': { options: {}, takes: [1200, 250], holds: [350, 50], bumps: 0.2 },
  'touch, hold too long': { options: { holdMs: 500 }, takes: [1200, 250], holds: [520, 120] },
  'touch, wide aim': { options: {}, takes: [1200, 250], scatter: 18 },
  'touch, steady, misspells': { options: {}, takes: [600, 150], misspells: 0.12 },
  'dwell, long glances': { options: { ...pointer, pointerDwellMs: 600 }, takes: [450, 150] },
  'dwell, short glances': { options: { ...pointer, pointerDwellMs: 1500 }, takes: [350, 90] },
  'dwell, well tuned, misspells': {
    options: { ...pointer, pointerDwellMs: 700 },
    takes: [350, 90],
    misspells: 0.12,
  },
} satisfies Record<string, Person>;

const BACKSPACE = '<';
/** On a phone, in points. Ten keys take more selections for a letter, by the ratio that `bench:effort` finds. */
const KEYBOARDS = {
  scanned: { rows: ['abcde', '<fghi', 'jklmn', 'opqrs'], width: 39, height: 80, perLetter: 1 },
  qwerty: { rows: ['abcdefghi', 'jklmnopqr', 'stuvwxyz<'], width: 39, height: 80, perLetter: 1 },
  tenKey: { rows: ['123', '456', '789', '*0<'], width: 97, height: 80, perLetter: 0.41 / 0.36 },
};
const BUMP: Spread = [50, 15];
const BOUNCE: Spread = [220, 50];
const ROUND_MS = 10 * 60_000;
const MOST_CHANGES = 5;

function randomOf(seed: number) {
  const draws = fc.sample(fc.nat(999_999), { seed, numRuns: 20_011, unbiased: true });
  let drawn = 0;
  const share = () => (draws[drawn++ % draws.length] + 0.5) / 1e6;
  const normal = () => Math.sqrt(-2 * Math.log(share())) * Math.cos(2 * Math.PI * share());
  return {
    normal,
    chance: (odds = 0) => share() < odds,
    ms: ([mean, deviation]: Spread) => Math.round(Math.max(mean / 4, mean + deviation * normal())),
    oneOf: (items: string) => items[Math.floor(share() * items.length)],
  };
}

/** Someone who copies letters on the real runtime, without suggestions, and takes each wrong one back. */
export async function simulate(person: Person, seed = 1) {
  const app = await startAccess(person.options, []);
  const { access, selector, clock, wait } = app;
  const random = randomOf(seed);
  const writer = app.talk.newWriter({ lang: 'en', secret: true });
  app.talk.bringToFront(writer);
  const options = () => access.method.getState().options;
  const { name: method } = methodOf(options());
  const progress = { wanted: '', wrong: 0, right: 0 };
  let keyboard = method === 'scanning' ? KEYBOARDS.scanned : KEYBOARDS.qwerty;
  const anyLetter = () => random.oneOf(keyboard.rows.join('').replace(BACKSPACE, ''));
  const chooseAim = () =>
    progress.wrong > 0 ? BACKSPACE : random.chance(person.misspells) ? anyLetter() : progress.wanted;
  let aim = '';

  function type(text: string) {
    writer.edit(text === BACKSPACE ? { type: 'backspace' } : { type: 'key', text });
    if (text === BACKSPACE) progress[progress.wrong > 0 ? 'wrong' : 'right']--;
    else if (progress.wrong > 0 || text !== progress.wanted) progress.wrong++;
    else {
      progress.wanted = anyLetter();
      if (++progress.right % 20 === 0) writer.edit({ type: 'clear' });
    }
    aim = chooseAim();
  }

  function mount() {
    const mounted = mountRows(
      selector,
      keyboard.rows.map((row) => [...row]),
      keyboard.rows[0],
    );
    for (const [key, control] of Object.entries(mounted.controls)) {
      const isKey = { guardKey: key, stays: key === BACKSPACE, onSelect: () => type(key) };
      selector.registry.put(Object.assign(control, isKey));
    }
    aim = progress.wanted = anyLetter();
    progress.wrong = 0;
    return mounted;
  }
  let screen = mount();

  function landOn(key: string) {
    const { rows, width, height } = keyboard;
    const row = rows.findIndex((keys) => keys.includes(key));
    const along = (place: number, side: number, count: number) =>
      KEY_SIZE * clamp(place + 0.5 + (random.normal() * (person.scatter ?? 0)) / side, 0.01, count - 0.01);
    return { x: along(rows[row].indexOf(key), width, rows[0].length), y: along(row, height, rows.length) };
  }

  async function contact(heldMs: number, at = landOn(aim)) {
    if (method === 'scanning') return app.press('Space', heldMs, 0);
    selector.touches.down('finger', selector.registry.controlAt(at)!, at);
    await wait(heldMs);
    selector.touches.up('finger', at);
  }

  async function press() {
    const at = landOn(aim);
    const holds = person.holds ?? [120, 20];
    await contact(random.ms(holds), at);
    if (random.chance(person.doubles))
      await wait(random.ms(BOUNCE)).then(() => contact(random.ms(holds), at));
  }

  const act = {
    async scanning() {
      const { phase, due } = selector.scan.getState();
      if (phase === 'recovering') return wait(50);
      const presses = screen.isOffered(aim) === (options().advanceSource === 'timer') || phase === 'paused';
      const leaves = options().selectSource === 'dwell' && screen.lit() === 'back';
      if (presses && !leaves) return wait(random.ms(person.takes)).then(press);
      if (random.chance(person.bumps))
        return wait((due - clock.elapsed()) / 2).then(() => contact(random.ms(BUMP)));
      return wait(Math.max(1, due - clock.elapsed()));
    },
    async touch() {
      await wait(random.ms(person.takes));
      return random.chance(person.bumps) ? contact(random.ms(BUMP), landOn(anyLetter())) : press();
    },
    async pointer() {
      selector.pointer.point({ x: -KEY_SIZE, y: -KEY_SIZE });
      await wait(400);
      const before = selector.choices.getState();
      while (random.chance(0.6)) {
        selector.pointer.point(landOn(anyLetter()));
        await wait(random.ms(person.takes));
        if (selector.choices.getState() !== before) return;
      }
      selector.pointer.point(landOn(aim));
      await wait(options().pointerDwellMs);
    },
  }[method];

  /** Writes for ten minutes, or forty by scanning, and returns the letters a minute. */
  async function write() {
    const [start, before] = [clock.elapsed(), progress.right];
    while (clock.elapsed() - start < ROUND_MS * (method === 'scanning' ? 4 : 1)) await act();
    return ((progress.right - before) / keyboard.perLetter / (clock.elapsed() - start)) * 60_000;
  }

  const advise = () => review(access.attempts(), options(), keyboard === KEYBOARDS.qwerty).advice;

  async function follow(advice: Advice) {
    if (advice.reason === 'largerKeys') {
      access.tryKeyboard('numeric10');
      keyboard = KEYBOARDS.tenKey;
      screen = mount();
    } else await access.propose({ options: { ...options(), [advice.setting]: advice.to } });
    access.keep();
    await wait(0);
  }

  /** Writes, and keeps each change that Tune-up proposes, until it proposes none. */
  async function tuneUp() {
    const rates = [await write()];
    const changes: Advice[] = [];
    for (let advice; changes.length < MOST_CHANGES && (advice = advise());) {
      changes.push(advice);
      await follow(advice);
      rates.push(await write());
    }
    return { before: rates[0], after: rates[rates.length - 1], changes };
  }

  return { app, write, advise, tuneUp };
}
