import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/myVoice';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function RecordRoute() {
  const { t } = useTranslation();
  return (
    <WhenLoaded title={t('settings.titles.voice')}>
      <RecordScreen />
    </WhenLoaded>
  );
}
