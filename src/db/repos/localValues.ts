import type { SqlReader, SqlWriter } from '../database';

/** A value that is not JSON comes as NaN, which fits no schema. */
export async function readLocalValues(db: SqlReader): Promise<Map<string, unknown>> {
  const rows = await db.getAllAsync<{ name: string; data: string | null }>(
    'SELECT name, iif(json_valid(data), data, NULL) AS data FROM local_values',
    [],
  );
  return new Map(rows.map(({ name, data }) => [name, data === null ? NaN : JSON.parse(data)]));
}

export async function putLocalValues(db: SqlWriter, values: readonly [string, unknown][]): Promise<void> {
  await db.runAsync(
    `INSERT OR REPLACE INTO local_values (name, data) VALUES ${values.map(() => '(?, ?)')}`,
    values.flatMap(([name, value]) => [name, JSON.stringify(value)]),
  );
}

export const putLocalValue = (db: SqlWriter, name: string, value: unknown) =>
  putLocalValues(db, [[name, value]]);
