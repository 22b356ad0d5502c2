import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

import { BoardActions } from './BoardActions';
import { NoPhrases } from './emptyStates';
import { SpeakingGrid } from './SpeakingGrid';
import { lookOf, useBoard } from './useBoard';

export function CategoryScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const section = useBoard().find((other) => other.id === id);
  if (!section) return <Redirect href="/phrases" />;
  const empty = section.phrases.length === 0;
  return (
    <Screen
      wide
      scroll={empty}
      title={lookOf(section.category, t).name}
      back={() => router.navigate('/phrases')}
      actions={<BoardActions edit={`/edit/board?category=${id}`} />}
    >
      {empty ? <NoPhrases categoryId={id} /> : <SpeakingGrid key={id} phrases={section.phrases} />}
    </Screen>
  );
}
