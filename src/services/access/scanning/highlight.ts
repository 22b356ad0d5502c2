import { shallow } from 'zustand/vanilla/shallow';

import type { AccessOptions } from '@/types/records';

import type { Reach } from '../registry';
import type { Control, Group, ScanMark } from '../types';
import { BACK_STOP, isScanning, litStop, targetsOf, wholeOf, type ScanState } from './scanner';

type Marks = Map<string, { entry: Control | Group; mark: ScanMark }>;

function marksOf(state: ScanState, options: AccessOptions, { entries }: Reach): Marks {
  const marks: Marks = new Map();
  const put = (id: string, mark: ScanMark) => {
    const entry = entries.get(id);
    if (entry) marks.set(entry.id, { entry, mark });
  };
  const stop = litStop(state, options);
  const counting = stop && options.selectSource === 'dwell' && state.phase === 'waiting' && !state.held;
  const countdownMs = counting ? (state.waitMs ?? undefined) : undefined;

  if (stop && stop !== BACK_STOP) {
    for (const target of targetsOf(stop)) put(target.id, { look: 'member' });
    // A part of a long row has no view of its own, so each of its stops is outlined.
    for (const { id } of entries.has(stop.id) ? [stop] : (stop.children ?? []))
      put(id, { look: 'lit', countdownMs });
  }
  const { id, children = [], call } = state.levels[state.levels.length - 1].group;
  if (state.levels.length > 1 && (!stop || stop === BACK_STOP || stop === call)) {
    const shownOn = entries.has(wholeOf(id)) ? wholeOf(id) : children[children.length - 1].id;
    put(shownOn, { look: stop === BACK_STOP ? 'back' : 'open', countdownMs });
  }
  return marks;
}

/** Returns a function that draws a scan state, telling only the items whose look has changed. */
export function createHighlight(reach: () => Reach) {
  let shown: Marks = new Map();
  return (state: ScanState, options: AccessOptions) => {
    const marks: Marks = isScanning(state) ? marksOf(state, options, reach()) : new Map();
    for (const [id, { entry }] of shown) if (!marks.has(id)) entry.showScan(null);
    for (const [id, { entry, mark }] of marks) if (!shallow(shown.get(id)?.mark, mark)) entry.showScan(mark);
    shown = marks;
  };
}
