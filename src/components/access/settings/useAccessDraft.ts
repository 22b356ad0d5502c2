import { use, useMemo, useState, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { useAttempt } from '@/components/ui';
import { RuntimeContext, useSettings, useWorkspace } from '@/runtime/context';
import {
  DEFAULT_METHOD,
  methodOf,
  sharesAKey,
  untestedKeys,
  wentBack,
  type AccessMethod,
} from '@/services/access';
import { accessOptionsSchema, scanProblemOf, type AccessOptions, type SwitchKeys } from '@/types/records';

const followNothing = () => () => undefined;

/**
 * Access settings as they are being edited. Nothing is saved until they are applied, since half a
 * change can shut the user out. With no runtime, applying only saves the record.
 */
export function useAccessDraft() {
  const access = use(RuntimeContext)?.access;
  const { library } = useWorkspace();
  const record = useSettings('access');
  const inForce = useSyncExternalStore(access?.method.subscribe ?? followNothing, () =>
    access?.method.getState(),
  );
  const saved = useMemo(
    () => inForce ?? { ...DEFAULT_METHOD, options: accessOptionsSchema.parse(record) },
    [inForce, record],
  );
  const [edits, setEdits] = useState<{ options?: Partial<AccessOptions>; keys?: Partial<SwitchKeys> }>({});
  const [pressed, setPressed] = useState<string[]>([]);
  const { attempt, busy } = useAttempt();
  const method: AccessMethod = useMemo(
    () => ({ options: { ...saved.options, ...edits.options }, keys: { ...saved.keys, ...edits.keys } }),
    [saved, edits],
  );

  async function apply(lastChanges?: Partial<AccessOptions>) {
    const options = { ...method.options, ...lastChanges };
    const save = () =>
      access?.propose({ ...method, options }) ??
      library.saveSettings('access', { ...options, wentBackTo: null });
    if (await attempt(save)) setEdits({});
  }

  return {
    ...method,
    method,
    busy,
    apply,
    /** False on the web platform, which has neither the user's switches nor their voices. */
    onDevice: access !== undefined,
    /** The method that the draft turns on. */
    name: methodOf(method.options).name,
    isScanning: inForce !== undefined && methodOf(inForce.options).name === 'scanning',
    changed: !shallow(method.options, saved.options) || !shallow(method.keys, saved.keys),
    turnedDown: wentBack(record) ? record.wentBackFrom : null,
    problem: scanProblemOf(method.options) ?? (sharesAKey(method.keys) ? ('sameKey' as const) : null),
    /** The switches in use today need no test. */
    untested: (...alsoPressed: string[]) =>
      access ? untestedKeys(method, [...pressed, ...alsoPressed, ...untestedKeys(saved, [])]) : [],
    notePress: (code: string) => setPressed((codes) => (codes.includes(code) ? codes : [...codes, code])),
    change: (options: Partial<AccessOptions>) =>
      setEdits((before) => ({ ...before, options: { ...before.options, ...options } })),
    changeKeys: (keys: Partial<SwitchKeys>) =>
      setEdits((before) => ({ ...before, keys: { ...before.keys, ...keys } })),
  };
}

export type AccessDraft = ReturnType<typeof useAccessDraft>;

export interface DraftProps {
  draft: AccessDraft;
}
