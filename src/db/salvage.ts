import type { SqlReader, SqlWriter } from '@/device/sqlite/types';

type Row = Record<string, string | number | null>;
type Key = Row[string][];

const DAMAGE = /malformed|not a database|corrupt|unsupported file format/i;
const ROWS_PER_READ = 512;
const HIGHEST_ROWID = 2 ** 32;

/** Whether the file itself is at fault, as opposed to a full disk or a passing failure. Reads all of it. */
export async function isDamaged(sql: SqlWriter): Promise<boolean> {
  const check = `SELECT 1 FROM pragma_integrity_check WHERE integrity_check != 'ok'
    UNION ALL SELECT 1 FROM records WHERE NOT json_valid(data)
    UNION ALL SELECT 1 FROM recently_deleted WHERE NOT json_valid(data) LIMIT 1`;
  try {
    return (await sql.getAllAsync(check, [])).length > 0;
  } catch {
    // In a browser, only this call passes SQLite's reason on.
    return sql.execAsync(check).then(
      () => false,
      (error: unknown) => DAMAGE.test(String(error)),
    );
  }
}

/** Tables without a rowid, by the columns that order them. */
const KEYS: Record<string, string[]> = { ngrams: ['lang', 'context', 'word'] };

/** Reads around a table's bad pages, in no set order. Resolves to whether that was all of the table. */
async function readAroundDamage(
  db: SqlReader,
  table: string,
  take: (rows: Row[]) => unknown,
): Promise<boolean> {
  const columns = (KEYS[table] ?? ['rowid']).join(', ');

  /** Goes from one bound towards the other, as far as it can. */
  async function run(order: 'ASC' | 'DESC', bounds: { '>'?: Key; '<'?: Key }) {
    const moving = order === 'ASC' ? '>' : '<';
    for (let limit = ROWS_PER_READ; limit >= 1;) {
      const set = Object.entries(bounds).filter(([, key]) => key);
      const where = set.map(([side, key]) => `(${columns}) ${side} (${key.map(() => '?')})`);
      const rows = await db
        .getAllAsync<Row>(
          `SELECT json_array(${columns}) AS place, * FROM ${table} WHERE ${where.join(' AND ') || 'TRUE'}
           ORDER BY ${columns.replaceAll(',', ` ${order},`)} ${order} LIMIT ${limit}`,
          set.flatMap(([, key]) => key),
        )
        .catch(() => null);
      if (!rows) limit /= 2;
      else if (rows.length === 0) return { ended: true, last: bounds[moving] };
      else {
        bounds[moving] = JSON.parse(String(rows[rows.length - 1].place));
        await take(rows.map(({ place: _place, ...row }) => row));
      }
    }
    return { ended: false, last: bounds[moving] };
  }

  let { ended, last } = await run('ASC', {});
  if (ended) return true;
  if (table in KEYS) await run('DESC', { '>': last });
  // Jumps ever further until it lands on a good page, then reads back to the damage.
  for (let jump = 1; !(table in KEYS) && !ended && jump < HIGHEST_ROWID; jump *= 2) {
    const landing = Number(last?.[0] ?? 0) + jump;
    const onward = await run('ASC', { '>': [landing] });
    if (!onward.ended && onward.last?.[0] === landing) continue;
    await run('DESC', { '>': last, '<': [landing + 1] });
    ({ ended, last } = onward);
    jump = 1;
  }
  return false;
}

export async function readableRows(db: SqlReader, table: SalvagedTable): Promise<Row[]> {
  const all: Row[] = [];
  await readAroundDamage(db, table, (rows) => all.push(...rows));
  return all;
}

/** Where sync stood is left behind, so that an account fills the gaps. */
const TABLES = [
  'records',
  'local_values',
  'recently_deleted',
  'history',
  'ngrams',
  'training_requests',
] as const;
export type SalvagedTable = (typeof TABLES)[number];

/** Copies every row that can be read. Gives the tables that lost some. */
export async function copyReadable(from: SqlReader, to: SqlWriter): Promise<SalvagedTable[]> {
  const incomplete = new Set<SalvagedTable>();
  for (const table of TABLES) {
    const whole = await readAroundDamage(from, table, async (rows) => {
      const names = Object.keys(rows[0]);
      const { changes } = await to.runAsync(
        `INSERT OR IGNORE INTO ${table} (${names}) SELECT ${names.map((name) => `value ->> '${name}'`)}
         FROM json_each(?) WHERE ${names.includes('data') ? `json_valid(value ->> 'data')` : 'TRUE'}`,
        [JSON.stringify(rows)],
      );
      if (changes < rows.length) incomplete.add(table);
    });
    if (!whole) incomplete.add(table);
  }
  return [...incomplete];
}
