import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { flex, Screen, TextField, useWindowShape } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { findCategories, type Section } from '@/services/phrases';
import { size } from '@/theme';
import type { Phrase } from '@/types/records';

import { BoardActions, useEditLink } from './BoardActions';
import { NoCategories, NothingFound } from './emptyStates';
import { CategoryTile } from './tiles/RecordTiles';
import { TileGrid } from './tiles/TileGrid';
import { useBoard } from './useBoard';
import { useSpeakingTiles } from './useSpeakingTiles';

const SETTLED_MS = 400;

const isPhrase = (item: Section | Phrase): item is Phrase => 'kind' in item;

export function BoardScreen() {
  const { t } = useTranslation();
  const { clock, phrases } = useRuntime();
  const { search, trail } = phrases;
  useEffect(() => trail.showing(null), [trail]);
  const speaking = useSpeakingTiles();
  const board = useBoard();
  const [query, setQuery] = useState('');
  const found = useMemo(
    () =>
      query.trim() ? [...findCategories(board, query, t('phrases.unsorted')), ...search(board, query)] : null,
    [board, query, search, t],
  );
  // An empty search folds every phrase, so that the first letter typed does not have to.
  useEffect(() => clock.after(SETTLED_MS, () => search(board, '')), [board, clock, search]);
  const roomy = useWindowShape().width >= size.readable;
  const title = t('common.tabs.phrases');
  const { onFirstShown, toPhrasesShown } = useEditLink(board);
  const actions = <BoardActions edit={found?.length ? toPhrasesShown : () => '/edit/board'} />;

  if (board.length === 0) {
    return (
      <Screen wide title={title} actions={actions}>
        <NoCategories />
      </Screen>
    );
  }

  const field = (
    <TextField
      kind="search"
      label={t('phrases.search')}
      value={query}
      onChange={setQuery}
      style={roomy && flex.fill}
    />
  );
  return (
    <Screen
      wide
      scroll={false}
      title={title}
      actions={
        <>
          {roomy && field}
          {actions}
        </>
      }
    >
      {!roomy && field}
      {found?.length === 0 ? (
        <NothingFound />
      ) : (
        // One grid shows both, since laying out a new one would cost more than the search itself.
        <TileGrid<Section | Phrase>
          items={found ?? board}
          grows={!found}
          listKey={query}
          onFirstShown={onFirstShown}
          toggle={found ? speaking.toggle : undefined}
          renderTile={(item, box) =>
            isPhrase(item) ? (
              speaking.renderTile(item, box)
            ) : (
              <CategoryTile
                key={item.id}
                section={item}
                box={box}
                onSelect={() => router.push(`/phrases/${item.id}`)}
              />
            )
          }
        />
      )}
    </Screen>
  );
}
