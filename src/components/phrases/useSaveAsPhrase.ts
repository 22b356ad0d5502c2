import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useRuntime } from '@/runtime/context';
import type { LanguageTag } from '@/types/enums';

/** Opens the Phrase Editor on a new phrase with these words. */
export function useSaveAsPhrase() {
  const { phrases } = useRuntime();
  const router = useRouter();
  return useCallback(
    (text: string, lang: LanguageTag, stretches?: string | null) => {
      phrases.offered.setState({ text: text.trim(), lang, stretches }, true);
      router.push('/edit/phrase?offered=1');
    },
    [phrases, router],
  );
}
