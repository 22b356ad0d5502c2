import type { Ref } from 'react';
import type { View, ViewProps } from 'react-native';

import type { Control, Selector } from '@/services/access';

export interface TouchAreaProps extends ViewProps {
  ref: Ref<View>;
  selector: Selector;
  control: Control;
  /** A keyboard or a screen reader has pressed it, which no touch filter should judge. */
  onPress(): void;
}
