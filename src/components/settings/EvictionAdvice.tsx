import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Callout, ListRow, RowCard, Sheet, SpokenText } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

/** Shown for as long as the browser may clear the data and no account holds a copy. */
export function EvictionAdvice() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!useStore(useRuntime().storageAtRisk)) return null;

  const title = t('settings.eviction.title');
  const goTo = (page: Href) => () => {
    setOpen(false);
    router.push(page);
  };
  return (
    <>
      <RowCard>
        <ListRow
          icon="privacy"
          title={title}
          detail={t('settings.eviction.detail')}
          onSelect={() => setOpen(true)}
        />
      </RowCard>
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <SpokenText>{t('settings.eviction.why')}</SpokenText>
          <RowCard>
            <ListRow
              icon="synced"
              title={t('settings.titles.account')}
              detail={t('settings.eviction.account')}
              onSelect={goTo('/settings/account')}
            />
            <ListRow
              icon="backup"
              title={t('backup.title')}
              detail={t('backup.detail')}
              onSelect={goTo('/settings/backup')}
            />
          </RowCard>
          <Callout icon="import" text={t('settings.eviction.install')} />
        </Sheet>
      )}
    </>
  );
}
