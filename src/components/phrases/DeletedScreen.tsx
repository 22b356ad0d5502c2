import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, ListRow, Loading, Screen, Text, useFormat, useScreenQuery } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { playableOf } from '@/services/media';
import { excerptOf } from '@/services/notes';
import type { DeletedEntry, KeptDraft } from '@/services/phrases';

import { LossRows, lostWordsOf } from './LossRows';

/** The list is read afresh after a visit to the editor, which may have saved a recording or set one aside. */
export function DeletedScreen() {
  return useIsFocused() && <DeletedList />;
}

function DeletedList() {
  const { t } = useTranslation();
  const format = useFormat();
  const { keptDrafts, media, phrases, speech } = useRuntime();
  const {
    data: groups,
    isError: failed,
    refetch: reload,
  } = useScreenQuery([], phrases.recentlyDeleted.groups);
  const drafts = useStore(keptDrafts.store);
  const isInDraft = ({ record, fields }: DeletedEntry) =>
    fields.includes('audioKey') &&
    drafts.some(
      ({ original, edited }) => edited.audioKey === record.audioKey && original.audioKey !== record.audioKey,
    );

  const draftRow = ({ edited, keptAt }: KeptDraft) => (
    <ListRow
      key={edited.id}
      icon="edit"
      title={excerptOf(lostWordsOf({ record: edited, fields: [] }, t))}
      lang={edited.lang}
      detail={t('phrases.unsaved.entry', { date: format.dateTime(keptAt) })}
      onSelect={() => router.push(`/edit/phrase?id=${edited.id}`)}
    />
  );

  return (
    <Screen title={t('phrases.deleted.title')} back="/phrases">
      {failed ? (
        <EmptyState icon="warning" title={t('common.storage.title')} body={t('common.storage.broken')} />
      ) : groups === undefined ? (
        <Loading />
      ) : groups.length + drafts.length === 0 ? (
        <EmptyState icon="delete" title={t('phrases.deleted.empty')} body={t('phrases.deleted.kept')} />
      ) : (
        <>
          <Text tone="softInk">{t('phrases.deleted.kept')}</Text>
          <LossRows
            leading={drafts.map(draftRow)}
            groups={groups.filter((group) => !group.every(isInDraft))}
            onRestore={(entries) => phrases.recentlyDeleted.restore(entries).then(() => reload())}
            onPlay={(phrase) =>
              speech.play({ source: playableOf(media, phrase), text: '', lang: phrase.lang })
            }
          />
        </>
      )}
    </Screen>
  );
}
