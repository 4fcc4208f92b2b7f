import type { Command } from 'commander';

import type { Stock } from '@/domain/market';
import { matchedSignals, searchStocks } from '@/domain/search';
import { CHART_BARS, findStock, indexContent, type SignalSummary } from '@/domain/snapshot';
import { surveyMarket, type ScanOptions } from '@/server/scan';
import { formatChangePct, formatNumber, formatWon } from '@/utils/format';

import { asOfOption, fileCommand, readScanWindow, type FileFlags } from './files';
import { formatTable, print, warn, type Column } from './output';
import { CODES_GROUP, queryOptions, toQuery, type QueryFlags } from './queryFlags';

interface ScreenFlags extends FileFlags, ScanOptions, QueryFlags {
  json?: boolean;
}

interface Match extends Stock {
  /** One for each condition, in the query's order. */
  signals: SignalSummary[];
}

const STOCK_COLUMNS: Column<Match>[] = [
  { title: 'Code', cell: ({ code }) => code },
  { title: 'Name', cell: ({ name }) => name },
  { title: 'Market', cell: ({ market }) => market },
  { title: 'Close', align: 'right', cell: ({ close }) => formatNumber(close) },
  {
    title: 'Change',
    align: 'right',
    cell: ({ traded, changePct }) => (traded ? formatChangePct(changePct) : 'untraded'),
  },
  { title: 'Market cap', align: 'right', cell: ({ marketCap }) => formatWon(marketCap, 'en') },
];

function describeSignal({ occurredOn, direction, status, quality, failedOn }: SignalSummary): string {
  const ofPattern = quality === undefined ? '' : ` ${failedOn ? 'failed' : status}, quality ${quality}`;
  return `${occurredOn} ${direction}${ofPattern}`;
}

async function screen(paths: string[], flags: ScreenFlags): Promise<void> {
  const survey = surveyMarket(await readScanWindow(paths, flags));
  const index = indexContent(survey);
  const { date } = index;
  const query = toQuery(flags, survey.sectors);
  const codes = new Set(flags.codes);
  for (const code of codes) if (!findStock(index, code)) warn(`No stock has the code "${code}" on ${date}.`);
  const results = searchStocks(index, query, new Map([[CODES_GROUP, codes]])).map((stock): Match => ({
    ...stock,
    signals: matchedSignals(index, query, stock.code),
  }));

  const days = survey.tradingDates.length;
  if (results.length === 0 && days <= CHART_BARS) {
    warn(`Some conditions need over ${CHART_BARS} trading days of history, and the files give ${days}.`);
  }
  if (flags.json) return print(JSON.stringify({ date, query, count: results.length, results }));
  if (results.length === 0) return print(`No stocks match these conditions on ${date}.`);
  const signalColumns = query.conditions.map((title, position): Column<Match> => ({
    title,
    cell: ({ signals }) => describeSignal(signals[position]),
  }));
  await print(formatTable([...STOCK_COLUMNS, ...signalColumns], results));
  return print(
    `${formatNumber(results.length)} of ${formatNumber(index.stocks.length)} stocks, as of ${date} close.`,
  );
}

export function addScreenCommand(program: Command): void {
  const command = fileCommand(program, 'screen').description("run the app's search on exchange files");
  for (const option of [asOfOption(), ...queryOptions()]) command.addOption(option);
  command.option('--json', 'print { date, query, count, results } instead of a table').action(screen);
}
