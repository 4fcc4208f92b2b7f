import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { MarketHistory } from '@/domain/market';
import type { Bars } from '@/engine/types';
import { readHistory } from '@/server/files';
import { stockHistories } from '@/server/scan/stockHistories';

export interface ChartedStock {
  code: string;
  name: string;
  bars: Bars;
}

export interface ChartedMarket {
  dates: string[];
  stocks: ChartedStock[];
}

function chartMarket(history: MarketHistory): ChartedMarket {
  const names = new Map<string, string>();
  for (const day of history.days) day.codes.forEach((code, row) => names.set(code, day.names[row]));
  return {
    dates: history.days.map((day) => day.date),
    stocks: Array.from(stockHistories(history), ({ code, bars }) => ({
      code,
      name: names.get(code) ?? '',
      bars,
    })),
  };
}

/** Named after every file under `path` and its time of change, so that changed data is read afresh. */
function cacheFileOf(path: string): string {
  const inside = statSync(path).isDirectory()
    ? readdirSync(path, { recursive: true, encoding: 'utf8' })
    : [''];
  const stamps = inside.sort().map((name) => [resolve(path, name), statSync(join(path, name)).mtimeMs]);
  return join('.cache', 'sheets', createHash('sha1').update(stamps.join()).digest('hex'));
}

/** Every stock's adjusted bars from the exchange files at `path`. */
export async function loadMarket(path: string): Promise<ChartedMarket> {
  const cacheFile = cacheFileOf(path);
  if (existsSync(cacheFile)) return deserialize(readFileSync(cacheFile));

  const market = chartMarket(await readHistory([path]));
  const draft = `${cacheFile}.${process.pid}`;
  mkdirSync(dirname(cacheFile), { recursive: true });
  writeFileSync(draft, serialize(market));
  renameSync(draft, cacheFile);
  return market;
}
