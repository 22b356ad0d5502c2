import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, space, useTheme } from '@/theme';

import { Divider, StickyStrip } from './paper';

/** The fill and outline of raised paper. */
export function useRaised() {
  const { colors, outlineWidth } = useTheme();
  return { backgroundColor: colors.raised, borderColor: colors.outline, borderWidth: outlineWidth };
}

/** A sheet of raised paper. */
export function Card({ taped, style, children, ...view }: ViewProps & { taped?: boolean }) {
  const { shadow } = useTheme();
  return (
    <View {...view} style={[styles.card, useRaised(), { boxShadow: shadow.key }, style]}>
      {taped && <StickyStrip />}
      {children}
    </View>
  );
}

/** A card of rows, with a dashed line between each child and the next. */
export function RowCard({ style, children, ...view }: ViewProps) {
  return (
    <Card {...view} style={[styles.rows, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && (
            <View style={styles.between}>
              <Divider />
            </View>
          )}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, padding: space.lg, gap: space.md },
  rows: { padding: space.xs, gap: 0 },
  between: { marginHorizontal: space.md },
});
