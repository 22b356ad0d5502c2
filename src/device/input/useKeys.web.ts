import { useEffect } from 'react';

import type { KeyListeners } from './keyListeners';

const FOCUSABLE = 'input, textarea, button, [tabindex="0"]';

/** Listens in the capture phase, before a field types the key or a focused button is pressed by it. */
export function useKeys({ offer }: KeyListeners) {
  useEffect(() => {
    function hear(event: KeyboardEvent) {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      const taken = offer({
        code: event.code === 'NumpadEnter' ? 'Enter' : event.code,
        down: event.type === 'keydown',
        repeat: event.repeat,
        aimed: event.target instanceof Element && event.target.matches(FOCUSABLE),
      });
      if (!taken) return;
      event.preventDefault();
      event.stopImmediatePropagation();
    }

    const listening = new AbortController();
    for (const type of ['keydown', 'keyup'] as const)
      window.addEventListener(type, hear, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, [offer]);
}
