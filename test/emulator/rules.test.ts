import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const DATE = '2025-06-27';
const SNAPSHOT = `snapshots/${DATE}`;

/** Each readable document, with the most that one query may ask of its collection. */
const LIST_LIMITS = {
  [SNAPSHOT]: 1,
  [`${SNAPSHOT}/stocks/0126Z0`]: 500,
  [`${SNAPSHOT}/signals/0126Z0-hammer-${DATE}`]: 500,
  [`${SNAPSHOT}/sectors/chemicals`]: 500,
  [`${SNAPSHOT}/indices/KOSPI`]: 500,
  [`${SNAPSHOT}/packs/1-search`]: 0,
  [`${SNAPSHOT}/charts/1-0126Z0`]: 0,
  [`candles/0126Z0/days/${DATE}`]: 250,
  'signalTypes/hammer': 500,
};
const CLOSED = [
  `tradingDays/${DATE}`,
  `tradingDays/${DATE}/parts/abc-1`,
  'candleLedgers/7',
  ...['imports', 'sectors', 'indices', 'closures', 'publishing', 'lease', 'heartbeat'].map(
    (id) => `operator/${id}`,
  ),
  'candles/0126Z0',
  'users/owner',
  `${SNAPSHOT}/drafts/1`,
  `${SNAPSHOT}/stocks/0126Z0/notes/1`,
  `tradingDays/${DATE}/stocks/0126Z0`,
];
const PATHS = [...Object.keys(LIST_LIMITS), ...CLOSED];

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (server) => {
    const firestore = server.firestore();
    await Promise.all(PATHS.map((path) => setDoc(doc(firestore, path), { date: DATE, owner: 'owner' })));
  });
});

afterAll(() => environment.cleanup());

describe.each([
  ['an anonymous client', () => environment.unauthenticatedContext()],
  ['a client that claims to be the owner', () => environment.authenticatedContext('owner', { owner: true })],
  [
    'a client that claims to be an admin',
    () => environment.authenticatedContext('admin', { admin: true, role: 'admin' }),
  ],
])('%s', (_, contextOf) => {
  let firestore;
  beforeAll(() => void (firestore = contextOf().firestore()));
  const siblingsOf = (path) => collection(firestore, doc(firestore, path).parent.path);

  test.each(Object.entries(LIST_LIMITS))('reads %s, and lists at most %i', async (path, most) => {
    expect((await getDoc(doc(firestore, path))).get('date')).toBe(DATE);
    const newest = (count) => getDocs(query(siblingsOf(path), orderBy('date', 'desc'), limit(count)));
    if (most > 0) expect((await newest(most)).size).toBe(1);
    await assertFails(newest(most + 1));
    await assertFails(getDocs(siblingsOf(path)));
    await assertFails(getCountFromServer(siblingsOf(path)));
  });

  test.each(CLOSED)('cannot read or list %s', async (path) => {
    await assertFails(getDoc(doc(firestore, path)));
    await assertFails(getDocs(query(siblingsOf(path), limit(1))));
  });

  test.each(PATHS)('cannot create, update or delete %s, or query its collection group', async (path) => {
    await assertFails(setDoc(doc(firestore, `${path}-new`), { owner: 'owner' }));
    await assertFails(updateDoc(doc(firestore, path), { date: '2099-01-01' }));
    await assertFails(deleteDoc(doc(firestore, path)));
    await assertFails(getDocs(query(collectionGroup(firestore, siblingsOf(path).id), limit(1))));
  });
});
