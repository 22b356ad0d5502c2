import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategorySheet } from '@/components/phrases/editor/CategoryPicker';
import { useBoardEdits } from '@/components/phrases/useBoardEdits';
import { Button, flex, Row, Sheet, Swatches, Text } from '@/components/ui';
import { size, space, TILE_COLORS } from '@/theme';
import type { Phrase } from '@/types/records';
import { useTileColor } from '@/components/phrases/tiles/RecordTiles';

import { Checkbox, columnStyles, type ColumnName } from './cells';

const HEADINGS = {
  picture: 'phrases.editor.picture',
  text: 'phrases.editor.text',
  label: 'webPlatform.table.label',
  language: 'phrases.editor.language',
  recording: 'phrases.recording',
} as const;

interface Props {
  columns: readonly ColumnName[];
  chosen: readonly Phrase[];
  allChosen: boolean;
  onChooseAll(): void;
  onLanguage(): void;
  /** Saves what is being typed. Resolves to false if the supporter would rather go on with it. */
  settle(): Promise<boolean>;
}

/** The value that all the phrases have, if they agree. */
export function sharedBy<Field extends keyof Phrase>([first, ...rest]: readonly Phrase[], field: Field) {
  return rest.every((phrase) => phrase[field] === first[field]) ? first[field] : undefined;
}

function BulkChanges({ columns, chosen, onLanguage, settle }: Props) {
  const { t } = useTranslation();
  const edits = useBoardEdits();
  const [asking, setAsking] = useState<'category' | 'color' | null>(null);
  const categoryColor = useTileColor({ categoryId: chosen[0].categoryId, color: null });
  const categoryId = sharedBy(chosen, 'categoryId');
  const idsOf = (phrases: readonly Phrase[]) => phrases.map(({ id }) => id);
  const action = { shape: columns.includes('label') ? 'row' : 'icon', preset: 'label' } as const;
  const close = () => setAsking(null);
  const settled = (act: () => unknown) => async () => (await settle()) && act();

  function paint(color: string | null) {
    close();
    void edits.changePhrases(idsOf(chosen), { color });
  }

  return (
    <Row role="columnheader" wrap gap="xs" style={styles.changes}>
      <Text preset="label" aria-live="polite" style={flex.grow}>
        {t('webPlatform.table.selected', { number: chosen.length })}
      </Text>
      <Row wrap gap="xs" style={flex.shrink}>
        <Button
          {...action}
          icon="languages"
          label={t('phrases.editor.language')}
          onSelect={settled(onLanguage)}
        />
        <Button
          {...action}
          icon="appearance"
          label={t('phrases.editor.color')}
          onSelect={settled(() => setAsking('color'))}
        />
        <Button
          {...action}
          icon="move"
          label={t('phrases.arrange.move')}
          onSelect={settled(() => setAsking('category'))}
        />
        <Button
          {...action}
          tone="danger"
          icon="delete"
          label={t('common.delete')}
          onSelect={settled(() => edits.deletePhrases(idsOf(chosen)))}
        />
      </Row>
      {asking === 'category' && (
        <CategorySheet
          title={t('phrases.arrange.moveTo')}
          value={categoryId ?? ''}
          onChange={(to) => edits.movePhrases(idsOf(chosen.filter((phrase) => phrase.categoryId !== to)), to)}
          onClose={close}
        />
      )}
      {asking === 'color' && (
        <Sheet title={t('phrases.count', { count: chosen.length })} onClose={close}>
          <Swatches
            label={t('phrases.editor.color')}
            colors={TILE_COLORS}
            value={chosen.every(({ color }) => color === null) ? null : (sharedBy(chosen, 'color') ?? '')}
            automatic={{
              color: categoryColor,
              label: t('phrases.editor.categoryColor'),
              onSelect: () => paint(null),
            }}
            onChange={paint}
          />
        </Sheet>
      )}
    </Row>
  );
}

/** The names of the columns or, once phrases are ticked, what can be done to them all. */
export function TableHead(props: Props) {
  const { t } = useTranslation();
  const { columns, chosen, allChosen, onChooseAll } = props;
  return (
    <View role="row" style={[columnStyles.row, styles.head]}>
      <View role="columnheader">
        <Checkbox label={t('phrases.arrange.all')} checked={allChosen} onSelect={onChooseAll} />
      </View>
      {chosen.length > 0 ? (
        <BulkChanges {...props} />
      ) : (
        <>
          {columns.map((column) => (
            <View key={column} role="columnheader" style={columnStyles[column]}>
              <Text
                preset="label"
                tone="softInk"
                style={[styles.heading, column !== 'picture' && styles.inset]}
              >
                {t(HEADINGS[column])}
              </Text>
            </View>
          ))}
          <View role="cell" style={styles.last} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingVertical: space.xs },
  changes: { flex: 1, alignItems: 'center' },
  heading: { maxWidth: '100%' },
  inset: { paddingStart: space.sm },
  last: { width: size.target },
});
