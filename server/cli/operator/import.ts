import { MARKETS } from '@/domain/market';
import { marketsOf, type ImportPlan } from '@/server/checks';
import { readOptions, type FileFlags } from '@/server/cli/files';
import { print, progress, warn } from '@/server/cli/output';
import { readFiles } from '@/server/files';
import { importDownloads } from '@/server/store';
import { groupBy } from '@/utils/collections';

import { inProject, type ProjectFlags } from './project';
import { counted, describeDates } from './wording';

interface ImportFlags extends FileFlags, ProjectFlags {
  replace?: boolean;
  dryRun?: boolean;
}

function describePlan({ days, removedDates, sectors, indices }: ImportPlan, hasSectors: boolean): string[] {
  return [
    ...[...groupBy(days, ({ outcome }) => outcome)].map(
      ([outcome, planned]) => `Prices ${outcome}: ${describeDates(planned.map(({ day }) => day.date))}`,
    ),
    ...removedDates.map((date) => `Prices removed as misdated: ${date}`),
    ...(hasSectors ? [`Sectors: ${counted(sectors.changed, 'stock')} changed`] : []),
    ...indices.map(
      ({ series, added, replaced }) =>
        `${series.market} index: ${counted(added, 'day')} added, ${replaced} replaced`,
    ),
  ];
}

export function runImport(paths: string[], flags: ImportFlags): Promise<void> {
  const { market, replace, dryRun } = flags;
  return inProject(flags, async (firestore) => {
    const downloads = await readFiles(paths, readOptions(flags));
    const plan = await importDownloads(firestore, downloads, {
      now: Date.now(),
      market,
      replace,
      dryRun,
      progress,
    });
    plan.warnings.forEach((warning) => warn(warning));
    for (const { day } of plan.days) {
      const markets = marketsOf(day);
      if (markets.length < MARKETS.length)
        warn(`${day.date} has only ${markets[0]}, and is not published until it has both markets.`);
    }
    await print(describePlan(plan, downloads.sectors.length > 0).join('\n'));
    if (dryRun) await print('Dry run: nothing was stored.');
  });
}
