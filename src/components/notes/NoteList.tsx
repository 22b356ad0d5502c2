import { useIsFocused, type Href } from 'expo-router';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile, type TileControl } from '@/components/phrases/tiles/Tile';
import { TileGrid } from '@/components/phrases/tiles/TileGrid';
import { Button, Callout, EmptyState, Screen, TextField, TitleButton, useFormat } from '@/components/ui';
import { useRecords, useShell } from '@/runtime/context';
import { colorAt } from '@/services/phrases';
import { findNotes, excerptOf } from '@/services/notes';
import { DRAWING_PAPER } from '@/theme/palettes';
import type { Note } from '@/types/records';

/** So few are quicker to look through than to search. */
const FEW_NOTES = 4;

function NoteTile({ note, ...control }: TileControl & { note: Note }) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const drawn = note.drawingKey !== null;
  return (
    <Tile
      {...control}
      label={excerptOf(note.text) || t('shortcuts.draw.drawing')}
      lang={note.lang}
      detail={dateTime(note.updatedAt)}
      // The colour comes from the id, so a note can be known by it wherever it stands.
      color={drawn ? DRAWING_PAPER : colorAt(parseInt(note.id.slice(0, 4), 16))}
      symbol={null}
      imageKey={note.drawingKey}
      framed={drawn}
    />
  );
}

interface Props {
  back?: Href;
  /** The note that is open beside the list. */
  openId?: string;
  /** A new note has an id that no record has yet. */
  onOpen(id: string): void;
}

const Pinboard = memo(function Pinboard({ notes, back, openId, onOpen }: Props & { notes: readonly Note[] }) {
  const { t } = useTranslation();
  const { device } = useShell();
  const [query, setQuery] = useState('');
  const found = useMemo(() => findNotes(notes, query), [notes, query]);
  const frame = { title: t('shortcuts.names.notes'), back, wide: true };

  function startNote() {
    setQuery('');
    onOpen(device.crypto.uuid());
  }
  const add = { icon: 'add', label: t('shortcuts.notes.new'), tone: 'primary', onSelect: startNote } as const;

  if (notes.length === 0) {
    return (
      <Screen {...frame}>
        <EmptyState icon="notes" title={t('shortcuts.notes.empty')} body={t('shortcuts.notes.emptyAdvice')}>
          <Button {...add} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen {...frame} scroll={false} actions={<TitleButton {...add} />}>
      {(notes.length > FEW_NOTES || query !== '') && (
        <TextField kind="search" label={t('shortcuts.notes.search')} value={query} onChange={setQuery} />
      )}
      {found.length === 0 ? (
        <Callout icon="search" text={t('common.nothingFound')} />
      ) : (
        <TileGrid
          listKey={query}
          items={found}
          renderTile={(note, box) => (
            <NoteTile
              key={note.id}
              note={note}
              box={box}
              selected={openId === undefined ? undefined : note.id === openId}
              onSelect={() => onOpen(note.id)}
            />
          )}
        />
      )}
    </Screen>
  );
});

/** The screen of all notes. It needs only a workspace, and a parent that gives it a height. */
export function NoteList(props: Props) {
  const latest = useRecords('note');
  const [notes, setNotes] = useState(latest);
  // Under an open note the list stands still, or every key would draw it again.
  if (useIsFocused() && notes !== latest) setNotes(latest);
  return <Pinboard {...props} notes={notes} />;
}
