import { useEffect } from 'react';

import type { PointerAreaProps } from './types';

export function PointerArea({ onPoint, children }: PointerAreaProps) {
  useEffect(() => {
    if (!onPoint) return;
    const listening = new AbortController();
    const { signal } = listening;
    const hear = ({ type, pointerType, buttons, clientX, clientY }: PointerEvent) => {
      if (pointerType === 'touch') return;
      // While its button is down, it is a touch.
      onPoint(type === 'pointerleave' || buttons > 0 ? null : { x: clientX, y: clientY });
    };
    for (const type of ['pointermove', 'pointerdown', 'pointerup'] as const)
      window.addEventListener(type, hear, { capture: true, signal });
    document.documentElement.addEventListener('pointerleave', hear, { signal });
    return () => listening.abort();
  }, [onPoint]);
  return children;
}
