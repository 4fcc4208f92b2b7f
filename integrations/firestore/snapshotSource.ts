import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setLogLevel,
  Timestamp,
} from 'firebase/firestore/lite';

import { firestore } from './connection';

// The client logs every read made offline as an error. That is an ordinary state here, and the read rejects too.
setLogLevel('silent');

/** The app's three reads. What they give is unchecked; a missing document is `undefined`. */
export interface SnapshotSource {
  latestHeader(): Promise<unknown>;
  document(path: string): Promise<unknown>;
  /** Newest first. */
  latestCandles(code: string, count: number): Promise<unknown[]>;
}

/**
 * Users are told only that they are offline, so a refusal is logged for the developer. A request that never
 * reached the server has the code `unknown`.
 */
function logRefusal(error: unknown): never {
  if (error instanceof FirebaseError && error.code !== 'unknown') {
    console.warn(
      `Firestore refused a read of project "${firestore.app.options.projectId}" (${error.code}). ` +
        `Check the Firebase settings in .env, and that the rules are deployed. ${error.message}`,
    );
  }
  throw error;
}

async function newest(path: string, count: number): Promise<Record<string, unknown>[]> {
  const latest = query(collection(firestore, path), orderBy('date', 'desc'), limit(count));
  const found = await getDocs(latest).catch(logRefusal);
  return found.docs.map((document) => document.data());
}

export const snapshotSource: SnapshotSource = {
  async latestHeader() {
    const [header] = await newest('snapshots', 1);
    return header?.publishedAt instanceof Timestamp
      ? { ...header, publishedAt: header.publishedAt.toDate().toISOString() }
      : header;
  },
  document: async (path) => (await getDoc(doc(firestore, path)).catch(logRefusal)).data(),
  latestCandles: (code, count) => newest(`candles/${code}/days`, count),
};
