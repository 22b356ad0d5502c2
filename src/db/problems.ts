export type StorageProblem = 'full' | 'newer' | 'broken';

const NEWER = 'The database was written by a newer release';
const FULL = /disk is full|SQLITE_FULL|QuotaExceeded|ENOSPC|no space left|out of space/i;
/** Over a browser's quota a write comes up short, and expo-sqlite hides the cause behind its own clean-up. */
const UNEXPLAINED = /disk I\/O error|Error finalizing statement/;

/** What an import or a download leaves free, so that the user can go on saving what they write. */
export const RESERVED_BYTES = 32 * 1024 * 1024;

export const newerDatabaseError = () => new Error(NEWER);
export const fullDiskError = () => new Error('The disk is full');

/** A write that fails with no reason given has nearly always run out of room. */
export const writeError = (error: unknown) => (UNEXPLAINED.test(String(error)) ? fullDiskError() : error);

/** What to tell the user about an error from the database or the media folder. */
export function storageProblemOf(error: unknown): StorageProblem {
  const description = String(error);
  if (description.includes(NEWER)) return 'newer';
  return FULL.test(description) ? 'full' : 'broken';
}
