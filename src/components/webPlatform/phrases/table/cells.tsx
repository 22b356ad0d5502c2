import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Selectable, Text, useFormat, type SelectableProps } from '@/components/ui';
import { trimOf } from '@/services/media';
import { corner, size, space, useTheme } from '@/theme';
import type { Phrase } from '@/types/records';

/** In their order, each with the width of table that it needs. */
const COLUMNS = { picture: 340, text: 0, label: 680, language: 600, recording: 500 };
export type ColumnName = keyof typeof COLUMNS;

export const columnsFor = (width: number) =>
  (Object.keys(COLUMNS) as ColumnName[]).filter((name) => width >= COLUMNS[name]);

export const columnStyles = StyleSheet.create({
  picture: { width: 72, alignItems: 'center' },
  text: { flex: 5 },
  label: { flex: 2 },
  language: { width: 116 },
  recording: { width: 100 },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
});

const MARK = { side: 20, line: 1.5, play: 10 };

export function Checkbox(control: Pick<SelectableProps, 'label' | 'checked' | 'onSelect'>) {
  const { colors } = useTheme();
  const paint = control.checked
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.ink };
  return (
    <Selectable {...control} role="checkbox" style={styles.checkbox}>
      <View style={[styles.mark, paint]}>
        {control.checked && <Icon name="check" size={space.lg} color={colors.onAccent} />}
      </View>
    </Selectable>
  );
}

export function PlayButton({ phrase, onSelect }: { phrase: Phrase; onSelect(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { seconds } = useFormat();
  const trim = trimOf(phrase);
  const ms = trim ? trim.endMs - trim.startMs : phrase.waveform?.ms;
  return (
    <Selectable label={t('phrases.recorder.play')} style={cellStyles.button} onSelect={onSelect}>
      <View style={[styles.mark, styles.round, { borderColor: colors.ink }]}>
        <Icon name="play" size={MARK.play} />
      </View>
      {ms !== undefined && <Text>{seconds(Math.round(ms / 100) * 100)}</Text>}
    </Selectable>
  );
}

export const cellStyles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderRadius: corner.key,
  },
});

const styles = StyleSheet.create({
  checkbox: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.key,
  },
  mark: {
    width: MARK.side,
    height: MARK.side,
    borderWidth: MARK.line,
    borderRadius: corner.paper,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: corner.round },
});
