import { useTranslation } from 'react-i18next';

import { MethodScreen } from './settings/DraftScreen';
import { PointerForm, PointerPractice } from './settings/PointerForm';

export function PointerScreen() {
  const { t } = useTranslation();
  return (
    <MethodScreen
      name="pointer"
      title={t('access.pointer.title')}
      Form={PointerForm}
      Practice={PointerPractice}
    />
  );
}
