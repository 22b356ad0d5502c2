import type { Href } from 'expo-router';
import { useRef } from 'react';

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
