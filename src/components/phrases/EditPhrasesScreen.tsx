import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Row } from '@/components/ui';

import { ArrangeButtons } from './ArrangeButtons';
import { EditFrame } from './EditFrame';
import { CategorySheet } from './editor/CategoryPicker';
import { PhraseTile } from './tiles/RecordTiles';
import { TileGrid } from './tiles/TileGrid';
import { lookOf, useBoard } from './useBoard';
import { useBoardEdits } from './useBoardEdits';

/** Edit mode of one category, opened on the page of the phrase `from`. */
export function EditPhrasesScreen({ categoryId, from }: { categoryId: string; from?: string }) {
  const { t } = useTranslation();
  const edits = useBoardEdits();
  const { category = null, phrases = [] } = useBoard().find(({ id }) => id === categoryId) ?? {};
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);
  const arranging = ticked !== null && phrases.length > 0;
  const [moving, setMoving] = useState(false);
  const ids = phrases.map(({ id }) => id);
  // Phrases that have been moved or deleted, here or elsewhere, drop out of the choice.
  const chosen = ids.filter((id) => ticked?.has(id));
  const index = chosen.length === 1 ? ids.indexOf(chosen[0]) : -1;
  const all = chosen.length === ids.length;
  const toggle = (id: string) =>
    setTicked(new Set(ticked?.has(id) ? chosen.filter((other) => other !== id) : [...chosen, id]));
  const bulk = { shape: 'stacked', disabled: chosen.length === 0 } as const;

  return (
    <EditFrame
      title={lookOf(category, t).name}
      parent={`/phrases/${categoryId}`}
      add={`/edit/phrase?category=${categoryId}`}
      empty={phrases.length === 0}
      arranging={arranging}
      onArranging={(on) => setTicked(on ? new Set() : null)}
      arrangeTools={
        <Row gap="xs">
          <ArrangeButtons siblings={phrases} index={index} />
          <Button {...bulk} icon="move" label={t('phrases.arrange.move')} onSelect={() => setMoving(true)} />
          <Button
            {...bulk}
            tone="danger"
            icon="delete"
            label={t('common.delete')}
            onSelect={() => edits.deletePhrases(chosen)}
          />
        </Row>
      }
    >
      {phrases.length === 0 ? (
        <EmptyState icon="thought" title={t('phrases.empty.category')} />
      ) : (
        <TileGrid
          items={phrases}
          start={ids.indexOf(from ?? '')}
          follow={index}
          renderTile={(phrase, box) => (
            <PhraseTile
              key={phrase.id}
              {...{ phrase, box }}
              {...(arranging
                ? { role: 'checkbox', checked: ticked.has(phrase.id), onSelect: () => toggle(phrase.id) }
                : { mark: 'editMark', onSelect: () => router.push(`/edit/phrase?id=${phrase.id}`) })}
            />
          )}
          toggle={
            arranging
              ? {
                  icon: 'chosen',
                  label: t('phrases.arrange.all'),
                  selected: all,
                  onSelect: () => setTicked(new Set(all ? [] : ids)),
                }
              : undefined
          }
        />
      )}
      {moving && (
        <CategorySheet
          title={t('phrases.arrange.moveTo')}
          value={categoryId}
          onChange={(to) => to === categoryId || edits.movePhrases(chosen, to)}
          onClose={() => setMoving(false)}
        />
      )}
    </EditFrame>
  );
}
