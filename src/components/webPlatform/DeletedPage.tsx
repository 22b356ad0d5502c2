import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, ListRow, PagedRows, Screen, Text, useAttempt, useFormat } from '@/components/ui';
import { useShell, useWorkspace } from '@/runtime/context';
import { captionOf } from '@/services/phrases';
import { openingOf } from '@/services/notes';
import { deletionsIn, undoing, type Deletion } from '@/services/webPlatform';

function wordsOf(deletion: Deletion) {
  const [first] = deletion;
  if (first.kind !== 'phrase') return first.kind === 'category' ? first.name : first.text;
  return deletion.flatMap((record) => (record.kind === 'phrase' ? captionOf(record) : [])).join('\n');
}

function DeletionRow({ deletion }: { deletion: Deletion }) {
  const { t } = useTranslation();
  const { dialogs, notices } = useShell();
  const { library } = useWorkspace();
  const { attempt } = useAttempt();
  const [{ kind, updatedAt }] = deletion;
  const title =
    openingOf(wordsOf(deletion)) || (kind === 'note' ? t('phrases.deleted.drawing') : t('phrases.recording'));
  const when = t(`phrases.deleted.kinds.${kind}`, { date: useFormat().dateTime(updatedAt) });
  const count = deletion.filter((record) => record.kind === 'phrase').length;
  const detail = deletion.length > 1 ? `${when} · ${t('phrases.count', { count })}` : when;

  async function offer() {
    if (!(await dialogs.confirm({ title, body: detail, label: t('phrases.deleted.restore') }))) return;
    if (await attempt(() => library.save(undoing(deletion)))) notices.done(t('phrases.deleted.restored'));
  }
  return <ListRow title={title} detail={detail} trailing="restore" onSelect={offer} />;
}

/** The server keeps a tombstone whole, with its media, so a deletion can be undone until that is purged. */
export function DeletedPage() {
  const { t } = useTranslation();
  const tables = useStore(useWorkspace().library.store);
  const deletions = useMemo(() => deletionsIn(tables), [tables]);
  return (
    <Screen title={t('phrases.deleted.title')}>
      {deletions.length === 0 ? (
        <EmptyState icon="delete" title={t('phrases.deleted.empty')} body={t('webPlatform.deletedHere')} />
      ) : (
        <Text tone="softInk">{t('webPlatform.deletedHere')}</Text>
      )}
      <PagedRows
        items={deletions}
        renderItem={(deletion) => <DeletionRow key={deletion[0].editId} deletion={deletion} />}
      />
    </Screen>
  );
}
