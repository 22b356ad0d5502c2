import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Field, flex, Row, ScanScope } from '@/components/ui';
import { clipOf, type Playable } from '@/device/sound/types';
import { useShell, useWorkspace } from '@/runtime/context';
import { playableOf, trimOf, type Recorded } from '@/services/media';
import { NO_RECORDING } from '@/services/phrases';
import { size } from '@/theme';

import { useMediaUri } from '../tiles/pictures';
import { ClipLevels, LiveLevels } from './Levels';
import { PermissionHelp } from './PermissionHelp';
import type { Recording } from './useRecording';

export interface ClipPlayer {
  /** Settles when the clip has ended, for whatever reason. */
  play(source: Playable): Promise<unknown>;
  stop(): void;
}

/** For a host with no speech service. */
export function useDevicePlayer(): ClipPlayer {
  const { t } = useTranslation();
  const { device, notices } = useShell();
  return {
    play: (source) =>
      new Promise<void>((onEnd, onError) =>
        device.sound.play(clipOf(source), { rate: 1, volume: 1 }, { onStart() {}, onEnd, onError }),
      ).catch(() => notices.problem(t('speech.cannotPlay'))),
    stop: device.sound.stop,
  };
}

interface Props extends Recorded {
  recording: Recording;
  player?: ClipPlayer;
  onChange(fields: Partial<Recorded>): void;
}

export function RecordingField({ audioKey, waveform, trim, recording, player, onChange }: Props) {
  const { t } = useTranslation();
  const { media } = useWorkspace();
  const devicePlayer = useDevicePlayer();
  const { play, stop } = player ?? devicePlayer;
  const uri = useMediaUri(audioKey);
  const [playing, setPlaying] = useState(false);
  const turns = useRef(0);

  function silence() {
    turns.current++;
    if (playing) stop();
    setPlaying(false);
  }
  const onLeave = useEffectEvent(silence);
  useEffect(() => () => onLeave(), []);

  async function listen() {
    setPlaying(true);
    const turn = turns.current;
    const source = await playableOf(media, { audioKey, trim }).catch(() => uri);
    if (turn !== turns.current) return;
    if (source) await play(source);
    setPlaying(false);
  }

  const silently = (action: () => void) => () => {
    silence();
    action();
  };

  return (
    <Field
      label={t('phrases.recorder.title')}
      error={recording.state === 'failed' ? t('phrases.recorder.failed') : null}
    >
      <Row cue={t('phrases.recording')}>
        {recording.state === 'busy' ? (
          // No cue gets into the take, and one press of any switch ends it.
          // It stands where Play will be, so a second tap does no harm.
          <ScanScope silent>
            <Button
              tone="primary"
              icon="stop"
              label={t('common.stop')}
              style={styles.stop}
              onSelect={recording.recorder.stop}
            />
            <LiveLevels recorder={recording.recorder} />
          </ScanScope>
        ) : audioKey === null ? (
          <Button
            icon="record"
            label={t('phrases.recorder.record')}
            cue={t('access.cues.pressToStop', { name: t('phrases.recorder.record') })}
            style={flex.fill}
            onSelect={recording.start}
          />
        ) : (
          <>
            <Button
              shape="icon"
              disabled={!uri}
              {...(playing
                ? { icon: 'stop', label: t('common.stop'), onSelect: silence }
                : { icon: 'play', label: t('phrases.recorder.play'), onSelect: listen })}
            />
            <ClipLevels key={audioKey} audioKey={audioKey} waveform={waveform} awaited={uri === null} />
            <Button
              shape="icon"
              icon="record"
              label={t('phrases.recorder.again')}
              cue={t('access.cues.pressToStop', { name: t('phrases.recorder.again') })}
              onSelect={silently(recording.start)}
            />
            <Button
              shape="icon"
              icon="delete"
              label={t('phrases.recorder.delete')}
              onSelect={silently(() => onChange(NO_RECORDING))}
            />
          </>
        )}
      </Row>
      {trimOf({ audioKey, trim }) && (
        <Button icon="restore" label={t('myVoice.removeTrim')} onSelect={() => onChange({ trim: null })} />
      )}
      {recording.state === 'denied' && <PermissionHelp refused="microphone" />}
    </Field>
  );
}

const styles = StyleSheet.create({ stop: { minHeight: size.target } });
