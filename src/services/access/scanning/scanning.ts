import { createStore } from 'zustand/vanilla';

import type { KeyEdge } from '@/device/input/types';
import { usesSource, type AccessOptions } from '@/types/records';

import type { MethodContext, MethodModule } from '../methodModule';
import type { Point, Readable } from '../types';
import { bindingOf, needsTwo, switchOf } from './bindings';
import { createInputFilter, type PressReport } from './inputFilter';
import { createScanDriver } from './scanDriver';
import { litStop, type ScanState } from './scanner';

export const SCREEN_INPUT = 'screen';

const TYPICAL_CUE_MS = 2000;

function create(context: MethodContext) {
  const { clock, t, voice, preview, registry, method, optionsInScope, choose, observe } = context;
  const options = () => method().options;
  const lastPress = createStore<PressReport | null>(() => null);
  const driver = createScanDriver({
    clock,
    options: optionsInScope,
    reach: registry.reach,
    voice,
    preview,
    backCue: () => ({ text: t('access.cues.leaveGroup') }),
    choose,
    readyAt: (): number => input.readyAt(),
    onRow: (type) => observe({ type }),
  });
  const input = createInputFilter({
    ...context,
    options,
    send: (type, at) =>
      type === 'hold' || type === 'release' ? driver.send({ type }) : driver.command(type, at),
    report: (press) => lastPress.setState(press, true),
  });

  function press(...edge: Parameters<typeof input.down>) {
    const state = driver.store.getState();
    const stop = litStop(state, options());
    const now = clock.elapsed();
    const { advanceSource, selectSource, dwellMs } = options();
    const timings = {
      ...(stop &&
        advanceSource === 'timer' &&
        state.passed && { afterMs: Math.round(now - state.passed.at) }),
      ...(stop &&
        selectSource === 'dwell' &&
        state.phase === 'waiting' && { passedMs: Math.round(dwellMs - (state.due - now)) }),
    };
    observe({ type: 'began', aim: { target: stop?.id }, timings });
    input.down(...edge);
  }

  const dropPressesAnd = (type: 'start' | 'stop' | 'suspend') => () => {
    input.forgetAll();
    driver.send({ type });
  };

  return {
    start: dropPressesAnd('start'),
    stop: dropPressesAnd('stop'),
    suspend: dropPressesAnd('suspend'),
    resume: () => driver.send({ type: 'resume' }),
    rest: () => driver.send({ type: 'rest' }),
    wake: () => driver.send({ type: 'wake' }),
    isResting: () => driver.store.getState().resting,
    screenChanged: () => driver.send({ type: 'treeChanged' }),
    key({ code, down, repeat }: KeyEdge) {
      const name = switchOf(method().keys, code);
      const binding = name && bindingOf(options(), 'switch', name);
      if (!binding) return false;
      if (!down) input.up(code);
      else if (!repeat) press(code, code, binding);
      return true;
    },

    state: driver.store as Readable<ScanState>,
    lastPress,
    usualPressMs: input.usualPressMs,
    soundChanged: () => driver.send({ type: 'soundChanged' }),
    /** Touches while the screen is the switch. */
    screen: {
      down: (id: string, at: Point, half: 'first' | 'second') =>
        press(id, SCREEN_INPUT, bindingOf(options(), 'tap', half), at),
      up: input.up,
      cancel: input.cancel,
    },
  };
}

function timeToChooseMs(options: AccessOptions, controls: number) {
  const stepMs = options.advanceSource === 'timer' ? options.intervalMs : 0;
  const dwellMs = options.selectSource === 'dwell' ? options.dwellMs : 0;
  const cueMs = options.auditoryPreview ? TYPICAL_CUE_MS : 0;
  return controls * (stepMs + dwellMs + cueMs) + options.firstStopExtraMs;
}

/** A highlight goes from control to control, and a switch, a tap or a swipe chooses. */
export const scanning = {
  name: 'scanning',
  needs: { ownKeyboard: true, paging: true, scanOrder: true, hover: false, tools: true, handsFree: true },
  hearsKeys: () => true,
  switchesNeeded: (options) => (needsTwo(options, 'switch') ? 2 : usesSource(options, 'switch') ? 1 : 0),
  takesScreen: (options) => usesSource(options, 'tap') || usesSource(options, 'gesture'),
  risks: ({ options, keys }) => ({ ...options, ...keys }),
  timeToChooseMs,
  create,
} satisfies MethodModule;
