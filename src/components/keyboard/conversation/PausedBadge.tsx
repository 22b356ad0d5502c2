import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, useSpoken } from '@/components/ui';
import { corner, space, useTheme } from '@/theme';

/** Lies on the message's top edge, where it takes no room from the text. */
export function PausedBadge() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('history.pausedBadge');
  useSpoken(label);
  return (
    <View role="status" style={[styles.badge, { backgroundColor: colors.ink }]}>
      <Text preset="small" size={space.md} color={colors.paper}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.sm,
    start: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: corner.round,
    pointerEvents: 'none',
  },
});
