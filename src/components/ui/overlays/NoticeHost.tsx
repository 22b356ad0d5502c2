import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useShell } from '@/runtime/context';
import type { Notice } from '@/stores/notices';
import { corner, size, space, useTheme } from '@/theme';

import { Icon } from '../icons/Icon';
import { flex } from '../layout/flex';
import { Prose } from '../text/Prose';

const SHOWN_MS = { done: 2500, problem: 6000 };
const MS_PER_CHARACTER = 50;

function NoticeCard({ text, tone }: Notice) {
  const { colors, shadow } = useTheme();
  return (
    <View role="alert" style={[styles.card, { backgroundColor: colors.ink, boxShadow: shadow.paper }]}>
      <Icon name={tone === 'done' ? 'chosen' : 'warning'} color={colors.raised} />
      <Prose beside={size.icon} preset="label" color={colors.raised} style={flex.shrink}>
        {text}
      </Prose>
    </View>
  );
}

const config: ToastConfig = {
  success: ({ isVisible, props }) => isVisible && <NoticeCard {...(props as Notice)} />,
};

/** Shows each notice for long enough to read it. Touches pass through, so it is never in the way. */
export function NoticeHost() {
  const { notices } = useShell();
  useEffect(
    () =>
      notices.store.subscribe(({ latest }) => {
        if (!latest) return;
        Toast.show({
          props: latest,
          visibilityTime: SHOWN_MS[latest.tone] + latest.text.length * MS_PER_CHARACTER,
        });
        AccessibilityInfo.announceForAccessibility(latest.text);
      }),
    [notices],
  );
  return (
    <View style={styles.layer}>
      <Toast config={config} swipeable={false} topOffset={space.md} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: size.dialog,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.control,
    pointerEvents: 'none',
  },
});
