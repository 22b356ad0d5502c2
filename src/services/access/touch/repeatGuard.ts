import type { Clock } from '@/lib/clock';
import { ACCESS_RANGES } from '@/types/records';

import { distanceBetween, distanceTo } from '../geometry';
import type { Control, Point, Rect } from '../types';

/** Nobody reads something new and taps it sooner than this after their last tap. */
export const BOUNCE_MS = 500;
/** How far from the first tap an unsteady second one lands. */
const BOUNCE_WITHIN = 32;

interface Dependencies {
  clock: Clock;
  guardMs(): number;
  controlAt(point: Point): Control | null;
}

const keyOf = (control: Control) => control.guardKey ?? control.id;

/** Tells a second touch that was meant from one that was not. */
export function createRepeatGuard({ clock, guardMs, controlAt }: Dependencies) {
  let recent: { key: string; bounds?: Rect; at: number }[] = [];
  let lastChoice: { control: Control; spot: Point; time: number } | null = null;

  /** How long ago it was last touched, if lately. So is its place: a second knock must not reach what the first opened. */
  function gapMs(control: Control, spot: Point) {
    recent = recent.filter(({ at }) => clock.elapsed() - at < ACCESS_RANGES.repeatGuardMs.max);
    const last = recent.findLast(
      ({ key, bounds }) => key === keyOf(control) || (bounds && distanceTo(bounds, spot) === 0),
    );
    return last && Math.floor(clock.elapsed() - last.at);
  }

  return {
    gapMs,
    /** By Ignore repeats. */
    isRepeat: (control: Control, spot: Point) => (gapMs(control, spot) ?? Infinity) < guardMs(),
    noteTouch: (control: Control, bounds?: Rect) =>
      void recent.push({ key: keyOf(control), bounds, at: clock.elapsed() }),

    /** Whatever the settings: whether this is the second half of a double tap that was meant as one. */
    isBounce(control: Control, spot: Point, time: number) {
      if (!lastChoice || Math.abs(time - lastChoice.time) >= BOUNCE_MS) return false;
      const chosen = lastChoice.control;
      if (control.id === chosen.id)
        return !(control.repeats ?? control.stays) || control.label !== chosen.label;
      // If what was chosen is still there, this is only its neighbour.
      return (
        distanceBetween(spot, lastChoice.spot) <= BOUNCE_WITHIN &&
        controlAt(lastChoice.spot)?.id !== chosen.id
      );
    },
    noteChoice: (control: Control, spot: Point, time: number) => void (lastChoice = { control, spot, time }),
    /** A finger that chose by holding bounces when it lifts. */
    noteLift: (time: number) => void (lastChoice &&= { ...lastChoice, time }),
  };
}
