import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen, useWindowShape } from '@/components/ui';

import { AppearanceForm } from './AppearanceForm';
import { PreviewCard } from './PreviewCard';

/** In a window lower than this the preview would leave no room for the form, so it scrolls with it. */
const PINNED_PREVIEW_HEIGHT = 660;

/** The preview comes last, so that its growing never moves the button being pressed. */
export function AppearanceScreen({ back }: { back?: Href }) {
  const { t } = useTranslation();
  const { height, twoPanes } = useWindowShape();
  const pinned = height >= PINNED_PREVIEW_HEIGHT;
  const below = !twoPanes && <PreviewCard />;
  return (
    <Screen
      title={t('settings.titles.appearance')}
      back={back}
      footer={pinned && below}
      aside={<PreviewCard keyRows={Infinity} />}
    >
      <AppearanceForm />
      {!pinned && below}
    </Screen>
  );
}
