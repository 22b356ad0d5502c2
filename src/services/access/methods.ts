import type { AccessOptions } from '@/types/records';

import type { MethodModule, MethodName } from './methodModule';
import { pointer } from './pointer/pointer';
import { scanning } from './scanning/scanning';
import { touch } from './touch/touch';
import type { AccessMethod } from './types';

export const METHODS = { touch, scanning, pointer } satisfies Record<MethodName, MethodModule>;

/** The module that these options turn on. */
export const methodOf = (options: AccessOptions): MethodModule =>
  options.scanEnabled ? scanning : options.pointerEnabled ? pointer : touch;

/** The change of options that turns one method on, and so the others off. */
export const turnOn = (name: MethodName) => ({
  scanEnabled: name === 'scanning',
  pointerEnabled: name === 'pointer',
});

export const screenIsSwitch = (options: AccessOptions) => methodOf(options).takesScreen(options);

/** The keys that this method depends on and that nobody has pressed yet. Where one is enough, either will do. */
export function untestedKeys({ options, keys }: AccessMethod, pressed: readonly string[]): string[] {
  const untested = [keys.first, keys.second].filter((code) => !pressed.includes(code));
  const missing = methodOf(options).switchesNeeded(options) - (2 - untested.length);
  return untested.slice(0, Math.max(0, missing));
}

const SHORTEST_TRIAL_MS = 30_000;
const TRIAL_PASSES = 3;
/** Go back, Keep and Call. */
const TRIAL_STOPS = 3;

export const trialLengthMs = (options: AccessOptions) =>
  Math.max(SHORTEST_TRIAL_MS, TRIAL_PASSES * methodOf(options).timeToChooseMs(options, TRIAL_STOPS));
