import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createElement } from 'react';
import { useStore } from 'zustand';

import { createKeyListeners, createLatestFirst } from './keyListeners';
import { PointerArea } from './PointerArea';
import type { Input, PointerListener } from './types';
import { useKeys } from './useKeys';

export function createInput(): Input {
  const listeners = createKeyListeners();
  const pointers = createLatestFirst<PointerListener>();
  const point: PointerListener = (at) => pointers.store.getState().forEach((listener) => listener(at));
  let wakeLocks = 0;
  return {
    onKey: listeners.add,
    KeySource(props) {
      useKeys(listeners, props);
      return null;
    },
    onPointer: pointers.add,
    PointerSource(props) {
      const wanted = useStore(pointers.store, (all) => all.length > 0);
      return createElement(PointerArea, { ...props, onPoint: wanted ? point : null });
    },
    keepAwake() {
      const tag = `scanning-${wakeLocks++}`;
      // A browser may refuse, for example on a low battery. Scanning goes on without it.
      const taken = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void taken.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    },
  };
}
