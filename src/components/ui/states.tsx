import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { clamp } from '@/lib/clamp';
import { corner, size, space, useTheme } from '@/theme';

import { Icon } from './icons/Icon';
import type { IconName } from './icons/registry';
import { useRaised } from './layout/Card';
import { Column, flex, useFewLines } from './layout/flex';
import { StickyStrip } from './layout/paper';
import { useSpoken } from './select';
import { Prose, SpokenText } from './text/Prose';
import { Text, useTextStyle } from './text/Text';
import { Heading } from './text/Title';

const PRINT = { width: 132, height: 108, icon: 64 };
/** The longest line of an empty state's advice. */
const ADVICE_EMS = 27.5;

/** An icon as a taped photograph. */
function Illustration({ icon }: { icon: IconName }) {
  const { colors, plain, shadow } = useTheme();
  if (plain) return <Icon name={icon} size={PRINT.icon} />;
  return (
    <View style={[styles.photograph, { backgroundColor: colors.raised, boxShadow: shadow.paper }]}>
      <StickyStrip width={size.target} />
      <View style={[styles.print, { backgroundColor: colors.chip }]}>
        <Icon name={icon} size={PRINT.icon} color={colors.onChip} />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, or that failed. */
export function EmptyState({ icon, title, body, children }: EmptyStateProps) {
  const fewLines = useFewLines();
  const maxWidth = Math.min(useTextStyle({}).fontSize * ADVICE_EMS, size.readable);
  useSpoken(body === undefined ? title : `${title}. ${body}`);
  return (
    <Column style={styles.middle}>
      {!fewLines && <Illustration icon={icon} />}
      <Heading preset="heading" face="hand" tone="ink" align="center">
        {title}
      </Heading>
      <Column style={{ width: fewLines ? '100%' : '88%', maxWidth }}>
        {body !== undefined && (
          <Prose tone="softInk" align="center">
            {body}
          </Prose>
        )}
        {children}
      </Column>
    </Column>
  );
}

export function Loading({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <Column role="status" style={styles.middle}>
      <ActivityIndicator aria-hidden size="large" color={useTheme().colors.accent} />
      <Text tone="softInk" align="center">
        {label ?? t('common.loading')}
      </Text>
    </Column>
  );
}

interface CalloutProps {
  text: string;
  tone?: 'info' | 'problem';
  icon?: IconName;
  /** Buttons under the text. */
  children?: ReactNode;
}

/** A message that stays on the screen. */
export function Callout({ text, tone = 'info', icon, children }: CalloutProps) {
  const { colors, outlineWidth } = useTheme();
  const { lineHeight } = useTextStyle({});
  const problem = tone === 'problem';
  const paint = {
    backgroundColor: problem ? colors.accentWash : colors.paper,
    borderColor: problem ? colors.accent : colors.outline,
    borderWidth: outlineWidth,
  };
  return (
    <Column gap="sm" style={[styles.callout, !problem && styles.dashed, paint]}>
      <View style={styles.message}>
        <View style={[styles.sign, { height: lineHeight }]}>
          <Icon name={icon ?? (problem ? 'warning' : 'info')} />
        </View>
        <SpokenText role={problem ? 'alert' : undefined} beside={size.icon} style={styles.messageText}>
          {text}
        </SpokenText>
      </View>
      {children}
    </Column>
  );
}

/** `value` is from 0 to 1. */
export function ProgressBar({ label, value }: { label: string; value: number }) {
  const { colors, plain } = useTheme();
  const outlined = [useRaised(), styles.thick];
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, plain ? outlined : { backgroundColor: colors.dot }]}
    >
      <View style={[flex.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.lg },
  photograph: {
    padding: space.sm,
    paddingBottom: space.xxl + space.sm,
    marginBottom: space.xs,
    borderRadius: corner.paper,
    transform: [{ rotate: '-3deg' }],
  },
  print: { width: PRINT.width, height: PRINT.height, alignItems: 'center', justifyContent: 'center' },
  callout: { padding: space.md, borderRadius: corner.control },
  dashed: { borderStyle: 'dashed' },
  message: { flexDirection: 'row', gap: space.sm },
  sign: { justifyContent: 'center' },
  messageText: { flex: 1, minWidth: 0 },
  track: { height: space.sm, borderRadius: corner.round, overflow: 'hidden' },
  thick: { height: space.lg },
});
