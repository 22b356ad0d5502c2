import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PagedScroll } from '@/components/shortcuts/PagedScroll';
import { PassageText } from '@/components/shortcuts/PassageText';
import { ReadOutButton } from '@/components/shortcuts/ReadOutButton';
import { WithTools } from '@/components/shortcuts/WithTools';
import { Button, Card, flex, Row, Screen, Text, useFormat, useSpoken, useWindowShape } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { useTheme } from '@/theme';
import type { Note } from '@/types/records';

import { NoteDrawing } from './NoteDrawing';

interface Props {
  note: Note;
  back?: Href;
  onEdit(): void;
  remove(): void;
  removeDrawing(): void;
}

/** From this text size on, full-size buttons would leave a phone room for only a line of the note. */
const CROWDING_SCALE = 2;

/** A note to read, with all that can be done with it. */
export function NotePage({ note, back, onEdit, remove, removeDrawing }: Props) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { height, short, tablet } = useWindowShape();
  const shape = useTheme().fontScale < CROWDING_SCALE || tablet ? 'row' : 'stacked';
  const { dialogs, languages, media, notices, shortcuts, talk } = useRuntime();
  const lang = useStore(languages.store, ({ active }) => note.lang ?? active);
  const { id, drawingKey, stretches } = note;
  const text = note.text.trim();
  const written = text !== '';
  useSpoken(text, lang);

  async function shareDrawing(key: string) {
    const file = await media.read(key).catch(() => null);
    if (file) await shortcuts.sharePicture(async () => file.bytes);
    else notices.problem(t('shortcuts.notes.drawingMissing'));
  }

  async function share() {
    if (drawingKey === null) return shortcuts.shareText(text);
    if (!written) return shareDrawing(drawingKey);
    const part = await dialogs.ask({
      title: t('shortcuts.names.share'),
      choices: [
        { id: 'text', label: t('shortcuts.notes.text') },
        { id: 'drawing', label: t('shortcuts.draw.drawing') },
      ],
    });
    if (part) await (part === 'text' ? shortcuts.shareText(text) : shareDrawing(drawingKey));
  }

  function putInMessage() {
    talk.insert(text, { lang, stretches });
    router.dismissTo('/');
  }

  const tools = (
    <>
      <Row gap="xs">
        <Button shape="stacked" icon="edit" label={t('common.edit')} onSelect={onEdit} />
        <ReadOutButton shape="stacked" passage={{ text, lang, stretches }} disabled={!written} />
        <Button shape="stacked" icon="share" label={t('shortcuts.names.share')} onSelect={share} />
        {drawingKey === null ? (
          <Button
            shape="stacked"
            icon="draw"
            label={t('shortcuts.names.draw')}
            onSelect={() => router.navigate({ pathname: '/draw', params: { note: id } })}
          />
        ) : (
          <Button
            shape="stacked"
            icon="clear"
            label={t('shortcuts.notes.removeDrawing')}
            caption={t('shortcuts.draw.drawing')}
            onSelect={written ? removeDrawing : remove}
          />
        )}
      </Row>
      <Row wrap gap="xs" order={-1}>
        <Button
          shape={shape}
          tone="primary"
          icon="insert"
          label={t('history.insert')}
          disabled={!written}
          style={flex.grow}
          onSelect={putInMessage}
        />
        <Button
          shape={shape}
          icon="present"
          label={t('present.title')}
          disabled={!written}
          style={flex.grow}
          onSelect={() => router.navigate({ pathname: '/present', params: { note: id } })}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t('shortcuts.notes.note')}
      back={back}
      scroll={false}
      wide={short}
      actions={
        <Button shape="icon" tone="danger" icon="delete" label={t('common.delete')} onSelect={remove} />
      }
    >
      <WithTools tools={tools}>
        <PagedScroll>
          <Card taped style={flex.grow}>
            <Text preset="caption" tone="softInk">
              {dateTime(note.updatedAt)}
            </Text>
            {written && <PassageText text={text} lang={lang} preset="tile" face="regular" />}
            {drawingKey !== null && <NoteDrawing drawingKey={drawingKey} minHeight={height / 3} />}
          </Card>
        </PagedScroll>
      </WithTools>
    </Screen>
  );
}
