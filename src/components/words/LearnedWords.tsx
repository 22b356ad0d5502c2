import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadFailure } from '@/components/history/ReadFailure';
import {
  Button,
  Callout,
  EmptyState,
  ListRow,
  Loading,
  PagedRows,
  TextField,
  useAttempt,
  useScreenQuery,
  useRowsThatFit,
} from '@/components/ui';
import { useLanguageNames } from '@/components/voices/useLanguageNames';
import { useRuntime } from '@/runtime/context';
import type { LanguageTag } from '@/types/enums';

/** The height of all that My words shows besides the list. */
const FRAME_HEIGHT = 420;

export function LearnedWords({ lang }: { lang: LanguageTag }) {
  const { t } = useTranslation();
  const nameOf = useLanguageNames();
  const { prediction, dialogs } = useRuntime();
  const { attempt } = useAttempt();
  const pageSize = useRowsThatFit(FRAME_HEIGHT);
  const [search, setSearch] = useState('');
  const {
    data: found,
    isError: failed,
    refetch: reload,
  } = useScreenQuery([lang, search], async () => ({
    search,
    words: await prediction.listWords(lang, search.trim()),
  }));

  async function confirmThen(title: string, forget: () => Promise<void>) {
    if (await dialogs.confirm({ title, label: t('words.forget'), tone: 'danger' }))
      await attempt(() => forget().finally(reload));
  }
  const forgetOne = (word: string) =>
    confirmThen(t('words.forgetQuestion', { word }), () => prediction.forget(word, lang));
  const forgetAll = () =>
    confirmThen(t('words.forgetAllQuestion', { language: nameOf(lang) }), () => prediction.forgetAll(lang));

  if (failed) return <ReadFailure onRetry={reload} />;
  if (!found) return <Loading />;
  if (found.words.length === 0 && found.search === '') {
    return <EmptyState icon="words" title={t('words.empty.learned')} body={t('words.about.learned')} />;
  }
  return (
    <>
      <TextField kind="search" label={t('words.search')} lang={lang} value={search} onChange={setSearch} />
      <PagedRows
        items={found.words}
        pageSize={pageSize}
        listKey={found.search}
        renderItem={({ word, count }) => (
          <ListRow
            key={word}
            title={word}
            lang={lang}
            detail={t('words.uses', { count })}
            label={`${t('words.forget')}: ${word}`}
            cue={word}
            trailing="delete"
            onSelect={() => forgetOne(word)}
          />
        )}
      />
      {found.words.length === 0 && <Callout icon="search" text={t('common.nothingFound')} />}
      {found.search === '' && <Button tone="danger" label={t('words.forgetAll')} onSelect={forgetAll} />}
    </>
  );
}
