import { useInterfaceLang, useScreenQuery } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { loadLanguageNames } from '@/lib/languages/names';
import type { LanguageTag } from '@/types/enums';

/** What the interface language calls a language. Until that has loaded, it goes by its own name. */
export function useLanguageNames() {
  const interfaceLang = useInterfaceLang();
  const { data: names } = useScreenQuery([interfaceLang], () => loadLanguageNames(interfaceLang));
  return (lang: LanguageTag) => names?.[lang] ?? LANGUAGES[lang].ownName;
}
