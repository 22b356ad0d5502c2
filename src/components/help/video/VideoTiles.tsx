import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { idealWidthOf } from '@/components/phrases/tiles/geometry';
import { Tile } from '@/components/phrases/tiles/Tile';
import { Row, useBox } from '@/components/ui';
import { VIDEO_NAMES, type VideoName } from '@/services/help';
import { space, TILE_COLORS, useTheme } from '@/theme';

const COVERS: Record<VideoName, { symbol: string; color: string }> = {
  talking: { symbol: '1F4AC', color: TILE_COLORS.yellow },
  phrases: { symbol: '1F44B', color: TILE_COLORS.green },
  scanning: { symbol: '1F518', color: TILE_COLORS.blue },
  appearance: { symbol: '1F453', color: TILE_COLORS.pink },
};
const GAP = space.md;

/** The videos as taped photographs, four abreast where there is room and otherwise two. */
export function VideoTiles() {
  const { t } = useTranslation();
  const [room, onLayout] = useBox();
  const height = idealWidthOf('small', useTheme().fontScale) + space.xl;
  const widthIn = (columns: number) => Math.floor(((room?.width ?? 0) + GAP) / columns - GAP);
  const width = widthIn(4) >= height ? widthIn(4) : widthIn(2);
  return (
    <Row wrap gap="md" cue={t('help.sections.videos')} onLayout={onLayout} style={styles.tiles}>
      {room &&
        VIDEO_NAMES.map((name) => (
          <Tile
            key={name}
            {...COVERS[name]}
            framed
            box={{ width, height }}
            label={t(`help.videos.${name}`)}
            badges={['play']}
            onSelect={() => router.push(`/help/video/${name}`)}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tiles: { marginBottom: space.sm } });
