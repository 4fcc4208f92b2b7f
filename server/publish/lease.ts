import {
  FieldValue,
  GrpcStatus,
  type DocumentSnapshot,
  type Firestore,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { Refusal } from '@/server/refusal';
import { addWrites, emulatorHost, privateFields, privateWrite, type Write } from '@/server/store';

import { rampUp } from './rampUp';

// Two documents, so that a renewal does not contend with the commits, which all read the holder.
const LEASE_PATH = 'operator/lease';
const HEARTBEAT_PATH = 'operator/heartbeat';

const RENEW_MS = 10_000;
const LAPSE_MS = 45_000;
const RETRY_MS = 1000;

/** Outlasts a killed run's lease, and the minute for which Firestore keeps the locks of its open commits. */
const PATIENCE_MS = 90_000;

/** Applies the writes all at once, and only while this run holds the lease. */
export type Commit = (writes: Write[]) => Promise<void>;

const heartbeat = (): Write => privateWrite(HEARTBEAT_PATH, { renewedAt: FieldValue.serverTimestamp() });

/** Both times are Firestore's, so the clock of the machine that runs this does not matter. */
function isBeating(document: DocumentSnapshot): boolean {
  const renewedAt = privateFields<{ renewedAt: Timestamp }>(document)?.renewedAt;
  return renewedAt !== undefined && document.readTime.toMillis() - renewedAt.toMillis() < LAPSE_MS;
}

export async function isLeaseHeld(firestore: Firestore): Promise<boolean> {
  return isBeating(await firestore.doc(HEARTBEAT_PATH).get());
}

function tryToAcquire(firestore: Firestore, holder: string): Promise<boolean> {
  const take = async (transaction: Transaction): Promise<boolean> => {
    if (isBeating(await transaction.get(firestore.doc(HEARTBEAT_PATH)))) return false;
    addWrites(firestore, transaction, [privateWrite(LEASE_PATH, { holder }), heartbeat()]);
    return true;
  };
  return firestore.runTransaction(take, { maxAttempts: 1 }).catch((error: { code?: number }) => {
    // A rival or a killed run has the lease locked.
    if (error.code === GrpcStatus.ABORTED) return false;
    throw error;
  });
}

async function acquire(firestore: Firestore, holder: string, onWait?: () => void): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  for (let attempt = 0; !(await tryToAcquire(firestore, holder)); attempt++) {
    if (attempt === 0) onWait?.();
    if (Date.now() > deadline) {
      throw new Refusal(
        'Another run is publishing. Try again when `neckline status` shows that it has ended.',
      );
    }
    // Uneven pauses keep two waiting runs from aborting each other again and again.
    await sleep(RETRY_MS * (1 + Math.random()));
  }
}

function fencedCommit(firestore: Firestore, holder: string): Commit {
  return (writes) =>
    firestore.runTransaction(async (transaction) => {
      const lease = await transaction.get(firestore.doc(LEASE_PATH));
      if (lease.get('holder') !== holder) {
        throw new Refusal('This run stalled and another took its place. That one finishes the work.');
      }
      addWrites(firestore, transaction, writes);
    });
}

/** Runs `work` as the only publisher. A run that stalls and loses the lease can write nothing more. */
export async function withLease<Result>(
  firestore: Firestore,
  work: (commit: Commit) => Promise<Result>,
  onWait?: () => void,
): Promise<Result> {
  const holder = randomUUID();
  await acquire(firestore, holder, onWait);
  const commit = fencedCommit(firestore, holder);
  // A failed renewal or release only lets the lease lapse, and must not hide the run's own outcome.
  const commitQuietly = (writes: Write[]): Promise<void> => commit(writes).catch(() => undefined);
  const renewal = setInterval(() => void commitQuietly([heartbeat()]), RENEW_MS);
  const waitBefore = rampUp();
  try {
    return await work(async (writes) => {
      if (!emulatorHost()) await sleep(waitBefore(writes.length, Date.now()));
      await commit(writes);
    });
  } finally {
    clearInterval(renewal);
    await commitQuietly([{ path: LEASE_PATH }, { path: HEARTBEAT_PATH }]);
  }
}
