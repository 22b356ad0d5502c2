import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { size as sizes, useTheme } from '@/theme';
import { ICON_FONT } from '@/theme/fonts';

import { useDirection } from '../text/Directional';
import { GLYPHS, MIRRORED, type IconName } from './registry';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** The font's own height of a line. */
const LEADING = 1.09;

/** An icon by its meaning. It is decoration: the control round it has the name. */
export const Icon = memo(function Icon({ name, size = sizes.icon, color }: Props) {
  const { colors } = useTheme();
  const mirrored = useDirection() === 'rtl' && MIRRORED.includes(name);
  // Its room is set, so that nothing moves when the font arrives.
  const look = {
    fontSize: size,
    width: size,
    lineHeight: Math.round(size * LEADING),
    color: color ?? colors.ink,
  };
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, look, mirrored && styles.mirrored]}
    >
      {String.fromCodePoint(Number(ICON_FONT.codePoints[GLYPHS[name]]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: ICON_FONT.family },
  mirrored: { transform: [{ scaleX: -1 }] },
});
