import type { Firestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { readAddedClosures, type StageProgress } from '@/server/store';

import { withLease, type Commit } from './lease';
import { withCurrentNotices, type PublishingState } from './state';
import { readState, stateWrites } from './stateDocument';

export interface RunOptions {
  progress?: StageProgress;
  /** Called if another run holds the lease, before waiting for it. */
  onWait?: () => void;
}

/** What the holder of the lease works with. It reads through `firestore` and writes only through the rest. */
export interface Run {
  firestore: Firestore;
  commit: Commit;
  progress?: StageProgress;
  /** As last saved. */
  state: PublishingState;
  /** Also brings the live header's calendar and withdrawn versions up to date. */
  save(next: PublishingState): Promise<void>;
}

export function runAlone<Result>(
  firestore: Firestore,
  { progress, onWait }: RunOptions,
  work: (run: Run) => Promise<Result>,
): Promise<Result> {
  const start = async (commit: Commit): Promise<Result> => {
    const [state, addedClosures] = await Promise.all([readState(firestore), readAddedClosures(firestore)]);
    const run: Run = {
      firestore,
      commit,
      progress,
      state,
      async save(next) {
        const current = withCurrentNotices(next, addedClosures);
        if (!isDeepStrictEqual(current, run.state)) await commit(stateWrites(run.state, current));
        run.state = current;
      },
    };
    return work(run);
  };
  return withLease(firestore, start, onWait);
}
