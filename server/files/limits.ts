import { Refusal } from '@/server/refusal';

const MEGABYTE = 1024 * 1024;

/** A whole real day is under 3,000 rows and 1 MB. */
export const LIMITS = {
  fileBytes: 50 * MEGABYTE,
  unzippedBytes: 100 * MEGABYTE,
  rows: 200_000,
  columns: 100,
};

const BREACHES: Record<keyof typeof LIMITS, string> = {
  fileBytes: `is larger than the limit of ${LIMITS.fileBytes / MEGABYTE} MB`,
  unzippedBytes: `unzips to more than the limit of ${LIMITS.unzippedBytes / MEGABYTE} MB`,
  rows: `has more than the limit of ${LIMITS.rows.toLocaleString('en-US')} rows`,
  columns: `has more than the limit of ${LIMITS.columns} columns`,
};

export function pastLimit(file: string, limit: keyof typeof LIMITS): Refusal {
  return new Refusal(`${file} ${BREACHES[limit]}. Use the files as they were downloaded, one for each day.`);
}
