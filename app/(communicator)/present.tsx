import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { WhenLoaded } from '@/components/phrases/WhenLoaded';
import { PresentScreen } from '@/components/present';

export default function PresentRoute() {
  const { t } = useTranslation();
  const { note } = useLocalSearchParams<{ note?: string }>();
  return (
    <WhenLoaded title={t('present.title')}>
      <PresentScreen noteId={note} />
    </WhenLoaded>
  );
}
