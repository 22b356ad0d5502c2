import { useEffect, useEffectEvent } from 'react';

import type { KeyListener } from '@/device/input/types';
import { useShell } from '@/runtime/context';

/** Hears hardware keys before the scan does. */
export function useKeyListener(listener: KeyListener, listening = true) {
  const { input } = useShell().device;
  const hear = useEffectEvent(listener);
  useEffect(() => (listening ? input.onKey((edge) => hear(edge)) : undefined), [input, listening]);
}
