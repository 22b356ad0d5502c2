import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { flex, Text, useScreenQuery, useRaised } from '@/components/ui';
import { minutesAndSeconds } from '@/lib/minutesAndSeconds';
import { useWorkspace } from '@/runtime/context';
import { barsOf, MAX_RECORDING_MS, WAVEFORM_BARS, waveformOf, type Recorder } from '@/services/media';
import { corner, size, space, useTheme } from '@/theme';
import type { Waveform } from '@/types/records';

interface BarsProps {
  levels: readonly number[];
  /** Such a bar is drawn faintly. */
  isTrimmed?(bar: number): boolean;
  style: ViewStyle;
}

export function Bars({ levels, isTrimmed, style }: BarsProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bars, style]}>
      {levels.map((level, bar) => (
        <View
          key={bar}
          style={[
            styles.bar,
            {
              height: `${(level * level) / 100}%`,
              backgroundColor: isTrimmed?.(bar) ? colors.dot : colors.accent,
            },
          ]}
        />
      ))}
    </View>
  );
}

function Levels({ levels, text, role }: { levels?: readonly number[]; text: string; role?: 'timer' }) {
  return (
    <View style={[styles.box, useRaised()]}>
      {levels && <Bars levels={levels} style={styles.inBox} />}
      <Text role={role} preset="caption" tone="softInk" style={flex.shrink}>
        {text}
      </Text>
    </View>
  );
}

/** The level meter and the countdown. */
export function useLiveLevels(recorder: Recorder, bars: number) {
  const { t } = useTranslation();
  const { ms, levels } = useStore(recorder.store);
  const latest = Array.from({ length: bars }, (_, bar) => levels.at(bar - bars) ?? 0);
  const time = minutesAndSeconds(Math.ceil((MAX_RECORDING_MS - ms) / 1000));
  return { levels: latest, text: t('phrases.recorder.left', { time }) };
}

export function LiveLevels({ recorder }: { recorder: Recorder }) {
  return <Levels role="timer" {...useLiveLevels(recorder, WAVEFORM_BARS)} />;
}

interface ClipProps {
  audioKey: string;
  waveform?: Waveform | null;
  /** The file has not arrived yet. */
  awaited: boolean;
}

export function ClipLevels({ audioKey, waveform, awaited }: ClipProps) {
  const { t } = useTranslation();
  const { media } = useWorkspace();
  const { data: measured } = useScreenQuery([audioKey, awaited, waveform], async () => {
    const file = waveform || awaited ? null : await media.read(audioKey);
    return file && waveformOf(file);
  });

  const shape = waveform ?? measured;
  if (awaited) return <Levels text={t('phrases.notDownloaded')} />;
  if (!shape) return <Levels text={t('phrases.recording')} />;
  return (
    <Levels
      levels={barsOf(shape.levels)}
      text={minutesAndSeconds(Math.max(1, Math.round(shape.ms / 1000)))}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
  },
  inBox: { flex: 1, minWidth: space.xxl, height: space.xxl + space.sm },
  bars: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 1 },
  bar: { flex: 1, maxWidth: space.xs, minHeight: space.xs, borderRadius: corner.round },
});
