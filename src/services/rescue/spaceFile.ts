import { openDatabase, versionOf, type Database } from '@/db/database';
import { MIGRATIONS } from '@/db/migrations';
import { putLocalValue, readLocalValues } from '@/db/repos/localValues';
import { copyReadable, isDamaged, type SalvagedTable } from '@/db/salvage';
import type { SqlConnection } from '@/device/sqlite/types';
import type { Device } from '@/device/types';

import { DAMAGE, damageSchema, SET_ASIDE, type Damage, type Lost } from './damage';

const markerOf = (space: string) => `${space}.file`;
const fileOf = ({ markers }: Device, space: string) => markers.get(markerOf(space)) ?? `${space}.db`;

const LOST_WITH: Record<SalvagedTable, Lost> = {
  records: 'records',
  recently_deleted: 'records',
  history: 'history',
  ngrams: 'history',
  local_values: 'device',
  training_requests: 'device',
};

const closeQuietly = (connection: SqlConnection) => connection.closeAsync().catch(() => undefined);

async function withFile<Result>(device: Device, file: string, job: (sql: SqlConnection) => Promise<Result>) {
  const connection = await device.sqlite.open(file);
  return job(connection).finally(() => closeQuietly(connection));
}

/** SQLite takes a file that is missing, or cut to nothing, for a new one. This tells them apart. */
const hasBeenUsed = async (device: Device, space: string) =>
  device.markers.get(markerOf(space)) !== null || (await device.media.folder(space).keys()).length > 0;

/** Opens a space's database, or makes one for a space that never had any. */
export async function openSpaceFile(device: Device, space: string): Promise<Database> {
  const file = fileOf(device, space);
  const db = await openDatabase(await device.sqlite.open(file), MIGRATIONS, async () => {
    if (await hasBeenUsed(device, space)) throw new Error('The database has been emptied');
  });
  try {
    if (device.markers.get(markerOf(space)) === null) device.markers.set(markerOf(space), file);
  } catch {
    // A full disk must not keep the data shut. The next start tries again.
  }
  return db;
}

export const isSpaceDamaged = async (device: Device, space: string) =>
  withFile(
    device,
    fileOf(device, space),
    async (sql) => (await isDamaged(sql)) || ((await versionOf(sql)) === 0 && hasBeenUsed(device, space)),
  );

/**
 * Copies what can be read into the space's other file, and makes that the one in use. The damaged file
 * is not changed, and stays the space's own until the copy is complete.
 */
export async function repairSpace(device: Device, space: string, now: number): Promise<void> {
  const damaged = fileOf(device, space);
  const fresh = damaged === `${space}.db` ? `${space}.2.db` : `${space}.db`;
  if (await withFile(device, fresh, isDamaged)) await device.sqlite.remove(fresh);

  await withFile(device, damaged, async (from) => {
    // Otherwise SQLite reads nothing of a file that is shorter than its header says.
    await from.execAsync('PRAGMA writable_schema = ON').catch(() => undefined);
    const version = (await versionOf(from).catch(() => 0)) || MIGRATIONS.length;
    const to = await device.sqlite.open(fresh);
    // The rows are those of the damaged file's release, so later migrations run after the copy.
    const db = await openDatabase(to, MIGRATIONS.slice(0, Math.max(version, await versionOf(to))));
    await db
      .write(async (sql) => {
        const lost = new Set((await copyReadable(from, sql)).map((table) => LOST_WITH[table]));
        const unfinished = damageSchema.safeParse((await readLocalValues(sql)).get(DAMAGE)).data;
        for (const kind of unfinished?.lost ?? []) lost.add(kind);
        await putLocalValue(sql, DAMAGE, { lost: [...lost], told: false } satisfies Damage);
        await putLocalValue(sql, SET_ASIDE, { file: damaged, at: now });
      })
      .finally(db.close);
  });
  device.markers.set(markerOf(space), fresh);
}
