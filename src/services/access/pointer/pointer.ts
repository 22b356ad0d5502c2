import { createStore } from 'zustand/vanilla';

import type { KeyEdge } from '@/device/input/types';
import type { Cancel } from '@/lib/clock';
import type { AccessOptions } from '@/types/records';

import { distanceBetween } from '../geometry';
import type { MethodContext, MethodModule } from '../methodModule';
import { createInputFilter } from '../scanning/inputFilter';
import type { Control, Point } from '../types';
import { AWAY_MS, createDwell } from './dwell';

/** Where a switch selects, the highlight follows only after this long, so that it does not flicker. */
const SETTLE_MS = 80;
/** A wandering gaze must not wake Sayleaf or call anyone. */
const RESTING_EXTRA_MS = 1000;
const NEAR = 32;
/** A joystick at rest reports nothing, and neither does a layout that shifts under it. */
const LOOK_AGAIN_MS = 250;

const bySwitch = (options: AccessOptions) => options.pointerSelect === 'switch';

const aimAt = (control: Control, spot: Point) => ({
  target: control.id,
  spot,
  bounds: control.view()?.getBoundingClientRect(),
});

function create(context: MethodContext) {
  const { clock, registry, method, choose, name, observe } = context;
  const options = () => method().options;
  const resting = createStore(() => false);
  let started = false;
  let suspended = false;
  let pointer: { at: Point; over: Control | null; since: number } | null = null;
  /** Where the pointer has settled. Whatever is there must be left before it can be dwelt on. */
  let settled: { at: Point; control: Control | null; cancelLeaving?: Cancel } | null = null;
  /** What is highlighted for the switch. */
  let aimed: Control | null = null;
  /** What was pointed at when the switch went down. The eyes may have moved on by the time that it counts. */
  let pressedOn: { at: Point; control: Control } | null = null;
  let cancelLook: Cancel | undefined;

  const isAwake = () => started && !resting.getState();
  const switchSelects = () => started && bySwitch(options());

  function targetAt(at: Point) {
    const control = registry.controlAt(at);
    return control && !control.safeToLookAt && (isAwake() || control.whileResting) ? control : null;
  }

  function settle(at: Point | null) {
    settled?.cancelLeaving?.();
    settled = at && { at, control: targetAt(at) };
    const next = (switchSelects() && settled?.control) || null;
    if (next?.id === aimed?.id) return;
    aimed?.showDwell(null);
    aimed = next;
    aimed?.showDwell({ look: 'aimed' });
  }

  const dwell = createDwell({
    clock,
    neededMs: () =>
      switchSelects() ? SETTLE_MS : options().pointerDwellMs + (isAwake() ? 0 : RESTING_EXTRA_MS),
    show: (control, done, leftMs) =>
      control.id === aimed?.id ||
      control.showDwell(done === null || switchSelects() ? null : { look: 'ring', done, leftMs }),
    onArrive: (control) => switchSelects() || name(control),
    onDwelt({ id, label }, at, passedMs) {
      settle(at);
      // A list may have moved under a pointer that kept still.
      const control = settled?.control;
      if (control?.id !== id || control.label !== label) return;
      if (switchSelects()) return name(control);
      observe({ type: 'began', aim: aimAt(control, at), timings: { passedMs } });
      choose(control, at);
    },
  });

  const presses = createInputFilter({
    ...context,
    options,
    send(type) {
      if (type !== 'select' || !pressedOn) return;
      const now = targetAt(pressedOn.at);
      if (now?.id === pressedOn.control.id && now.label === pressedOn.control.label)
        choose(now, pressedOn.at);
    },
    report: () => undefined,
  });

  function press(code: string) {
    pressedOn = settled?.control ? { at: settled.at, control: settled.control } : null;
    observe({ type: 'began', aim: pressedOn ? aimAt(pressedOn.control, pressedOn.at) : {}, timings: {} });
    presses.down(code, code, { press: 'select' });
  }

  /** Takes the pointer's place, or null when it is lost. Being lost, as in a blink, is not leaving. */
  function point(at: Point | null) {
    if (!at || suspended) {
      pointer = null;
      return dwell.leave();
    }
    const over = targetAt(at);
    pointer = { at, over, since: pointer && pointer.over?.id === over?.id ? pointer.since : clock.elapsed() };
    // The layout can shift without any control changing.
    if (settled && over?.id !== settled.control?.id && over?.id === targetAt(settled.at)?.id)
      settle(settled.at);
    if (settled && over?.id === settled.control?.id && (over || distanceBetween(at, settled.at) <= NEAR)) {
      settled.cancelLeaving = void settled.cancelLeaving?.();
      if (over) settled.at = at;
      return dwell.clear();
    }
    if (settled) settled.cancelLeaving ??= clock.after(AWAY_MS, () => settle(null));
    if (over) dwell.rest(over, at);
    else dwell.leave();
  }

  /** Nothing more happens until the pointer has moved to something else. */
  function waitForMove() {
    dwell.clear();
    settle(pointer?.at ?? settled?.at ?? null);
    if (pointer) pointer.over = settled?.control ?? null;
  }

  /** What comes to a pointer that kept still was not pointed at. */
  function screenChanged() {
    const over = pointer && targetAt(pointer.at);
    const changed = pointer && (over?.id !== pointer.over?.id || over?.label !== pointer.over?.label);
    if (pointer && changed && clock.elapsed() - pointer.since >= AWAY_MS) return waitForMove();
    if (settled && !settled.cancelLeaving) settle(settled.at);
    else if (settled && targetAt(settled.at) !== settled.control && switchSelects()) settle(null);
    if (pointer) point(pointer.at);
  }

  function keepAiming() {
    cancelLook?.();
    if (!switchSelects()) return;
    cancelLook = clock.after(LOOK_AGAIN_MS, () => {
      if (pointer) screenChanged();
      keepAiming();
    });
  }

  const andWaitForMove = (change: () => void) => () => {
    change();
    presses.forgetAll();
    waitForMove();
  };
  const setStarted = (on: boolean) =>
    andWaitForMove(() => {
      started = on;
      resting.setState(false);
      keepAiming();
    });

  return {
    start: setStarted(true),
    stop: setStarted(false),
    suspend: andWaitForMove(() => (suspended = true)),
    resume: () => void (suspended = false),
    rest: andWaitForMove(() => resting.setState(true)),
    wake: andWaitForMove(() => resting.setState(false)),
    isResting: resting.getState,
    screenChanged,
    key({ code, down, repeat }: KeyEdge) {
      const { first, second } = method().keys;
      if (!switchSelects() || suspended || (code !== first && code !== second)) return false;
      if (!down) presses.up(code);
      else if (!repeat) press(code);
      return true;
    },
    // Many switches are wired as the mouse's button.
    touched({ id }: Control) {
      const wasPointedAt = pointer?.over?.id === id;
      waitForMove();
      return switchSelects() && wasPointedAt;
    },
    point,
    isAimed: () => aimed !== null,
    resting,
  };
}

/** An eye tracker, head mouse or joystick moves a pointer, and resting it on a control, or a switch, chooses. */
export const pointer = {
  name: 'pointer',
  needs: { ownKeyboard: true, paging: true, scanOrder: false, hover: true, tools: true, handsFree: true },
  hearsKeys: bySwitch,
  // Its switch may be a mouse button, which only the trial can test.
  switchesNeeded: () => 0,
  takesScreen: () => false,
  risks: ({ options, keys }) => ({ ...options, ...keys }),
  timeToChooseMs: ({ pointerDwellMs }, controls) => controls * pointerDwellMs,
  create,
} satisfies MethodModule;
