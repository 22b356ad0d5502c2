import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  EmptyState,
  ListRow,
  Loading,
  PagedRows,
  Screen,
  Text,
  useAttempt,
  useFormat,
  useScreenQuery,
} from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { captionOf, type DeletedEntry, type KeptDraft } from '@/services/phrases';
import { openingOf } from '@/services/notes';

const ICONS = { phrase: 'thought', category: 'phrases', note: 'notes', recording: 'record' } as const;

const kindOf = ({ lost, record }: DeletedEntry) => (lost === 'recording' ? lost : record.kind);

/** The list is read afresh after a visit to the editor, which may have saved a recording or set one aside. */
export function DeletedScreen() {
  return useIsFocused() && <DeletedList />;
}

function DeletedList() {
  const { t } = useTranslation();
  const format = useFormat();
  const { dialogs, keptDrafts, media, notices, phrases, speech } = useRuntime();
  const { attempt } = useAttempt();
  const {
    data: entries,
    isError: failed,
    refetch: reload,
  } = useScreenQuery([], phrases.recentlyDeleted.list);
  const drafts = useStore(keptDrafts.store);
  const isInDraft = ({ lost, record }: DeletedEntry) =>
    lost === 'recording' &&
    drafts.some(
      ({ original, edited }) => edited.audioKey === record.audioKey && original.audioKey !== record.audioKey,
    );

  function titleOf(record: DeletedEntry['record']) {
    if (record.kind === 'category') return record.name;
    const words =
      record.kind === 'note'
        ? record.text || t('phrases.deleted.drawing')
        : captionOf(record) || (record.audioKey ? t('phrases.recording') : t('phrases.editor.newPhrase'));
    return openingOf(words);
  }

  async function offer(entry: DeletedEntry) {
    const { record } = entry;
    const recorded = record.kind === 'phrase' &&
      record.audioKey !== null && { key: record.audioKey, lang: record.lang };
    const choice = await dialogs.ask({
      title: titleOf(record),
      body: entry.lost === 'recording' ? t('phrases.deleted.swap') : undefined,
      choices: [
        ...(recorded ? [{ id: 'play', label: t('phrases.recorder.play') }] : []),
        { id: 'restore', label: t('phrases.deleted.restore'), tone: 'primary' },
      ],
    });
    if (choice === 'play' && recorded) {
      void speech.play({ uri: media.uri(recorded.key), text: '', lang: recorded.lang });
      return offer(entry);
    }
    if (choice === 'restore' && (await attempt(() => phrases.recentlyDeleted.restore(entry)))) {
      notices.done(t('phrases.deleted.restored'));
      reload();
    }
  }

  const draftRow = ({ edited, keptAt }: KeptDraft) => (
    <ListRow
      key={edited.id}
      icon="edit"
      title={titleOf(edited)}
      lang={edited.lang}
      detail={t('phrases.unsaved.entry', { date: format.dateTime(keptAt) })}
      onSelect={() => router.push(`/edit/phrase?id=${edited.id}`)}
    />
  );

  const entryRow = (entry: DeletedEntry) => (
    <ListRow
      key={entry.id}
      icon={ICONS[kindOf(entry)]}
      title={titleOf(entry.record)}
      lang={entry.record.kind === 'phrase' ? entry.record.lang : undefined}
      detail={t(`phrases.deleted.kinds.${kindOf(entry)}`, { date: format.dateTime(entry.removedAt) })}
      trailing="restore"
      onSelect={() => offer(entry)}
    />
  );

  return (
    <Screen title={t('phrases.deleted.title')} back="/phrases">
      {failed ? (
        <EmptyState icon="warning" title={t('common.storage.title')} body={t('common.storage.broken')} />
      ) : entries === undefined ? (
        <Loading />
      ) : entries.length + drafts.length === 0 ? (
        <EmptyState icon="delete" title={t('phrases.deleted.empty')} body={t('phrases.deleted.kept')} />
      ) : (
        <>
          <Text tone="softInk">{t('phrases.deleted.kept')}</Text>
          <PagedRows
            items={[...drafts, ...entries.filter((entry) => !isInDraft(entry))]}
            renderItem={(item) => ('edited' in item ? draftRow(item) : entryRow(item))}
          />
        </>
      )}
    </Screen>
  );
}
