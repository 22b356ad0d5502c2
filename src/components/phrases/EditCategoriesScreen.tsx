import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Row } from '@/components/ui';
import { categoriesOf } from '@/services/phrases';

import { ArrangeButtons } from './ArrangeButtons';
import { EditFrame } from './EditFrame';
import { CategoryTile } from './tiles/RecordTiles';
import { TileGrid } from './tiles/TileGrid';
import { useBoard } from './useBoard';

/** Edit mode of the Phrase Board. */
export function EditCategoriesScreen() {
  const { t } = useTranslation();
  const board = useBoard().filter(({ category }) => category);
  const [arranging, setArranging] = useState(false);
  const [chosen, setChosen] = useState<string>();
  const index = arranging ? board.findIndex(({ id }) => id === chosen) : -1;

  return (
    <EditFrame
      title={t('phrases.arrange.categories')}
      parent="/phrases"
      add="/edit/category"
      empty={board.length === 0}
      arranging={arranging}
      onArranging={setArranging}
      arrangeTools={
        <Row>
          <ArrangeButtons siblings={categoriesOf(board)} index={index} />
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
          items={board}
          follow={index}
          renderTile={(section, box) => (
            <CategoryTile
              key={section.id}
              {...{ section, box }}
              {...(arranging
                ? { role: 'radio', checked: section.id === chosen, onSelect: () => setChosen(section.id) }
                : { mark: 'editMark', onSelect: () => router.push(`/edit/category?id=${section.id}`) })}
            />
          )}
        />
      )}
    </EditFrame>
  );
}

const styles = StyleSheet.create({ longLabel: { flexGrow: 1.2 } });
