import type { Cancel, Clock } from '@/lib/clock';

import type { Control, Point } from '../types';

/** A blink, or a jitter over the edge, is shorter than this. It neither loses progress nor counts as leaving. */
export const AWAY_MS = 350;

interface Dependencies {
  clock: Clock;
  neededMs(): number;
  /** `done` is from 0 to 1, or null once the control has been left. `leftMs` is given while it grows. */
  show(control: Control, done: number | null, leftMs?: number): void;
  onArrive(control: Control): void;
  /** `passedMs` is the longest stay on another control since the last dwell. */
  onDwelt(control: Control, at: Point, passedMs: number): void;
}

interface Progress {
  control: Control;
  ms: number;
  /** Ends the dwell while the pointer is on the control, and drops it while it is not. */
  cancelTimer?: Cancel;
}

/** Adds up the time that a pointer spends on each control, so that of two neighbours the more looked-at wins. */
export function createDwell({ clock, neededMs, show, onArrive, onDwelt }: Dependencies) {
  const begun = new Map<string, Progress>();
  let current: { progress: Progress; since: number; at: Point } | null = null;
  let longestPassedMs = 0;

  function drop({ control, ms, cancelTimer }: Progress) {
    longestPassedMs = Math.max(longestPassedMs, ms);
    cancelTimer?.();
    begun.delete(control.id);
    show(control, null);
  }

  function clear() {
    current = null;
    begun.forEach(drop);
  }

  function leave() {
    if (!current) return;
    const { progress, since } = current;
    current = null;
    progress.ms += clock.elapsed() - since;
    progress.cancelTimer?.();
    progress.cancelTimer = clock.after(AWAY_MS, () => drop(progress));
    show(progress.control, progress.ms / neededMs());
  }

  function rest(control: Control, at: Point) {
    const earlier = begun.get(control.id);
    // The time was spent on another word.
    const isSame = earlier?.control.label === control.label;
    if (isSame && current?.progress === earlier) return void (current.at = at);
    leave();
    earlier?.cancelTimer?.();
    const progress = isSame ? earlier : { control, ms: 0 };
    const stay = (current = { progress, since: clock.elapsed(), at });
    const leftMs = neededMs() - progress.ms;
    begun.set(control.id, progress);
    progress.cancelTimer = clock.after(leftMs, () => {
      progress.ms = 0;
      clear();
      const passedMs = Math.round(longestPassedMs);
      longestPassedMs = 0;
      onDwelt(control, stay.at, passedMs);
    });
    show(control, progress.ms / neededMs(), leftMs);
    if (!isSame) onArrive(control);
  }

  return { rest, leave, clear };
}
