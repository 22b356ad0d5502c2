import { useTranslation } from 'react-i18next';

import { MethodScreen } from './settings/DraftScreen';
import { ScanningForm } from './settings/ScanningForm';
import { ScanPractice } from './settings/ScanPractice';

export function ScanningScreen() {
  const { t } = useTranslation();
  return (
    <MethodScreen
      name="scanning"
      title={t('access.builder.title')}
      Form={ScanningForm}
      Practice={ScanPractice}
    />
  );
}
