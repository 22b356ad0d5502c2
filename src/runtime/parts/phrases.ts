import { createStore } from 'zustand/vanilla';

import type { LanguageTag } from '@/types/enums';

import type { WithTalk } from './talk';

export function withPhrases(base: WithTalk) {
  const phrases = {
    /** Words on their way to the Phrase Editor. In its address, a reload would send them to the server. */
    offered: createStore<{ text: string; lang: LanguageTag } | null>(() => null),
  };
  return { ...base, phrases };
}

export type WithPhrases = Awaited<ReturnType<typeof withPhrases>>;
