import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { space, useTheme } from '@/theme';

/** Dotted sand paper, filling its parent. */
export const Ground = memo(function Ground() {
  const { colors, plain } = useTheme();
  const { width, height } = useWindowDimensions();
  // Each row of dots is one line, with dashes of no length and round ends.
  const rows = Array.from(
    { length: Math.ceil(height / space.lg) },
    (_, row) => `M${space.sm} ${space.sm + row * space.lg}H${width}`,
  );
  return (
    <View aria-hidden style={[styles.ground, { backgroundColor: colors.ground }]}>
      {!plain && (
        <Svg width="100%" height="100%">
          <Path
            d={rows.join('')}
            stroke={colors.dot}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeDasharray={[0.01, space.lg]}
          />
        </Svg>
      )}
    </View>
  );
});

/** A strip of tape across the middle of its parent's top edge. */
export function StickyStrip({ width = 68 }: { width?: number }) {
  const { colors, plain } = useTheme();
  if (plain) return null;
  return (
    <View aria-hidden style={styles.topEdge}>
      <View style={[styles.tape, { width, backgroundColor: colors.tape }]} />
    </View>
  );
}

/** A dashed line. It is drawn, because phones cannot dash one side of a border. */
export function Divider() {
  const { colors, outlineWidth, plain } = useTheme();
  const y = outlineWidth / 2;
  return (
    <Svg aria-hidden width="100%" height={outlineWidth}>
      <Line
        x1={0}
        x2="100%"
        y1={y}
        y2={y}
        stroke={colors.outline}
        strokeWidth={outlineWidth}
        strokeDasharray={plain ? undefined : '3 2'}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // Its raised corner stays within `space.sm` of the paper, which is the room that lists leave for it.
  topEdge: {
    position: 'absolute',
    top: -space.sm + space.xs / 2,
    start: 0,
    end: 0,
    alignItems: 'center',
    pointerEvents: 'none',
    zIndex: 1,
  },
  tape: { height: space.lg, transform: [{ rotate: '-2deg' }] },
});
