import { openAsBlob, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { describePackage } from './describePackage';

const USAGE =
  'Usage: npm run -s inspect -- FILE [--text N] [--label N] [--file N] [--category N] [--headings]';
const COLUMN = { type: 'string' } as const;
const FLAG = { type: 'boolean' } as const;

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { text: COLUMN, label: COLUMN, file: COLUMN, category: COLUMN, headings: FLAG, help: FLAG },
  });
  const [given, ...extra] = positionals;
  const { help, headings, ...numbers } = values;
  const places = Object.entries(numbers).map(([role, number]) => [role, Number(number) - 1] as const);
  if (!given || extra.length > 0 || help || places.some(([, at]) => !Number.isInteger(at)))
    throw new Error(USAGE);
  const columns =
    places.length > 0 || headings
      ? { ...Object.fromEntries(places), ...(headings && { hasHeadings: true }) }
      : undefined;
  // npm runs a script from the project's root, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? '.', given);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file at ${path}`);
  console.log(
    JSON.stringify(
      await describePackage(basename(path), await openAsBlob(path), { columns, explain: console.error }),
    ),
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
