import { DAY_FIGURES, dayFigures, type DayFigure, type Market, type TradingDay } from '@/domain/market';
import { marketsOf } from '@/server/checks';

import { digestOf, packJson, unpackJson } from './documents';

/** Well under Firestore's 1 MiB for a document. */
const DAY_PART_BYTES = 700_000;

/** The document at `tradingDays/{date}`, which names the parts that hold the day's rows. */
export interface StoredDay {
  date: string;
  markets: Market[];
  stockCount: number;
  digest: string;
  parts: number;
}

type PlainDay = Omit<TradingDay, DayFigure> & Record<DayFigure, number[]>;

export function packDay(day: TradingDay): { stored: StoredDay; parts: Buffer[] } {
  const { date, codes, names, markets } = day;
  const figures = Object.fromEntries(DAY_FIGURES.map((figure) => [figure, Array.from(day[figure])]));
  const plain = { date, codes, names, markets, ...figures };
  const data = packJson(plain);
  const parts = Array.from({ length: Math.ceil(data.length / DAY_PART_BYTES) }, (_, part) =>
    data.subarray(part * DAY_PART_BYTES, (part + 1) * DAY_PART_BYTES),
  );
  const stored = {
    date,
    markets: marketsOf(day),
    stockCount: codes.length,
    digest: digestOf(plain),
    parts: parts.length,
  };
  return { stored, parts };
}

export function unpackDay(parts: Buffer[]): TradingDay {
  const plain = unpackJson<PlainDay>(Buffer.concat(parts));
  return { ...plain, ...dayFigures((figure) => new Float64Array(plain[figure])) };
}
