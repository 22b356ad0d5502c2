import { useTranslation } from 'react-i18next';

import { PassageText } from '@/components/shortcuts/PassageText';
import { Card, ListRow, RowCard, ScanGroup, Sheet, Text, useFormat } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { space } from '@/theme';
import type { HistoryEntry } from '@/types/history';

import type { HistoryActions } from './useHistoryActions';

interface Props {
  entry: HistoryEntry;
  actions: HistoryActions;
  onClose(): void;
}

function EntryActions({ entry, actions, onClose }: Props) {
  const { t } = useTranslation();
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
    <RowCard>
      {rows.map(({ act, ...row }) => (
        <ListRow key={row.icon} {...row} trailing={null} onSelect={() => choose(act)} />
      ))}
    </RowCard>
  );
}

/** One message in full, with what can be done with it. */
export function EntrySheet(props: Props) {
  const { text, lang, spokenAt } = props.entry;
  return (
    <Sheet title={useFormat().dateTime(spokenAt)} onClose={props.onClose}>
      <PassageText text={text} lang={lang} preset="input" />
      <EntryActions {...props} />
    </Sheet>
  );
}

/** The same beside the list. The scan comes to it first once the user has `asked` for it. */
export function EntryPane({ asked, ...props }: Props & { asked: boolean }) {
  const { t } = useTranslation();
  const { text, lang, spokenAt } = props.entry;
  return (
    <ScanGroup cue={t('common.moreOptions')} order={asked ? -1 : 0} style={{ gap: space.md }}>
      <Card taped>
        <Text preset="caption" tone="softInk">
          {useFormat().dateTime(spokenAt)}
        </Text>
        <PassageText text={text} lang={lang} preset="message" />
      </Card>
      <EntryActions {...props} />
    </ScanGroup>
  );
}
