/** Builds assets/symbols from the openmoji and cldr-annotations-full packages. */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { optimize } from 'svgo';

import { DRAWING_PACKS, drawingPackOf, SYMBOL_GROUPS } from '@/services/symbols/packs';
import { LANGUAGE_TAGS } from '@/types/enums';

import { groupOf, type OpenMoji } from './choose';
import { keywordsOf } from './keywords';
import { readPackageFile } from './packageFile';

const FOLDER = 'assets/symbols';

const CREDIT = `# Symbols

Built by \`npm run make:symbols\`.

- \`drawings/\`: [OpenMoji](https://openmoji.org), the open-source emoji and icon project, under
  [CC BY-SA 4.0](https://creativecommons.org/licenses/by-sa/4.0/). A selection, minified.
- \`keywords/\`: the emoji annotations of [Unicode CLDR](https://cldr.unicode.org), under the licence in
  \`keywords/LICENSE\`, and OpenMoji's English tags.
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

function drawingOf({ hexcode }: OpenMoji) {
  const source = readPackageFile(`openmoji/color/svg/${hexcode}.svg`);
  const { data } = optimize(source, { multipass: true, floatPrecision: 2 });
  const inside = /^<svg [^>]*viewBox="0 0 72 72"[^>]*>(.*)<\/svg>$/s.exec(data);
  if (!inside) throw new Error(`${hexcode} is not drawn on OpenMoji's 72-point square`);
  // A few files have stray letters between their tags, which a phone would try to show as text.
  return [hexcode, inside[1].replace(/(^|>)[^<]+/g, '$1')];
}

const all: OpenMoji[] = JSON.parse(readPackageFile('openmoji/data/openmoji.json'));
const groups = SYMBOL_GROUPS.map((group) => ({
  group,
  members: all.filter((symbol) => groupOf(symbol) === group),
}));
const symbols = groups.flatMap(({ members }) => members);

rmSync(FOLDER, { recursive: true, force: true });
const catalogue = writePack(
  'catalogue',
  Object.fromEntries(groups.map(({ group, members }) => [group, members.map(({ hexcode }) => hexcode)])),
);
const drawings = Array.from({ length: DRAWING_PACKS }, (_, pack) =>
  writePack(
    `drawings/${pack}`,
    Object.fromEntries(symbols.filter(({ hexcode }) => drawingPackOf(hexcode) === pack).map(drawingOf)),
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
