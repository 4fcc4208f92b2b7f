import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import pLimit from 'p-limit';

import type { MarketHistory, TradingDay } from '@/domain/market';

import { type SampleMarket, sampleMarket, type SampleOptions } from './sampleMarket';

const FILES_AT_ONCE = 8;
const ZIP_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 };

/** A day under data.go.kr's column names. */
function dayCsv(day: TradingDay): string {
  const {
    codes,
    names,
    markets,
    close,
    change,
    open,
    high,
    low,
    volume,
    tradedValue,
    listedShares,
    marketCap,
  } = day;
  const date = day.date.replaceAll('-', '');
  const lines = codes.map(
    (code, at) =>
      `${date},${code},${names[at]},${markets[at]},${close[at]},${change[at]},${open[at]},${high[at]},${low[at]},` +
      `${volume[at]},${tradedValue[at]},${listedShares[at]},${marketCap[at]}\n`,
  );
  return `basDt,srtnCd,itmsNm,mrktCtg,clpr,vs,mkp,hipr,lopr,trqu,trPrc,lstgStCnt,mrktTotAmt\n${lines.join('')}`;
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
