const MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 5 * MB,
  unzippedBytes: 50 * MB,
  rows: 10_000,
  columns: 500,
} as const;

export const FILE_TOO_LARGE = 'This file is over 5 MB. Save only the cars that are on the lot, or split it';
