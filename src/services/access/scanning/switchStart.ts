import type { TFunction } from 'i18next';

import type { Input } from '@/device/input/types';
import type { Cancel } from '@/lib/clock';
import { callHoldOf, type AccessOptions, type SwitchKeys } from '@/types/records';

import { turnOn } from '../methods';
import { DEFAULT_METHOD, DEFAULT_OPTIONS, PRESETS } from '../settings/presets';
import type { AccessMethod } from '../types';
import { switchOf } from './bindings';

/** For someone of whom we know only that they have a switch: slow, and spoken in case they cannot see. */
const FIRST_SCAN: AccessOptions = {
  ...DEFAULT_OPTIONS,
  ...PRESETS.oneSwitch,
  ...turnOn('scanning'),
  auditoryPreview: true,
  intervalMs: 1500,
};

/** What most switch interfaces send. With nothing in focus, a keyboard user has no need of them. */
const USUAL_KEY = /^(Space|Enter|(Digit|Numpad)\d)$/;
/** What others send, and what a keyboard user may also press, to scroll or by mistake. */
const RARE_KEY = /^(Arrow\w+|Key[A-Z]|F\d+|PageUp|PageDown|Backspace)$/;
const PRESSES_OF_RARE_KEY = 3;

/** Scanning by the one key that is known to be a switch. */
export function firstMethod(code: string): AccessMethod {
  const { keys } = DEFAULT_METHOD;
  return { options: FIRST_SCAN, keys: switchOf(keys, code) ? keys : { ...keys, first: code } };
}

/** Whichever was pressed first, Space moves and Enter selects, as in other apps. */
function keysOf(one: string, other: string): SwitchKeys {
  const [first, second] = one === 'Enter' || other === 'Space' ? [other, one] : [one, other];
  return { ...DEFAULT_METHOD.keys, first, second };
}

/** Waits for whole presses that are meant for no field or button, and tells which key the switch sends. */
export function onFirstPress(input: Input, listener: (code: string) => void): Cancel {
  let run = { code: '', presses: 0 };
  return input.onKey(({ code, down, aimed }) => {
    const usual = USUAL_KEY.test(code);
    if (aimed || !(usual || RARE_KEY.test(code))) return false;
    if (down && run.code !== code) run = { code, presses: 0 };
    if (!down && run.code === code && (usual || ++run.presses === PRESSES_OF_RARE_KEY)) listener(code);
    return usual;
  });
}

interface Dependencies {
  t: TFunction;
  input: Input;
  usualPressMs(): number;
  dialogs: {
    store: { getState(): { open: readonly { answer(id: null): void }[] } };
    ask<const Id extends string>(question: {
      title: string;
      body?: string;
      dismissLabel: string;
      choices?: readonly { id: Id; label: string }[];
    }): Promise<Id | null>;
  };
}

/** Null if the user gives up, with the switch that works. */
async function askForOtherKey({ t, input, dialogs }: Dependencies, known: string): Promise<string | null> {
  let other: string | null = null;
  const stopListening = input.onKey(({ code, down }) => {
    if (code === known || !(USUAL_KEY.test(code) || RARE_KEY.test(code) || code === 'Tab')) return false;
    if (down) other = code;
    else if (other === code) dialogs.store.getState().open.at(0)?.answer(null);
    return true;
  });
  await dialogs.ask({ title: t('access.start.pressOther'), dismissLabel: t('common.back') });
  stopListening();
  return other;
}

/** Asks a newcomer, whose switch sends `code`, how they want to scan. Null if they do not. */
export async function askAboutSwitches(deps: Dependencies, code: string): Promise<AccessMethod | null> {
  const { t, dialogs } = deps;
  const preset = await dialogs.ask({
    title: t('access.start.howMany'),
    body: t('access.start.howToAnswer'),
    dismissLabel: t('common.none'),
    choices: (['oneSwitch', 'twoSwitches'] as const).map((id) => ({ id, label: t(`access.presets.${id}`) })),
  });
  if (preset === null) return null;
  const other = preset === 'twoSwitches' && (await askForOtherKey(deps, code));
  if (other === null) return askAboutSwitches(deps, code);
  const spoken = await dialogs.ask({
    title: t('access.preview.detail'),
    dismissLabel: t('common.off'),
    choices: [{ id: 'on', label: t('common.on') }],
  });
  const callBy = await dialogs.ask({
    title: t('access.call.question'),
    dismissLabel: t('access.tuneUp.notNow'),
    choices: (['hold', 'firstStop'] as const).map((id) => ({ id, label: t(`access.call.ways.${id}`) })),
  });
  return {
    options: {
      ...FIRST_SCAN,
      ...PRESETS[preset],
      auditoryPreview: spoken !== null,
      callBy: callBy ?? 'off',
      callHoldMs: callHoldOf(FIRST_SCAN, deps.usualPressMs()),
    },
    keys: other ? keysOf(code, other) : firstMethod(code).keys,
  };
}
