import { use, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import type { KeyListener } from '@/device/input/types';
import { RuntimeContext, useShell } from '@/runtime/context';
import { createSelector, SILENT_VOICE, type AccessMethod, type Selector } from '@/services/access';

/** Hears hardware keys before the scan does. */
export function useKeyListener(listener: KeyListener, listening = true) {
  const { input } = useShell().device;
  const hear = useEffectEvent(listener);
  useEffect(() => (listening ? input.onKey((edge) => hear(edge)) : undefined), [input, listening]);
}

/** Holds the app's own scan, but never for long: its user may have no other way to get it back. */
export function useBorrowedSwitches(borrowed: boolean, forMs: number, onTimeUp: () => void) {
  const { clock } = useShell();
  const access = use(RuntimeContext)?.access;
  const timeUp = useEffectEvent(onTimeUp);
  useEffect(() => {
    if (!borrowed) return;
    const stops = [access?.standAside(), clock.after(forMs, () => timeUp())];
    return () => stops.forEach((stop) => stop?.());
  }, [access, borrowed, clock, forMs]);
}

/** A second selector, which works a practice area by settings that are not saved yet. */
export function usePractice(draft: AccessMethod, running: boolean): Selector {
  const { clock, device, i18n } = useShell();
  const runtime = use(RuntimeContext);
  const voice = runtime?.access.voice ?? SILENT_VOICE;
  const [method] = useState(() => createStore(() => draft));
  const [selector] = useState(() =>
    createSelector({ clock, haptics: device.haptics, t: i18n.t, method, voice, call: runtime?.speech.call }),
  );
  useLayoutEffect(() => method.setState(draft), [method, draft]);
  useEffect(() => (running ? selector.run() : undefined), [selector, running]);
  return selector;
}
