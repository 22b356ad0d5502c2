import type { Control, DwellMark, ScanMark, Selector, TouchMark } from '@/services/access';
import type { AccessOptions } from '@/types/records';

import { startRuntime } from './runtime';

export const KEY_SIZE = 50;

/** Registers rows of keys as the components would, side by side in squares of `KEY_SIZE`. */
export function mountRows({ registry }: Selector, rows: string[][], scope = 'screen') {
  const chosen: string[] = [];
  const marks = new Map<string, ScanMark | null>();
  const touchMarks = new Map<string, TouchMark | null>();
  const dwellMarks = new Map<string, DwellMark | null>();
  const redrawn: string[] = [];
  const controls: Record<string, Control> = {};
  const scroll = { y: 0 };
  const stop = (id: string, parentId: string, order: number) => ({
    id,
    parentId,
    order,
    showScan(mark: ScanMark | null) {
      marks.set(id, mark);
      redrawn.push(id);
    },
  });

  registry.put({ kind: 'scope', id: scope, parentId: null, view: () => null });
  rows.forEach((labels, row) => {
    const group = labels.join('+');
    registry.put({ kind: 'group', ...stop(`[${group}]`, scope, row), view: () => null });
    labels.forEach((label, column) => {
      const bounds = () => ({
        x: column * KEY_SIZE,
        y: row * KEY_SIZE - scroll.y,
        width: KEY_SIZE,
        height: KEY_SIZE,
      });
      controls[label] = {
        kind: 'control',
        ...stop(label, `[${group}]`, column),
        label,
        repeats: true,
        view: () => ({ getBoundingClientRect: bounds, compareDocumentPosition: () => 0 }),
        onSelect: () => void chosen.push(label),
        showDwell: (mark) => void dwellMarks.set(label, mark),
        showTouch: (mark) => void touchMarks.set(label, mark),
      };
      registry.put(controls[label]);
    });
  });

  const marked = (look: ScanMark['look']) =>
    [...marks].filter(([, mark]) => mark?.look === look).map(([id]) => id);
  return {
    chosen,
    controls,
    marks,
    touchMarks,
    dwellMarks,
    redrawn,
    scroll,
    /** What is outlined: `a`, a row as `[a+b]`, `back`, or '' for nothing. */
    lit: () => (marked('back').length > 0 ? 'back' : marked('lit').join(' ')),
    isOffered: (label: string) => ['lit', 'member'].includes(marks.get(label)?.look ?? ''),
  };
}

export const LETTERS = [
  ['a', 'b', 'c'],
  ['d', 'e', 'f'],
  ['g', 'h', 'i'],
];

/** The real runtime with these access options confirmed, on a screen of plain controls. */
export async function startAccess(options: Partial<AccessOptions>, rows = LETTERS) {
  const runtime = await startRuntime();
  const { access, clock, device } = runtime;
  access.adopt(options);
  await clock.advance(0);
  const screen = mountRows(access.selector, rows);
  access.run();
  await clock.advance(0);

  /** A press, and then a moment for the debounce to pass. */
  async function press(code = 'Space', heldMs = 0, afterMs = 100) {
    device.input.down(code);
    await clock.advance(heldMs);
    device.input.up(code);
    await clock.advance(afterMs);
  }

  return { ...runtime, ...screen, selector: access.selector, press, wait: clock.advance };
}

export const startScanning = (options: Partial<AccessOptions> = {}, rows = LETTERS) =>
  startAccess({ scanEnabled: true, ...options }, rows);
