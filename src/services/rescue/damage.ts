import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { eraseRecords, putStartingRecords } from '@/db/repos/records';
import { forgetPosition } from '@/db/repos/sync';
import type { Clock } from '@/lib/clock';
import { whatFits } from '@/lib/whatFits';
import type { LocalValues } from '@/services/localValues';
import { recordSchema, type SyncedRecord } from '@/types/records';

/** A check reads the whole file, and a full disk fails every write. */
const BETWEEN_CHECKS_MS = 10 * 60_000;

/** The names of local values. */
export const DAMAGE = 'damage';
export const SET_ASIDE = 'setAside';

export const damageSchema = z.object({
  /** `device` is any local value, and `access` a confirmed method of which there was no copy. */
  lost: z.array(z.enum(['records', 'history', 'device', 'access'])),
  told: z.boolean(),
});
export type Damage = z.infer<typeof damageSchema>;
export type Lost = Damage['lost'][number];

/** What damage has taken, until the user has finished bringing it back. No file is removed meanwhile. */
export function createDamage(local: LocalValues) {
  const damage = local.define<Damage | null>(DAMAGE, damageSchema.nullable(), null, () => ({
    lost: ['device'],
    told: false,
  }));
  const note = (lost: Lost) =>
    void damage.set({ lost: [...new Set([...(damage.getState()?.lost ?? []), lost])], told: false });
  local.onMended(() => note('device'));
  return { ...damage, note };
}

export type DamageStore = ReturnType<typeof createDamage>;

/** Checks the file when a read or a write fails. */
export function watchForDamage(file: Database, clock: Clock) {
  const fileDamaged = createStore(() => false);
  let checkedAt = -Infinity;
  function check() {
    if (fileDamaged.getState() || clock.elapsed() - checkedAt < BETWEEN_CHECKS_MS) return;
    checkedAt = clock.elapsed();
    void file.isDamaged().then((found) => fileDamaged.setState(found));
  }
  function failed(error: unknown): never {
    check();
    throw error;
  }
  const db: Database = {
    ...file,
    getAllAsync: <Row>(...query: Parameters<Database['getAllAsync']>) =>
      file.getAllAsync<Row>(...query).catch(failed),
    write: (job, options) => file.write(job, options).catch(failed),
  };
  return { db, fileDamaged, check };
}

interface Mending {
  db: Database;
  damage: DamageStore;
  reportStorageFailure(error: unknown): void;
}

/** Parses stored settings. One that fails keeps the fields that fit, unstamped, so that an account's copy wins. */
export function mendRecords(stored: readonly SyncedRecord[], { db, damage, reportStorageFailure }: Mending) {
  return stored.flatMap((record) => {
    const { data: whole } = recordSchema.safeParse(record);
    if (whole) return [whole];
    const unstamped = { kind: record.kind, id: record.id, updatedAt: 0, editId: '', edits: undefined };
    const blank = recordSchema.safeParse(unstamped).data;
    const mended = blank ? [whatFits(recordSchema, { ...record, ...unstamped }, blank)] : [];
    damage.note('records');
    db.write(async (sql) => {
      await eraseRecords(sql, [record]);
      await putStartingRecords(sql, mended);
      await forgetPosition(sql);
    }).catch(reportStorageFailure);
    return mended;
  });
}
