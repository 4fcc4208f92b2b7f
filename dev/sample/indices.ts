import { type IndexSeries, isPreferredShare, type Market, type TradingDay } from '@/domain/market';
import { roundTo } from '@/utils/numbers';

const FIRST_CLOSE: Record<Market, number> = { KOSPI: 2650, KOSDAQ: 860 };

function growthOn({ codes, markets, close, change, listedShares }: TradingDay, market: Market): number {
  let atClose = 0;
  let atBase = 0;
  for (let row = 0; row < codes.length; row++) {
    if (markets[row] !== market || isPreferredShare(codes[row])) continue;
    atClose += close[row] * listedShares[row];
    atBase += (close[row] - change[row]) * listedShares[row];
  }
  return atBase > 0 ? atClose / atBase : 1;
}

/** A market's common shares, weighted by market cap and chained day by day. */
export function indexOf(days: readonly TradingDay[], market: Market): IndexSeries {
  let close = FIRST_CLOSE[market];
  return {
    market,
    points: days.map((day) => ({ date: day.date, close: roundTo((close *= growthOn(day, market)), 2) })),
  };
}
