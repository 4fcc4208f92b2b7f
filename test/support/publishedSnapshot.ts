import { sampleMarket } from '@/dev/sample';
import { chartPath, makeHeader, packChart, packDocuments, packSnapshot } from '@/domain/snapshot';
import { scanMarket } from '@/server/scan';

/** A small sample market as the app would find it on the server: a header, and packed documents by path. */
export function publishedSnapshot({
  lastDay,
  version,
  stocks = 130,
  market = sampleMarket({ seed: version, stocks, days: 300, lastDay }),
}) {
  const { content, chartOf } = scanMarket(market);
  const packs = packSnapshot(content);
  const publishedAt = `${lastDay}T20:00:00.000Z`;
  const header = makeHeader(content, packs, { version, publishedAt, closures: [], withdrawnVersions: [] });
  const documents = new Map([
    ...packDocuments(header, packs).map(({ path, data }) => [path, { data }]),
    ...content.stocks.map(({ code }) => [chartPath(header, code), { data: packChart(chartOf(code)) }]),
  ]);
  return { content, chartOf, packs, header, documents };
}
