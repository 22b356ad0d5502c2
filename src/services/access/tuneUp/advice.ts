import { clamp } from '@/lib/clamp';
import { ACCESS_RANGES, lateAllowanceOf, scanProblemOf, type AccessOptions } from '@/types/records';

import { methodOf } from '../methods';
import { BOUNCE_MS } from '../touch/repeatGuard';
import type { Attempt } from './attempts';

const OUTCOMES = ['fine', 'late', 'doubled', 'tooShort', 'nearMiss', 'takenBack'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const TUNED = [
  'holdMs',
  'repeatGuardMs',
  'switchHoldMs',
  'debounceMs',
  'intervalMs',
  'lateMs',
  'dwellMs',
  'pointerDwellMs',
] as const;
export type TunedSetting = (typeof TUNED)[number];

type Reason =
  | 'slower'
  | 'faster'
  | 'allowLate'
  | 'longerHold'
  | 'longerGuard'
  | 'lessFiltering'
  | 'longerDwell'
  | 'shorterDwell';

export type Advice = { reason: Reason; setting: TunedSetting; to: number } | { reason: 'largerKeys' };

/** Fewer would give advice by chance. */
export const ENOUGH_ATTEMPTS = 100;
/** The shares of all attempts that must go wrong in one way before a change is worth its cost. */
const WORTH = { filter: 0.06, late: 0.04, slower: 0.08, dwell: 0.03, keys: 0.1 };
/** A quicker pace must be felt, and must not be a shock. */
const QUICKER = { least: 0.85, most: 0.7, floorMs: 500 };
/** Taking a press back costs this many presses that are merely ignored. */
const MISTAKE_COST = 2;
/** The most of what seems meant that a hold or a guard may ignore. */
const MOST_LOST = 0.15;
const MARGIN_MS = 100;
/** The usual press should come this far into an item's time. */
const REACTION_SHARE = 0.65;
const LONGER_DWELL = 1.2;

/** Changes whenever a setting does that bears on how attempts go. */
export const tuningKeyOf = (options: AccessOptions) =>
  [
    methodOf(options).name,
    options.advanceSource,
    options.selectSource,
    options.pointerSelect,
    options.auditoryPreview,
    options.releaseSelect,
    ...TUNED.map((name) => options[name]),
  ].join();

const quantile = (values: readonly number[], share: number) =>
  [...values].sort((a, b) => a - b)[Math.floor(share * (values.length - 1))] ?? 0;
const shareOf = (attempts: readonly Attempt[], counts: (attempt: Attempt) => unknown) =>
  attempts.filter(counts).length / Math.max(1, attempts.length);
const meantValues = (attempts: readonly Attempt[], timing: 'heldMs' | 'afterMs') =>
  attempts.flatMap((attempt) => (attempt.meant ? (attempt[timing] ?? []) : []));

function advise(reason: Reason, setting: TunedSetting, ms: number) {
  const { min, max, step } = ACCESS_RANGES[setting];
  return { reason, setting, to: clamp(Math.ceil(ms / step) * step, min, max) };
}

function quicker(reason: Reason, setting: TunedSetting, options: AccessOptions, neededMs: number) {
  const advice = advise(
    reason,
    setting,
    Math.max(neededMs, options[setting] * QUICKER.most, QUICKER.floorMs),
  );
  return advice.to <= options[setting] * QUICKER.least ? advice : null;
}

/** The value of a hold or a guard that would have told the most meant attempts from the unmeant. */
function filterAdvice(all: readonly Attempt[], options: AccessOptions, refusal: Attempt['refused']) {
  const byTouch = methodOf(options).name === 'touch';
  const [timing, setting, reason] =
    refusal === 'tooShort'
      ? (['heldMs', byTouch ? 'holdMs' : 'switchHoldMs', 'longerHold'] as const)
      : (['gapMs', byTouch ? 'repeatGuardMs' : 'debounceMs', 'longerGuard'] as const);
  const attempts = all.filter(({ refused = refusal }) => refused === refusal);
  const meantShare = shareOf(attempts, ({ meant }) => meant);
  // However often the user errs, ignoring presses at random must gain nothing.
  const mistakeCost = Math.min(MISTAKE_COST, meantShare / (1 - meantShare));
  const passes = (attempt: Attempt, ms: number) => (attempt[timing] ?? Infinity) >= ms;
  const lostAt = (ms: number) => shareOf(attempts, (it) => it.meant && !passes(it, ms));
  const costAt = (ms: number) =>
    lostAt(ms) + mistakeCost * shareOf(attempts, (it) => !it.meant && passes(it, ms));
  const { max, step } = ACCESS_RANGES[setting];
  let best = 0;
  for (let ms = step; ms <= max && lostAt(ms) <= meantShare * MOST_LOST; ms += step)
    if (costAt(ms) < costAt(best)) best = ms;
  const gain = costAt(options[setting]) - costAt(best);
  return { gain, advice: advise(best > options[setting] ? reason : 'lessFiltering', setting, best) };
}

/** Presses that come far sooner after a move than usual are late, unless this user means them, having learned the order. */
function lateAmong(attempts: readonly Attempt[], options: AccessOptions) {
  const allowedMs = lateAllowanceOf(options);
  const usualMs = quantile(
    meantValues(attempts, 'afterMs').filter((ms) => ms >= allowedMs),
    0.75,
  );
  const soon = attempts.filter(
    ({ afterMs = Infinity, refused }) =>
      !refused && afterMs >= allowedMs && afterMs < (usualMs + allowedMs) / 2,
  );
  return new Set(shareOf(soon, ({ meant }) => meant) < 2 / 3 ? soon : soon.filter(({ meant }) => !meant));
}

function scanAdvice(attempts: readonly Attempt[], options: AccessOptions, late: ReadonlySet<Attempt>) {
  const { intervalMs } = options;
  const allowedMs = lateAllowanceOf(options);
  const reactions = attempts.flatMap((attempt) => {
    const { afterMs, meant } = attempt;
    if (afterMs === undefined || !(meant || late.has(attempt))) return [];
    return late.has(attempt) || afterMs < allowedMs ? intervalMs + afterMs : afterMs;
  });
  if (reactions.length < ENOUGH_ATTEMPTS / 4) return null;
  const lateShare = late.size / attempts.length;
  const slowestMs = quantile(reactions, 0.97);
  if (lateShare < WORTH.late) {
    const neededMs = Math.max(slowestMs + MARGIN_MS, quantile(reactions, 0.5) / REACTION_SHARE);
    return quicker('faster', 'intervalMs', options, neededMs);
  }
  // An allowance costs no time, but must not take in the user's quickest presses.
  const allowance = advise('allowLate', 'lateMs', slowestMs - intervalMs + MARGIN_MS / 2);
  if (allowance.to > allowedMs && allowance.to <= Math.min(intervalMs / 2, quantile(reactions, 0.03)))
    return allowance;
  return lateShare < WORTH.slower
    ? null
    : advise('slower', 'intervalMs', quantile(reactions, 0.93) - allowedMs);
}

function dwellAdvice(attempts: readonly Attempt[], options: AccessOptions) {
  const setting = methodOf(options).name === 'pointer' ? 'pointerDwellMs' : 'dwellMs';
  const stays = attempts.flatMap(({ passedMs }) => passedMs ?? []);
  if (stays.length < ENOUGH_ATTEMPTS / 4) return null;
  // Unless many stays come close to selecting, any mistakes have another cause.
  const isHurried = quantile(stays, 0.92) >= options[setting] * QUICKER.least;
  return isHurried && shareOf(attempts, ({ meant }) => !meant) >= WORTH.dwell
    ? advise('longerDwell', setting, options[setting] * LONGER_DWELL)
    : quicker('shorterDwell', setting, options, quantile(stays, 0.97) + MARGIN_MS);
}

/** How the attempts have gone, and the one change most likely to make their user faster. */
export function review(attempts: readonly Attempt[], options: AccessOptions, keysCanGrow: boolean) {
  const late = lateAmong(attempts, options);
  const usualHoldMs = quantile(meantValues(attempts, 'heldMs'), 0.5);

  function outcomeOf(attempt: Attempt): Outcome {
    const { refused, meant, nearMiss, gapMs = Infinity, heldMs = Infinity } = attempt;
    if (refused) return refused === 'tooSoon' ? 'doubled' : refused;
    if (late.has(attempt)) return 'late';
    if (meant) return 'fine';
    if (gapMs < BOUNCE_MS) return 'doubled';
    return heldMs < usualHoldMs / 2 ? 'tooShort' : nearMiss ? 'nearMiss' : 'takenBack';
  }

  const filters = [filterAdvice(attempts, options, 'tooSoon'), filterAdvice(attempts, options, 'tooShort')];
  const missesKeys = keysCanGrow && shareOf(attempts, ({ nearMiss }) => nearMiss) >= WORTH.keys;
  const candidates: (Advice | null)[] = [
    ...filters
      .sort((a, b) => b.gain - a.gain)
      .map(({ gain, advice }) => (gain < WORTH.filter ? null : advice)),
    scanAdvice(attempts, options, late),
    dwellAdvice(attempts, options),
    missesKeys ? { reason: 'largerKeys' } : null,
  ];
  const isUsable = (advice: Advice | null) =>
    advice?.reason === 'largerKeys' ||
    (advice &&
      advice.to !== options[advice.setting] &&
      !scanProblemOf({ ...options, [advice.setting]: advice.to }));

  return {
    count: attempts.length,
    shares: OUTCOMES.map((outcome) => ({
      outcome,
      share: shareOf(attempts, (attempt) => outcomeOf(attempt) === outcome),
    })).filter(({ share }) => share >= 0.005),
    advice: (attempts.length >= ENOUGH_ATTEMPTS && candidates.find(isUsable)) || null,
  };
}
