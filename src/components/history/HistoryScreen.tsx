import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockedAction } from '@/components/lock/LockGate';
import {
  Button,
  Callout,
  EmptyState,
  Loading,
  Pager,
  Screen,
  TextField,
  TitleButton,
  useRowsThatFit,
  useWindowShape,
} from '@/components/ui';
import { useSettings } from '@/runtime/context';

import { EntryPane, EntrySheet } from './EntrySheet';
import { HistoryDay } from './HistoryDay';
import { ReadFailure } from './ReadFailure';
import { useHistoryActions } from './useHistoryActions';
import { useHistoryPage } from './useHistoryPage';

/** The title, the search, two day headings, the pager and the tabs, with room for a few long messages. */
const FRAME_HEIGHT = 420;

export function HistoryScreen() {
  const { t } = useTranslation();
  const { short, twoPanes } = useWindowShape();
  const { learningPaused } = useSettings('typing');
  const { found, failed, reload, paging, search, setSearch } = useHistoryPage(useRowsThatFit(FRAME_HEIGHT));
  const actions = useHistoryActions(reload);
  const clearAll = useLockedAction(actions.clearAll);
  const [chosen, setChosen] = useState<{ id?: string; open: boolean }>({ open: false });
  // The pane keeps its message, so that a question about deleting it is not asked beside another.
  const close = () => setChosen(({ id }) => ({ id, open: false }));
  const entry = found?.days.flat().find(({ id }) => id === chosen.id);
  const opened = chosen.open ? entry : undefined;
  const beside = entry ?? found?.days[0]?.[0];
  const pager = paging.pages > 1 && <Pager {...paging} />;

  function content() {
    if (failed) return <ReadFailure onRetry={reload} />;
    if (!found) return <Loading />;
    if (found.empty) {
      return (
        <EmptyState icon="history" title={t('history.empty')} body={t('history.emptyAdvice')}>
          <Button tone="primary" label={t('common.toKeyboard')} onSelect={() => router.navigate('/')} />
        </EmptyState>
      );
    }
    return (
      <>
        <TextField kind="search" label={t('history.search')} value={search} onChange={setSearch} />
        {found.days.map((entries) => (
          <HistoryDay
            key={entries[0].id}
            entries={entries}
            onMore={({ id }) => setChosen({ id, open: true })}
          />
        ))}
        {found.days.length === 0 && <EmptyState icon="search" title={t('common.nothingFound')} />}
        {short && pager}
      </>
    );
  }

  return (
    <Screen
      title={t('common.tabs.history')}
      actions={
        found &&
        !found.empty && <TitleButton icon="delete" label={t('history.clearAll')} onSelect={clearAll.start} />
      }
      actionsLast
      aside={
        found &&
        !found.empty && (
          <>
            {beside && (
              <EntryPane entry={beside} asked={opened !== undefined} actions={actions} onClose={close} />
            )}
          </>
        )
      }
      footer={!short && pager}
    >
      {learningPaused && (
        <Callout icon="pause" text={t('history.paused')}>
          <Button label={t('words.title.learned')} onSelect={() => router.push('/settings/words')} />
        </Callout>
      )}
      {content()}
      {opened && !twoPanes && <EntrySheet entry={opened} actions={actions} onClose={close} />}
      {clearAll.pinPad}
    </Screen>
  );
}
