import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { flex, Screen, TextField, useWindowShape } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { size } from '@/theme';

import { BoardActions } from './BoardActions';
import { NoCategories } from './emptyStates';
import { NothingFound } from './NothingFound';
import { SpeakingGrid } from './SpeakingGrid';
import { CategoryTile } from './tiles/RecordTiles';
import { TileGrid } from './tiles/TileGrid';
import { useBoard } from './useBoard';
import { useEditLink } from './useEditLink';

export function BoardScreen() {
  const { t } = useTranslation();
  const { search } = useRuntime().phrases;
  const board = useBoard();
  const [query, setQuery] = useState('');
  const found = useMemo(() => (query.trim() ? search(board, query) : null), [board, query, search]);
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
      {found === null ? (
        <TileGrid
          items={board}
          renderTile={(section, box) => (
            <CategoryTile
              key={section.id}
              section={section}
              box={box}
              onSelect={() => router.push(`/phrases/${section.id}`)}
            />
          )}
        />
      ) : found.length > 0 ? (
        <SpeakingGrid key={query} phrases={found} onFirstShown={onFirstShown} />
      ) : (
        <NothingFound />
      )}
    </Screen>
  );
}
