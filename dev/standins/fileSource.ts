import type { SnapshotSource } from '@/integrations/firestore/snapshotSource';

import { devServer } from './devServer';

async function document(path: string): Promise<unknown> {
  const response = await fetch(`${devServer.origin}/snapshot-files/${path}.json`);
  return response.status === 404 ? undefined : response.json();
}

/** Reads the output of `neckline scan --out` in place of Firestore. That holds charts, but no single candles. */
export const snapshotSource: SnapshotSource = {
  latestHeader: () => document('latest'),
  document,
  latestCandles: async () => [],
};
