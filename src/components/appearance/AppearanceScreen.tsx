import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KeyboardPreview } from '@/components/keyboard/KeyboardPreview';
import { Ground, Screen, useRaised, useWindowShape } from '@/components/ui';
import { corner, space } from '@/theme';

import { AppearanceForm } from './AppearanceForm';
import { Themed } from './Themed';

/** In a window lower than this the preview would leave no room for the form, so it scrolls with it. */
const PINNED_PREVIEW_HEIGHT = 660;

/** The preview comes last, so that its growing never moves the button being pressed. */
export function AppearanceScreen({ back }: { back?: Href }) {
  const { t } = useTranslation();
  const pinned = useWindowShape().height >= PINNED_PREVIEW_HEIGHT;
  const preview = (
    <View style={[styles.preview, useRaised()]}>
      <Themed>
        <Ground />
        <KeyboardPreview />
      </Themed>
    </View>
  );
  return (
    <Screen title={t('settings.titles.appearance')} back={back} footer={pinned && preview}>
      <AppearanceForm />
      {!pinned && preview}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { padding: space.sm, borderRadius: corner.card, overflow: 'hidden' },
});
