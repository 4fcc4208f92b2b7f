import type { Firestore } from 'firebase-admin/firestore';

import type { SnapshotHeader, SnapshotRef } from '@/domain/snapshot';
import { Refusal } from '@/server/refusal';

import { finish } from './finish';
import { runAlone, type RunOptions } from './run';
import { liveHeader, withoutLiveRelease, type PublishingState } from './state';
import { readState } from './stateDocument';

export interface RollbackReport {
  withdrawn: SnapshotRef;
  live: SnapshotHeader;
  /** Whether it only completed an interrupted rollback. */
  resumed: boolean;
}

function halfWithdrawn({ withheld, discarded, withdrawnVersions }: PublishingState): SnapshotRef | undefined {
  return withheld.length > 0
    ? discarded.find(({ version }) => version === withdrawnVersions.at(-1))
    : undefined;
}

function snapshotToWithdraw(state: PublishingState): SnapshotRef {
  const live = liveHeader(state);
  if (!live) throw new Refusal('Nothing is published, so there is nothing to roll back.');
  if (state.releases.length < 2) {
    throw new Refusal(
      `No snapshot is kept from before ${live.date} (version ${live.version}). ` +
        'Import the corrected files with --replace and publish instead.',
    );
  }
  return { date: live.date, version: live.version };
}

/** Withdraws the live snapshot. Repeated after an interruption, it completes that rollback and starts no other. */
export async function rollBack(firestore: Firestore, options: RunOptions = {}): Promise<RollbackReport> {
  const seen = await readState(firestore);
  const interrupted = halfWithdrawn(seen);
  const withdrawn = interrupted ?? snapshotToWithdraw(seen);

  return runAlone(firestore, options, async (run) => {
    if (liveHeader(run.state)?.version !== liveHeader(seen)?.version) {
      throw new Refusal('Another run has just changed the live snapshot. Look at `neckline status` first.');
    }
    if (!interrupted) await run.save(withoutLiveRelease(run.state));
    await finish(run);
    return { withdrawn, live: liveHeader(run.state)!, resumed: interrupted !== undefined };
  });
}
