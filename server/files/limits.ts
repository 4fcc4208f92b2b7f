import { Refusal } from '@/server/refusal';

const MEGABYTE = 1024 * 1024;

/** A whole real day is under 3,000 rows and 1 MB. */
export const LIMITS = { fileBytes: 50 * MEGABYTE, unzippedBytes: 100 * MEGABYTE, rows: 500_000 };

const BREACHES: Record<keyof typeof LIMITS, string> = {
  fileBytes: `is larger than the limit of ${LIMITS.fileBytes / MEGABYTE} MB`,
  unzippedBytes: `unzips to more than the limit of ${LIMITS.unzippedBytes / MEGABYTE} MB`,
  rows: `has more than the limit of ${LIMITS.rows.toLocaleString('en-US')} rows`,
};

export function pastLimit(file: string, limit: keyof typeof LIMITS): Refusal {
  return new Refusal(`${file} ${BREACHES[limit]}. If it is the right file, split it into one for each day.`);
}
