import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, type ButtonProps } from '@/components/ui';
import { cellsOf, positionAt, type Gap, type Move, type Section } from '@/services/phrases';
import type { Phrase, Position } from '@/types/records';

import { ArrangeButtons } from './ArrangeButtons';
import { CategorySheet } from './editor/CategoryPicker';
import { useBoardEdits } from './useBoardEdits';

/**
 * Ticking phrases to reorder, move or delete them. `section` is null for the results of a search,
 * which have no order of their own.
 */
export function useArranging(phrases: readonly Phrase[], section: Section | null) {
  const { t } = useTranslation();
  const edits = useBoardEdits();
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);
  const on = ticked !== null && phrases.length > 0;
  const [moving, setMoving] = useState(false);
  const ids = phrases.map(({ id }) => id);
  // Phrases that have been moved or deleted, here or elsewhere, drop out of the choice.
  const chosen = ids.filter((id) => ticked?.has(id));
  const columns = section?.category?.columns;
  // The spare row is where fixed columns grow.
  const cells = useMemo(() => (section ? cellsOf(section, 1) : phrases), [phrases, section]);
  const index = chosen.length === 1 && section ? cells.findIndex(({ id }) => id === chosen[0]) : -1;
  const place = (move: Move) => section && edits.placePhrase(section.id, chosen[0], move);
  const all = chosen.length === ids.length;
  const toggle = (id: string) =>
    setTicked(new Set(ticked?.has(id) ? chosen.filter((other) => other !== id) : [...chosen, id]));
  const bulk = { shape: 'stacked', firm: true, disabled: chosen.length === 0 } as const;
  const selectAll: ButtonProps = {
    icon: 'chosen',
    label: t('phrases.arrange.all'),
    selected: all,
    onSelect: () => setTicked(new Set(all ? [] : ids)),
  };

  return {
    on,
    turn: (wanted: boolean) => setTicked(wanted ? new Set() : null),
    /** Props for the TileGrid. */
    grid: { items: cells, columns, follow: index, toggle: on ? selectAll : undefined },
    /** Props for a tile, or null when it does its usual thing. */
    tick: ({ id }: Phrase) =>
      on ? ({ role: 'checkbox', checked: ticked.has(id), onSelect: () => toggle(id) } as const) : null,
    /** Props for a gap, which takes the one ticked tile, or else a new phrase. */
    gap({ cell }: Gap, add: (position: Position) => void) {
      const position = positionAt(cell, columns ?? 1);
      return on
        ? ({ position, mark: 'swipes', disabled: index < 0, onSelect: () => place(() => cell) } as const)
        : { position, onSelect: () => add(position) };
    },
    tools: (
      <>
        <Row wrap gap="xs">
          <ArrangeButtons index={index} count={cells.length} columns={columns} onMove={place} />
          <Button {...bulk} icon="move" label={t('phrases.arrange.move')} onSelect={() => setMoving(true)} />
          <Button
            {...bulk}
            tone="danger"
            icon="delete"
            label={t('common.delete')}
            onSelect={() => edits.deletePhrases(chosen)}
          />
        </Row>
        {moving && (
          <CategorySheet
            title={t('phrases.arrange.moveTo')}
            value={section?.id ?? ''}
            onChange={(to) => to === section?.id || edits.movePhrases(chosen, to)}
            onClose={() => setMoving(false)}
          />
        )}
      </>
    ),
  };
}
