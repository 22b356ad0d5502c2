// Writes the names of the 43 languages in each of them, from Node's ICU. Hermes has no Intl.DisplayNames.
import { writeFileSync } from 'node:fs';

import { capitalise } from '@/lib/text';
import { LANGUAGE_TAGS } from '@/types/enums';

const FOLDER = 'src/lib/languages/names';

for (const lang of LANGUAGE_TAGS) {
  const names = new Intl.DisplayNames(lang, { type: 'language' });
  if (names.resolvedOptions().locale !== lang) throw new Error(`This Node has no ICU data for ${lang}`);
  const table = Object.fromEntries(LANGUAGE_TAGS.map((tag) => [tag, capitalise(names.of(tag) ?? tag, lang)]));
  writeFileSync(`${FOLDER}/${lang}.json`, `${JSON.stringify(table, null, 2)}\n`);
}

writeFileSync(
  `${FOLDER}/index.ts`,
  `// Written by \`npm run make:language-names\`, from Unicode CLDR data.
import type { LanguageTag } from '@/types/enums';

const FILES = {
${LANGUAGE_TAGS.map((tag) => `  ${tag}: () => import('./${tag}.json'),`).join('\n')}
};

/** What each language is called in \`lang\`. */
export async function loadLanguageNames(lang: LanguageTag): Promise<Record<LanguageTag, string>> {
  return (await FILES[lang]()).default;
}
`,
);
