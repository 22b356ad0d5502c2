import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import type { MediaFile, Webcam } from '@/device/media/types';
import { corner, SURFACE_COLORS } from '@/theme';

interface Props extends Webcam {
  onPhoto(photo: Promise<MediaFile>): void;
  onClose(): void;
}

export function WebcamSheet({ showIn, capture, close, onPhoto, onClose }: Props) {
  const { t } = useTranslation();
  useEffect(() => close, [close]);
  function take() {
    onPhoto(capture());
    onClose();
  }
  return (
    <Sheet
      title={t('phrases.editor.camera')}
      onClose={onClose}
      footer={<Button tone="primary" icon="camera" label={t('phrases.editor.takePhoto')} onSelect={take} />}
    >
      <View ref={showIn} style={styles.viewfinder} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 4 / 3,
    borderRadius: corner.key,
    overflow: 'hidden',
    backgroundColor: SURFACE_COLORS.black,
  },
});
