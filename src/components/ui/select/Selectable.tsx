import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { opacity } from '@/theme';
import type { LanguageTag } from '@/types/enums';

export interface SelectableState {
  pressed: boolean;
  /** Under the scan highlight, which sets the fill: draw content in `colors.onScanFill`. */
  lit: boolean;
}

export interface SelectableProps {
  /** The accessible name. */
  label: string;
  onSelect(): void;
  /** What auditory preview says, if not the label. */
  cue?: string;
  /** The cue's language, if not the interface's. */
  cueLang?: LanguageTag;
  role?: 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  /** The current tab, or a button that is switched on. */
  selected?: boolean;
  disabled?: boolean;
  /** What the repeat guard counts as the same control, if not this component. */
  guardKey?: string;
  /** Often wanted twice running, so the scan stays here after a selection. */
  stays?: boolean;
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((state: SelectableState) => ReactNode);
}

/** The one control. Every key, chip, tile, tab, row and dialog button is built on it. */
export function Selectable(props: SelectableProps) {
  const { label, onSelect, role = 'button', checked, selected, disabled, onLongPress, style, children } = props;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      {...{ [role === 'tab' ? 'aria-selected' : 'aria-pressed']: selected }}
      disabled={disabled}
      onPress={() => onSelect()}
      onLongPress={onLongPress}
      style={({ pressed }) => [style, pressed && { opacity: opacity.pressed }, disabled && { opacity: opacity.disabled }]}
    >
      {({ pressed }) => (typeof children === 'function' ? children({ pressed, lit: false }) : children)}
    </Pressable>
  );
}
