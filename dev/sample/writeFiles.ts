import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import pLimit from 'p-limit';

import type { MarketHistory, TradingDay } from '@/domain/market';

import { type SampleMarket, sampleMarket, type SampleOptions } from './sampleMarket';

const FILES_AT_ONCE = 8;
const ZIP_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 };

/** data.go.kr's name for each of a day's columns. */
const COLUMNS = {
  srtnCd: 'codes',
  itmsNm: 'names',
  mrktCtg: 'markets',
  clpr: 'close',
  vs: 'change',
  mkp: 'open',
  hipr: 'high',
  lopr: 'low',
  trqu: 'volume',
  trPrc: 'tradedValue',
  lstgStCnt: 'listedShares',
  mrktTotAmt: 'marketCap',
} as const;

function dayCsv(day: TradingDay): string {
  const date = day.date.replaceAll('-', '');
  const columns = Object.values(COLUMNS).map((name) => day[name]);
  const lines = day.codes.map((_, at) => `${date},${columns.map((column) => column[at]).join()}`);
  return `basDt,${Object.keys(COLUMNS).join()}\n${lines.join('\n')}\n`;
}

/**
 * Writes `daily/YYYYMMDD.csv.gz` for each day, `sectors.csv`, and `kospi.csv` and `kosdaq.csv` up to the last
 * of those days. So a market can be written in parts, each with a slice of its `days`.
 */
export async function writeMarketFiles(
  folder: string,
  { days, sectorOf, indices }: MarketHistory,
): Promise<void> {
  await mkdir(join(folder, 'daily'), { recursive: true });
  await pLimit(FILES_AT_ONCE).map(days, async (day) => {
    const bytes = await promisify(gzip)(dayCsv(day), ZIP_OPTIONS);
    await writeFile(join(folder, 'daily', `${day.date.replaceAll('-', '')}.csv.gz`), bytes);
  });

  const writeTable = async (name: string, header: string, lines: string[]): Promise<void> => {
    if (lines.length > 0) await writeFile(join(folder, `${name}.csv`), `${[header, ...lines].join('\n')}\n`);
  };
  await writeTable(
    'sectors',
    '종목코드,업종명',
    [...sectorOf].map(([code, sector]) => `${code},"${sector}"`),
  );
  const lastDate = days.at(-1)?.date ?? '';
  for (const { market, points } of indices) {
    const lines = points.filter(({ date }) => date <= lastDate).map(({ date, close }) => `${date},${close}`);
    await writeTable(market.toLowerCase(), 'date,close', lines);
  }
}

/** Writes an invented market as the exchange's files, and returns it. */
export async function writeSampleMarket(folder: string, options?: SampleOptions): Promise<SampleMarket> {
  const market = sampleMarket(options);
  await writeMarketFiles(folder, market);
  return market;
}
