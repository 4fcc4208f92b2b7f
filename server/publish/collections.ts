import type { DocumentData, Query } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { inChunks, type Write } from '@/server/store';

import type { Run } from './run';

export const WRITES_AT_ONCE = 500;

export async function deleteAll(run: Run, query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await inChunks(
    docs.map(({ ref }) => ({ path: ref.path })),
    WRITES_AT_ONCE,
    run.commit,
  );
}

/** Leaves exactly `wanted`, by id, in the collection at `path`, and writes only what differs. */
export async function syncCollection(
  run: Run,
  path: string,
  wanted: Map<string, DocumentData>,
): Promise<void> {
  const unwritten = new Map(wanted);
  const writes: Write[] = [];
  const collection = run.firestore.collection(path);
  const { docs } = await (wanted.size > 0 ? collection : collection.select()).get();
  for (const held of docs) {
    if (!wanted.has(held.id)) writes.push({ path: held.ref.path });
    else if (isDeepStrictEqual(held.data(), wanted.get(held.id))) unwritten.delete(held.id);
  }
  for (const [id, data] of unwritten) writes.push({ path: `${path}/${id}`, data });
  await inChunks(writes, WRITES_AT_ONCE, run.commit, run.progress?.(`Updating ${path}`));
}
