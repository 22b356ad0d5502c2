import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import type { SymbolGroup } from '@/services/symbols/packs';
import type { LanguageTag } from '@/types/enums';

/** A language's cell has the symbol's name and then its synonyms, between slashes. An empty one takes CLDR's name. */
type Row = { symbol: string; group: SymbolGroup } & Record<LanguageTag, string>;

const { data, errors } = Papa.parse<Row>(readFileSync('scripts/symbols/words.csv', 'utf8').normalize(), {
  header: true,
  skipEmptyLines: true,
});
if (errors.length > 0) throw new Error(`words.csv, row ${errors[0].row}: ${errors[0].message}`);

/** The core and care words, by the symbol that stands for each. Model-written and model-translated. */
export const WORDS = new Map(data.map((row) => [row.symbol, row]));

/** Drawings that are named by joining the names of these words, or numerals. */
// prettier-ignore
export const COMPOUNDS = new Map([
  ['F1A6', ['F199', 'F127']], ['F1A7', ['1F9B5', '2B06']], ['F1A9', ['1F6CF', '2B06']],
  ...[...'0123456789A'].map((digit, level): [string, string[]] => [`F18${digit}`, ['F170', String(level)]]),
]);
