import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { flex, Icon, Text, useSelector } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { size, space, useTheme } from '@/theme';

/** A strip above every screen for as long as writes are failing. It never blocks speech. */
export function StorageWarning() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const problem = useStore(runtime.storageProblem);
  const { announce } = useSelector();
  const shown = !runtime.space.durable || problem !== null;
  const text = [t('common.storage.notSaving'), problem === 'full' && t('common.storage.full')]
    .filter(Boolean)
    .join(' ');
  // The strip is outside every screen's scope, so it cannot be a SpokenText.
  useEffect(() => void (shown && announce({ text })), [announce, shown, text]);
  if (!shown) return null;
  return (
    <View role="alert" style={[styles.strip, { backgroundColor: colors.ink }]}>
      <Icon name="warning" size={size.smallIcon} color={colors.raised} />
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
