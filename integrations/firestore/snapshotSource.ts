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

async function newest(path: string, count: number): Promise<Record<string, unknown>[]> {
  const found = await getDocs(query(collection(firestore, path), orderBy('date', 'desc'), limit(count)));
  return found.docs.map((document) => document.data());
}

export const snapshotSource: SnapshotSource = {
  async latestHeader() {
    const [header] = await newest('snapshots', 1);
    return header?.publishedAt instanceof Timestamp
      ? { ...header, publishedAt: header.publishedAt.toDate().toISOString() }
      : header;
  },
  document: async (path) => (await getDoc(doc(firestore, path))).data(),
  latestCandles: (code, count) => newest(`candles/${code}/days`, count),
};
