import type { Cancel, Clock } from '@/lib/clock';
import { usesSource, type AccessOptions } from '@/types/records';

import type { Point } from '../types';
import { swipeCommand, type Binding } from './bindings';
import type { Command } from './scanner';

export type Refusal = 'tooSoon' | 'tooShort' | 'shortSwipe' | 'wrongWay' | 'notASwitch';

/** One press and what came of it, for the live test. */
export interface PressReport {
  input: string;
  heldMs: number;
  result: Command | Refusal;
}

export const isCommand = (result: PressReport['result']): result is Command =>
  result === 'next' || result === 'previous' || result === 'select' || result === 'back';

interface Dependencies {
  clock: Clock;
  options(): AccessOptions;
  /** `hold` and `release` surround a press that is being judged. `at` is when a command's press began. */
  send(type: Command | 'hold' | 'release', at?: number): void;
  report(press: PressReport): void;
}

interface Press {
  input: string;
  binding: Binding | null;
  since: number;
  /** Where a touch that may become a swipe began. */
  origin?: Point;
  result?: PressReport['result'];
  timers: Cancel[];
}

/** iOS can lose a key-up, and a palm can rest for ever. Neither may freeze the scan. */
const ABANDONED_AFTER_MS = 15_000;
const TAP_SHARE_OF_SWIPE = 1 / 3;

/** Turns the edges of switches, and of touches when the screen is the switch, into commands. */
export function createInputFilter({ clock, options, send, report }: Dependencies) {
  const presses = new Map<string, Press>();
  const releasedAt = new Map<string, number>();

  function act(press: Press, command: Command) {
    press.result = command;
    send(command, press.since);
  }

  function actWhileHeld(press: Press, command: Command) {
    const { holdToRepeat, intervalMs } = options();
    act(press, command);
    if (command !== 'next' && command !== 'previous') return;
    // Holding the switch is not keeping still, so a dwell counts from the release.
    send('hold');
    if (holdToRepeat) press.timers.push(clock.after(intervalMs, () => actWhileHeld(press, command)));
  }

  function judge({ binding, origin }: Press, heldMs: number, end?: Point): Command | Refusal {
    const { switchHoldMs, swipeDistance } = options();
    const [dx, dy] = origin && end ? [end.x - origin.x, end.y - origin.y] : [0, 0];
    const travel = Math.hypot(dx, dy);
    if (travel >= swipeDistance) {
      const direction = Math.abs(dx) > Math.abs(dy) ? (dx > 0 ? 'right' : 'left') : dy > 0 ? 'down' : 'up';
      return swipeCommand(options(), direction) ?? 'wrongWay';
    }
    // Between a tap and a swipe lies a band where a tremor could have made either.
    if (!binding || travel > swipeDistance * TAP_SHARE_OF_SWIPE) return 'shortSwipe';
    return heldMs < switchHoldMs ? 'tooShort' : binding.press;
  }

  function take(id: string) {
    const press = presses.get(id);
    presses.delete(id);
    for (const cancel of press?.timers ?? []) cancel();
    return press;
  }

  function cancel(id: string) {
    const press = take(id);
    if (press && press.result !== 'tooSoon') send('release');
  }

  /** `id` tells fingers apart. `input` names what bounces: a key, or the screen. */
  function down(id: string, input: string, binding: Binding | null, at?: Point) {
    cancel(id);
    const { debounceMs, switchHoldMs, longPressMs, actOnRelease } = options();
    const origin = usesSource(options(), 'gesture') ? at : undefined;
    const since = clock.elapsed();
    const others = [...presses.values()].filter((other) => other.input === input);
    const lastEdge = Math.max(releasedAt.get(input) ?? -Infinity, ...others.map((other) => other.since));
    const press: Press = { input, binding, since, origin, timers: [] };
    presses.set(id, press);
    if (since - lastEdge < debounceMs) {
      press.result = 'tooSoon';
      return;
    }

    const later = (ms: number, run: () => void) => press.timers.push(clock.after(ms, run));
    later(ABANDONED_AFTER_MS, () => cancel(id));
    const longPress = binding?.longPress;
    const actsWhileDown = binding && !origin && !longPress && !actOnRelease;
    if (actsWhileDown && switchHoldMs === 0) return actWhileHeld(press, binding.press);
    send('hold');
    if (actsWhileDown) later(switchHoldMs, () => actWhileHeld(press, binding.press));
    else if (longPress) later(longPressMs, () => act(press, longPress));
  }

  function up(id: string, at?: Point) {
    const press = take(id);
    if (!press) return;
    const heldMs = clock.elapsed() - press.since;
    const result = press.result ?? judge(press, heldMs, at);
    const counted = isCommand(result);
    if (counted) releasedAt.set(press.input, clock.elapsed());
    if (counted && !press.result) send(result, press.since);
    else if (result !== 'tooSoon') send('release');
    report({ input: press.input, heldMs: Math.round(heldMs), result });
  }

  return { down, up, cancel, forgetAll: () => [...presses.keys()].forEach(cancel) };
}
