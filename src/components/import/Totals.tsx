import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, flex, Icon, SpokenText, Text, useFormat, useSpoken } from '@/components/ui';
import { space, useTheme } from '@/theme';

const MARK_SIZE = 40;

interface Props {
  title: string;
  /** The category or file that it is about. */
  subject?: string;
  advice?: string;
  problem?: boolean;
  children?: ReactNode;
}

/** The taped card that says how a job ended. */
export function Totals({ title, subject, advice, problem, children }: Props) {
  const { colors } = useTheme();
  return (
    <Card taped role={problem ? 'alert' : 'status'} style={styles.card}>
      <View style={styles.mark}>
        <Icon name={problem ? 'warning' : 'chosen'} size={MARK_SIZE} color={colors.accent} />
      </View>
      <SpokenText role="heading" {...{ 'aria-level': 2 }} preset="heading" face="hand" align="center">
        {title}
      </SpokenText>
      {subject ? (
        <SpokenText preset="strong" align="center">
          {subject}
        </SpokenText>
      ) : null}
      {advice !== undefined && <SpokenText align="center">{advice}</SpokenText>}
      {children}
    </Card>
  );
}

/** A count, or a tick for `true`. A line with nothing to tell is left off. */
export function TotalLine({ label, value }: { label: string; value: number | boolean }) {
  const format = useFormat();
  useSpoken(value === true ? label : value ? `${label}: ${format.number(value)}` : null);
  if (!value) return null;
  return (
    <>
      <Divider />
      <View style={styles.line}>
        <Text style={flex.fill}>{label}</Text>
        {value === true ? <Icon name="check" /> : <Text preset="strong">{format.number(value)}</Text>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginTop: space.sm },
  mark: { alignItems: 'center', paddingTop: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
