import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Column } from '../layout/flex';
import { useSpoken } from '../select';
import { Text } from '../text/Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A part of a form: its label above, and its hint or error below. */
export function Field({ label, hint, error, style, children }: FieldProps & { children: ReactNode }) {
  useSpoken(error && [label, error].filter(Boolean).join('. '));
  return (
    <Column gap="xs" style={style}>
      {label !== undefined && (
        <Text preset="label" tone="softInk">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" preset="label" tone="accent">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text preset="caption" tone="softInk">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
