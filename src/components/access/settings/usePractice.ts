import { use, useEffect, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { RuntimeContext, useShell } from '@/runtime/context';
import { createSelector, SILENT_VOICE, type AccessMethod, type Selector } from '@/services/access';

/** A second selector, which works a practice area by settings that are not saved yet. */
export function usePractice(draft: AccessMethod, running: boolean): Selector {
  const { clock, device, i18n } = useShell();
  const voice = use(RuntimeContext)?.access.voice ?? SILENT_VOICE;
  const [method] = useState(() => createStore(() => draft));
  const [selector] = useState(() =>
    createSelector({ clock, haptics: device.haptics, t: i18n.t, method, voice }),
  );
  useLayoutEffect(() => method.setState(draft), [method, draft]);
  useEffect(() => (running ? selector.run() : undefined), [selector, running]);
  return selector;
}
