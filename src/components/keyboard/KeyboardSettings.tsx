import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OwnKeyboardCard } from '@/components/appearance/PreviewCard';
import { ListRow, RowCard, Screen, useAttempt } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { KeyboardForm } from './KeyboardForm';

export function KeyboardSettings() {
  const { t } = useTranslation();
  const { keyboardType } = useRuntime();
  const { attempt } = useAttempt();
  const value = useStore(keyboardType);
  return (
    <Screen title={t('settings.titles.keyboard')} back="/settings" aside={<OwnKeyboardCard />}>
      <KeyboardForm onDevice={{ value, onChange: (type) => attempt(() => keyboardType.set(type)) }} />
      <RowCard>
        <ListRow
          icon="words"
          title={t('words.title.learned')}
          onSelect={() => router.push('/settings/words')}
        />
        <ListRow
          icon="shortcuts"
          title={t('words.title.abbreviation')}
          onSelect={() => router.push('/settings/abbreviations')}
        />
        <ListRow
          icon="listen"
          title={t('words.title.pronunciation')}
          onSelect={() => router.push('/settings/pronunciations')}
        />
      </RowCard>
    </Screen>
  );
}
