import * as z from 'zod';

import type { Cancel, Clock } from '@/lib/clock';
import type { LocalValue, LocalValues } from '@/services/localValues';
import type { Change } from '@/services/talk/writer';

import { distanceTo } from '../geometry';
import type { Point, Rect } from '../types';

const timingsSchema = z.object({
  heldMs: z.number().optional(),
  /** Since the same switch or key last counted, if that is within the longest repeat guard. */
  gapMs: z.number().optional(),
  /** Since the timer moved the highlight. */
  afterMs: z.number().optional(),
  /** The longest stay on something that was then passed over, where staying selects. */
  passedMs: z.number().optional(),
  refused: z.enum(['tooShort', 'tooSoon']).optional(),
});
export type Timings = z.infer<typeof timingsSchema>;

const attemptSchema = timingsSchema.extend({
  /** It counted and was not taken back, or it was refused and then made again. */
  meant: z.boolean(),
  /** It was taken back for the key beside it. */
  nearMiss: z.boolean().optional(),
});
/** One press, touch or dwell. It holds nothing of what was chosen. */
export type Attempt = z.infer<typeof attemptSchema>;

interface Aim {
  target?: string;
  spot?: Point;
  bounds?: Rect;
}

/** What a method tells of its user's attempts. */
export type AttemptEvent =
  | { type: 'began'; aim: Aim; timings: Timings }
  | { type: 'ended'; timings: Timings }
  | { type: 'enteredRow' | 'leftRow' };

const storedSchema = z.object({ madeUnder: z.string(), attempts: z.array(attemptSchema) });

interface Dependencies {
  clock: Clock;
  local: LocalValues;
  /** Names the settings in use. Attempts made under others say nothing about them. */
  settingsKey(): string;
}

const KEPT = 400;
const SAVE_AFTER_MS = 30_000;
const RETRY_WITHIN_MS = 5000;

type Aimed = Aim & { attempt: Attempt; at: number };

const isBeside = (wrong: Aim, right: Aim) =>
  wrong.target !== right.target &&
  Boolean(wrong.spot && right.bounds && distanceTo(right.bounds, wrong.spot) <= right.bounds.width);

/** The latest attempts, and which of them the user meant, as judged by what they did next. */
export function createAttemptLog({ clock, local, settingsKey }: Dependencies) {
  let madeUnder = settingsKey();
  let attempts: Attempt[] = [];
  let stored: LocalValue<z.infer<typeof storedSchema> | null> | undefined;
  let cancelSave: Cancel | undefined;
  let latest: Aimed | undefined;
  let refusals: Aimed[] = [];
  let rowEnteredBy: Attempt | undefined;
  /** The attempts behind the text, each with the length that the text had before it. */
  let written: (Aimed & { from: number; isKey: boolean })[] = [];
  let takenBack: (typeof written)[number] | undefined;

  /** The last run's attempts are read only now, to keep them out of start-up. */
  function open() {
    if (stored) return stored;
    stored = local.define('accessAttempts', storedSchema.nullable(), null);
    const earlier = stored.getState();
    if (earlier?.madeUnder === madeUnder) attempts.unshift(...earlier.attempts);
    return stored;
  }

  function read(): Attempt[] {
    open();
    attempts = attempts.slice(-KEPT);
    return [...attempts];
  }

  function save() {
    cancelSave = void cancelSave?.();
    void open().set({ madeUnder, attempts: read() });
  }

  function begin(aim: Aim, timings: Timings) {
    const at = clock.elapsed();
    refusals = latest?.attempt.refused ? [...refusals, latest] : [];
    refusals = refusals.filter((it) => it.target === aim.target && at - it.at < RETRY_WITHIN_MS);
    latest = { ...aim, at, attempt: { ...timings, meant: !timings.refused } };
    attempts.push(latest.attempt);
    cancelSave ??= clock.after(SAVE_AFTER_MS, save);
  }

  return {
    read,
    observe(event: AttemptEvent) {
      if (event.type === 'began') begin(event.aim, event.timings);
      if (!latest) return;
      const { attempt } = latest;
      if (event.type === 'ended') Object.assign(attempt, event.timings);
      if (event.type === 'enteredRow') rowEnteredBy = attempt;
      if (event.type === 'leftRow' && rowEnteredBy) rowEnteredBy = void (rowEnteredBy.meant = false);
      if (attempt.refused) attempt.meant = false;
      for (const refusal of refusals) refusal.attempt.meant = !attempt.refused;
    },
    edited({ edit, before, after }: Change) {
      const takesBack = edit.type === 'backspace' || edit.type === 'undo';
      const remaining = Math.min(before.text.length, after.text.length);
      // What lies beyond the text's end was written in another text, such as a message that is now on hold.
      const gone = written
        .splice(written.findLastIndex(({ from }) => from < remaining) + 1)
        .filter(({ from }) => from < before.text.length);
      if (takesBack) {
        for (const { attempt } of gone) attempt.meant = false;
        return void (takenBack = gone.at(0) ?? takenBack);
      }
      const isKey = edit.type === 'key' || edit.type === 'press';
      if (latest && (isKey || edit.type === 'chip')) {
        if (isKey && takenBack?.isKey && isBeside(takenBack, latest)) takenBack.attempt.nearMiss = true;
        // A letter that follows a spoken message takes its place.
        written.push({ ...latest, isKey, from: Math.min(remaining, after.text.length - 1) });
      }
      takenBack = undefined;
    },
    settingsChanged() {
      if (madeUnder === settingsKey()) return;
      madeUnder = settingsKey();
      attempts = [];
    },
    close: () => void (cancelSave && save()),
  };
}
