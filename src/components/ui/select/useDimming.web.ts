import { useCallback } from 'react';

import { opacity } from '@/theme';

import type { UseDimming } from './types';

/** The element is dimmed directly: a render as the finger lands would hold up the letter of a quick tap. */
export const useDimming: UseDimming = (view) => [
  false,
  useCallback(
    (dimmed) =>
      (view.current as HTMLElement | null)?.style.setProperty('opacity', dimmed ? `${opacity.pressed}` : ''),
    [view],
  ),
];
