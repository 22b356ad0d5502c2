import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useBox, useWindowShape } from '@/components/ui';
import { size, space } from '@/theme';

interface Props extends ViewProps {
  cells: readonly ReactElement[];
  /** The least that each cell needs. */
  widths: readonly number[];
  /** The cells touch, in rows of one height whatever the font size. */
  strip?: boolean;
}

function inRows<Item>(items: readonly Item[], rows: number) {
  const columns = Math.ceil(items.length / rows);
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );
}

/** Shares its width among the cells, in as few even rows as keep each one large enough to select. */
export function BarRows({ cells, widths, strip, ...view }: Props) {
  const [box, onLayout] = useBox();
  const window = useWindowShape();
  const width = box?.width ?? window.width - space.lg;
  const gap = strip ? 0 : space.xs;
  const fitting = Math.max(1, Math.floor((width + gap) / (size.target + 2 * gap)));
  const overflows = (row: number[]) => row.reduce((sum, least) => sum + gap + least) > width;
  let rows = Math.ceil(cells.length / fitting);
  while (rows < cells.length && inRows(widths, rows).some(overflows)) rows++;
  return (
    <View {...view} style={[{ gap }, view.style]} onLayout={onLayout}>
      {inRows(cells, rows).map((row, index) => (
        <View key={index} style={[styles.row, { gap }, strip && styles.stripRow]}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stripRow: { height: size.action },
});
