import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { WithTools } from '@/components/shortcuts/WithTools';
import { Button, Column, goBack, Row, Screen, Swatch, useAttempt, useSpoken } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { afterClear, afterUndo, withStroke, type Drawing } from '@/services/drawing';
import { saveDrawing } from '@/services/notes';
import { size } from '@/theme';
import { INKS } from '@/theme/palettes';

import { Canvas, type CanvasHandle } from './Canvas';

type Ink = keyof typeof INKS;

/** With `noteId`, Save attaches the drawing to that note. Otherwise it becomes a note of its own. */
export function DrawScreen({ noteId }: { noteId?: string }) {
  const { t } = useTranslation();
  const { device, drawing, library, media, notices, shortcuts } = useRuntime();
  const { attempt, busy } = useAttempt();
  const { sheet, cleared } = useStore(drawing);
  const [ink, setInk] = useState<Ink>('black');
  const canvas = useRef<CanvasHandle>(null);
  const blank = sheet === null;
  useSpoken(blank ? t('access.cues.empty') : t('shortcuts.draw.drawing'));

  const change = (edit: (drawing: Drawing) => Drawing) => void drawing.set(edit(drawing.getState()));
  const toPng = () => canvas.current!.toPng();

  async function save() {
    const id = await saveDrawing({ library, media, uuid: device.crypto.uuid }, await toPng(), noteId);
    notices.done(t('common.saved'));
    change(afterClear);
    const note = { pathname: '/notes/[id]', params: { id } } as const;
    if (id === noteId) goBack(note);
    else router.replace(note);
  }

  const tools = (
    <Column gap="sm" style={styles.tools}>
      <Row
        role="radiogroup"
        aria-label={t('shortcuts.draw.ink')}
        cue={t('shortcuts.draw.ink')}
        style={styles.inks}
      >
        {(Object.keys(INKS) as Ink[]).map((name) => (
          <Swatch
            key={name}
            label={name === 'red' ? t('shortcuts.draw.red') : t(`common.colors.${name}`)}
            color={INKS[name]}
            checked={name === ink}
            onSelect={() => setInk(name)}
          />
        ))}
      </Row>
      <Row gap="xs">
        <Button
          shape="stacked"
          icon="undo"
          label={t('common.undo')}
          stays
          repeats={false}
          disabled={blank && cleared.length === 0}
          onSelect={() => change(afterUndo)}
        />
        <Button
          shape="stacked"
          icon="clear"
          label={t('common.clear')}
          disabled={blank}
          onSelect={() => change(afterClear)}
        />
        <Button
          shape="stacked"
          icon="share"
          label={t('shortcuts.names.share')}
          disabled={blank}
          onSelect={() => shortcuts.sharePicture(toPng)}
        />
      </Row>
      <Button
        tone="primary"
        icon="notes"
        label={t('shortcuts.draw.save')}
        disabled={blank}
        busy={busy}
        onSelect={() => attempt(save)}
      />
    </Column>
  );

  return (
    <Screen wide title={t('shortcuts.names.draw')} back="/" scroll={false}>
      <WithTools tools={tools}>
        <Canvas
          ref={canvas}
          sheet={sheet}
          ink={INKS[ink]}
          onStroke={(on, stroke) => change((drawing) => withStroke(drawing, on, stroke))}
        />
      </WithTools>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
  inks: { justifyContent: 'space-between' },
});
