import { VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Column, flex, Loading, Row, useBox, useRaised, useWindowShape } from '@/components/ui';
import { useShell } from '@/runtime/context';
import { captionAt, captionsOf, VIDEO_SIZE, videoFile, type VideoName } from '@/services/help';
import { corner, size, space, useTheme } from '@/theme';

import { StepNote } from '../StepNote';
import { useControlNames } from '../useControlNames';
import { usePlayback } from './usePlayback';

const SHAPE = VIDEO_SIZE.width / VIDEO_SIZE.height;
const BEZEL = space.sm;

/** The video in a dark frame, so that the buttons in it are not taken for real ones. */
function Picture({ player }: Pick<ReturnType<typeof usePlayback>, 'player'>) {
  const { colors, shadow } = useTheme();
  const { backgroundColor } = useRaised();
  const [room, onLayout] = useBox();
  const [shown, setShown] = useState(false);
  const height = room ? Math.min(room.height - 2 * BEZEL, (room.width - 2 * BEZEL) / SHAPE) : 0;
  return (
    <View style={styles.room} onLayout={onLayout}>
      <View style={[styles.bezel, { backgroundColor: colors.softInk, boxShadow: shadow.paper }]}>
        <View style={[styles.glass, { backgroundColor }]}>
          {!shown && (
            <View style={StyleSheet.absoluteFill}>
              <Loading />
            </View>
          )}
          <View aria-hidden>
            <VideoView
              player={player}
              nativeControls={false}
              playsInline
              // Android cannot round the corners of its other surface, and iOS would offer to copy the text in a frame.
              surfaceType="textureView"
              allowsVideoFrameAnalysis={false}
              onFirstFrameRender={() => setShown(true)}
              style={{ height, width: height * SHAPE }}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

/** A video with its captions, under controls that can be scanned. */
export function Player({ name, onFailure }: { name: VideoName; onFailure(): void }) {
  const { t } = useTranslation();
  const names = useControlNames();
  const { landscape } = useWindowShape();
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
  room: { flex: 2, minHeight: size.target * 5, alignItems: 'center', justifyContent: 'center' },
  bezel: {
    position: 'absolute',
    padding: BEZEL,
    borderRadius: corner.card + space.xs,
    pointerEvents: 'none',
  },
  glass: { borderRadius: corner.control, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  beside: { flex: 2, justifyContent: 'center' },
  step: { width: size.row },
});
