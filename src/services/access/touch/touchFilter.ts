import type { Cancel, Clock } from '@/lib/clock';
import type { AccessOptions } from '@/types/records';

import { distanceBetween, distanceTo } from '../geometry';
import type { Control, Point, Rect, TouchMark } from '../types';

interface Dependencies {
  clock: Clock;
  options(): AccessOptions;
  /** False in Settings. */
  isFiltered(): boolean;
  controlAt(point: Point): Control | null;
  choose(control: Control, at: Point): void;
  /** False while it only stands beside another method. */
  isInUse(): boolean;
  refuse(): void;
  preview(control: Control): void;
}

interface Touch {
  /** As it was when the finger reached it, so a chip gives the word that it showed then. */
  control: Control | null;
  bounds?: Rect;
  origin: Point;
  at: Point;
  filtered: boolean;
  began: number;
  reached: number;
  /** It lay still while another finger chose something. */
  isPalm?: boolean;
  cancelTimer?: Cancel;
}

/** How far a finger may slide off a control and still choose it. */
const SLIDE_ALLOWANCE = 32;
const STILL_WITHIN = 8;
/** Well beyond a slow press, which chooses as usual and shows no progress. */
const LONG_PRESS = { shownAfterMs: 1000, countdownMs: 1500 };
/** Longer than two thumbs overlap in fast typing. */
const PALM_AFTER_MS = 250;
const IGNORED_SHOWN_MS = 500;

/** A long press would be indistinguishable from the slow, careful touch that these settings invite. */
const allowsLongPress = (options: AccessOptions) =>
  options.holdMs + options.repeatGuardMs === 0 && !(options.releaseSelect || options.auditoryPreview);

/** With no hold and no travel there is no moment to listen in, so the first touch only speaks. */
export const takesTwoTouches = ({ auditoryPreview, holdMs, releaseSelect }: AccessOptions) =>
  auditoryPreview && holdMs === 0 && !releaseSelect;

/** Decides which direct touches choose a control. Each finger is judged by itself. */
export function createTouchFilter(dependencies: Dependencies) {
  const { clock, options, isFiltered, isInUse, controlAt, choose, refuse, preview } = dependencies;
  const touches = new Map<string, Touch>();
  const fading = new Map<string, Cancel>();
  let recent: { key: string; bounds?: Rect; at: number }[] = [];
  let heard: Control | null = null;
  /** The finger that has chosen by holding, and is still down. */
  let lingering: { id: string; onLift?(): void } | null = null;

  const rulesFor = ({ filtered, control }: Touch) =>
    filtered ? options() : { holdMs: control?.holdMs ?? 0, repeatGuardMs: 0, releaseSelect: false };

  const spotOf = (touch: Touch) => (rulesFor(touch).releaseSelect ? touch.at : touch.origin);

  function show(control: Control | null, mark: TouchMark | null) {
    if (!control) return;
    fading.get(control.id)?.();
    fading.delete(control.id);
    control.showTouch(mark);
  }

  function ignore(control: Control) {
    show(control, { look: 'ignored' });
    const cancelFade = clock.after(IGNORED_SHOWN_MS, () => show(control, null));
    fading.set(control.id, cancelFade);
    refuse();
  }

  function end(id: string) {
    if (lingering?.id === id) {
      lingering.onLift?.();
      lingering = null;
    }
    const touch = touches.get(id);
    if (!touch) return;
    touches.delete(id);
    touch.cancelTimer?.();
    show(touch.control, null);
  }

  /** The place is guarded too: a second knock must not reach whatever the first one opened. */
  function isRepeat(touch: Touch, key: string) {
    const now = clock.elapsed();
    recent = recent.filter(({ at }) => now - at < rulesFor(touch).repeatGuardMs);
    const spot = spotOf(touch);
    if (recent.some((last) => last.key === key || (last.bounds && distanceTo(last.bounds, spot) === 0)))
      return true;
    if (touch.filtered) recent.push({ key, bounds: touch.bounds, at: now });
    return false;
  }

  function accept(touch: Touch, control: Control) {
    for (const other of touches.values()) {
      other.isPalm ||= touch.began - other.began >= PALM_AFTER_MS;
      if (other.isPalm) show(other.control, null);
    }
    if (touch.filtered && takesTwoTouches(options())) {
      const isSecond = heard?.id === control.id && heard.label === control.label;
      show(heard, null);
      heard = isSecond ? null : control;
      show(heard, { look: 'heard' });
      if (!isSecond) return;
    }
    if (isRepeat(touch, control.guardKey ?? control.id)) ignore(control);
    else choose(control, spotOf(touch));
  }

  function reach(id: string, touch: Touch, control: Control | null) {
    touch.cancelTimer?.();
    show(touch.control, null);
    touch.control = control;
    touch.bounds = control?.view()?.getBoundingClientRect();
    touch.reached = clock.elapsed();
    if (!control) return;

    const { holdMs, releaseSelect } = rulesFor(touch);
    show(control, { look: 'pressed', countdownMs: holdMs || undefined });
    if (heard?.id !== control.id) preview(control);
    if (holdMs > 0 && !releaseSelect) {
      touch.cancelTimer = clock.after(holdMs, () => {
        end(id);
        lingering = { id };
        accept(touch, control);
      });
    } else if (control.onLongPress && isInUse() && allowsLongPress(options())) {
      const isAlone = () => !touch.isPalm && touches.size === 1;
      touch.cancelTimer = clock.after(LONG_PRESS.shownAfterMs, () => {
        if (!isAlone()) return;
        show(control, { look: 'pressed', countdownMs: LONG_PRESS.countdownMs });
        touch.cancelTimer = clock.after(LONG_PRESS.countdownMs, () => {
          if (!isAlone()) return;
          end(id);
          control.onLongPress?.();
        });
      });
    }
  }

  function down(id: string, control: Control, at: Point) {
    end(id);
    const began = clock.elapsed();
    const filtered = control.holdMs === undefined && isFiltered();
    const touch: Touch = { control: null, origin: at, at, filtered, began, reached: began };
    touches.set(id, touch);
    reach(id, touch, control);
  }

  function move(id: string, at: Point) {
    const touch = touches.get(id);
    if (!touch || (touch.at === touch.origin && distanceBetween(touch.origin, at) <= STILL_WITHIN)) return;
    touch.at = at;
    const { control, bounds } = touch;
    const boundsNow = control?.view()?.getBoundingClientRect();
    // The control is moving with the finger, so this is a scroll.
    if (bounds && boundsNow && distanceBetween(bounds, boundsNow) > STILL_WITHIN) return end(id);

    const outside = bounds ? distanceTo(bounds, at) : Infinity;
    if (rulesFor(touch).releaseSelect) {
      const under = outside > 0 ? controlAt(at) : control;
      if (under ? under.id !== control?.id : outside > SLIDE_ALLOWANCE) reach(id, touch, under);
    } else if (control && outside > SLIDE_ALLOWANCE) {
      end(id);
      if (touch.filtered) ignore(control);
    }
  }

  function up(id: string, at: Point) {
    move(id, at);
    const touch = touches.get(id);
    end(id);
    if (!touch?.control || touch.isPalm) return;
    if (clock.elapsed() - touch.reached >= rulesFor(touch).holdMs) accept(touch, touch.control);
    else ignore(touch.control);
  }

  return {
    down,
    move,
    up,
    cancel: end,
    lifted: () => new Promise<void>((resolve) => (lingering ? (lingering.onLift = resolve) : resolve())),
    cancelAll: () => [...touches.keys()].forEach(end),
  };
}
