import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { flex, InSight, ListRow, Panes, RowCard, ScanGroup, Screen, useWindowShape } from '@/components/ui';
import { LanguagesScreen } from '@/components/voices/LanguagesScreen';

import { EvictionAdvice } from './EvictionAdvice';
import { useSettingsDetails } from './useSettingsDetails';

const GROUPS = [
  [
    { page: 'languages', icon: 'languages' },
    { page: 'access', icon: 'access' },
    { page: 'keyboard', icon: 'keypad' },
    { page: 'appearance', icon: 'appearance' },
    { page: 'shortcuts', icon: 'shortcuts' },
    { page: 'voice', icon: 'record' },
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

type Section = (typeof GROUPS)[number][number]['page'];

/** The pages that stand beside the list, by their row in it. The others have a preview as their second pane. */
const PAGES_OF: Partial<Record<Section, readonly string[]>> = {
  languages: ['languages'],
  access: ['tune-up', 'urgent'],
  keyboard: ['words', 'abbreviations', 'pronunciations'],
  shortcuts: ['shortcuts', 'pinned'],
  voice: ['voice'],
  account: ['account', 'supporters', 'import', 'backup', 'restore', 'export', 'rescue'],
  lock: ['lock'],
  about: ['about'],
};

/** `current` is the row of the page beside it. With `replaces`, another page takes that one's place. */
function SettingsList({ current, replaces }: { current?: string; replaces?: boolean }) {
  const open = (page: Section) =>
    page === 'help' ? router.push('/help') : (replaces ? router.replace : router.push)(`/settings/${page}`);
  const { t } = useTranslation();
  const details = useSettingsDetails();
  return (
    <Screen title={t('common.tabs.settings')}>
      <EvictionAdvice />
      {GROUPS.map((rows) => (
        <ScanGroup key={rows[0].page}>
          <RowCard>
            {rows.map(({ page, icon }) => (
              <InSight key={page} wanted={page === current}>
                <ListRow
                  icon={icon}
                  detail={details[page]}
                  title={t(`settings.titles.${page}`)}
                  selected={current === undefined ? undefined : page === current}
                  onSelect={() => open(page)}
                />
              </InSight>
            ))}
          </RowCard>
        </ScanGroup>
      ))}
    </Screen>
  );
}

export function SettingsHome() {
  const { t } = useTranslation();
  if (!useWindowShape().twoPanes) return <SettingsList />;
  return (
    <Panes list={<SettingsList current="languages" />}>
      <ScanGroup cue={t('settings.titles.languages')} style={flex.fill}>
        <LanguagesScreen first />
      </ScanGroup>
    </Panes>
  );
}

/** Keeps the list beside a page of Settings. It is one stop of the scan, after the page. */
export function SettingsPanes({ page, children }: { page: string; children: ReactNode }) {
  const [current] = Object.entries(PAGES_OF).find(([, pages]) => pages.includes(page)) ?? [];
  const { t } = useTranslation();
  const list = current && (
    <ScanGroup cue={t('common.tabs.settings')} order={1} style={flex.fill}>
      <SettingsList current={current} replaces />
    </ScanGroup>
  );
  return <Panes list={list}>{children}</Panes>;
}
