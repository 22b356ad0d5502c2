import { router, type Href } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/keyboard/CallButton';
import { TitleButton } from '@/components/ui';
import type { Section } from '@/services/phrases';

/** Lets Edit mode open on the page that the user is looking at, which may be the hundredth. */
export function useEditLink(board: readonly Section[]) {
  const first = useRef<string>(undefined);
  return {
    onFirstShown: ({ id }: { id: string }) => void (first.current = id),
    toPhrasesShown(): Href {
      const id = first.current;
      const section = board.find(({ phrases }) => phrases.some((phrase) => phrase.id === id));
      return section ? `/edit/board?category=${section.id}&from=${id}` : '/edit/board';
    },
  };
}

export function BoardActions({ edit }: { edit(): Href }) {
  const { t } = useTranslation();
  return (
    <>
      <CallButton />
      <TitleButton crowded icon="edit" label={t('common.edit')} onSelect={() => router.push(edit())} />
    </>
  );
}
