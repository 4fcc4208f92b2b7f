import { datesToCompare, planImport } from '@/server/checks';
import { readFiles } from '@/server/files';

import { AFTER_THE_WEEK, csvOf, folderOf, recordsOf } from './exchangeFiles';

/** The portal's report for each day, named after its date. */
export const filesOf = (...days) =>
  Object.fromEntries(days.map((day) => [`${day.date}.csv`, csvOf(recordsOf(day))]));

/** What importing these paths would do to a store, of which it sees only the days that it asks for. */
export async function planOfPaths(paths, { days = [], sectorOf = new Map(), indices = [], ...options } = {}) {
  const downloads = await readFiles(paths, options);
  const wanted = datesToCompare(
    downloads,
    days.map(({ date }) => date),
  );
  const stored = { days: days.filter(({ date }) => wanted.includes(date)), sectorOf, indices };
  return planImport(downloads, stored, { now: AFTER_THE_WEEK, closures: [], ...options });
}

export const planOf = (files, setting) => planOfPaths([folderOf(files)], setting);

export const outcomesOf = (plan) => plan.days.map(({ day, outcome }) => [outcome, day]);
