import { MARKETS } from '@/domain/market';
import { hasStatus, SIGNAL_KEYS, type Signal, type SignalKey } from '@/domain/signals';
import { SNAPSHOT_WINDOW_DAYS } from '@/domain/snapshot';
import { DICTIONARIES } from '@/locales/translate';
import type { Survey } from '@/server/scan';
import { groupBy } from '@/utils/collections';
import { formatNumber } from '@/utils/format';

import { formatTable } from './output';

function signalTable({ date, signals }: Survey): string {
  const ofType = groupBy(signals, (signal) => signal.type);
  const count = (type: SignalKey, test: (signal: Signal) => boolean): string =>
    formatNumber(ofType.get(type)!.filter(test).length);
  return formatTable(
    [
      { title: 'Condition', cell: (type) => type },
      { title: 'Name', cell: (type) => DICTIONARIES.ko[`signal.${type}`] },
      { title: 'Signals', align: 'right', cell: (type) => count(type, () => true) },
      {
        title: 'Last day',
        align: 'right',
        cell: (type) => count(type, ({ occurredOn }) => occurredOn === date),
      },
      {
        title: 'Forming',
        align: 'right',
        cell: (type) => (hasStatus(type) ? count(type, ({ status }) => status === 'forming') : ''),
      },
    ],
    SIGNAL_KEYS.filter((type) => ofType.has(type)),
  );
}

/** The totals come last, where they are still on the screen after the long table. */
export function formatSummary(survey: Survey): string {
  const { date, tradingDates, stocks, signals, sectors, indices } = survey;
  const markets = MARKETS.map(
    (market) => `${market} ${formatNumber(stocks.filter((stock) => stock.market === market).length)}`,
  );
  const levels = indices.map(({ market, points }) => {
    const last = points[points.length - 1];
    return `${market} ${formatNumber(last.close, 2)}${last.date === date ? '' : ` (${last.date})`}`;
  });
  return [
    ...(signals.length > 0 ? [signalTable(survey)] : []),
    `As of    ${date} close`,
    `Days     ${formatNumber(tradingDates.length)}, from ${tradingDates[0]}`,
    `Stocks   ${formatNumber(stocks.length)} (${markets.join(', ')})`,
    `Signals  ${formatNumber(signals.length)} in the last ${SNAPSHOT_WINDOW_DAYS} trading days`,
    `Sectors  ${sectors.length}`,
    `Indices  ${levels.join(', ') || 'none'}`,
  ].join('\n');
}
