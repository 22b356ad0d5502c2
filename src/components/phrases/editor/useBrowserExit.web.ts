import { useEffect, useEffectEvent } from 'react';

/**
 * The router cannot stop the browser's own buttons. While the screen is held, Back calls `onBack`
 * instead, and the browser asks before the tab is reloaded or closed.
 */
export function useBrowserExit(isHeld: () => boolean, onBack: () => void) {
  const onUnload = useEffectEvent((event: Event) => {
    if (isHeld()) event.preventDefault();
  });
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.cancelable || !isHeld()) return;
    event.preventDefault();
    onBack();
  });
  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('beforeunload', onUnload, { signal });
    window.navigation?.addEventListener('navigate', onNavigate, { signal });
    return () => listening.abort();
  }, []);
}
