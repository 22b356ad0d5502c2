import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMediaUri } from '@/components/phrases/tiles/pictures';
import { Callout } from '@/components/ui';
import { corner, useTheme } from '@/theme';
import { DRAWING_PAPER } from '@/theme/palettes';

/** Takes the height that its parent has left. */
export function NoteDrawing({ drawingKey, minHeight }: { drawingKey: string; minHeight: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const uri = useMediaUri(drawingKey);
  const name = t('shortcuts.draw.drawing');
  if (uri === null) return <Callout icon="downloading" text={t('shortcuts.notes.drawingMissing')} />;
  return (
    <View style={[styles.paper, { minHeight, borderColor: colors.rule }]}>
      {uri && (
        <Image
          alt={name}
          accessibilityLabel={name}
          source={{ uri }}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    flexGrow: 1,
    backgroundColor: DRAWING_PAPER,
    borderRadius: corner.key,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
