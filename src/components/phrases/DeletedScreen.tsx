import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ListRow,
  Loading,
  PagedRows,
  Screen,
  Text,
  useAttempt,
  useFormat,
  useLoaded,
} from '@/components/ui';
import { graphemes } from '@/lib/text';
import { useRuntime } from '@/runtime/context';
import { captionOf, type DeletedEntry } from '@/services/phrases';

const ICONS = { phrase: 'thought', category: 'phrases', note: 'notes', recording: 'record' } as const;
const TITLE_LETTERS = 80;

const kindOf = ({ lost, record }: DeletedEntry) => (lost === 'recording' ? lost : record.kind);

export function DeletedScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { dialogs, media, notices, phrases, speech } = useRuntime();
  const { attempt } = useAttempt();
  const { value: entries, failed, reload } = useLoaded(phrases.recentlyDeleted.list);

  function titleOf({ record }: DeletedEntry) {
    if (record.kind === 'category') return record.name;
    const words =
      record.kind === 'note'
        ? record.text || t('phrases.deleted.drawing')
        : captionOf(record) || t('phrases.recording');
    const letters = graphemes(words.replace(/\s+/g, ' '));
    return letters.slice(0, TITLE_LETTERS).join('') + (letters.length > TITLE_LETTERS ? '…' : '');
  }

  async function offer(entry: DeletedEntry) {
    const { record } = entry;
    const recorded = record.kind === 'phrase' &&
      record.audioKey !== null && { key: record.audioKey, lang: record.lang };
    const choice = await dialogs.ask({
      title: titleOf(entry),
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

  return (
    <Screen title={t('phrases.deleted.title')} back="/phrases">
      {failed ? (
        <EmptyState icon="warning" title={t('common.storage.title')} body={t('common.storage.broken')} />
      ) : entries === undefined ? (
        <Loading />
      ) : entries.length === 0 ? (
        <EmptyState icon="delete" title={t('phrases.deleted.empty')} body={t('phrases.deleted.kept')} />
      ) : (
        <>
          <Text tone="softInk">{t('phrases.deleted.kept')}</Text>
          <PagedRows
            items={entries}
            renderItem={(entry) => (
              <ListRow
                key={entry.id}
                icon={ICONS[kindOf(entry)]}
                title={titleOf(entry)}
                lang={entry.record.kind === 'phrase' ? entry.record.lang : undefined}
                detail={t(`phrases.deleted.kinds.${kindOf(entry)}`, {
                  date: format.dateTime(entry.removedAt),
                })}
                trailing="restore"
                onSelect={() => offer(entry)}
              />
            )}
          />
        </>
      )}
    </Screen>
  );
}
