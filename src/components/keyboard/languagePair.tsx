import type { ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { Directional } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import type { Writer } from '@/services/talk';
import type { LanguageTag } from '@/types/enums';

/** The two languages of a writer that has a toggle. */
export interface LanguagePair {
  langs: readonly [LanguageTag, LanguageTag];
  onToggle(lang: LanguageTag): void;
}

export const otherOf = ({ langs: [first, second] }: LanguagePair, lang: LanguageTag) =>
  lang === first ? second : first;

/** Each part follows the language by itself, so that a toggle redraws only those that change. */
export const useWriterLang = (writer: Writer) => useStore(writer.store, ({ lang }) => lang);

/** A View that runs the way of the language being written. */
export function InWritingDirection({ writer, ...view }: ViewProps & { writer: Writer }) {
  return <Directional {...view} direction={LANGUAGES[useWriterLang(writer)].direction} />;
}
