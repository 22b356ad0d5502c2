import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { size as sizes, useTheme } from '@/theme';

import { useDirection } from '../text/Directional';
import { GLYPHS, MIRRORED, type IconName } from './registry';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** An icon by its meaning. It is decoration: the control round it has the name. */
export const Icon = memo(function Icon({ name, size = sizes.icon, color }: Props) {
  const { colors } = useTheme();
  const mirrored = useDirection() === 'rtl' && MIRRORED.includes(name);
  return (
    <Ionicons
      aria-hidden
      name={GLYPHS[name]}
      size={size}
      color={color ?? colors.ink}
      style={mirrored && styles.mirrored}
    />
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
