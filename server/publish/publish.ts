import type { Firestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { makeHeader, packSnapshot, type SnapshotHeader } from '@/domain/snapshot';
import { expectedDate } from '@/server/calendar';
import { scanMarket } from '@/server/scan';
import { loadDays, readAddedClosures, readInventory, type Inventory } from '@/server/store';

import { finish } from './finish';
import { nextStep, type NextStep } from './nextStep';
import { runAlone, type Run, type RunOptions } from './run';
import { daysToScan, type Source } from './source';
import { isFinished, liveHeader, withCurrentNotices, withDraft, withRelease } from './state';
import { readState } from './stateDocument';
import { writeVersion, type Snapshot } from './versioned';

export interface PublishOptions extends RunOptions {
  /** Epoch milliseconds. Only days before this instant's date in Korea are published. */
  now: number;
  /** Publishes a new version even of data that is already published or was rolled back. */
  force?: boolean;
}

export interface PublishReport {
  step: NextStep;
  /** Whether it took up the work of an interrupted run. */
  resumed: boolean;
  /** What phones get after the run. */
  live?: SnapshotHeader;
  /** The day that the calendar says should be live. */
  expected: string;
}

async function release(run: Run, inventory: Inventory, source: Source): Promise<Snapshot> {
  const stored = daysToScan(inventory, source.date);
  const days = await loadDays(run.firestore, stored, run.progress?.('Reading stored days'));
  const scan = scanMarket({ ...inventory, days });
  const packs = packSnapshot(scan.content);

  await run.save(withDraft(run.state, source.date));
  const header = makeHeader(scan.content, packs, {
    version: run.state.lastVersion,
    publishedAt: new Date().toISOString(),
    // Saving the release fills these in.
    closures: [],
    withdrawnVersions: [],
  });
  await writeVersion(run, header, packs, scan);
  await run.save(
    withRelease(
      run.state,
      { header, source },
      inventory.days.map((day) => day.date),
    ),
  );
  return scan;
}

/** The nightly scan. With nothing new and nothing left over it writes nothing, not even the lease. */
export async function publish(
  firestore: Firestore,
  { now, force, ...options }: PublishOptions,
): Promise<PublishReport> {
  const [state, earlier, addedClosures] = await Promise.all([
    readState(firestore),
    readInventory(firestore),
    readAddedClosures(firestore),
  ]);
  const expected = expectedDate(now, addedClosures);
  const planned = nextStep(state, earlier, now, force);
  const isSettled = isFinished(state) && isDeepStrictEqual(state, withCurrentNotices(state, addedClosures));
  if (planned.kind !== 'publish' && isSettled) {
    return { step: planned, resumed: false, live: liveHeader(state), expected };
  }

  return runAlone(firestore, options, async (run) => {
    // Another run or an import may have ended while this one waited for the lease.
    const inventory = await readInventory(firestore, earlier);
    const step = nextStep(run.state, inventory, now, force);
    const resumed = !isFinished(run.state);
    await finish(run, step.kind === 'publish' ? await release(run, inventory, step.source) : undefined);
    return { step, resumed, live: liveHeader(run.state), expected };
  });
}
