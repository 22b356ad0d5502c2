import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

import { BoardActions } from './BoardActions';
import { NoPhrases } from './emptyStates';
import { SpeakingGrid } from './SpeakingGrid';
import { lookOf, useBoard } from './useBoard';
import { useEditLink } from './useEditLink';

export function CategoryScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const board = useBoard();
  const { onFirstShown, toPhrasesShown } = useEditLink(board);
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
        <SpeakingGrid key={id} phrases={section.phrases} onFirstShown={onFirstShown} />
      )}
    </Screen>
  );
}
