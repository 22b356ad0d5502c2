import { lateAllowanceOf } from '@/types/records';

import { BACK_STOP, litStop, movedTo, placeOf, relocate } from './position';
import type { ScanTransition, ScanContext, ScanEffect, ScanPhase, ScanState, ScanTone } from './types';

/** How long a resting user who has no timer gets to choose, before the rest goes on. */
const REST_TIMEOUT_MS = 10_000;
/** A long cue has told which stop it is after this much. */
const NAMED_AFTER_MS = 600;
/** Nobody answers a cue sooner than this, so the press was meant for the stop before. */
const LATE_PRESS_MS = 250;
/** Nobody presses again sooner than this, so a guard this short takes no time from them. */
const QUICKEST_REPEAT_MS = 100;
/** The most of a dwell that is kept clear of the guard. */
const CLEAR_DWELL_MS = 1000;

export const unchanged = (state: ScanState, ...effects: ScanEffect[]): ScanTransition => ({ state, effects });

/** Every change of phase takes a new ticket, which cancels the timer or cue of the last. */
export const enter = (state: ScanState, phase: ScanPhase): ScanTransition =>
  unchanged({ ...state, phase, ticket: state.ticket + 1 });

const withTone = (
  tone: ScanTone,
  { state, effects }: ScanTransition,
  { options, sound }: ScanContext,
): ScanTransition => ({
  state,
  effects: options.auditoryPreview && sound !== 'message' ? [{ type: 'tone', tone }, ...effects] : effects,
});

/** Starts the lit stop's time. */
export function wait(previous: ScanState, now: number): ScanTransition {
  const { state } = enter(previous, 'waiting');
  const { waitMs, held, ticket } = state;
  if (waitMs === null || held) return unchanged(state);
  return unchanged({ ...state, due: now + waitMs }, { type: 'timer', ticket, ms: waitMs });
}

const timeToPress = ({ advanceSource, intervalMs, dwellMs }: ScanContext['options']) =>
  (advanceSource === 'timer' ? intervalMs : Math.min(dwellMs, CLEAR_DWELL_MS)) - QUICKEST_REPEAT_MS;

/** A stop's time is no use while the switch is still down or ignored, so the stop stays this much longer. */
export const timeOwed = ({ options, now, readyAt = -Infinity }: ScanContext) =>
  timeToPress(options) - Math.max(0, now - readyAt);

function timeFor({ lit, resting }: ScanState, { options }: ScanContext, extraMs: number) {
  if (options.advanceSource === 'timer') return options.intervalMs + extraMs;
  if (options.selectSource === 'dwell' && lit)
    return Math.max(options.dwellMs, options.debounceMs + timeToPress(options));
  return resting ? REST_TIMEOUT_MS : null;
}

/** Presents the current place: first its cue, then its time. */
export function present(place: ScanState, context: ScanContext, extraMs = 0): ScanTransition {
  if (context.sound === 'message') return enter(place, 'speaking');
  if (context.sound === 'announcement') return enter(place, 'announcing');
  const waitMs = timeFor(place, context, extraMs);
  const { state } = enter(
    { ...place, waitMs, naming: null, passed: null, litWhileHeld: place.held },
    'cueing',
  );
  const stop = context.options.auditoryPreview && litStop(state, context.options);
  if (!stop) return wait(state, context.now);
  const naming = { from: context.now, until: context.now + NAMED_AFTER_MS };
  return unchanged({ ...state, naming }, { type: 'cue', ticket: state.ticket, stop });
}

/** Arrives at a level. Where stillness selects, it opens with nothing lit. */
function arrive(
  state: ScanState,
  levels: ScanState['levels'],
  context: ScanContext,
  extraMs = context.options.firstStopExtraMs,
): ScanTransition {
  const lit = context.options.selectSource !== 'dwell';
  return present({ ...state, levels, lit, idleSteps: 0 }, context, extraMs);
}

export const fromTop = (state: ScanState, context: ScanContext, extraMs?: number) =>
  arrive({ ...state, staying: false }, [{ group: context.tree, index: 0 }], context, extraMs);

const pause = (state: ScanState, context: ScanContext) => withTone('pause', enter(state, 'paused'), context);

