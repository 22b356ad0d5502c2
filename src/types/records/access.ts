import * as z from 'zod';

import { settings, text } from './fields';

export const SCAN_PATTERNS = ['rowColumn', 'linear'] as const;
export const ADVANCE_SOURCES = ['timer', 'tap', 'switch', 'gesture'] as const;
export const SELECT_SOURCES = ['tap', 'switch', 'gesture', 'dwell'] as const;
export const SWIPE_DIRECTIONS = ['right', 'left', 'down', 'up'] as const;
export const POINTER_SELECTS = ['dwell', 'switch'] as const;
const LONG_PRESS_USES = ['off', 'select', 'back'] as const;
const CALL_WAYS = ['off', 'hold', 'firstStop'] as const;

export type ScanPattern = (typeof SCAN_PATTERNS)[number];
export type SwipeDirection = (typeof SWIPE_DIRECTIONS)[number];
export type LongPressUse = (typeof LONG_PRESS_USES)[number];
export type CallWay = (typeof CALL_WAYS)[number];

export const ACCESS_RANGES = {
  holdMs: { min: 0, max: 2000, step: 100 },
  repeatGuardMs: { min: 0, max: 2000, step: 100 },
  previewRate: { min: 0.5, max: 2, step: 0.1 },
  previewVolume: { min: 0.1, max: 1, step: 0.1 },
  intervalMs: { min: 300, max: 5000, step: 100 },
  loops: { min: 1, max: 10, step: 1 },
  groupLoops: { min: 1, max: 5, step: 1 },
  firstStopExtraMs: { min: 0, max: 5000, step: 100 },
  debounceMs: { min: 0, max: 2000, step: 50 },
  switchHoldMs: { min: 0, max: 2000, step: 50 },
  dwellMs: { min: 500, max: 10_000, step: 250 },
  longPressMs: { min: 300, max: 4000, step: 100 },
  swipeDistance: { min: 30, max: 180, step: 15 },
  pointerDwellMs: { min: 300, max: 4000, step: 100 },
  lateMs: { min: 0, max: 1000, step: 50 },
  callHoldMs: { min: 1500, max: 8000, step: 500 },
};

/** A long press must outlast the shortest press that counts by this much. */
const LONG_PRESS_MARGIN_MS = 300;
/** A hold that calls must outlast any press that selects by this much. */
const CALL_MARGIN_MS = 1500;

const within = (name: keyof typeof ACCESS_RANGES) =>
  z.number().min(ACCESS_RANGES[name].min).max(ACCESS_RANGES[name].max);

export const touchOptionsSchema = z.object({
  holdMs: within('holdMs').int().default(0),
  repeatGuardMs: within('repeatGuardMs').int().default(0),
  releaseSelect: z.boolean().default(false),
  auditoryPreview: z.boolean().default(false),
  previewVoiceId: text(300).nullable().default(null),
  previewRate: within('previewRate').default(1.2),
  previewVolume: within('previewVolume').default(0.6),
});

export const accessOptionsSchema = touchOptionsSchema.extend({
  scanEnabled: z.boolean().default(false),
  scanPattern: z.enum(SCAN_PATTERNS).default('rowColumn'),
  advanceSource: z.enum(ADVANCE_SOURCES).default('timer'),
  selectSource: z.enum(SELECT_SOURCES).default('switch'),
  intervalMs: within('intervalMs').int().default(1000),
  /** Passes over the whole screen before the scan pauses. */
  loops: within('loops').int().default(3),
  /** Passes inside a row before the scan leaves it. */
  groupLoops: within('groupLoops').int().default(1),
  firstStopExtraMs: within('firstStopExtraMs').int().default(500),
  dwellMs: within('dwellMs').int().default(1500),
  backFirst: z.boolean().default(false),
  pauseAfterSelect: z.boolean().default(false),
  waitForCue: z.boolean().default(false),
  debounceMs: within('debounceMs').int().default(100),
  switchHoldMs: within('switchHoldMs').int().default(0),
  actOnRelease: z.boolean().default(false),
  holdToRepeat: z.boolean().default(false),
  longPress: z.enum(LONG_PRESS_USES).default('off'),
  longPressMs: within('longPressMs').int().default(800),
  /** Directions count only when swipes both move and select. */
  swipeNext: z.enum(SWIPE_DIRECTIONS).default('right'),
  swipeSelect: z.enum(SWIPE_DIRECTIONS).default('down'),
  /** In points. A touch that travels under a third of it is a tap. */
  swipeDistance: within('swipeDistance').int().default(60),
  /** Scanning comes first, since a device that knows no pointer turns it on without turning this off. */
  pointerEnabled: z.boolean().default(false),
  pointerSelect: z.enum(POINTER_SELECTS).default('dwell'),
  pointerDwellMs: within('pointerDwellMs').int().default(1000),
  /** A press this soon after the timer has moved the highlight goes to the item before. */
  lateMs: within('lateMs').int().default(0),
  /** The quick way to call for help. */
  callBy: z.enum(CALL_WAYS).default('off'),
  callHoldMs: within('callHoldMs').int().default(2500),
});

