import { FieldPath } from 'firebase-admin/firestore';

import {
  chartPath,
  joinParts,
  packChart,
  packDocuments,
  packPaths,
  readChart,
  readOverviewPack,
  readSearchPack,
  type ChartData,
  type PackName,
  type Packs,
  type SnapshotContent,
  type SnapshotHeader,
  type SnapshotRef,
} from '@/domain/snapshot';
import { inChunks } from '@/server/store';

import { deleteAll } from './collections';
import type { Run } from './run';

/** Keeps a request near 1 MB. */
const CHARTS_AT_ONCE = 100;

/** The part of a snapshot that the unversioned documents repeat. */
export interface Snapshot {
  content: Pick<SnapshotContent, 'stocks' | 'signals' | 'sectors' | 'indices'>;
  chartOf(code: string): ChartData;
}

/** Writes a version's charts and packs. Nothing leads a phone to them until its header is saved. */
export async function writeVersion(
  run: Run,
  header: SnapshotHeader,
  packs: Packs,
  snapshot: Snapshot,
): Promise<void> {
  await inChunks(
    snapshot.content.stocks,
    CHARTS_AT_ONCE,
    (stocks) =>
      run.commit(
        stocks.map(({ code }) => ({
          path: chartPath(header, code),
          data: { data: packChart(snapshot.chartOf(code)) },
        })),
      ),
    run.progress?.('Writing charts'),
  );
  for (const { path, data } of packDocuments(header, packs)) await run.commit([{ path, data: { data } }]);
}

/** A release as it was published, whatever has been imported or deployed since. */
export async function readVersion({ firestore, progress }: Run, header: SnapshotHeader): Promise<Snapshot> {
  const readData = async (paths: string[]): Promise<string[]> =>
    (await firestore.getAll(...paths.map((path) => firestore.doc(path)))).map((document) => {
      if (!document.exists) throw new Error(`${document.ref.path} is missing from a published snapshot`);
      return document.get('data');
    });
  const readPack = async (name: PackName): Promise<string> =>
    joinParts(await readData(packPaths(header, name)));

  const { stocks, stockPosition } = readSearchPack(await readPack('search'), header);
  const { sectors, indices } = readOverviewPack(await readPack('overview'));
  const chartPaths = stocks.map(({ code }) => chartPath(header, code));
  const charts = (await inChunks(chartPaths, CHARTS_AT_ONCE, readData, progress?.('Reading charts'))).flat();
  return {
    content: { stocks, sectors, indices, signals: charts.flatMap((chart) => readChart(chart).signals) },
    chartOf: (code) => readChart(charts[stockPosition.get(code)!]),
  };
}

export async function deleteVersion(run: Run, { date, version }: SnapshotRef): Promise<void> {
  for (const name of ['packs', 'charts']) {
    const byId = run.firestore.collection(`snapshots/${date}/${name}`).orderBy(FieldPath.documentId());
    // A full stop is the character after the hyphen.
    await deleteAll(run, byId.startAt(`${version}-`).endBefore(`${version}.`));
  }
}
