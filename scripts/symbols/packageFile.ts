import { readFileSync } from 'node:fs';

export const readPackageFile = (path: string) => readFileSync(require.resolve(path), 'utf8');
