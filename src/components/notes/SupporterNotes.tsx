import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, flex, Row, Sheet, TextField, useWindowShape } from '@/components/ui';

import { NoteDrawing } from './NoteDrawing';
import { NoteList } from './NoteList';
import { useNote } from './useNote';
import { useNoteWriting } from './useNoteWriting';

/** Here every save is a request to the server. */
const PAUSE_MS = 1000;

function NoteSheet({ id, onClose }: { id: string; onClose(): void }) {
  const { t } = useTranslation();
  const { height } = useWindowShape();
  const { note, remove } = useNote(id);
  const { start, write, flush, problem, finish } = useNoteWriting(id, PAUSE_MS, onClose);
  const [text, setText] = useState(start.text);

  function change(next: string) {
    setText(next);
    write({ text: next });
  }

  async function removeAndClose() {
    await flush();
    if (await remove()) onClose();
  }

  return (
    <Sheet
      title={t('shortcuts.notes.note')}
      onClose={finish}
      footer={
        <Row wrap>
          <Button tone="danger" label={t('common.delete')} disabled={!note} onSelect={removeAndClose} />
          <Button tone="primary" label={t('common.done')} style={flex.grow} onSelect={finish} />
        </Row>
      }
    >
      <TextField
        multiline
        numberOfLines={note?.drawingKey ? 4 : 10}
        autoFocus
        label={t('shortcuts.notes.text')}
        lang={note?.lang}
        value={text}
        onChange={change}
        hint={t('shortcuts.notes.savedAsWritten')}
        error={problem}
      />
      {note?.drawingKey && <NoteDrawing drawingKey={note.drawingKey} minHeight={height / 3} />}
    </Sheet>
  );
}

/** Notes for a supporter: the list, and a plain editor over it. It needs only a workspace. */
export function SupporterNotes() {
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      <NoteList onOpen={setOpenId} />
      {openId !== null && <NoteSheet id={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}
