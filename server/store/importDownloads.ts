import type { Firestore } from 'firebase-admin/firestore';

import { MARKETS } from '@/domain/market';
import { closuresBetween } from '@/server/calendar';
import { datesToCompare, planImport, type ImportPlan, type PlanOptions } from '@/server/checks';
import type { Downloads } from '@/server/files';
import { Refusal } from '@/server/refusal';

import type { StageProgress } from './chunks';
import { readAddedClosures } from './closures';
import { dayPath, loadDays, stageDays } from './days';
import { addWrites, packedWrite, privateWrite, type Write } from './documents';
import { IMPORTS_PATH, INDICES_PATH, readInventory, SECTORS_PATH, type Inventory } from './inventory';

export interface ImportOptions extends Pick<PlanOptions, 'now' | 'replace' | 'market'> {
  dryRun?: boolean;
  progress?: StageProgress;
}

function closuresAmong(days: { date: string }[], added: string[]): string[] {
  const dates = days.map((day) => day.date).sort();
  return dates.length > 0 ? closuresBetween(dates[0], dates[dates.length - 1], added) : [];
}

function referenceWrites({ sectors, indices }: ImportPlan, inventory: Inventory): Write[] {
  const writes: Write[] = [];
  if (sectors.changed > 0) writes.push(packedWrite(SECTORS_PATH, [...sectors.sectorOf].sort()));
  if (indices.some(({ added, replaced }) => added + replaced > 0)) {
    const newestFirst = [...indices.map(({ series }) => series), ...inventory.indices];
    const merged = MARKETS.flatMap((market) => newestFirst.find((series) => series.market === market) ?? []);
    writes.push(packedWrite(INDICES_PATH, merged));
  }
  return writes;
}

function commitImport(firestore: Firestore, { revision }: Inventory, writes: Write[]): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const imports = await transaction.get(firestore.doc(IMPORTS_PATH));
    if ((imports.get('revision') ?? 0) !== revision) {
      throw new Refusal('Another import finished while these files were being checked. Run this one again.');
    }
    addWrites(firestore, transaction, [...writes, privateWrite(IMPORTS_PATH, { revision: revision + 1 })]);
  });
}

/** Checks the downloads against what is stored, then stores all of them or, if refused or interrupted, none. */
export async function importDownloads(
  firestore: Firestore,
  downloads: Downloads,
  { dryRun, progress, ...checks }: ImportOptions,
): Promise<ImportPlan> {
  const [inventory, addedClosures] = await Promise.all([
    readInventory(firestore),
    readAddedClosures(firestore),
  ]);
  const wanted = new Set(
    datesToCompare(
      downloads,
      inventory.days.map((day) => day.date),
    ),
  );
  const neighbours = inventory.days.filter((day) => wanted.has(day.date));
  const days = await loadDays(firestore, neighbours, progress?.('Reading stored days'));
  const closures = closuresAmong([...days, ...downloads.days], addedClosures);
  const plan = planImport(downloads, { ...inventory, days }, { ...checks, closures });
  if (dryRun) return plan;

  const changed = plan.days.filter(({ outcome }) => outcome !== 'unchanged').map(({ day }) => day);
  const staged = await stageDays(firestore, changed, progress?.('Storing days'));
  const writes = [
    ...plan.removedDates.map((date) => ({ path: dayPath(date) })),
    ...staged.map((day) => privateWrite(dayPath(day.date), day)),
    ...referenceWrites(plan, inventory),
  ];
  if (writes.length > 0) await commitImport(firestore, inventory, writes);
  return plan;
}
