import { LATE_STOP_MS } from '@/services/speech/types';

import { BOUNCE_MS } from '../../touch/repeatGuard';
import {
  carryOn,
  enter,
  fromTop,
  leave,
  move,
  present,
  select,
  timeOwed,
  timeUp,
  unchanged,
  wait,
} from './moves';
import { isScanning, litStop, placeOf, relocate } from './position';
import type { Command, ScanTransition, ScanContext, ScanEvent, ScanState } from './types';

export const SCAN_OFF: ScanState = {
  phase: 'off',
  levels: [],
  lit: false,
  idleSteps: 0,
  staying: false,
  resting: false,
  held: false,
  litWhileHeld: false,
  waitMs: null,
  due: 0,
  naming: null,
  passed: null,
  chosenAt: null,
  lateStopUntil: -Infinity,
  ticket: 0,
};

/** A screen may arrive in pieces for this long, and is still scanned from its first stop. */
const SETTLING_MS = 1500;

const AWAITED_IN = { timer: 'waiting', cued: 'cueing', drawn: 'recovering' };

/** Whether a press that began `at` is the second half of the one that made the last selection. */
export const isBounce = ({ chosenAt }: ScanState, at: number) =>
  chosenAt !== null && at - chosenAt < BOUNCE_MS;

function obey(before: ScanState, command: Command, at: number, heard: ScanContext): ScanTransition {
  const { options } = heard;
  const state = { ...before, held: false, litWhileHeld: false, idleSteps: 0, lateStopUntil: -Infinity };
  // Any press cuts an announcement short.
  const context = heard.sound === 'announcement' ? { ...heard, sound: null } : heard;
  if (state.phase === 'paused') return fromTop(state, context);
  // Someone who selects by keeping still has only the one input to stop a message with.
  const stops = command === 'select' || options.selectSource === 'dwell';
  if (state.phase === 'speaking')
    return stops && !isBounce(state, at) ? unchanged(state, { type: 'stopSpeech' }) : unchanged(state);
  if (!isScanning(state)) return unchanged(state);
  // A late Stop chooses nothing. It may open a row, which says nothing and spares those who meant to.
  const { stops: offered, index } = placeOf(state.levels, options);
  if (stops && at < before.lateStopUntil && !offered.at(index)?.children)
    return present({ ...state, lateStopUntil: before.lateStopUntil }, context, options.firstStopExtraMs);
  if (command === 'back') return leave(state, context);
  if (command !== 'select') return move(state, command === 'next' ? 1 : -1, context);
  const isDoubled = state.staying && isBounce(state, at) && litStop(state, options)?.repeats === false;
  return before.litWhileHeld || isDoubled
    ? present(state, context, options.firstStopExtraMs)
    : select(state, at, context);
}

function followTree(state: ScanState, context: ScanContext): ScanTransition {
  if (!isScanning(state)) return unchanged(state);
  const [{ group, index }, ...deeper] = state.levels;
  const first = group.children?.at(0);
  const { chosenAt, idleSteps } = state;
  const justOpened = chosenAt === null ? idleSteps === 0 : context.now - chosenAt < SETTLING_MS;
  const isSettling = justOpened && index === 0 && deeper.length === 0;
  if (group.id !== context.tree.id || !first || (isSettling && first.id !== context.tree.children?.at(0)?.id))
    return fromTop(state, context, chosenAt === null ? 0 : undefined);
  const { levels, found } = relocate(state.levels, context.tree, context.options);
  // A press may already be on its way to the stop that went. It must not land on the neighbour.
  return found ? unchanged({ ...state, levels }) : present({ ...state, levels, lit: false }, context);
}

function followSound(state: ScanState, context: ScanContext): ScanTransition {
  if (state.phase === 'speaking')
    return carryOn({ ...state, lateStopUntil: context.now + LATE_STOP_MS }, context);
  return isScanning(state) ? present(state, context, context.options.firstStopExtraMs) : unchanged(state);
}

/** A press belongs to the stop that was lit when it began, so time stands still while it is judged. */
function freeze(state: ScanState, now: number): ScanTransition {
  if (state.held || state.phase !== 'waiting' || state.waitMs === null)
    return unchanged({ ...state, held: true });
  return wait({ ...state, held: true, waitMs: Math.max(0, state.due - now) }, now);
}

/** The scanner: what follows from an event, as a new state and the things to do. */
export function scan(state: ScanState, event: ScanEvent, context: ScanContext): ScanTransition {
  if (event.type === 'start') return fromTop({ ...SCAN_OFF, ticket: state.ticket }, context, 0);
  const isStale =
    'ticket' in event && (event.ticket !== state.ticket || state.phase !== AWAITED_IN[event.type]);
  if (state.phase === 'off' || isStale) return unchanged(state);
  switch (event.type) {
    case 'stop':
      return enter({ ...SCAN_OFF, ticket: state.ticket }, 'off');
    case 'suspend':
      return enter({ ...state, held: false }, 'suspended');
    case 'resume':
      return state.phase === 'suspended' ? enter(state, 'paused') : unchanged(state);
    case 'rest':
      return enter({ ...state, resting: true }, 'paused');
    case 'wake':
      return state.phase === 'suspended'
        ? unchanged({ ...state, resting: false })
        : fromTop({ ...state, resting: false }, context);
    case 'hold':
      return freeze(state, context.now);
    case 'release': {
      const released = { ...state, held: false, litWhileHeld: false };
      return state.held && state.phase === 'waiting' ? wait(released, context.now) : unchanged(released);
    }
    case 'treeChanged':
      return followTree(state, context);
    case 'soundChanged':
      return followSound(state, context);
    case 'timer': {
      const waitMs = timeOwed(context);
      if (waitMs >= 1) return wait({ ...state, waitMs }, context.now);
      const next = timeUp(state, context);
      const passed = state.lit ? { levels: state.levels, at: context.now } : null;
      return { ...next, state: { ...next.state, passed } };
    }
    case 'cued': {
      const naming = state.naming && { ...state.naming, until: Math.min(state.naming.until, context.now) };
      return wait({ ...state, naming }, context.now);
    }
    case 'drawn':
      return carryOn(state, context);
    default:
      return obey(state, event.type, ('at' in event && event.at) || context.now, context);
  }
}
