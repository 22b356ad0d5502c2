export const MB = 1024 * 1024;
export const GB = 1024 * MB;

/** Well above the largest banks, which reach 4,000 clips and over 1 GB. */
export const LIMITS = {
  entries: 50_000,
  phrases: 20_000,
  /** Counts links and the like as well as phrases. */
  buttons: 50_000,
  manifestBytes: 16 * MB,
  /** All the boards or lists of a package together, or the data of a backup. */
  textBytes: 128 * MB,
  unpackedBytes: 8 * GB,
};
