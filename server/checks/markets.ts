import { type Market, MARKETS, type TradingDay } from '@/domain/market';
import type { Downloads, FileDay } from '@/server/files';
import { Refusal } from '@/server/refusal';

/** A file is of one market when this share of its known codes is. The rest have moved there since. */
const ONE_MARKET_SHARE = 0.95;
/** Enough for a day on either side, each in two halves. */
const NEARBY_DAYS = 4;

/** Each code's market according to the sector files and, above them, the days nearest to a date. */
export function knownMarkets(
  date: string,
  downloads: Downloads,
  stored: readonly TradingDay[],
): Map<string, Market> {
  const distance = (day: { date: string }): number => Math.abs(Date.parse(day.date) - Date.parse(date));
  const nearby = [...stored, ...downloads.days]
    .filter((day) => day.markets)
    .sort((a, b) => distance(b) - distance(a))
    .slice(-NEARBY_DAYS);
  const known = new Map(downloads.sectors.flatMap(({ marketOf }) => [...marketOf]));
  for (const { codes, markets } of nearby) markets?.forEach((market, at) => known.set(codes[at], market));
  return known;
}

/** The market of each row of a file that has no market column. Known codes outweigh `--market`. */
export function inferMarkets(day: FileDay, known: Map<string, Market>, stated?: Market): Market[] {
  const markets = day.codes.map((code) => known.get(code));
  const found = markets.filter((market) => market !== undefined);

  if (found.length < markets.length / 2) {
    if (stated) return markets.map(() => stated);
    throw new Refusal(
      `${day.file} has no market column (시장구분), and its codes are not known from other files or days. Give --market KOSPI or --market KOSDAQ, or download the report for all markets (전체).`,
    );
  }
  const only = MARKETS.find(
    (market) => found.filter((other) => other === market).length >= found.length * ONE_MARKET_SHARE,
  );
  if (only) return markets.map(() => only);

  const unknown = markets.indexOf(undefined);
  if (unknown < 0) return found;
  throw new Refusal(
    `${day.file}, row ${day.rows[unknown]}: the market of ${day.codes[unknown]} is unknown, and the file holds both markets without a market column (시장구분). Download it again with that column.`,
  );
}
