import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LossRows } from '@/components/phrases/LossRows';
import { EmptyState, Screen, Text } from '@/components/ui';
import { useShell, useWorkspace } from '@/runtime/context';
import { restoring, stillLost, withCategories } from '@/services/library';
import { deletionsIn } from '@/services/webPlatform';

import { usePlayRecording } from './usePlayRecording';

/** The server keeps a supporter's tombstone whole, with its media, so it can be undone until that is purged. */
export function DeletedPage() {
  const { t } = useTranslation();
  const { device } = useShell();
  const { library } = useWorkspace();
  const play = usePlayRecording();
  const tables = useStore(library.store);
  const groups = useMemo(() => stillLost(deletionsIn(tables), tables), [tables]);
  return (
    <Screen title={t('phrases.deleted.title')}>
      {groups.length === 0 ? (
        <EmptyState icon="delete" title={t('phrases.deleted.empty')} body={t('webPlatform.lostHere')} />
      ) : (
        <Text tone="softInk">{t('webPlatform.lostHere')}</Text>
      )}
      <LossRows
        groups={groups}
        onPlay={play}
        onRestore={(entries) =>
          library.save(restoring(withCategories(entries, groups.flat()), tables, device.crypto.uuid))
        }
      />
    </Screen>
  );
}
