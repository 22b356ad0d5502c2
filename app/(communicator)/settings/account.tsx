import { useTranslation } from 'react-i18next';

import { TransferSection } from '@/components/transfer/TransferSection';
import { Screen } from '@/components/ui';

export default function AccountRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.titles.account')} back="/settings">
      <TransferSection />
    </Screen>
  );
}
