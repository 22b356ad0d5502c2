import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useBox, useWindowShape } from '@/components/ui';
import { size, space } from '@/theme';

/** Wide enough for a finger, and for a word under the icon. */
const LEAST_WIDTH = size.target + space.sm;

/** Shares its width among the cells, in as few even rows as keep each one large enough to select. */
export function BarRows({ cells, ...view }: ViewProps & { cells: readonly ReactElement[] }) {
  const [box, onLayout] = useBox();
  const window = useWindowShape();
  const width = box?.width ?? window.width - space.lg;
  const fitting = Math.max(1, Math.floor((width + space.xs) / (LEAST_WIDTH + space.xs)));
  const rows = Math.ceil(cells.length / fitting);
  const columns = Math.ceil(cells.length / rows);
  return (
    <View {...view} style={styles.rows} onLayout={onLayout}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.row}>
          {cells.slice(row * columns, (row + 1) * columns)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
});
