import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useBox, useWindowShape } from '@/components/ui';
import { size, space } from '@/theme';

/** Wide enough for a finger. */
const LEAST_WIDTH = size.target + space.xs;

interface Props extends ViewProps {
  cells: readonly ReactElement[];
  /** The least that each cell needs. */
  widths: readonly number[];
}

function inRows<Item>(items: readonly Item[], rows: number) {
  const columns = Math.ceil(items.length / rows);
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );
}

/** Shares its width among the cells, in as few even rows as keep each one large enough to select. */
export function BarRows({ cells, widths, ...view }: Props) {
  const [box, onLayout] = useBox();
  const window = useWindowShape();
  const width = box?.width ?? window.width - space.lg;
  const fitting = Math.max(1, Math.floor((width + space.xs) / (LEAST_WIDTH + space.xs)));
  const overflows = (row: number[]) => row.reduce((sum, least) => sum + space.xs + least) > width;
  let rows = Math.ceil(cells.length / fitting);
  while (rows < cells.length && inRows(widths, rows).some(overflows)) rows++;
  return (
    <View {...view} style={[styles.rows, view.style]} onLayout={onLayout}>
      {inRows(cells, rows).map((row, index) => (
        <View key={index} style={styles.row}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
});
