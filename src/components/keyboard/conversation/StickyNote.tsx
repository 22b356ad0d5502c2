import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Selectable, type SelectableProps } from '@/components/ui';
import { corner, size, space, useTheme } from '@/theme';

interface Props extends Omit<SelectableProps, 'children'> {
  /** Without one, it is plain paper. */
  color?: string | null;
  children(ink: string): ReactNode;
}

/** A small sticky note on the Keyboard, for words that wait to be said. No tool looks like one. */
export function StickyNote({ color, style, children, ...control }: Props) {
  const { colors, plain, shadow, outlineWidth, surface } = useTheme();
  const { fill, ink } = color && !plain ? surface(color) : { fill: colors.raised, ink: colors.ink };
  const edge = plain ? { borderColor: colors.outline, borderWidth: outlineWidth } : { boxShadow: shadow.key };
  return (
    <Selectable {...control} style={[styles.note, edge, { backgroundColor: fill }, style]}>
      {({ lit }) => children(lit ? colors.onScanFill : ink)}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  note: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    borderRadius: corner.paper,
    borderBottomEndRadius: corner.card,
  },
});
