import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeyListeners } from './keyListeners';
import type { Input } from './types';
import { useKeys } from './useKeys';

export function createInput(): Input {
  const listeners = createKeyListeners();
  let wakeLocks = 0;
  return {
    onKey: listeners.add,
    KeySource(props) {
      useKeys(listeners, props);
      return null;
    },
    keepAwake() {
      const tag = `scanning-${wakeLocks++}`;
      // A browser may refuse, for example on a low battery. Scanning goes on without it.
      const taken = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void taken.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    },
  };
}
