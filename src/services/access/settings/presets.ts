import { accessOptionsSchema, longPressOf, switchKeysSchema, type AccessOptions } from '@/types/records';

import type { AccessMethod } from '../types';

export const DEFAULT_OPTIONS = accessOptionsSchema.parse({});
export const DEFAULT_METHOD: AccessMethod = { options: DEFAULT_OPTIONS, keys: switchKeysSchema.parse({}) };

/** A preset chooses the inputs. Timings belong to the person, so it leaves them alone. */
export const PRESETS = {
  oneSwitch: { advanceSource: 'timer', selectSource: 'switch', longPress: 'off' },
  twoSwitches: { advanceSource: 'switch', selectSource: 'switch', longPress: 'off' },
  screenTap: { advanceSource: 'timer', selectSource: 'tap', longPress: 'off' },
  swipes: { advanceSource: 'gesture', selectSource: 'gesture', longPress: 'off' },
  stepAndWait: { advanceSource: 'switch', selectSource: 'dwell', longPress: 'off' },
  shortAndLong: { advanceSource: 'switch', selectSource: 'switch', longPress: 'select' },
} as const satisfies Record<string, Partial<AccessOptions>>;

export type PresetName = keyof typeof PRESETS;
const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

export const presetOf = (options: AccessOptions): PresetName | undefined =>
  PRESET_NAMES.find((name) => {
    const { advanceSource, selectSource, longPress } = PRESETS[name];
    return (
      advanceSource === options.advanceSource &&
      selectSource === options.selectSource &&
      (longPress === 'select') === (longPressOf(options) === 'select')
    );
  });
