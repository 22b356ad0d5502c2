import { createFiles } from './files';
import { createInput } from './input';
import { createMedia } from './media';
import { createPrinting } from './printing';
import { createSharing } from './sharing';
import { createSound } from './sound';
import { createSqlite } from './sqlite';
import { createSystem } from './system';
import type { Device } from './types';

export const createDevice = (): Device => ({
  ...createSystem(),
  sqlite: createSqlite(),
  sound: createSound(),
  media: createMedia(),
  input: createInput(),
  files: createFiles(),
  sharing: createSharing(),
  printing: createPrinting(),
});
