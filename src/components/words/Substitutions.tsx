import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListRow, PagedRows, Screen, Text } from '@/components/ui';
import { useRecords, useShell } from '@/runtime/context';
import type { SubstitutionDraft } from '@/services/substitutions';
import type { SubstitutionUse } from '@/types/records';

import { SubstitutionSheet } from './SubstitutionSheet';
import { useLanguageTabs } from './useLanguageTabs';

/** The abbreviations or the pronunciations of each language. It needs only a workspace. */
export function Substitutions({ use }: { use: SubstitutionUse }) {
  const { t } = useTranslation();
  const { device } = useShell();
  const { lang, tabs } = useLanguageTabs();
  const [editing, setEditing] = useState<SubstitutionDraft | null>(null);
  const entries = useRecords('substitution')
    .filter((entry) => entry.use === use && entry.lang === lang)
    .sort((a, b) => a.from.localeCompare(b.from));
  const add = (
    <Button
      tone="primary"
      icon="add"
      label={t('common.add')}
      onSelect={() => setEditing({ id: device.crypto.uuid(), use, lang, from: '', to: '' })}
    />
  );

  return (
    <>
      {tabs}
      {entries.length === 0 ? (
        <EmptyState
          icon={use === 'abbreviation' ? 'text' : 'listen'}
          title={t(`words.empty.${use}`)}
          body={t(`words.about.${use}`)}
        >
          {add}
        </EmptyState>
      ) : (
        <>
          <Text tone="softInk">{t(`words.about.${use}`)}</Text>
          <PagedRows
            items={entries}
            listKey={lang}
            renderItem={(entry) => (
              <ListRow
                key={entry.id}
                title={entry.from}
                setting={entry.to}
                lang={lang}
                trailing="edit"
                onSelect={() => setEditing(entry)}
              />
            )}
          />
          {add}
        </>
      )}
      {editing && <SubstitutionSheet draft={editing} saved={entries} onClose={() => setEditing(null)} />}
    </>
  );
}

export function SubstitutionsScreen({ use }: { use: SubstitutionUse }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`words.title.${use}`)} back="/settings/keyboard">
      <Substitutions use={use} />
    </Screen>
  );
}
