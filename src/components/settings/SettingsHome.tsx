import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard, ScanGroup, Screen } from '@/components/ui';

import { EvictionAdvice } from './EvictionAdvice';
import { useSettingsDetails } from './useSettingsDetails';

const GROUPS = [
  [
    { page: 'languages', icon: 'languages' },
    { page: 'access', icon: 'access' },
    { page: 'keyboard', icon: 'keypad' },
    { page: 'appearance', icon: 'appearance' },
    { page: 'shortcuts', icon: 'shortcuts' },
  ],
  [
    { page: 'account', icon: 'synced' },
    { page: 'lock', icon: 'lock' },
  ],
  [
    { page: 'help', icon: 'help' },
    { page: 'about', icon: 'info' },
  ],
] as const;

export function SettingsHome() {
  const { t } = useTranslation();
  const details = useSettingsDetails();
  return (
    <Screen title={t('common.tabs.settings')}>
      <EvictionAdvice />
      {GROUPS.map((rows) => (
        <ScanGroup key={rows[0].page}>
          <RowCard>
            {rows.map(({ page, icon }) => (
              <ListRow
                key={page}
                icon={icon}
                detail={details[page]}
                title={t(`settings.titles.${page}`)}
                onSelect={() => router.push(page === 'help' ? '/help' : `/settings/${page}`)}
              />
            ))}
          </RowCard>
        </ScanGroup>
      ))}
    </Screen>
  );
}
