import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Bars, useLiveLevels } from '@/components/phrases/editor/Levels';
import { Card, flex, Icon, Text, useSpoken, useWindowShape, type IconName } from '@/components/ui';
import type { LineInUse } from '@/services/banking/banking';
import { TAKE_BARS, trimOf, type Recorder } from '@/services/media';
import { size, space, useTheme } from '@/theme';

const SILENCE = Array.from({ length: TAKE_BARS }, () => 0);
const ROOMY_HEIGHT = 700;

interface Props {
  levels: readonly number[];
  isTrimmed?(bar: number): boolean;
  icon: IconName;
  title?: string;
  detail?: string;
  role: 'timer' | 'status';
}

function TakeCard({ icon, title, detail, role, ...bars }: Props) {
  const { colors } = useTheme();
  const roomy = useWindowShape().height >= ROOMY_HEIGHT;
  const warning = icon === 'warning' && { backgroundColor: colors.accentWash, borderColor: colors.accent };
  return (
    <Card style={[styles.card, warning]}>
      <Bars {...bars} style={{ height: roomy ? size.row : space.xl }} />
      <View role={role} style={styles.verdict}>
        <Icon name={icon} />
        <Text preset="caption" tone={warning ? 'ink' : 'softInk'} style={flex.shrink}>
          {title && <Text preset="strong">{title}</Text>}
          {title && detail && ' · '}
          {detail}
        </Text>
      </View>
    </Card>
  );
}

export function LiveTake({ recorder }: { recorder: Recorder }) {
  const { levels, text } = useLiveLevels(recorder, TAKE_BARS);
  const listening = useStore(recorder.store, ({ phase }) => phase === 'recording');
  return (
    <TakeCard
      role="timer"
      levels={levels}
      isTrimmed={() => !listening}
      icon={listening ? 'recording' : 'wait'}
      detail={text}
    />
  );
}

/** A line's recording, with its trimmed silence drawn faintly, and how it came out. */
export function SavedTake({ line: { recorded, take } }: { line: LineInUse }) {
  const { t } = useTranslation();
  const { ms, levels } = recorded?.waveform ?? { ms: 0, levels: SILENCE };
  const { startMs, endMs } = (recorded && trimOf(recorded)) ?? { startMs: 0, endMs: ms };
  const level = take && take.audioKey === recorded?.audioKey ? take.level : undefined;
  const verdict =
    level && t(`myVoice.levels.${level}`, { seconds: Math.round((endMs - startMs) / 100) / 10 });
  const warns = level === 'quiet' || level === 'clipped';
  const barMs = ms / levels.length;
  useSpoken(recorded && (warns ? verdict : t('common.saved')));
  return (
    <TakeCard
      role="status"
      levels={levels}
      isTrimmed={(bar) => (bar + 1) * barMs <= startMs || bar * barMs >= endMs}
      {...(recorded
        ? { icon: warns ? 'warning' : 'done', title: t('common.saved'), detail: verdict }
        : { icon: 'record', detail: t('myVoice.notRecorded') })}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: space.xxl },
});
