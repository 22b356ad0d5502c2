import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PermissionHelp } from '@/components/phrases/editor/PermissionHelp';
import { useRecording } from '@/components/phrases/editor/useRecording';
import { LineList, PlaceButton } from '@/components/present/PlaceButton';
import { WithTools } from '@/components/shortcuts/WithTools';
import {
  Button,
  Callout,
  Card,
  Directional,
  FitText,
  flex,
  goBack,
  ProgressBar,
  Row,
  ScanGroup,
  ScanScope,
  Screen,
  Text,
  useAttempt,
  useSpoken,
  useTextStyle,
  useWindowShape,
} from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { useRuntime } from '@/runtime/context';
import type { Banking, LineInUse } from '@/services/banking/banking';
import { playableOf } from '@/services/media';
import { excerptOf } from '@/services/notes';
import { size, space, widthInEms } from '@/theme';
import type { Phrase } from '@/types/records';

import { MyVoiceScreen } from './MyVoiceScreen';
import { RewordSheet } from './RewordSheet';
import { LiveTake, SavedTake } from './TakeCard';
import { useBanking } from './useBanking';

/** A take belongs to the line that it began on, wherever the user has gone by its end. */
function useTakes(banking: Banking) {
  const { phrases, speech } = useRuntime();
  const { attempt } = useAttempt();
  const [silent, setSilent] = useState(false);
  const begunOn = useRef<Phrase>(undefined);
  const recording = useRecording(
    ({ audioKey }, clip) =>
      attempt(async () =>
        setSilent((await banking.saveTake(begunOn.current!, audioKey!, clip)) === 'silent'),
      ),
    () => {
      speech.stop();
      setSilent(false);
      const draft = (begunOn.current = banking.draft());
      return phrases.takes.start(() => draft);
    },
  );
  return { ...recording, failed: silent || recording.state === 'failed' };
}

/** In a lower window the line needs all of its card. */
const PROMPT_HEIGHT = 600;

function LineCard({ text, lang }: LineInUse) {
  const { t } = useTranslation();
  const { height, tablet, width } = useWindowShape();
  const largest = Math.round(useTextStyle({ preset: 'message' }).fontSize * (tablet ? 1.8 : 1.35));
  const { lineHeight } = useTextStyle({ preset: 'message', size: largest, lang });
  // About the room that the words need, which keeps the prompt close above them.
  const rows = Math.ceil((1.5 * widthInEms(text) * largest) / Math.min(width, size.readable)) + 0.5;
  return (
    <Card taped style={styles.line}>
      {height >= PROMPT_HEIGHT && (
        <Text preset="caption" tone="softInk" align="center">
          {t('myVoice.prompt')}
        </Text>
      )}
      <Directional direction={LANGUAGES[lang].direction} style={[flex.shrink, { height: rows * lineHeight }]}>
        <FitText preset="message" size={largest} lang={lang}>
          {text}
        </FitText>
      </Directional>
    </Card>
  );
}

function Lines({ banking, lines, at, next, left }: ReturnType<typeof useBanking>) {
  const { t } = useTranslation();
  const { height, short } = useWindowShape();
  const { media, speech } = useRuntime();
  const takes = useTakes(banking);
  const [rewording, setRewording] = useState(false);
  const busy = takes.state === 'busy';
  const line = lines[at];
  const nextLine = next === null ? undefined : lines[next];
  const toRecord = line.recorded ? nextLine : line;
  // By ear, a line has to be known before the microphone opens.
  useSpoken(busy ? null : toRecord?.text, toRecord?.lang);

  function finish() {
    goBack('/settings/voice');
    void banking.finish();
  }

  function record() {
    if (line.recorded && next !== null) void banking.goTo(next);
    takes.start();
  }

  const listen = () =>
    line.recorded && speech.play({ source: playableOf(media, line.recorded), text: '', lang: line.lang });

  const list = {
    lines,
    at,
    markOf: ({ recorded }: LineInUse) => (recorded ? ('done' as const) : null),
    onGoTo: (index: number) => takes.finish().then(() => banking.goTo(index)),
  };
  const opensMicrophone = (name: string) =>
    ({ icon: 'record', label: name, cue: t('access.cues.pressToStop', { name }) }) as const;
  const small = { shape: 'stacked', style: styles.small } as const;
  const main = { tone: 'primary', order: -2, style: { minHeight: Math.max(size.row, height / 10) } } as const;

  const tools = (
    <>
      <Row gap="xs" order={-1}>
        <Button
          {...small}
          icon="resume"
          label={t('myVoice.listen')}
          disabled={busy || !line.recorded}
          onSelect={listen}
        />
        <Button
          {...small}
          {...opensMicrophone(t('phrases.recorder.again'))}
          caption={t('myVoice.recordAgain')}
          disabled={busy || !line.recorded}
          onSelect={takes.start}
        />
        <Button
          {...small}
          icon="edit"
          label={t('myVoice.reword')}
          disabled={busy}
          onSelect={() => setRewording(true)}
        />
        <Button
          {...small}
          icon="toEnd"
          label={t('help.skip')}
          disabled={busy}
          onSelect={() => (next === null ? finish() : banking.goTo(next))}
        />
      </Row>
      <View>
        {busy ? (
          <ScanScope silent>
            <Button {...main} icon="stop" label={t('common.stop')} onSelect={takes.recorder.stop} />
          </ScanScope>
        ) : toRecord ? (
          <Button
            {...main}
            {...opensMicrophone(line.recorded ? t('myVoice.recordNext') : t('phrases.recorder.record'))}
            onSelect={record}
          />
        ) : (
          <Button {...main} icon="check" label={t('common.done')} onSelect={finish} />
        )}
      </View>
      <FitText preset="caption" tone="softInk" style={styles.next}>
        {nextLine ? t('myVoice.nextLine', { text: excerptOf(nextLine.text) }) : ''}
      </FitText>
    </>
  );

  return (
    <Screen
      title={t('settings.titles.voice')}
      back="/settings/voice"
      scroll={false}
      wide={short}
      actions={<PlaceButton {...list} />}
      aside={
        <ScanGroup cue={t('present.goTo')} order={1}>
          <LineList {...list} />
        </ScanGroup>
      }
    >
      <ProgressBar label={t('settings.titles.voice')} value={1 - left / lines.length} />
      <WithTools tools={tools}>
        <LineCard {...line} />
        {busy ? (
          <LiveTake recorder={takes.recorder} />
        ) : takes.state === 'denied' ? (
          <PermissionHelp refused="microphone" text={t('myVoice.denied')} />
        ) : takes.failed ? (
          <Callout tone="problem" text={t('phrases.recorder.failed')} />
        ) : (
          <SavedTake line={line} />
        )}
      </WithTools>
      {rewording && <RewordSheet banking={banking} onClose={() => setRewording(false)} />}
    </Screen>
  );
}

/** One line at a time: Record, Stop, and on to the next. */
export function RecordScreen() {
  const sitting = useBanking();
  return sitting.lines.length > 0 ? <Lines {...sitting} /> : <MyVoiceScreen />;
}

const styles = StyleSheet.create({
  line: { flex: 1, justifyContent: 'center', gap: 0, paddingVertical: space.md },
  small: { minHeight: size.row },
  next: { height: space.xxl },
});
