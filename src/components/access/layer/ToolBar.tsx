import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { flex, Icon, InEveryScope, Text, useWindowShape, type IconName } from '@/components/ui';
import { BACK_STOP, litStop, type Selector } from '@/services/access';
import { corner, size, space, useTheme } from '@/theme';

/** The supporter's corner, and with it the thickness of the bar. */
export const CORNER = { width: 76, height: size.target };

/** Hangs from the top edge, over the screen. */
export function StatusLine({ icon, text }: { icon: IconName; text: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.statusLine}>
      <View
        role="status"
        style={[styles.status, { backgroundColor: colors.scanFill, borderColor: colors.scanOutline }]}
      >
        <Icon name={icon} size={size.smallIcon} color={colors.onScanFill} />
        <Text preset="small" color={colors.onScanFill} style={flex.shrink}>
          {text}
        </Text>
      </View>
    </View>
  );
}

/** Says why nothing on the screen is lit. */
export function ScanStatus({ selector }: { selector: Selector }) {
  const { t } = useTranslation();
  const status = useStore(selector.scan, (scan) => {
    if (scan.phase === 'paused') return 'paused';
    const onBack =
      scan.levels.length === 1 && litStop(scan, selector.method.getState().options) === BACK_STOP;
    return onBack ? 'back' : null;
  });
  if (status === 'paused') return <StatusLine icon="pause" text={t('access.paused')} />;
  return status && <StatusLine icon="undo" text={t('access.cues.leaveGroup')} />;
}

/** Takes the place of the usual status while a hold is about to call. */
export function CallWarning({ selector, children }: { selector: Selector; children: ReactNode }) {
  const { t } = useTranslation();
  return useStore(selector.aboutToCall) ? (
    <StatusLine icon="call" text={t('access.call.keepHolding')} />
  ) : (
    children
  );
}

interface Props {
  label: string;
  roomForCorner?: boolean;
  children: ReactNode;
}

/** The strip of tools on every screen and dialog. It ends every pass of a scan. */
export function ToolBar({ label, roomForCorner, children }: Props) {
  const { colors } = useTheme();
  const { short } = useWindowShape();
  return (
    <View
      collapsable={false}
      role="complementary"
      aria-label={label}
      style={[styles.bar, short ? styles.upright : styles.level, { backgroundColor: colors.functionKey }]}
    >
      <InEveryScope>{children}</InEveryScope>
      {roomForCorner && <View style={CORNER} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, padding: space.xs },
  level: { flexDirection: 'row' },
  upright: { width: CORNER.width + 2 * space.xs },
  statusLine: { position: 'absolute', top: 0, start: 0, end: 0, alignItems: 'center', pointerEvents: 'none' },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: size.scanOutline / 2,
    borderTopWidth: 0,
    borderBottomStartRadius: corner.control,
    borderBottomEndRadius: corner.control,
  },
});
