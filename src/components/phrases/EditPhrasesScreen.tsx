import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';

import { EditFrame } from './EditFrame';
import { GapTile, PhraseTile } from './tiles/RecordTiles';
import { TileGrid } from './tiles/TileGrid';
import { useArranging } from './useArranging';
import { lookOf, useBoard } from './useBoard';

/** Edit mode of one category, opened on the page of the tile `from`. */
export function EditPhrasesScreen({ categoryId, from }: { categoryId: string; from?: string }) {
  const { t } = useTranslation();
  const section = useBoard().find(({ id }) => id === categoryId) ?? null;
  const { category = null, phrases = [] } = section ?? {};
  const arranging = useArranging(phrases, section);
  const add = `/edit/phrase?category=${categoryId}` as const;

  return (
    <EditFrame
      title={lookOf(category, t).name}
      parent={`/phrases/${categoryId}`}
      add={add}
      print={`/edit/print?category=${categoryId}`}
      empty={phrases.length === 0}
      arranging={arranging.on}
      onArranging={arranging.turn}
      arrangeTools={arranging.tools}
      moreTools={
        category && (
          <Button
            shape="stacked"
            firm
            icon="category"
            label={t('phrases.category.edit')}
            caption={t('phrases.editor.category')}
            onSelect={() => router.push(`/edit/category?id=${categoryId}`)}
          />
        )
      }
    >
      {phrases.length === 0 ? (
        <EmptyState icon="thought" title={t('phrases.empty.category')} />
      ) : (
        <TileGrid
          grows
          {...arranging.grid}
          start={arranging.grid.items.findIndex(({ id }) => id === from)}
          renderTile={(item, box) =>
            item.kind === 'gap' ? (
              <GapTile
                key={item.id}
                box={box}
                {...arranging.gap(item, () => router.push(`${add}&cell=${item.cell}`))}
              />
            ) : (
              <PhraseTile
                key={item.id}
                phrase={item}
                box={box}
                {...(arranging.tick(item) ?? {
                  mark: 'editMark',
                  onSelect: () => router.push(`/edit/phrase?id=${item.id}`),
                })}
              />
            )
          }
        />
      )}
    </EditFrame>
  );
}
