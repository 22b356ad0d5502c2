import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Row } from '@/components/ui';
import { categoriesOf, type Section } from '@/services/phrases';

import { ArrangeButtons } from './ArrangeButtons';
import { EditFrame } from './EditFrame';
import { CategoryTile } from './tiles/RecordTiles';
import { TileGrid } from './tiles/TileGrid';
import { useBoard } from './useBoard';
import { useBoardEdits } from './useBoardEdits';

/** Unsorted has no record to edit, only phrases. */
const editorOf = ({ id, category }: Section): Href =>
  category ? `/edit/category?id=${id}` : `/edit/board?category=${id}`;

/** Edit mode of the Phrase Board. */
export function EditCategoriesScreen() {
  const { t } = useTranslation();
  const board = useBoard();
  const edits = useBoardEdits();
  const [arranging, setArranging] = useState(false);
  const [chosen, setChosen] = useState<string>();
  const index = arranging ? board.findIndex(({ id }) => id === chosen) : -1;

  return (
    <EditFrame
      title={t('phrases.arrange.categories')}
      parent="/phrases"
      add="/edit/category"
      print="/edit/print"
      empty={board.length === 0}
      arranging={arranging}
      onArranging={setArranging}
      arrangeTools={
        <Row>
          <ArrangeButtons
            index={index}
            count={categoriesOf(board).length}
            onMove={(move) => edits.placeCategory(board[index].id, move)}
          />
        </Row>
      }
      moreTools={
        <Button
          shape="stacked"
          firm
          icon="thought"
          label={t('phrases.starters')}
          style={styles.longLabel}
          onSelect={() => router.push('/edit/starters')}
        />
      }
    >
      {board.length === 0 ? (
        <EmptyState icon="thought" title={t('phrases.empty.board')} />
      ) : (
        <TileGrid
          grows
          items={board}
          follow={index}
          renderTile={(section, box) => (
            <CategoryTile
              key={section.id}
              {...{ section, box }}
              {...(arranging
                ? {
                    role: 'radio',
                    disabled: !section.category,
                    checked: section.id === chosen,
                    onSelect: () => setChosen(section.id),
                  }
                : { mark: 'editMark', onSelect: () => router.push(editorOf(section)) })}
            />
          )}
        />
      )}
    </EditFrame>
  );
}

const styles = StyleSheet.create({ longLabel: { flexGrow: 1.2 } });
