import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, PagedRows, useAttempt, useFormat } from '@/components/ui';
import type { Loss } from '@/db/repos/recentlyDeleted';
import { useShell } from '@/runtime/context';
import { excerptOf } from '@/services/notes';
import { captionOf, type DeletedEntry } from '@/services/phrases';
import type { Phrase } from '@/types/records';

import { Picture } from './tiles/pictures';

const ICONS = {
  phrase: 'thought',
  category: 'phrases',
  note: 'notes',
  substitution: 'words',
  recording: 'record',
  picture: 'picture',
  text: 'text',
  overruled: 'sync',
} as const;

const SETTINGS_SCREENS = {
  profile: 'languages',
  appearance: 'appearance',
  access: 'access',
  typing: 'keyboard',
  shortcut: 'shortcuts',
} as const;

function kindOf({ lost, record, fields: [field] }: Loss) {
  if (lost === 'overruled') return lost;
  if (lost === 'deleted') return record.kind as 'phrase' | 'category' | 'note' | 'substitution';
  if (field === 'audioKey') return 'recording';
  return field === 'imageKey' || field === 'drawingKey' ? 'picture' : 'text';
}

/** The words that were lost, or else those by which the record is known. */
export function lostWordsOf({ record, fields }: Pick<Loss, 'record' | 'fields'>, t: TFunction): string {
  switch (record.kind) {
    case 'category':
      return record.name;
    case 'note':
      return record.text || t('phrases.deleted.drawing');
    case 'substitution':
      return `${record.from}\n${record.to}`;
    case 'phrase': {
      const field = (['text', 'label', 'link'] as const).find((name) => fields.includes(name));
      const unnamed = record.audioKey ? t('phrases.recording') : t('phrases.editor.newPhrase');
      return (field && record[field]) || captionOf(record) || unnamed;
    }
    default:
      return t(`settings.titles.${SETTINGS_SCREENS[record.kind]}`);
  }
}

/** As many as could show in one title. */
const NAMED_IN_GROUP = 20;

interface Props {
  /** What each action lost. */
  groups: readonly DeletedEntry[][];
  /** Rows that go first. */
  leading?: readonly ReactElement[];
  onRestore(entries: readonly DeletedEntry[]): Promise<unknown>;
  onPlay?(phrase: Phrase): void;
}

/** The rows of Recently deleted. What one action lost comes back together, or can be chosen from. */
export function LossRows({ groups, leading = [], onRestore, onPlay }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dialogs, notices } = useShell();
  const { attempt } = useAttempt();
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());

  function describe(group: readonly DeletedEntry[]) {
    // A category stands for the phrases that went with it.
    const named = group.slice(0, NAMED_IN_GROUP).filter(({ record }) => record.kind === group[0].record.kind);
    const words = new Set(named.map((entry) => excerptOf(lostWordsOf(entry, t))));
    const when = t(`phrases.deleted.kinds.${kindOf(group[0])}`, {
      date: format.dateTime(group[0].removedAt),
    });
    const total = new Set(group.map(({ record }) => record.id)).size;
    return {
      title: excerptOf([...words].join('\n')).replace(/ ·…$/, '…'),
      detail: total > 1 ? `${when} · ${t('phrases.deleted.total', { total })}` : when,
    };
  }

  async function offer(group: readonly DeletedEntry[]): Promise<void> {
    const [{ lost, record }] = group;
    const several = group.length > 1;
    const recorded = !several && onPlay && record.kind === 'phrase' && record.audioKey !== null && record;
    const { title, detail } = describe(group);
    const swaps = lost !== 'deleted' && record.kind === 'phrase';
    const choice = await dialogs.ask({
      title,
      body: swaps ? `${detail}\n${t('phrases.deleted.displaces')}` : detail,
      choices: [
        ...(recorded ? [{ id: 'play', label: t('phrases.recorder.play') }] : []),
        ...(several ? [{ id: 'unfold', label: t('phrases.deleted.showEach') }] : []),
        {
          id: 'restore',
          label: several ? t('phrases.deleted.restoreAll') : t('phrases.deleted.restore'),
          tone: 'primary',
        },
      ],
    });
    if (choice === 'unfold') setUnfolded(new Set(group.map(({ id }) => id)));
    if (choice === 'restore' && (await attempt(() => onRestore(group))))
      notices.done(t('phrases.deleted.restored'));
    if (choice !== 'play' || !recorded) return;
    onPlay(recorded);
    return offer(group);
  }

  function rowOf(group: readonly DeletedEntry[]) {
    const [entry] = group;
    const { record } = entry;
    const pictureKey = kindOf(entry) === 'picture' ? (record[entry.fields[0]] as string) : null;
    return (
      <ListRow
        key={entry.id}
        {...describe(group)}
        {...(pictureKey
          ? { leading: <Picture symbol={null} imageKey={pictureKey} /> }
          : { icon: ICONS[kindOf(entry)] })}
        lang={record.kind === 'phrase' ? record.lang : undefined}
        trailing="restore"
        onSelect={() => offer(group)}
      />
    );
  }

  const rows = groups.flatMap((group) =>
    unfolded.has(group[0].id) ? group.map((entry) => [entry]) : [group],
  );
  return (
    <PagedRows items={[...leading, ...rows]} renderItem={(row) => (Array.isArray(row) ? rowOf(row) : row)} />
  );
}
