/** Builds assets/symbols from words.csv, our own drawings and the openmoji and cldr-annotations-full packages. */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import {
  DRAWING_PACKS,
  drawingPackOf,
  idsOf,
  SYMBOL_GROUPS,
  type CataloguePack,
} from '@/services/symbols/packs';
import { LANGUAGE_TAGS } from '@/types/enums';

import { membersOf } from './choose';
import { drawingOf, OWN_DRAWINGS } from './drawings';
import { keywordsOf } from './keywords';
import { readPackageFile } from './packageFile';

const FOLDER = 'assets/symbols';

const CREDIT = `# Symbols

Built by \`npm run make:symbols\`.

- \`drawings/\`: [OpenMoji](https://openmoji.org), the open-source emoji and icon project, under
  [CC BY-SA 4.0](https://creativecommons.org/licenses/by-sa/4.0/). A selection, minified. Those from F100
  on are model-drawn for Sayleaf, some from OpenMoji's parts, and have the same licence.
- \`keywords/\`: the emoji annotations of [Unicode CLDR](https://cldr.unicode.org), under the licence in
  \`keywords/LICENSE\`, and OpenMoji's English tags. The core and care words are model-translated.
`;

function write(name: string, content: string) {
  const path = join(FOLDER, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

const imports: string[] = [];

/** Gives the name under which the index imports the pack. */
function writePack(name: string, content: unknown) {
  write(`${name}.pack`, JSON.stringify(content));
  const identifier = name.replace('/', '_');
  imports.push(`import ${identifier} from './${name}.pack';`);
  return identifier;
}

const groups = Object.fromEntries(SYMBOL_GROUPS.map((group) => [group, membersOf(group)])) as CataloguePack;
const symbols = idsOf(groups);
const unnamed = [...OWN_DRAWINGS.keys()].filter((id) => !symbols.includes(id));
if (unnamed.length > 0) throw new Error(`words.csv has no row for ${unnamed.join(', ')}`);

rmSync(FOLDER, { recursive: true, force: true });
const catalogue = writePack('catalogue', groups);
const drawings = Array.from({ length: DRAWING_PACKS }, (_, pack) =>
  writePack(
    `drawings/${pack}`,
    Object.fromEntries(symbols.filter((id) => drawingPackOf(id) === pack).map((id) => [id, drawingOf(id)])),
  ),
);
const keywords = LANGUAGE_TAGS.map(
  (lang) => `${lang}: ${writePack(`keywords/${lang}`, keywordsOf(symbols, lang))}`,
);

write('README.md', CREDIT);
write('keywords/LICENSE', readPackageFile('cldr-annotations-full/LICENSE'));
write(
  'index.ts',
  `// Built by \`npm run make:symbols\`.
${imports.join('\n')}

export const CATALOGUE = ${catalogue};
export const DRAWINGS = [${drawings.join(', ')}];
export const KEYWORDS = { ${keywords.join(', ')} };
`,
);
console.log(`${symbols.length} symbols, with keywords in ${LANGUAGE_TAGS.length} languages`);
