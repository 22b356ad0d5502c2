import { useStore } from 'zustand';

import { useRuntime, useSettings } from '@/runtime/context';
import type { LanguageTag } from '@/types/enums';

/** The list of voices and the one that speaks a language, as they change. */
export function useVoices(lang: LanguageTag) {
  const { voices } = useRuntime().speech;
  useStore(voices.choices);
  useSettings('profile');
  return { ...useStore(voices.store), current: voices.voiceFor(lang) };
}
