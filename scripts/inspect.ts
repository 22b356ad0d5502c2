import { openAsBlob, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { describePackage } from './describePackage';

async function main([given, ...extra]: string[]) {
  if (!given || extra.length > 0 || given === '--help') throw new Error('Usage: npm run -s inspect -- FILE');
  // npm runs a script from the project's root, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? '.', given);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file at ${path}`);
  console.log(JSON.stringify(await describePackage(basename(path), await openAsBlob(path), console.error)));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
