import type { ReactNode } from 'react';

import type { Point } from '@/services/access';

/** `id` tells fingers apart, and points are in the window. */
export interface SurfaceProps {
  onDown(id: string, at: Point): void;
  onUp(id: string, at: Point): void;
  onCancel(id: string): void;
  children: ReactNode;
}
