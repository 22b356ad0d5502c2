import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/lib/clamp';
import { corner, longestWordInEms, size, space } from '@/theme';

import { Button } from '../controls/Button';
import { rowStyles, RowWording } from '../controls/ListRow';
import { ScanGroup, useSpokenChange } from '../select';
import { Text, useTextStyle } from '../text/Text';

interface Props {
  title: string;
  detail?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value as it is shown. See `useFormat`. */
  format?(value: number): string;
  onChange(value: number): void;
}

/** The wording keeps at least this many ems, and below that the buttons take a line of their own. */
const WORDING_EMS = 7;

/** A number with minus and plus, in place of a slider, which a switch cannot move. */
export function StepperRow({ title, detail, value, min, max, step = 1, format = String, onChange }: Props) {
  const { t } = useTranslation();
  const { fontSize } = useTextStyle({ preset: 'strong' });
  useSpokenChange(format(value));
  // The buttons say it too: their group is not named by touch, in a linear scan or with one of them disabled.
  const reading = `${title}, ${format(value)}`;
  const moveBy = (change: number) => () => onChange(clamp(Number((value + change).toFixed(3)), min, max));
  const wordingEms = Math.max(WORDING_EMS, longestWordInEms(`${title} ${detail ?? ''}`));
  const button = { shape: 'icon', stays: true, style: styles.round } as const;
  return (
    <ScanGroup cue={reading} style={[rowStyles.row, styles.row]}>
      <View style={[styles.wording, { flexBasis: fontSize * wordingEms }]}>
        <RowWording title={title} detail={detail} />
      </View>
      <View style={styles.controls}>
        <Button
          {...button}
          icon="subtract"
          label={`${title}: ${t('common.less')}`}
          cue={`${t('common.less')}: ${reading}`}
          disabled={value <= min}
          onSelect={moveBy(-step)}
        />
        <Text preset="strong" align="center" aria-live="polite" style={styles.value}>
          {format(value)}
        </Text>
        <Button
          {...button}
          icon="add"
          label={`${title}: ${t('common.more')}`}
          cue={`${t('common.more')}: ${reading}`}
          disabled={value >= max}
          onSelect={moveBy(step)}
        />
      </View>
    </ScanGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.xs, paddingVertical: space.xs },
  wording: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: space.xs / 2,
  },
  round: { borderRadius: corner.round },
  value: { minWidth: size.row, flexShrink: 1, paddingHorizontal: space.xs },
});
