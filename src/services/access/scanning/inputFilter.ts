import type { Cancel } from '@/lib/clock';
import { ACCESS_RANGES, callHoldOf, callWayOf, usesSource, type AccessOptions } from '@/types/records';

import type { MethodContext } from '../methodModule';
import type { Point } from '../types';
import { swipeCommand, type Binding } from './bindings';
import type { Command } from './scanner';

export type PressRefusal = 'tooSoon' | 'tooShort' | 'shortSwipe' | 'wrongWay' | 'notASwitch';

/** One press and what came of it, for the live test. */
export interface PressReport {
  input: string;
  heldMs: number;
  result: Command | PressRefusal | 'call';
}

export const isCommand = (result: PressReport['result']): result is Command =>
  result === 'next' || result === 'previous' || result === 'select' || result === 'back';

interface Dependencies extends Pick<MethodContext, 'clock' | 'call' | 'warnOfCall' | 'observe'> {
  options(): AccessOptions;
  /** `hold` and `release` surround a press that is being judged. `at` is when a command's press began. */
  send(type: Command | 'hold' | 'release', at?: number): void;
  report(press: PressReport): void;
}

interface Press {
  input: string;
  binding: Binding | null;
  since: number;
  gapMs: number;
  /** Where a touch that may become a swipe began. */
  origin?: Point;
  result?: PressReport['result'];
  timers: Cancel[];
}

/** iOS can lose a key-up, and a palm can rest for ever. Neither may freeze the scan. */
const ABANDONED_AFTER_MS = 15_000;
const TAP_SHARE_OF_SWIPE = 1 / 3;
const CALL_WARNING_MS = 1500;
const PRESSES_REMEMBERED = 5;

/** Turns the edges of switches, and of touches when the screen is the switch, into commands. */
export function createInputFilter({ clock, options, send, report, call, warnOfCall, observe }: Dependencies) {
  const presses = new Map<string, Press>();
  const releasedAt = new Map<string, number>();
  let lengths: number[] = [];
  let readyAt = -Infinity;

  /** The median of the last few, so that one hold that was given up does not delay the next call. */
  const usualPressMs = () => [...lengths].sort((a, b) => b - a)[Math.max(1, lengths.length >> 1)] ?? 0;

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

  function judge({ binding, origin }: Press, heldMs: number, end?: Point): Command | PressRefusal {
    const { switchHoldMs, longPressMs, swipeDistance } = options();
    const [dx, dy] = origin && end ? [end.x - origin.x, end.y - origin.y] : [0, 0];
    const travel = Math.hypot(dx, dy);
    if (travel >= swipeDistance) {
      const direction = Math.abs(dx) > Math.abs(dy) ? (dx > 0 ? 'right' : 'left') : dy > 0 ? 'down' : 'up';
      return swipeCommand(options(), direction) ?? 'wrongWay';
    }
    // Between a tap and a swipe lies a band where a tremor could have made either.
    if (!binding || travel > swipeDistance * TAP_SHARE_OF_SWIPE) return 'shortSwipe';
    if (binding.longPress && heldMs >= longPressMs) return binding.longPress;
    return heldMs < switchHoldMs ? 'tooShort' : binding.press;
  }

  function take(id: string) {
    const press = presses.get(id);
    presses.delete(id);
    for (const cancel of press?.timers ?? []) cancel();
    warnOfCall(false);
    return press;
  }

  function callIfHeld(press: Press) {
    const { switchHoldMs, longPressMs } = options();
    const callMs = callHoldOf(options(), usualPressMs());
    // Where a press must last a while to select, the warning also says that it now has.
    const selectsAtMs = press.binding?.longPress ? longPressMs : switchHoldMs;
    press.timers.push(
      clock.after(selectsAtMs || Math.max(callMs / 2, callMs - CALL_WARNING_MS), () =>
        warnOfCall(press.result !== 'call'),
      ),
      clock.after(callMs, () => {
        if (press.result === 'call') return;
        for (const held of presses.values()) held.result = 'call';
        warnOfCall(false);
        call();
      }),
    );
  }

  function cancel(id: string) {
    const press = take(id);
    if (press && press.result !== 'tooSoon') send('release');
  }

  /** `id` tells fingers apart. `input` names what bounces: a key, or the screen. */
  function down(id: string, input: string, binding: Binding | null, at?: Point) {
    cancel(id);
    const { debounceMs, switchHoldMs, longPressMs, actOnRelease, holdToRepeat } = options();
    const origin = usesSource(options(), 'gesture') ? at : undefined;
    const since = clock.elapsed();
    const others = [...presses.values()].filter((other) => other.input === input);
    const lastEdge = Math.max(releasedAt.get(input) ?? -Infinity, ...others.map((other) => other.since));
    const press: Press = { input, binding, since, gapMs: since - lastEdge, origin, timers: [] };
    presses.set(id, press);
    const later = (ms: number, run: () => void) => press.timers.push(clock.after(ms, run));
    later(ABANDONED_AFTER_MS, () => cancel(id));
    const longPress = binding?.longPress;
    const isPlain = binding && !origin && !longPress && !actOnRelease;
    const moves = isPlain && (binding.press === 'next' || binding.press === 'previous');
    const mayCall = callWayOf(options()) === 'hold' && !(moves && holdToRepeat);
    if (mayCall) callIfHeld(press);
    if (press.gapMs < debounceMs) return void (press.result = 'tooSoon');

    // A hold that calls must choose nothing on the way, so a press that may become one chooses as it ends.
    const actsWhileDown = isPlain && (moves || !mayCall);
    if (actsWhileDown && switchHoldMs === 0) return actWhileHeld(press, binding.press);
    send('hold');
    if (actsWhileDown) later(switchHoldMs, () => actWhileHeld(press, binding.press));
    else if (longPress && !mayCall) later(longPressMs, () => act(press, longPress));
  }

  function up(id: string, at?: Point) {
    const press = take(id);
    if (!press) return;
    const now = clock.elapsed();
    const heldMs = Math.round(now - press.since);
    const result = press.result ?? judge(press, heldMs, at);
    const counted = isCommand(result);
    const refused = result === 'tooSoon' || result === 'tooShort' ? result : undefined;
    const gapMs = press.gapMs < ACCESS_RANGES.debounceMs.max ? Math.round(press.gapMs) : undefined;
    observe({ type: 'ended', timings: { heldMs, gapMs, refused } });
    if (counted) lengths = [...lengths, heldMs].slice(-PRESSES_REMEMBERED);
    if (counted || result === 'call') {
      releasedAt.set(press.input, now);
      readyAt = now + options().debounceMs;
    } else if (result === 'tooSoon') readyAt = Math.max(readyAt, now);
    if (counted && !press.result) send(result, press.since);
    else if (result !== 'tooSoon') send('release');
    report({ input: press.input, heldMs, result });
  }

  return {
    down,
    up,
    cancel,
    usualPressMs,
    forgetAll: () => [...presses.keys()].forEach(cancel),
    /** From when a new press would count. */
    readyAt: () => ([...presses.values()].some(({ result }) => result) ? Infinity : readyAt),
  };
}
