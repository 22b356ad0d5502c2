import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/context';

import { UnlockScreen } from './UnlockScreen';

/** Shows its children if there is no PIN or once it has been given, and the PIN pad until then. */
export function LockGate({ onCancel, children }: { onCancel(): void; children: ReactNode }) {
  const { lock } = useRuntime();
  const enabled = useStore(lock.status, (status) => status.enabled);
  const opened = useStore(lock.opened);
  useEffect(() => lock.hold(), [lock]);
  return enabled && !opened ? <UnlockScreen onCancel={onCancel} /> : children;
}
