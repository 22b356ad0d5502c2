import {
  longPressOf,
  type AccessOptions,
  type SwipeDirection,
  type SwitchKeys,
  type SwitchName,
} from '@/types/records';

import type { Command } from './scanner';

/** What a switch, or a half of the screen, means. */
export interface Binding {
  press: Command;
  longPress?: Command;
}

/** Whether a source needs two of its kind: two switches, or the two halves of the screen. */
export const needsTwo = (options: AccessOptions, source: 'switch' | 'tap') =>
  options.advanceSource === source && options.selectSource === source && longPressOf(options) !== 'select';

/** Where one switch is enough, either will do, so it does not matter which socket it is in. */
export function bindingOf(
  options: AccessOptions,
  source: 'switch' | 'tap',
  name: SwitchName,
): Binding | null {
  if (name === 'back' || name === 'previous') return { press: name };
  const moves = options.advanceSource === source;
  const selects = options.selectSource === source;
  if (!moves && !selects) return null;

  const longPress = longPressOf(options);
  if (longPress === 'select') return { press: 'next', longPress: 'select' };
  const press = moves && !(selects && name === 'second') ? 'next' : 'select';
  const selectCanBeHeld = options.selectSource === 'switch' || options.selectSource === 'tap';
  const goesBack = longPress === 'back' && (press === 'select' || !selectCanBeHeld);
  return goesBack ? { press, longPress: 'back' } : { press };
}

const OPPOSITE = { left: 'right', right: 'left', up: 'down', down: 'up' } as const;

/** A swipe with one job may go in any direction. With two, their opposites undo them. */
export function swipeCommand(options: AccessOptions, direction: SwipeDirection): Command | null {
  if (options.advanceSource !== 'gesture') return 'select';
  if (options.selectSource !== 'gesture' || direction === options.swipeNext) return 'next';
  if (direction === options.swipeSelect) return 'select';
  if (direction === OPPOSITE[options.swipeNext]) return 'previous';
  return direction === OPPOSITE[options.swipeSelect] ? 'back' : null;
}

const SWITCH_NAMES = ['first', 'second', 'back', 'previous'] as const satisfies SwitchName[];

export const switchOf = (keys: SwitchKeys, code: string) => SWITCH_NAMES.find((name) => keys[name] === code);

/** One key cannot be two switches. */
export const sharesAKey = (keys: SwitchKeys) =>
  SWITCH_NAMES.some((name) => keys[name] !== null && switchOf(keys, keys[name]) !== name);
