import type { Cancel, Clock } from '@/lib/clock';
import type { AccessOptions } from '@/types/records';

import { distanceBetween, distanceTo, middleOf } from '../geometry';
import type { AttemptEvent, Timings } from '../tuneUp/attempts';
import type { Contact, Control, Point, Rect, TouchMark } from '../types';
import { createRepeatGuard } from './repeatGuard';

interface Dependencies {
  clock: Clock;
  options(): AccessOptions;
  controlAt(point: Point): Control | null;
  choose(control: Control, at: Point): void;
  /** False while it only stands beside another method. */
  isInUse(): boolean;
  refuse(): void;
  preview(control: Control): void;
  observe(event: AttemptEvent): void;
}

interface Touch {
  /** As it was when the finger reached it, so a chip gives the word that it showed then. */
  control: Control | null;
  bounds?: Rect;
  origin: Contact;
  at: Contact;
  /** False on a control that has a hold of its own. */
  filtered: boolean;
  began: number;
  reached: number;
  /** The control that it has been longest on lately, and has slid off. */
  left?: { control: Control; bounds: Rect; heldMs: number; at: number };
  /** The control that it bounced onto. */
  bouncedOn?: string;
  /** It lay still while another finger chose something. */
  isPalm?: boolean;
  cancelTimer?: Cancel;
}

/** How far a finger may slide off a control and still choose it. */
const SLIDE_ALLOWANCE = 32;
/** A finger that is off its control for less than this keeps its hold. */
const JUST_LEFT_MS = 400;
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
  const { clock, options, isInUse, controlAt, choose, refuse, preview, observe } = dependencies;
  const touches = new Map<string, Touch>();
  const fading = new Map<string, Cancel>();
  const guard = createRepeatGuard({ clock, controlAt, guardMs: () => options().repeatGuardMs });
  let heard: Control | null = null;
  /** The finger that has chosen by holding, and is still down. */
  let lingering: { id: string; touch: Touch; onLift?(): void } | null = null;

  const rulesFor = ({ filtered, control }: Touch) =>
    filtered ? options() : { holdMs: control?.holdMs ?? 0, releaseSelect: false };

  const timeOf = (contact: Contact) => contact.time ?? clock.elapsed();
  const spotOf = (touch: Touch) => (rulesFor(touch).releaseSelect ? touch.at : touch.origin);

  function show(control: Control | null, mark: TouchMark | null) {
    if (!control) return;
    fading.get(control.id)?.();
    fading.delete(control.id);
    control.showTouch(mark);
  }

  function ignore(control: Control) {
    show(control, { look: 'ignored' });
    const cancelFade = clock.after(IGNORED_SHOWN_MS, () =>
      show(control, heard?.id === control.id ? { look: 'heard' } : null),
    );
    fading.set(control.id, cancelFade);
    refuse();
  }

  /** Only on keys and chips does it show whether a touch was meant, and they are rarely a supporter's. */
  const isTimed = ({ control, bouncedOn }: Touch) => isInUse() && Boolean(control?.guardKey) && !bouncedOn;
  const heldMsOf = ({ reached }: Touch) => Math.floor(clock.elapsed() - reached);

  function noteTimings(touch: Touch, control: Control, refused?: Timings['refused']) {
    if (!isTimed(touch)) return;
    const spot = spotOf(touch);
    const timings = { heldMs: heldMsOf(touch), gapMs: guard.gapMs(control, spot), refused };
    observe({ type: 'began', aim: { target: control.guardKey, spot, bounds: touch.bounds }, timings });
  }

  function end(id: string) {
    if (lingering?.id === id) {
      if (isTimed(lingering.touch))
        observe({ type: 'ended', timings: { heldMs: heldMsOf(lingering.touch) } });
      lingering.onLift?.();
      lingering = null;
    }
    const touch = touches.get(id);
    if (!touch) return;
    touches.delete(id);
    touch.cancelTimer?.();
    show(touch.control, null);
  }

  function accept(touch: Touch, control: Control, time: number) {
    for (const other of touches.values()) {
      other.isPalm ||= touch.began - other.began >= PALM_AFTER_MS;
      if (other.isPalm) show(other.control, null);
    }
    const isRepeat = touch.filtered && guard.isRepeat(control, spotOf(touch));
    noteTimings(touch, control, isRepeat ? 'tooSoon' : undefined);
    if (isRepeat || touch.bouncedOn === control.id) return ignore(control);
    if (touch.filtered) guard.noteTouch(control, touch.bounds);
    if (touch.filtered && takesTwoTouches(options())) {
      const isSecond = heard?.id === control.id && heard.label === control.label;
      show(heard, null);
      heard = isSecond ? null : control;
      show(heard, { look: 'heard' });
      if (!isSecond) return;
    }
    guard.noteChoice(control, spotOf(touch), time);
    choose(control, spotOf(touch));
  }

  const justLeft = ({ left }: Touch) => (left && clock.elapsed() - left.at < JUST_LEFT_MS ? left : undefined);

  function reach(id: string, touch: Touch, control: Control | null) {
    const now = clock.elapsed();
    const left = justLeft(touch);
    const heldMs = left && left.control.id === control?.id ? left.heldMs : 0;
    if (touch.control && touch.bounds && now - touch.reached >= (left?.heldMs ?? 0))
      touch.left = { control: touch.control, bounds: touch.bounds, heldMs: now - touch.reached, at: now };
    touch.cancelTimer?.();
    show(touch.control, null);
    touch.control = control;
    touch.bounds = control?.view()?.getBoundingClientRect();
    touch.reached = now - heldMs;
    if (!control) return;

    const { holdMs, releaseSelect } = rulesFor(touch);
    show(control, { look: 'pressed', countdownMs: holdMs > 0 ? Math.max(0, holdMs - heldMs) : undefined });
    if (heard?.id !== control.id && touch.bouncedOn !== control.id) preview(control);
    if (holdMs > 0 && !releaseSelect) {
      touch.cancelTimer = clock.after(holdMs, () => {
        end(id);
        lingering = { id, touch };
        accept(touch, control, timeOf(touch.at));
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

  function down(id: string, control: Control, at: Contact) {
    end(id);
    const began = clock.elapsed();
    const filtered = control.holdMs === undefined;
    const touch: Touch = { control: null, origin: at, at, filtered, began, reached: began };
    if (guard.isBounce(control, at, timeOf(at) + rulesFor(touch).holdMs)) touch.bouncedOn = control.id;
    touches.set(id, touch);
    reach(id, touch, control);
  }

  function move(id: string, at: Contact) {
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

  function up(id: string, at: Contact) {
    if (lingering?.id === id) guard.noteLift(timeOf(at));
    move(id, at);
    const touch = touches.get(id);
    end(id);
    if (!touch || touch.isPalm) return;
    const { holdMs } = rulesFor(touch);
    const left = justLeft(touch);
    if (touch.control && clock.elapsed() - touch.reached >= holdMs) accept(touch, touch.control, timeOf(at));
    else if (left && holdMs > 0 && left.heldMs >= holdMs && distanceTo(left.bounds, at) <= SLIDE_ALLOWANCE)
      accept(
        { ...touch, bounds: left.bounds, at: middleOf(left.bounds), reached: left.at - left.heldMs },
        left.control,
        timeOf(at),
      );
    else if (touch.control) {
      noteTimings(touch, touch.control, 'tooShort');
      ignore(touch.control);
    }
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
