import type { DocumentData } from 'firebase-admin/firestore';

import { syncCandles } from './candles';
import { syncCollection } from './collections';
import type { Run } from './run';
import { signalTypes } from './signalTypes';
import { headersByDate, liveHeader } from './state';
import { deleteVersion, readVersion, type Snapshot } from './versioned';

function keyedBy<Key extends string>(key: Key, items: Record<Key, string>[] = []): Map<string, DocumentData> {
  return new Map(items.map((item) => [item[key], item]));
}

/** Without content, the date's documents are deleted. */
async function syncDate(run: Run, date: string, content?: Snapshot['content']): Promise<void> {
  await syncCollection(run, `snapshots/${date}/stocks`, keyedBy('code', content?.stocks));
  await syncCollection(run, `snapshots/${date}/signals`, keyedBy('id', content?.signals));
  await syncCollection(run, `snapshots/${date}/sectors`, keyedBy('id', content?.sectors));
  await syncCollection(run, `snapshots/${date}/indices`, keyedBy('market', content?.indices));
}

/**
 * Brings the unversioned documents in line with the releases, and deletes what no release uses. It depends on
 * the saved state alone, so it can be repeated after any interruption. `scanned` spares reading the live
 * release back.
 */
export async function finish(run: Run, scanned?: Snapshot): Promise<void> {
  const { releases, unfinishedDates, discarded } = run.state;
  const live = liveHeader(run.state);
  if (live && unfinishedDates.length > 0) {
    const liveSnapshot = scanned ?? (await readVersion(run, live));
    for (const date of unfinishedDates) {
      const header = headersByDate(releases).get(date);
      const snapshot = header === live ? liveSnapshot : header && (await readVersion(run, header));
      await syncDate(run, date, snapshot?.content);
    }
    await syncCollection(run, 'signalTypes', keyedBy('key', signalTypes()));
    await syncCandles(run, liveSnapshot);
  }
  for (const version of discarded) await deleteVersion(run, version);
  await run.save({ ...run.state, unfinishedDates: [], discarded: [] });
}
