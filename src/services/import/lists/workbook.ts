import { unzipSync, zipSync } from 'fflate';
import readWorkbook, { type Row } from 'read-excel-file/universal';

const cellText = (cell: Row[number]) =>
  cell instanceof Date ? cell.toISOString().slice(0, 'yyyy-mm-dd'.length) : String(cell ?? '');

/** The sheets of an .xlsx file that are not empty, without their blank rows. */
export async function sheetsOf(bytes: Uint8Array, mostBytes: number) {
  let size = 0;
  try {
    const parts = unzipSync(bytes, {
      filter: ({ name, originalSize }) => /\.(xml|rels)$/.test(name) && (size += originalSize) <= mostBytes,
    });
    if (size > mostBytes) return 'too_large';
    // The reader unpacks a large part in a worker, which a phone lacks, so it is handed them uncompressed.
    const sheets = await readWorkbook(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
    return sheets
      .map(({ sheet, data }) => ({
        sheet,
        lines: data.map((row) => row.map(cellText)).filter((cells) => cells.some(Boolean)),
      }))
      .filter(({ lines }) => lines.length > 0);
  } catch {
    // One with a password, or in Excel's older format, is no zip at all.
    return String.fromCharCode(bytes[0], bytes[1]) === 'PK' ? 'damaged' : 'unknown_kind';
  }
}
