import type { ReactNode } from 'react';

interface Props {
  active?: boolean;
  /** Touch filters do not apply inside. A nested scope inherits this unless it says otherwise. */
  unfiltered?: boolean;
  children: ReactNode;
}

/** A screen or a dialog. Only the topmost active scope is scanned. */
export function ScanScope({ children }: Props) {
  return children;
}
