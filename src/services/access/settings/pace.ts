import { clamp } from '@/lib/clamp';
import { ACCESS_RANGES, type AccessOptions } from '@/types/records';

type Pace = 'intervalMs' | 'dwellMs' | 'previewRate';

/** Each change is felt, yet the whole range takes only a dozen or so. */
const SHARE_PER_CHANGE = 0.2;

function nudge(options: AccessOptions, name: Pace | 'previewVolume', by: 1 | -1): Partial<AccessOptions> {
  const { min, max, step } = ACCESS_RANGES[name];
  const scaled = options[name] * (1 + SHARE_PER_CHANGE) ** by;
  const steps = Math.max(1, Math.round(Math.abs(scaled - options[name]) / step));
  return { [name]: clamp(Number((options[name] + by * steps * step).toFixed(2)), min, max) };
}

/** The setting that Slower and Faster change. Silent step scanning has none. */
export function paceOf({ advanceSource, selectSource, auditoryPreview }: AccessOptions): Pace | null {
  if (advanceSource === 'timer') return 'intervalMs';
  if (selectSource === 'dwell') return 'dwellMs';
  return auditoryPreview ? 'previewRate' : null;
}

function withPace(options: AccessOptions, change: 'slower' | 'faster'): Partial<AccessOptions> {
  const name = paceOf(options);
  return name ? nudge(options, name, (change === 'faster') === (name === 'previewRate') ? 1 : -1) : {};
}

export type Adjustment = 'slower' | 'faster' | 'quieter' | 'louder';

export const adjusted = (options: AccessOptions, change: Adjustment) =>
  change === 'slower' || change === 'faster'
    ? withPace(options, change)
    : nudge(options, 'previewVolume', change === 'louder' ? 1 : -1);
