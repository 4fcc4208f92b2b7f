import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { privateFields, privateWrite, type Write } from '@/server/store';

import { headersByDate, NOTHING_PUBLISHED, type PublishingState } from './state';

const STATE_PATH = 'operator/publishing';

export async function readState(firestore: Firestore): Promise<PublishingState> {
  return privateFields<PublishingState>(await firestore.doc(STATE_PATH).get()) ?? NOTHING_PUBLISHED;
}

/** The one commit that takes the state, and with it the snapshot headers, from `before` to `after`. */
export function stateWrites(before: PublishingState, after: PublishingState): Write[] {
  const [held, wanted] = [headersByDate(before.releases), headersByDate(after.releases)];
  const headerWrites = [...new Set([...held.keys(), ...wanted.keys()])]
    .filter((date) => !isDeepStrictEqual(held.get(date), wanted.get(date)))
    .map((date) => {
      const header = wanted.get(date);
      const data = header && { ...header, publishedAt: Timestamp.fromDate(new Date(header.publishedAt)) };
      return { path: `snapshots/${date}`, data };
    });
  return [privateWrite(STATE_PATH, after), ...headerWrites];
}
