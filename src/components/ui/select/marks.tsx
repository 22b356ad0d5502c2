import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useShell } from '@/runtime/context';
import type { ScanMark, TouchMark } from '@/services/access';
import { corner, size, space, useTheme } from '@/theme';

import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

/** Fills its parent from the bottom up. It tells the time, so it runs under reduced motion too. */
function Countdown({ ms, color }: { ms: number; color: string }) {
  const [level] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const rising = Animated.timing(level, {
      toValue: 1,
      duration: ms,
      easing: Easing.linear,
      useNativeDriver,
    });
    rising.start();
    return () => rising.reset();
  }, [level, ms]);
  return <Animated.View style={[styles.level, { backgroundColor: color, transform: [{ scaleY: level }] }]} />;
}

const RING = { radius: 22, stroke: 6, frameMs: 25, shownFrom: 0.12 };

/** Closes round the middle of a control, which draws the eye there. A passing glance does not show it. */
export function DwellRing({ done, leftMs }: { done: number; leftMs?: number }) {
  const { clock } = useShell();
  const { colors } = useTheme();
  const [since] = useState(clock.elapsed);
  const [now, setNow] = useState(since);
  useEffect(
    () => (leftMs ? clock.after(RING.frameMs, () => setNow(clock.elapsed())) : undefined),
    [clock, leftMs, now],
  );

  const share = leftMs ? Math.min(1, done + ((1 - done) * (now - since)) / leftMs) : done;
  if (share < RING.shownFrom) return null;
  const middle = RING.radius + RING.stroke;
  const length = 2 * Math.PI * RING.radius;
  const circle = { cx: middle, cy: middle, r: RING.radius, fill: 'none', strokeWidth: RING.stroke };
  return (
    <View aria-hidden testID="dwell-ring" style={styles.ring}>
      <Svg width={2 * middle} height={2 * middle} style={styles.fromTop}>
        <Circle {...circle} stroke={colors.raised} strokeWidth={RING.stroke + 2} />
        <Circle {...circle} stroke={colors.scanOutline} strokeOpacity={0.22} />
        <Circle {...circle} stroke={colors.scanOutline} strokeDasharray={[share * length, length]} />
      </Svg>
    </View>
  );
}

interface Props<Mark> {
  mark: Mark;
  /** The style of what is marked, whose corners the outline follows. */
  on: StyleProp<ViewStyle>;
}

const radiusOf = (style: StyleProp<ViewStyle>) =>
  Number(StyleSheet.flatten(style)?.borderRadius ?? corner.key) + size.scanOutline / 2;

export function ScanOutline({ mark: { look, countdownMs }, on }: Props<ScanMark>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paint = { borderColor: colors.scanOutline, borderRadius: radiusOf(on) };
  return (
    <View aria-hidden style={[styles.outline, look !== 'lit' && styles.dashed, paint]}>
      {countdownMs !== undefined && <Countdown ms={countdownMs} color={colors.outline} />}
      {look === 'back' && (
        <View style={[styles.back, { backgroundColor: colors.scanFill, borderColor: colors.scanOutline }]}>
          <Icon name="undo" color={colors.onScanFill} />
          <Text preset="action" color={colors.onScanFill}>
            {t('access.cues.leaveGroup')}
          </Text>
        </View>
      )}
    </View>
  );
}

export function TouchOutline({ mark: { look, countdownMs }, on }: Props<TouchMark>) {
  const { colors } = useTheme();
  const paint = { borderColor: colors.accent, borderRadius: radiusOf(on) };
  return (
    <View aria-hidden style={[styles.outline, look === 'ignored' && styles.dashed, paint]}>
      {countdownMs !== undefined && <Countdown ms={countdownMs} color={colors.accent} />}
      {look === 'ignored' && (
        <View style={[styles.cross, { backgroundColor: colors.accent }]}>
          <Icon name="close" size={size.smallIcon} color={colors.onAccent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: -size.scanOutline / 2,
    zIndex: 2,
    borderWidth: size.scanOutline,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: {
    position: 'absolute',
    inset: 0,
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  fromTop: { flexShrink: 0, transform: [{ rotate: '-90deg' }] },
  dashed: { borderStyle: 'dashed' },
  level: {
    position: 'absolute',
    inset: 0,
    opacity: 0.4,
    transformOrigin: 'bottom',
    borderRadius: corner.paper,
  },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: size.scanOutline,
    borderRadius: corner.round,
  },
  cross: { position: 'absolute', top: 0, end: 0, borderBottomStartRadius: corner.key },
});
