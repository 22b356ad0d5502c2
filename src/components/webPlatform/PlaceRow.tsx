import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Selectable, Text, type SelectableProps, type TextLook } from '@/components/ui';
import { corner, size, space, useTheme } from '@/theme';

interface Props extends Pick<SelectableProps, 'label' | 'selected' | 'onSelect'>, Pick<TextLook, 'preset'> {
  leading: ReactNode;
  count?: string;
  /** For a row on the ground, and not on paper. */
  outlined?: boolean;
}

/** A row that leads to a page or a category, and is marked while that is on show. */
export function PlaceRow({ leading, count, outlined, preset = 'strong', ...control }: Props) {
  const { colors, outlineWidth } = useTheme();
  const paint = control.selected
    ? {
        backgroundColor: colors.accentWash,
        borderColor: colors.accent,
        // A thicker border would nudge the words.
        boxShadow: `inset 0 0 0 ${outlineWidth}px ${colors.accent}`,
      }
    : { backgroundColor: colors.paper, borderColor: outlined ? colors.outline : colors.paper };
  return (
    <Selectable
      {...control}
      style={[styles.row, outlined && styles.close, { borderWidth: outlineWidth }, paint]}
    >
      {leading}
      <Text preset={preset} style={styles.words}>
        {control.label}
      </Text>
      {count !== undefined && (
        <Text preset="caption" tone="softInk">
          {count}
        </Text>
      )}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    gap: space.md,
    borderRadius: corner.control,
  },
  // An email address has nowhere to wrap, and would otherwise widen the row.
  words: { flex: 1, minWidth: 0 },
  close: { gap: space.sm },
});
