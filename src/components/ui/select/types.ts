import type { Ref, RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

import type { Control, Selector } from '@/services/access';

export interface TouchGroundProps extends ViewProps {
  selector: Selector;
}

export interface TouchAreaProps extends TouchGroundProps {
  ref: Ref<View>;
  control: Control;
  bare?: boolean;
  /** A keyboard or a screen reader has pressed it, which no touch filter should judge. */
  onPress(): void;
}

/** Gives whether the control's own style must dim it, and a way to say when it is pressed. */
export type UseDimming = (view: RefObject<View | null>) => [boolean, (dimmed: boolean) => void];
