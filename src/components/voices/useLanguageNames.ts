import { useCallback } from 'react';

import { useInterfaceLang } from '@/components/ui';
import { useLoaded } from '@/components/ui/useLoaded';
import { loadLanguageNames } from '@/lib/languages/names';

/** What the interface language calls each language. Undefined until that has loaded. */
export function useLanguageNames() {
  const lang = useInterfaceLang();
  return useLoaded(useCallback(() => loadLanguageNames(lang), [lang])).value;
}
