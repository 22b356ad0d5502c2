import { useTranslation } from 'react-i18next';

import { PassageText } from '@/components/shortcuts/PassageText';
import { ListRow, RowCard, Sheet, useFormat } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import type { HistoryEntry } from '@/types/history';

import type { HistoryActions } from './useHistoryActions';

interface Props {
  entry: HistoryEntry;
  actions: HistoryActions;
  onClose(): void;
}

/** One message in full, with what can be done with it. */
export function EntrySheet({ entry, actions, onClose }: Props) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { talk } = useRuntime();
  const synthetic = {
    icon: 'sample',
    title: t('keyboard.ownVoice.synthetic'),
    act: () => talk.say(entry, { tag: entry.id, synthetic: true }),
  } as const;
  const rows = [
    ...(talk.isRecorded(entry) ? [synthetic] : []),
    { icon: 'insert', title: t('history.insert'), act: actions.insert },
    { icon: 'savePhrase', title: t('history.saveAsPhrase'), act: actions.save },
    { icon: 'delete', title: t('common.delete'), act: actions.remove },
  ] as const;

  function choose(act: (entry: HistoryEntry) => unknown) {
    onClose();
    act(entry);
  }

  return (
    <Sheet title={dateTime(entry.spokenAt)} onClose={onClose}>
      <PassageText text={entry.text} lang={entry.lang} preset="input" />
      <RowCard>
        {rows.map(({ act, ...row }) => (
          <ListRow key={row.icon} {...row} trailing={null} onSelect={() => choose(act)} />
        ))}
      </RowCard>
    </Sheet>
  );
}
