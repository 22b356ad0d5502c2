import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { flex, Text, useScreenQuery, useRaised } from '@/components/ui';
import { minutesAndSeconds } from '@/lib/minutesAndSeconds';
import { useWorkspace } from '@/runtime/context';
import { barsOf, MAX_RECORDING_MS, WAVEFORM_BARS, waveformOf, type Recorder } from '@/services/media';
import { corner, size, space, useTheme } from '@/theme';
import type { Waveform } from '@/types/records';

function Levels({ levels, text, role }: { levels?: readonly number[]; text: string; role?: 'timer' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, useRaised()]}>
      {levels && (
        <View aria-hidden style={styles.bars}>
          {levels.map((level, bar) => (
            <View
              key={bar}
              style={[styles.bar, { height: `${(level * level) / 100}%`, backgroundColor: colors.accent }]}
            />
          ))}
        </View>
      )}
      <Text role={role} preset="caption" tone="softInk" style={flex.shrink}>
        {text}
      </Text>
    </View>
  );
}

/** The level meter and the countdown. */
export function LiveLevels({ recorder }: { recorder: Recorder }) {
  const { t } = useTranslation();
  const { ms, levels } = useStore(recorder.store);
  const latest = Array.from({ length: WAVEFORM_BARS }, (_, bar) => levels.at(bar - WAVEFORM_BARS) ?? 0);
  const time = minutesAndSeconds(Math.ceil((MAX_RECORDING_MS - ms) / 1000));
  return <Levels role="timer" levels={latest} text={t('phrases.recorder.left', { time })} />;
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
  bars: {
    flex: 1,
    minWidth: space.xxl,
    height: space.xxl + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
  },
  bar: { flex: 1, maxWidth: space.xs, minHeight: space.xs, borderRadius: corner.round },
});
