import type { SqlReader, SqlWriter } from '../database';

export async function readLocalValues(db: SqlReader): Promise<Map<string, unknown>> {
  const rows = await db.getAllAsync<{ name: string; data: string }>(
    'SELECT name, data FROM local_values',
    [],
  );
  return new Map(rows.map(({ name, data }) => [name, JSON.parse(data)]));
}

export async function putLocalValue(db: SqlWriter, name: string, value: unknown): Promise<void> {
  await db.runAsync('INSERT OR REPLACE INTO local_values (name, data) VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
}
