import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { lettersByUse } from '@/services/prediction/letterOrder';
import { openPack } from '@/services/prediction/pack';
import { LANGUAGE_TAGS, type LanguageTag } from '@/types/enums';
import { languageTag } from '@/types/records/fields';

import { buildPack, stockNamesIn } from './build';
import { readTexts } from './corpus';
import { letterOrder } from './letterOrder';
import { budgetOf } from './recipe';

const USAGE = 'usage: npm run make:packs -- FOLDER [TAG...], where FOLDER/TAG holds .txt or .txt.gz files';
const PACKS = join(__dirname, '../../assets/packs');

/** Sets a language's entry in one of the tables beside the packs. */
function saveEntry(table: string, lang: LanguageTag, value: string) {
  const file = join(PACKS, table);
  const entries = { ...JSON.parse(readFileSync(file, 'utf8')), [lang]: value };
  writeFileSync(file, `${JSON.stringify(entries, [...LANGUAGE_TAGS], 2)}\n`);
}

async function main([root, ...named]: string[]) {
  const hasText = (tag: string) => root !== undefined && existsSync(join(root, tag));
  const { data: langs } = languageTag
    .array()
    .safeParse(named.length > 0 ? named : LANGUAGE_TAGS.filter(hasText));
  if (!langs?.length || !langs.every(hasText)) throw new Error(USAGE);

  for (const lang of langs) {
    const folder = join(root, lang);
    const texts = readTexts(folder, lang);
    const file = await buildPack({ lang, texts, stockNames: stockNamesIn(folder), budget: budgetOf(lang) });
    const pack = await openPack(file, lang);
    writeFileSync(join(PACKS, `${lang}.pack`), file);
    saveEntry('checksums.json', lang, createHash('sha256').update(file).digest('hex'));
    saveEntry('letters.json', lang, (await letterOrder(lettersByUse(lang), file, texts, lang)).join(''));
    console.log(JSON.stringify({ lang, words: pack.all().end - pack.all().start, bytes: file.length }));
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
