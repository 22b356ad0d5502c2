import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSaveAsPhrase } from '@/components/phrases/useSaveAsPhrase';
import { useAttempt } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import type { HistoryEntry } from '@/types/history';

/** What can be done with history besides saying it again. */
export function useHistoryActions(onDeleted: () => void) {
  const { t } = useTranslation();
  const { history, dialogs, talk } = useRuntime();
  const { attempt } = useAttempt();
  const saveAsPhrase = useSaveAsPhrase();

  async function remove(entry: HistoryEntry) {
    const forget = { id: 'forget', label: t('history.deleteAndForget'), tone: 'danger' } as const;
    const taught = await history.hasTaught(entry).catch(() => entry.taught);
    const choice = await dialogs.ask({
      title: t('history.deleteQuestion'),
      body: taught ? t('history.stillSuggested') : undefined,
      choices: [{ id: 'delete', label: t('common.delete'), tone: 'danger' }, ...(taught ? [forget] : [])],
    });
    if (choice)
      await attempt(() => history.remove(entry, { forget: choice === 'forget' }).finally(onDeleted));
  }

  async function clearAll() {
    const choice = await dialogs.ask({
      title: t('history.clearQuestion'),
      body: t('history.stillSuggested'),
      choices: [
        { id: 'clear', label: t('history.clear'), tone: 'danger' },
        { id: 'forget', label: t('history.clearAndForget'), tone: 'danger' },
      ],
    });
    if (choice) await attempt(() => history.clear({ forget: choice === 'forget' }).finally(onDeleted));
  }

  return {
    clearAll,
    remove,
    save: ({ text, lang, stretches }: HistoryEntry) => saveAsPhrase(text, lang, stretches),
    insert(entry: HistoryEntry) {
      talk.insert(entry.text, entry);
      router.navigate('/');
    },
  };
}

export type HistoryActions = ReturnType<typeof useHistoryActions>;
