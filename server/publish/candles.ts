import { chunksOf, inChunks, packedValue, packedWrite } from '@/server/store';
import { groupBy } from '@/utils/collections';

import { candleChanges, ledgerIdOf, recordChanges, type Ledger } from './candleLedger';
import { WRITES_AT_ONCE } from './collections';
import type { Run } from './run';
import type { Snapshot } from './versioned';

const LEDGERS = 'candleLedgers';

/**
 * Makes `candles/` hold exactly the snapshot's candles, without reading one. Each commit carries its own
 * ledger entry, so the ledgers are right wherever a run stops.
 */
export async function syncCandles(run: Run, { content, chartOf }: Snapshot): Promise<void> {
  const { docs } = await run.firestore.collection(LEDGERS).get();
  const stored = new Map(docs.map((document) => [document.id, document]));
  const stocksOf = groupBy(content.stocks, (stock) => ledgerIdOf(stock.code));

  const syncLedger = async ([id]: string[]): Promise<void> => {
    const document = stored.get(id);
    const ledger = (document && packedValue<Ledger>(document)) ?? {};
    const wanted = (stocksOf.get(id) ?? []).flatMap(({ code }) => chartOf(code).candles);
    for (const changes of chunksOf(candleChanges(ledger, wanted), WRITES_AT_ONCE - 1)) {
      recordChanges(ledger, changes);
      await run.commit([
        ...changes.map(({ code, date, written }) => ({
          path: `candles/${code}/days/${date}`,
          data: written?.candle,
        })),
        packedWrite(`${LEDGERS}/${id}`, ledger),
      ]);
    }
  };
  const ids = new Set([...stocksOf.keys(), ...stored.keys()]);
  await inChunks([...ids], 1, syncLedger, run.progress?.('Updating candles'));
}
