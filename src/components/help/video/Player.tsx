import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, flex, Row, useWindowShape } from '@/components/ui';
import { useShell } from '@/runtime/context';
import { captionAt, captionsOf, videoFile, type VideoName } from '@/services/help';
import { size } from '@/theme';

import { StepNote } from '../StepNote';
import { useControlNames } from '../useControlNames';
import { Picture } from './Picture';
import { usePlayback } from './usePlayback';

const ROOM_FOR_A_LABEL = 360;

/** A video with its captions, under controls that can be scanned. */
export function Player({ name, onFailure }: { name: VideoName; onFailure(): void }) {
  const { t } = useTranslation();
  const names = useControlNames();
  const { landscape, width } = useWindowShape();
  const address = useShell().api.videoUrl(videoFile(name));
  const { player, seconds, isPlaying, play, pause, goTo } = usePlayback(address, onFailure);
  const captions = captionsOf(name);
  const place = captionAt(captions, seconds);
  const stepBy = (change: number) => ({
    shape: 'icon' as const,
    stays: true,
    style: styles.step,
    onSelect: () => goTo(captions[Math.max(0, place + change) % captions.length].start),
  });

  return (
    <Column gap="lg" style={[flex.grow, landscape && styles.sideBySide]}>
      <Picture player={player} />
      <Column style={landscape && styles.beside}>
        <StepNote
          texts={captions.map((caption) => t(`help.captions.${caption.name}`, names))}
          place={place}
          steps={captions.length}
        />
        <Row order={-1}>
          <Button {...stepBy(-1)} icon="toStart" label={t('help.player.previous')} />
          <Button
            tone="primary"
            shape={width < ROOM_FOR_A_LABEL ? 'icon' : 'row'}
            order={-1}
            style={flex.fill}
            {...(isPlaying
              ? { icon: 'pause', label: t('help.player.pause'), onSelect: pause }
              : { icon: 'play', label: t('help.player.play'), onSelect: play })}
          />
          <Button {...stepBy(1)} icon="toEnd" label={t('help.player.next')} />
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', width: '100%', maxWidth: size.dialog * 2, alignSelf: 'center' },
  beside: { flex: 1, justifyContent: 'center' },
  step: { width: size.row },
});
