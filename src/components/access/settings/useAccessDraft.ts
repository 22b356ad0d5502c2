import { use, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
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
  type MethodEdits,
} from '@/services/access';
import { accessOptionsSchema, scanProblemOf, type AccessOptions, type SwitchKeys } from '@/types/records';

const followNothing = () => () => undefined;

/**
 * Access settings as they are being edited. Nothing is saved until they are applied, since half a
 * change can shut the user out. With no runtime, applying only saves the record. Screens that
 * give the same store edit the same draft.
 */
export function useAccessDraft(shared?: StoreApi<MethodEdits>) {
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
  const onTrial = useSyncExternalStore(access?.trial.subscribe ?? followNothing, () =>
    Boolean(access?.trial.getState()),
  );
  const [store] = useState(() => shared ?? createStore<MethodEdits>(() => ({})));
  const { pressed = [], ...edits } = useStore(store);
  const { attempt, busy } = useAttempt();
  const method: AccessMethod = useMemo(
    () => ({ options: { ...saved.options, ...edits.options }, keys: { ...saved.keys, ...edits.keys } }),
    [saved, edits.options, edits.keys],
  );

  async function apply(lastChanges?: Partial<AccessOptions>) {
    const options = { ...method.options, ...lastChanges };
    const save = () =>
      access?.propose({ ...method, options }) ??
      library.saveSettings('access', { ...edits.options, ...lastChanges, wentBackTo: null });
    if (await attempt(save)) store.setState({ options: undefined, keys: undefined });
  }

  const turnedDown =
    wentBack(record) && !shallow(record.wentBackFrom, inForce?.options) ? record.wentBackFrom : null;
  // The record may still hold what a device turned down, and saving it again is how to ask once more.
  const asksAgain = !access && turnedDown !== null && edits.options !== undefined;

  return {
    ...method,
    onTrial,
    method,
    busy,
    apply,
    /** False on the web platform, which has neither the user's switches nor their voices. */
    onDevice: access !== undefined,
    /** The method that the draft turns on. */
    name: methodOf(method.options).name,
    isScanning: inForce !== undefined && methodOf(inForce.options).name === 'scanning',
    changed: asksAgain || !shallow(method.options, saved.options) || !shallow(method.keys, saved.keys),
    /** Brings back what was not kept in the last trial, if anything. */
    tryAgain:
      turnedDown &&
      (() => store.setState({ options: turnedDown, keys: access?.keysLastTried.getState() ?? undefined })),
    problem: scanProblemOf(method.options) ?? (sharesAKey(method.keys) ? ('sameKey' as const) : null),
    /** The switches in use today need no test. */
    untested: (...alsoPressed: string[]) =>
      access ? untestedKeys(method, [...pressed, ...alsoPressed, ...untestedKeys(saved, [])]) : [],
    notePress: (code: string) =>
      store.setState((before) => ({ pressed: [...new Set(before.pressed).add(code)] })),
    change: (options: Partial<AccessOptions>) =>
      store.setState((before) => ({ options: { ...before.options, ...options } })),
    changeKeys: (keys: Partial<SwitchKeys>) =>
      store.setState((before) => ({ keys: { ...before.keys, ...keys } })),
  };
}

export type AccessDraft = ReturnType<typeof useAccessDraft>;

export interface DraftProps {
  draft: AccessDraft;
}
