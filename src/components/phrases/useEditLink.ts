import type { Href } from 'expo-router';
import { useRef } from 'react';

import type { Section } from '@/services/phrases';
import type { Phrase } from '@/types/records';

/** Lets Edit mode open on the page that the user is looking at, which may be the hundredth. */
export function useEditLink(board: readonly Section[]) {
  const first = useRef<Phrase>(undefined);
  return {
    onFirstShown: (phrase: Phrase) => void (first.current = phrase),
    toPhrasesShown(): Href {
      const id = first.current?.id;
      const section = board.find(({ phrases }) => phrases.some((phrase) => phrase.id === id));
      return section ? `/edit/board?category=${section.id}&from=${id}` : '/edit/board';
    },
  };
}
