import { useCallback } from 'react';

import { useInterfaceLang, useLoaded } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { loadLanguageNames } from '@/lib/languages/names';
import type { LanguageTag } from '@/types/enums';

/** What the interface language calls a language. Until that has loaded, it goes by its own name. */
export function useLanguageNames() {
  const interfaceLang = useInterfaceLang();
  const { value: names } = useLoaded(useCallback(() => loadLanguageNames(interfaceLang), [interfaceLang]));
  return (lang: LanguageTag) => names?.[lang] ?? LANGUAGES[lang].ownName;
}
