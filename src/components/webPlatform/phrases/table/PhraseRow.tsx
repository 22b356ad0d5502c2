import { memo, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Picture } from '@/components/phrases/tiles/pictures';
import { Button, Selectable, Text } from '@/components/ui';
import { reveal } from '@/components/ui/select/reveal';
import { captionOf } from '@/services/phrases';
import { cellKey, type CellAddress, type CellEdits } from '@/services/webPlatform/cellEdits';
import { corner, size, space, useTheme } from '@/theme';
import type { Phrase } from '@/types/records';

import { cellStyles, Checkbox, columnStyles, PlayButton, type ColumnName } from './cells';
import { TextCell } from './TextCell';

export type RowActions = Record<'tick' | 'open' | 'askLanguage' | 'play', (phrase: Phrase) => unknown>;

interface Props {
  phrase: Phrase;
  /** Where Enter leads. */
  next?: Phrase;
  languageName: string;
  columns: readonly ColumnName[];
  edits: CellEdits;
  /** The table's fields by `cellKey`, to which the row adds its own. */
  fields: Map<string, TextInput | null>;
  ticked: boolean;
  /** Its editor is open, and is the one place to change it meanwhile. */
  open: boolean;
  justAdded: boolean;
  /** In a ref, so that a change to one row draws no other. */
  actions: RefObject<RowActions | null>;
}

export const PhraseRow = memo(function PhraseRow(props: Props) {
  const { phrase, next, languageName, columns, edits, fields, ticked, open, justAdded, actions } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const row = useRef<View>(null);
  const name = phrase.text || captionOf(phrase) || t('phrases.recording');
  useEffect(() => {
    if (justAdded && row.current) reveal(row.current);
  }, [justAdded]);

  const words = (field: CellAddress['field'], label: string) => (
    <TextCell
      ref={(input) => void fields.set(cellKey({ phrase, field }), input)}
      cell={{ phrase, field }}
      label={label}
      edits={edits}
      readOnly={open}
      onEnter={() => next && fields.get(cellKey({ phrase: next, field }))?.focus()}
    />
  );
  const cells: Record<ColumnName, ReactNode> = {
    picture: (
      <Picture
        symbol={phrase.symbol}
        imageKey={phrase.imageKey}
        color={phrase.color ?? 'transparent'}
        style={styles.picture}
      />
    ),
    text: words('text', t('phrases.editor.text')),
    label: words('label', t('webPlatform.table.label')),
    language: (
      <Selectable
        label={`${t('phrases.editor.language')}: ${languageName}`}
        disabled={open}
        style={cellStyles.button}
        onSelect={() => actions.current?.askLanguage(phrase)}
      >
        <Text style={styles.language}>{languageName}</Text>
      </Selectable>
    ),
    recording: phrase.audioKey && (
      <PlayButton phrase={phrase} onSelect={() => actions.current?.play(phrase)} />
    ),
  };

  return (
    <View
      ref={row}
      role="row"
      aria-label={name}
      style={[
        columnStyles.row,
        styles.row,
        ticked && { backgroundColor: colors.paper },
        open && { backgroundColor: colors.accentWash },
      ]}
    >
      <View role="cell">
        <Checkbox
          label={t('webPlatform.table.select', { phrase: name })}
          checked={ticked}
          onSelect={() => actions.current?.tick(phrase)}
        />
      </View>
      {columns.map((column) => (
        <View key={column} role="cell" style={columnStyles[column]}>
          {cells[column]}
        </View>
      ))}
      <View role="cell">
        <Button
          shape="icon"
          tone="quiet"
          icon="editMark"
          label={t('webPlatform.table.edit', { phrase: name })}
          onSelect={() => open || actions.current?.open(phrase)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderRadius: corner.key },
  picture: { width: size.target - space.xs, height: size.target - space.xs },
  language: { flex: 1, minWidth: 0 },
});
