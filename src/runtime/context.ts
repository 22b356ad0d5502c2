import { createContext, use, useMemo, type Context } from 'react';
import { useStore } from 'zustand';

import { living, settingsIn, type RecordTables } from '@/services/library';
import type { RecordKind, RecordOf, SettingsKind } from '@/types/records';

import type { App } from './app';
import type { Runtime, Workspace } from './types';

export const AppContext = createContext<App | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);

function useProvided<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`There is no ${name} here`);
  return value;
}

export const useApp = () => useProvided(AppContext, 'app');

/** Available everywhere. */
export const useShell = () => useApp().shell;

/** Available to a communicator and on the web platform. */
export const useWorkspace = () => useProvided(WorkspaceContext, 'workspace');

/** Available to a communicator only. */
export const useRuntime = () => useProvided(RuntimeContext, 'runtime');

export function useSettings<Kind extends SettingsKind>(kind: Kind): RecordOf<Kind> {
  return useStore(useWorkspace().library.store, (state) => settingsIn(state, kind));
}

/** The records of a kind, without tombstones, in no particular order. */
export function useRecords<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[] {
  const table = useStore(useWorkspace().library.store, (state: RecordTables) => state[kind]);
  return useMemo(() => living<RecordOf<Kind>>(table), [table]);
}
