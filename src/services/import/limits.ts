export const MB = 1024 * 1024;

/** Well above the largest banks, which reach 4,000 clips and over 1 GB. */
export const LIMITS = {
  entries: 50_000,
  phrases: 20_000,
  manifestBytes: 16 * MB,
  /** All the boards or lists of a package together, or the data of a backup. */
  textBytes: 128 * MB,
  unpackedBytes: 8192 * MB,
};
