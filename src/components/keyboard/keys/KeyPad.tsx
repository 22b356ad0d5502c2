import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Directional, flex, ScanGroup, Selectable, type Box } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import type { Writer } from '@/services/talk';
import type { Layout } from '@/services/typing';
import { corner } from '@/theme';

import { useDeferredWriter } from '../useDeferredWriter';
import { cursorCaps, layerCaps, startsAtRight, type Cap } from './caps';
import { KeyFace, type KeyRoom } from './KeyFace';
import { useKeyRoom } from './useKeyRoom';

const KeyCap = memo(function KeyCap(props: Cap & KeyRoom & { writer: Writer }) {
  const { id, label, cue, cueLang, share, stays, does, writer, ...look } = props;
  return (
    <Selectable
      bare
      label={label}
      cue={cue}
      cueLang={cueLang}
      stays={stays}
      repeats
      selected={look.on}
      // A key is the same key to the repeat guard after a visit to another layer.
      guardKey={`key ${id}`}
      locates
      onSelect={(at) => (typeof does === 'function' ? does(writer) : writer.press(does, at))}
      style={[styles.cell, { flex: share }]}
    >
      {({ lit }) => <KeyFace {...look} lit={lit} />}
    </Selectable>
  );
});

const isCapital = ({ capital }: { capital: boolean }) => capital;

/** The keys. Typing redraws them only when their case or their layer changes. */
export const KeyPad = memo(function KeyPad({
  writer,
  layout,
  ...box
}: Box & { writer: Writer; layout: Layout }) {
  const { t } = useTranslation();
  const shown = useStore(
    writer.store,
    useShallow(({ lang, cursorKeys, keys: { layer, shift } }) => ({ lang, cursorKeys, layer, shift })),
  );
  const capital = useDeferredWriter(writer, isCapital);
  const state = useMemo(() => ({ ...shown, capital }), [shown, capital]);
  const rows = useMemo(
    () => (state.cursorKeys ? cursorCaps(t) : layerCaps(layout, state, t)),
    [layout, state, t],
  );
  const reversed = !state.cursorKeys && startsAtRight(state);
  const roomOf = useKeyRoom(rows, box);

  return (
    // Letters stand where their writers know them, whichever way they are read.
    <Directional
      role="group"
      aria-label={t('common.tabs.keyboard')}
      direction={state.cursorKeys ? LANGUAGES[state.lang].direction : 'ltr'}
      style={flex.fill}
    >
      {rows.map((row, index) => (
        <ScanGroup key={index} style={[styles.row, reversed && styles.reversed]}>
          {row.map((cap, column) => (
            // Known by their place, the same views serve every layer and both languages.
            <KeyCap key={column} writer={writer} {...cap} {...roomOf(cap, row)} />
          ))}
        </ScanGroup>
      ))}
    </Directional>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', borderRadius: corner.control },
  reversed: { flexDirection: 'row-reverse' },
  cell: { borderRadius: corner.key },
});
