import type { Refusal, RefusalReason } from './types';

export const MB = 1024 * 1024;
export const GB = 1024 * MB;

/** Well above the largest banks, which reach 4,000 clips and over 1 GB. */
export const LIMITS = {
  entries: 50_000,
  phrases: 20_000,
  /** Counts links and the like as well as phrases. */
  buttons: 50_000,
  manifestBytes: 16 * MB,
  /** A spreadsheet's cells, unpacked. */
  workbookBytes: 32 * MB,
  /** All the boards or lists of a package together, or the data of a backup. */
  textBytes: 128 * MB,
  unpackedBytes: 8 * GB,
};

/** Ends the reading of a package, for a reason that the user can act on. */
export function refuse(reason: RefusalReason, detail: Omit<Refusal, 'reason'> = {}): never {
  throw Object.assign(new Error(reason), { refusal: { reason, ...detail } });
}

export const refusalOf = (error: unknown) =>
  error instanceof Error && 'refusal' in error ? (error.refusal as Refusal) : null;

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('Cancelled');
}
