import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

import { BoardActions, useEditLink } from './BoardActions';
import { NoPhrases } from './emptyStates';
import { TileGrid } from './tiles/TileGrid';
import { lookOf, useBoard } from './useBoard';
import { useSpeakingTiles } from './useSpeakingTiles';

export function CategoryScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const board = useBoard();
  const { onFirstShown, toPhrasesShown } = useEditLink(board);
  const speaking = useSpeakingTiles();
  const section = board.find((other) => other.id === id);
  if (!section) return <Redirect href="/phrases" />;
  const empty = section.phrases.length === 0;
  return (
    <Screen
      wide
      scroll={empty}
      title={lookOf(section.category, t).name}
      back={() => router.navigate('/phrases')}
      actions={<BoardActions edit={empty ? () => `/edit/board?category=${id}` : toPhrasesShown} />}
    >
      {empty ? (
        <NoPhrases categoryId={id} />
      ) : (
        <TileGrid {...speaking} listKey={id} items={section.phrases} onFirstShown={onFirstShown} />
      )}
    </Screen>
  );
}
