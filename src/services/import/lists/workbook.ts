import { strFromU8, unzipSync, zipSync } from 'fflate';
import readWorkbook, { type Row } from 'read-excel-file/universal';

const MOST_CELLS = 5_000_000;
const ROW_OR_FILLED_CELL = /\br=["'](?:(\d+)["']|([A-Z]+)\d+["'][^<>]*>\s*<(?:\w+:)?[vif])/g;

/** The reader fills in every cell up to the furthest, so one stray key in a far corner would use up the memory. */
function areaOf(sheet: Uint8Array): number {
  let [rows, columns] = [1, 1];
  for (const [, row = 0, letters = ''] of strFromU8(sheet).matchAll(ROW_OR_FILLED_CELL)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows * columns;
}

/** A time with no date is kept on the first day of the workbook's calendar, which is in this year at the latest. */
const FIRST_YEAR = 1904;
const HALF_MINUTE_MS = 30_000;

function cellText(cell: Row[number]) {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const [day, time] = new Date(cell.getTime() + HALF_MINUTE_MS).toISOString().split(/T(\d+:\d+)/);
  if (cell.getUTCFullYear() <= FIRST_YEAR) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

/** The sheets of an .xlsx file that are not empty, without their blank rows. */
export async function worksheetsOf(bytes: Uint8Array, mostBytes: number) {
  let size = 0;
  try {
    const parts = unzipSync(bytes, {
      filter: ({ name, originalSize }) => /\.(xml|rels)$/.test(name) && (size += originalSize) <= mostBytes,
    });
    if (size > mostBytes || Object.values(parts).reduce((sum, part) => sum + areaOf(part), 0) > MOST_CELLS)
      return 'too_large';
    // The reader unpacks a large part in a worker, which a phone lacks, so it is handed them uncompressed.
    const sheets = await readWorkbook(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
    return sheets
      .map(({ sheet, data }) => {
        const rows = data.map((row) => row.map(cellText));
        const filled = rows.map((cells) => cells.some((cell) => cell.trim()));
        const firstGap = filled.slice(filled.indexOf(true)).indexOf(false);
        return { sheet, lines: rows.filter((_, at) => filled[at]), firstGap };
      })
      .filter(({ lines }) => lines.length > 0);
  } catch {
    // One with a password, or in Excel's older format, is no zip at all.
    return String.fromCharCode(bytes[0], bytes[1]) === 'PK' ? 'damaged' : 'unknown_kind';
  }
}
