import { useTranslation } from 'react-i18next';

import { MyVoiceScreen } from '@/components/myVoice';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function MyVoiceRoute() {
  const { t } = useTranslation();
  return (
    <WhenLoaded title={t('settings.titles.voice')}>
      <MyVoiceScreen />
    </WhenLoaded>
  );
}
