import type { TFunction } from 'i18next';

import type { Input } from '@/device/input/types';
import type { Cancel } from '@/lib/clock';
import type { AccessOptions } from '@/types/records';

import { switchOf } from './bindings';
import { DEFAULT_METHOD, DEFAULT_OPTIONS, PRESETS } from './presets';

/** For someone of whom we know only that they have a switch: slow, and spoken in case they cannot see. */
export const FIRST_SCAN: AccessOptions = {
  ...DEFAULT_OPTIONS,
  ...PRESETS.oneSwitch,
  scanEnabled: true,
  auditoryPreview: true,
  intervalMs: 1500,
};

/** Waits for a whole press of Space or Enter that is meant for no field or button. */
export function onFirstPress(input: Input, listener: () => void): Cancel {
  let pressed: string | null = null;
  return input.onKey(({ code, down, aimed }) => {
    if (aimed || !switchOf(DEFAULT_METHOD.keys, code)) return false;
    if (!down && pressed === code) listener();
    pressed = down ? code : null;
    return true;
  });
}

type Ask = <const Id extends string>(question: {
  title: string;
  body?: string;
  dismissLabel: string;
  choices: readonly { id: Id; label: string }[];
}) => Promise<Id | null>;

/** Asks a newcomer how they want to scan. Null if they do not. */
export async function askAboutSwitches(ask: Ask, t: TFunction): Promise<AccessOptions | null> {
  const preset = await ask({
    title: t('access.start.howMany'),
    body: t('access.start.howToAnswer'),
    dismissLabel: t('common.none'),
    choices: (['oneSwitch', 'twoSwitches'] as const).map((id) => ({ id, label: t(`access.presets.${id}`) })),
  });
  if (preset === null) return null;
  const spoken = await ask({
    title: t('access.preview.detail'),
    dismissLabel: t('common.off'),
    choices: [{ id: 'on', label: t('common.on') }],
  });
  return { ...FIRST_SCAN, ...PRESETS[preset], auditoryPreview: spoken !== null };
}
