import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard, Screen } from '@/components/ui';

import { ShortcutsForm } from './ShortcutsForm';

export function ShortcutsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.titles.shortcuts')} back="/settings">
      <ShortcutsForm />
      <RowCard>
        <ListRow
          icon="pin"
          title={t('keyboard.pinned.title')}
          detail={t('keyboard.pinned.advice')}
          onSelect={() => router.navigate('/settings/pinned')}
        />
      </RowCard>
    </Screen>
  );
}