/**
 * Returns to the row just left, because the wanted one is likely to be beside it. A timer returns to the
 * row before that, which is the one that a late press meant.
 */
export function leave(state: ScanState, context: ScanContext): ScanTransition {
  const outer = state.levels.slice(0, -1);
  const left = outer.at(-1);
  const back = context.options.advanceSource === 'timer' ? 1 : 0;
  const outcome = left
    ? arrive({ ...state, staying: false }, movedTo(outer, Math.max(0, left.index - back)), context)
    : fromTop(state, context);
  return withTone('leave', outcome, context);
}

export function move(state: ScanState, by: 1 | -1, context: ScanContext, extraMs = 0): ScanTransition {
  if (state.staying && state.lit && by === 1) {
    const levels = [{ group: context.tree, index: 0 }];
    const top = { ...state, levels, staying: false, idleSteps: 0 };
    return present(top, context, context.options.firstStopExtraMs);
  }
  const { stops, index } = placeOf(state.levels, context.options);
  const wanted = !state.lit && by === 1 ? index : index + by;
  const reached = (wanted + stops.length) % Math.max(1, stops.length);
  const staying = state.staying && reached === index;
  const moved = { ...state, levels: movedTo(state.levels, reached), lit: true, staying };
  const outcome = present(moved, context, extraMs);
  return reached === wanted ? outcome : withTone('wrap', outcome, context);
}

function choose(state: ScanState, context: ScanContext): ScanTransition {
  const stop = litStop(state, context.options);
  // What was lit has gone, or has not been named yet: show what is there, and choose nothing.
  if (!stop || state.phase === 'announcing') return arrive(state, state.levels, context);
  if (stop === BACK_STOP) return leave(state, context);
  if (stop.children) return arrive(state, [...state.levels, { group: stop, index: 0 }], context);
  const chosen = enter({ ...state, staying: stop.stays ?? false, chosenAt: context.now }, 'recovering').state;
  return unchanged(chosen, { type: 'activate', ticket: chosen.ticket, target: stop });
}

/** A press to select, which began `at`. It never chooses a control that has not been named. */
export function select(state: ScanState, at: number, context: ScanContext): ScanTransition {
  const { options, tree } = context;
  const { naming, passed, phase } = state;
  const unnamed = naming && at < naming.until && phase !== 'announcing';
  const lateMs = Math.max(lateAllowanceOf(options), unnamed ? LATE_PRESS_MS : 0);
  const meant = passed && at - passed.at < lateMs && relocate(passed.levels, tree, options);
  if (meant && meant.found) return choose({ ...state, levels: meant.levels }, context);
  if (unnamed && !litStop(state, options)?.children)
    return phase === 'cueing' ? unchanged(state) : wait(state, context.now);
  return phase === 'cueing' && options.waitForCue ? unchanged(state) : choose(state, context);
}

/** Takes up the scan after a selection or a message. */
export function carryOn(state: ScanState, context: ScanContext): ScanTransition {
  const { options, tree, sound } = context;
  if (sound === 'message') return enter(state, 'speaking');
  if (state.resting || options.pauseAfterSelect) return enter(state, 'paused');
  const place = state.staying && relocate(state.levels, tree, options);
  return place && place.found ? arrive(state, place.levels, context) : fromTop(state, context);
}

export function timeUp(state: ScanState, context: ScanContext): ScanTransition {
  const { options, now } = context;
  if (options.selectSource === 'dwell' && state.lit) return choose(state, context);
  if (options.advanceSource !== 'timer') return state.resting ? pause(state, context) : unchanged(state);

  const inGroup = state.levels.length > 1;
  const passes = inGroup ? options.groupLoops : state.resting ? 1 : options.loops;
  const idleSteps = state.idleSteps + 1;
  if (!state.staying && idleSteps >= passes * placeOf(state.levels, options).stops.length)
    return inGroup ? leave(state, context) : pause(state, context);

  // Slight lateness is made up, so that the rhythm holds. After a stall the count starts afresh.
  const lateMs = now - state.due;
  return move({ ...state, idleSteps }, 1, context, Math.abs(lateMs) > options.intervalMs / 10 ? 0 : -lateMs);
}
