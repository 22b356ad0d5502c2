import type * as z from 'zod';

import type { AddToZip } from '@/device/files/types';
import { baseName, isObject, parseEach, parseJson, refuse, type Package } from '@/services/import';
import { BACKUP_DATA, BACKUP_VERSION, backupListsSchema, backupSchema, type Backup } from '@/types/backup';

const LISTS = ['records', 'history', 'learned'] as const;

/** In UTF-16 units. At three bytes for each, a file is still well within what Restore reads at once. */
const FILE_LENGTH = 16 * 1024 * 1024;

const nameOfPart = (part: number) => BACKUP_DATA.replace('.', `.${part}.`);
const emptyLists = (): Record<(typeof LISTS)[number], unknown[]> => ({
  records: [],
  history: [],
  learned: [],
});

/** Writes the data, in as many files as it takes. False if an item was left out as too damaged to restore. */
export async function writeData(backup: Omit<Backup, 'version' | 'parts'>, add: AddToZip): Promise<boolean> {
  const files = [emptyLists()];
  let length = 0;
  let whole = true;
  for (const list of LISTS) {
    const schema: z.ZodType = backupListsSchema.shape[list].element;
    for (const item of backup[list]) {
      const { data } = schema.safeParse(item);
      whole &&= data !== undefined;
      if (data === undefined) continue;
      if (length > FILE_LENGTH) {
        files.push(emptyLists());
        length = 0;
      }
      files[files.length - 1][list].push(data);
      length += JSON.stringify(data).length;
    }
  }

  const [first, ...parts] = files;
  const write = (name: string, data: object) => add(name, new TextEncoder().encode(JSON.stringify(data)));
  await write(BACKUP_DATA, { ...backup, ...first, version: BACKUP_VERSION, parts: parts.length });
  for (const [index, part] of parts.entries()) await write(nameOfPart(index + 1), part);
  return whole;
}

/** The data of a backup, checked in full. Null if the package is something else. */
export async function readBackup(source: Package): Promise<Backup | null> {
  // Safari unzips downloads, and zipping the folder again puts everything one level down.
  const entryOf = (name: string) => source.entries.find(({ path }) => baseName(path) === name);
  const read = async (name: string) =>
    (await parseEach(source, [entryOf(name) ?? refuse('damaged')], parseJson))[0];
  if (!entryOf(BACKUP_DATA)) return null;

  const json = await read(BACKUP_DATA);
  if (isObject(json) && Number(json.version) > BACKUP_VERSION) refuse('newer_backup');
  const backup = backupSchema.safeParse(json).data ?? refuse('damaged');
  const files: z.infer<typeof backupListsSchema>[] = [backup];
  for (let part = 1; part <= backup.parts; part++)
    files.push(backupListsSchema.safeParse(await read(nameOfPart(part))).data ?? refuse('damaged'));
  return {
    ...backup,
    records: files.flatMap(({ records }) => records),
    history: files.flatMap(({ history }) => history),
    learned: files.flatMap(({ learned }) => learned),
  };
}
