import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { flex, Icon, Text, type IconName } from '@/components/ui';
import { size, space, useTheme } from '@/theme';

interface Props {
  text: string;
  /** Without one, the strip shows that something is under way. */
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A line across every screen, for as long as what it says holds. */
export function StatusStrip({ text, icon, style }: Props) {
  const { colors } = useTheme();
  return (
    <View role="alert" style={[styles.strip, { backgroundColor: colors.ink }, style]}>
      {icon ? (
        <Icon name={icon} size={size.smallIcon} color={colors.raised} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.raised} />
      )}
      <Text preset="small" color={colors.raised} style={flex.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
