import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { flex, Icon, Text } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { size, space, useTheme } from '@/theme';

/** A strip above every screen for as long as writes are failing. It never blocks speech. */
export function StorageWarning() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const problem = useStore(runtime.storageProblem);
  if (runtime.space.durable && problem === null) return null;
  return (
    <View role="alert" style={[styles.strip, { backgroundColor: colors.ink }]}>
      <Icon name="warning" size={size.smallIcon} color={colors.raised} />
      <Text preset="small" color={colors.raised} style={flex.shrink}>
        {t('common.storage.notSaving')} {problem !== null && t('common.storage.full')}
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
