import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Column } from './layout';
import { Remark } from './Remark';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A part of a form: its label above, and its hint or error below. */
export function Field({ label, hint, error, style, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs" style={style}>
      {label !== undefined && (
        <Text preset="label" tone="softInk">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Remark role="alert" preset="label" tone="accent">
          {error}
        </Remark>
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
