import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { useStore } from 'zustand';

import { Text, useTextStyle } from '@/components/ui';
import { cellKey, type CellAddress, type CellEdit, type CellEdits } from '@/services/webPlatform/cellEdits';
import { corner, space, useTheme } from '@/theme';

import { useErrorOf } from './useCellEdits';

interface Props {
  cell: CellAddress;
  label: string;
  edits: CellEdits;
  readOnly: boolean;
  ref: Ref<TextInput>;
  onEnter(): void;
}

function CellError({ edit }: { edit: CellEdit }) {
  const errorOf = useErrorOf();
  return (
    <Text role="alert" preset="caption" tone="accent" style={styles.error}>
      {errorOf(edit)}
    </Text>
  );
}

/** Words that are edited where they stand. Enter or leaving saves them, and Escape takes them back. */
export function TextCell({ cell, label, edits, readOnly, ref, onEnter }: Props) {
  const { colors, outlineWidth } = useTheme();
  const [focused, setFocused] = useState(false);
  const [hovered, setHovered] = useState(false);
  const edit = useStore(edits.store, (all) => all.get(cellKey(cell)));
  const value = edit?.typed ?? cell.phrase[cell.field] ?? '';
  const failed = Boolean(edit?.problem ?? edit?.failure);
  const look = { preset: cell.field === 'text' ? 'strong' : 'body', lang: cell.phrase.lang } as const;
  const ring = (color: string, width: number) => ({ boxShadow: `inset 0 0 0 ${width}px ${color}` });

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, isComposing } = event.nativeEvent as KeyboardEvent;
    if (isComposing) return;
    if (key === 'Escape') edits.discard(cell);
    if (key !== 'Enter') return;
    event.preventDefault();
    void edits.save(cell, { again: true });
    onEnter();
  }

  function onBlur() {
    setFocused(false);
    void edits.save(cell);
  }

  return (
    <>
      <View onPointerEnter={() => setHovered(true)} onPointerLeave={() => setHovered(false)}>
        {/* An unseen copy makes the field as tall as its lines. */}
        <Text {...look} aria-hidden style={[styles.words, styles.unseen]}>
          {`${value}\u200b`}
        </Text>
        <TextInput
          ref={ref}
          multiline
          readOnly={readOnly}
          aria-label={label}
          {...{ lang: look.lang, 'aria-invalid': failed }}
          value={value}
          onChangeText={(typed) => edits.type(cell, typed)}
          onKeyPress={onKeyPress}
          onFocus={() => setFocused(true)}
          onBlur={onBlur}
          style={[
            useTextStyle(look),
            styles.words,
            styles.field,
            hovered && !readOnly && ring(colors.outline, outlineWidth),
            (focused || failed) && ring(colors.accent, outlineWidth * 2),
          ]}
        />
      </View>
      {edit && failed && <CellError edit={edit} />}
    </>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.sm, paddingVertical: space.md },
  unseen: { opacity: 0 },
  field: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    borderRadius: corner.key,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  error: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
