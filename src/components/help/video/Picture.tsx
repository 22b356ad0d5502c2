import { VideoView, type VideoPlayer } from 'expo-video';
import { useLayoutEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { flex, useBox } from '@/components/ui';
import { VIDEO_SIZE } from '@/services/help';
import { corner, size, space, useTheme } from '@/theme';

const SHAPE = VIDEO_SIZE.width / VIDEO_SIZE.height;
const BEZEL = space.sm;

function Film({ player, height }: { player: VideoPlayer; height: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [shown, setShown] = useState(false);
  // In a browser the view starts to listen in an effect, and would miss a quick load or failure.
  // Mounting it from a layout effect makes React run that effect before any event can come.
  const [mounted, mount] = useReducer(() => true, false);
  useLayoutEffect(() => mount(), []);

  const box = { height, width: Math.floor(height * SHAPE) };
  return (
    <View style={[styles.glass, box, { backgroundColor: colors.raised }]}>
      {!shown && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.accent}
          style={flex.fill}
        />
      )}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {mounted && (
          <VideoView
            player={player}
            nativeControls={false}
            playsInline
            contentFit="cover"
            // Android cannot round the corners of its other surface, and iOS would offer to copy a frame's text.
            surfaceType="textureView"
            allowsVideoFrameAnalysis={false}
            onFirstFrameRender={() => setShown(true)}
            style={box}
          />
        )}
      </View>
    </View>
  );
}

/** The video as large as its room allows, in a frame, so that the buttons in it are not taken for real ones. */
export function Picture({ player }: { player: VideoPlayer }) {
  const { colors, shadow } = useTheme();
  const [room, onLayout] = useBox();
  return (
    <View style={styles.room} onLayout={onLayout}>
      {room && (
        <View style={[styles.bezel, { backgroundColor: colors.softInk, boxShadow: shadow.paper }]}>
          <Film
            player={player}
            height={Math.floor(Math.min(room.height - 2 * BEZEL, (room.width - 2 * BEZEL) / SHAPE))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: size.target * 4, alignItems: 'center', justifyContent: 'center' },
  bezel: {
    position: 'absolute',
    padding: BEZEL,
    borderRadius: corner.control + BEZEL,
    pointerEvents: 'none',
  },
  glass: { borderRadius: corner.control, overflow: 'hidden' },
});
