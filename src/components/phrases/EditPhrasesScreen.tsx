import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { EditFrame } from './EditFrame';
import { PhraseTile } from './tiles/RecordTiles';
import { TileGrid } from './tiles/TileGrid';
import { useArranging } from './useArranging';
import { lookOf, useBoard } from './useBoard';

/** Edit mode of one category, opened on the page of the phrase `from`. */
export function EditPhrasesScreen({ categoryId, from }: { categoryId: string; from?: string }) {
  const { t } = useTranslation();
  const { category = null, phrases = [] } = useBoard().find(({ id }) => id === categoryId) ?? {};
  const arranging = useArranging(phrases, categoryId);

  return (
    <EditFrame
      title={lookOf(category, t).name}
      parent={`/phrases/${categoryId}`}
      add={`/edit/phrase?category=${categoryId}`}
      empty={phrases.length === 0}
      arranging={arranging.on}
      onArranging={arranging.turn}
      arrangeTools={arranging.tools}
    >
      {phrases.length === 0 ? (
        <EmptyState icon="thought" title={t('phrases.empty.category')} />
      ) : (
        <TileGrid
          items={phrases}
          start={phrases.findIndex(({ id }) => id === from)}
          {...arranging.grid}
          renderTile={(phrase, box) => (
            <PhraseTile
              key={phrase.id}
              {...{ phrase, box }}
              {...(arranging.tick(phrase) ?? {
                mark: 'editMark',
                onSelect: () => router.push(`/edit/phrase?id=${phrase.id}`),
              })}
            />
          )}
        />
      )}
    </EditFrame>
  );
}