/** How a person works the app: the access record without what makes it a record. */
export type AccessOptions = z.infer<typeof accessOptionsSchema>;

type SourcePair = Pick<AccessOptions, 'advanceSource' | 'selectSource'>;

export const usesSource = (pair: SourcePair, source: 'tap' | 'switch' | 'gesture') =>
  pair.advanceSource === source || pair.selectSource === source;

/** What a long press could do with this pair. Beside swipes, a long touch is only a slow swipe. */
export function longPressUses(pair: SourcePair): LongPressUse[] {
  if (usesSource(pair, 'gesture') && !usesSource(pair, 'switch')) return ['off'];
  return pair.advanceSource === pair.selectSource ? ['off', 'select', 'back'] : ['off', 'back'];
}

export const longPressOf = (options: AccessOptions): LongPressUse =>
  longPressUses(options).includes(options.longPress) ? options.longPress : 'off';

/** Half of each item's time always stays its own. */
export const lateAllowanceOf = ({ lateMs, intervalMs }: AccessOptions) => Math.min(lateMs, intervalMs / 2);

/** The quick ways to call that this method leaves room for. */
export function callWays(options: AccessOptions): CallWay[] {
  if (!options.scanEnabled)
    return options.pointerEnabled && options.pointerSelect === 'switch' ? ['off', 'hold'] : ['off'];
  const onlyInputRepeats = options.holdToRepeat && options.selectSource === 'dwell';
  return onlyInputRepeats ? ['off', 'firstStop'] : [...CALL_WAYS];
}

/** Someone who wants a quick way keeps one when another setting rules theirs out. */
export function callWayOf(options: AccessOptions): CallWay {
  const ways = callWays(options);
  return ways.includes(options.callBy) ? options.callBy : ways[ways.length - 1];
}

/** How long a hold takes to call, for someone whose presses last `usualPressMs`. */
export function callHoldOf(options: AccessOptions, usualPressMs = 0) {
  const { max, step } = ACCESS_RANGES.callHoldMs;
  const selectsAtMs = longPressOf(options) === 'off' ? options.switchHoldMs : options.longPressMs;
  const clearMs = Math.max(selectsAtMs, usualPressMs) + CALL_MARGIN_MS;
  return Math.min(max, Math.max(options.callHoldMs, Math.round(clearMs / step) * step));
}

export type ScanProblem = 'noInput' | 'sameSwipe' | 'longPressTooShort';

/** Why nobody could scan this way, or null. The builder, sync, the server and a restore all ask here. */
export function scanProblemOf(options: AccessOptions): ScanProblem | null {
  const { advanceSource, selectSource } = options;
  if (advanceSource === 'timer' && selectSource === 'dwell') return 'noInput';
  if (advanceSource === 'gesture' && selectSource === 'gesture' && options.swipeNext === options.swipeSelect)
    return 'sameSwipe';
  if (longPressOf(options) !== 'off' && options.longPressMs < options.switchHoldMs + LONG_PRESS_MARGIN_MS)
    return 'longPressTooShort';
  return null;
}

export const accessSchema = settings('access')
  .extend({
    ...accessOptionsSchema.shape,
    /** Names the options that a device went back to when a change was not confirmed there. */
    wentBackTo: text(1000).nullable().default(null),
    /** What it went back from, so that careful tuning is not lost to an unplugged switch. */
    wentBackFrom: accessOptionsSchema.nullable().default(null),
  })
  .superRefine((options, context) => {
    const problem = scanProblemOf(options);
    if (problem) context.addIssue({ code: 'custom', message: problem, path: ['selectSource'] });
  });
export type AccessSettings = z.infer<typeof accessSchema>;

const keyCode = z.string().min(1).max(40);

/** The key that each switch sends. It depends on the switch interface, so it stays on the device. */
export const switchKeysSchema = z.object({
  first: keyCode.default('Space'),
  second: keyCode.default('Enter'),
  back: keyCode.nullable().default(null),
  previous: keyCode.nullable().default(null),
});
export type SwitchKeys = z.infer<typeof switchKeysSchema>;
export type SwitchName = keyof SwitchKeys;
