import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

import { ShortcutsForm } from './ShortcutsForm';

export function ShortcutsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.titles.shortcuts')} back="/settings">
      <ShortcutsForm />
    </Screen>
  );
}
