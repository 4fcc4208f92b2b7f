import type { Market, TradingDay } from '@/domain/market';

/** How the stocks of one market carry over from one day to the next. */
export interface Overlap {
  /** Listed on both days. */
  common: number;
  /** Listed only on the earlier day, or only on the later. */
  gone: number;
  arrived: number;
  /** With a base price other than the earlier close, and no change in shares to explain it. */
  unchained: number;
  /** With the same close and change on both days. */
  repeated: number;
}

export function overlapOf(earlier: TradingDay, later: TradingDay): Record<Market, Overlap> {
  const none = (): Overlap => ({ common: 0, gone: 0, arrived: 0, unchained: 0, repeated: 0 });
  const [kospi, kosdaq] = [none(), none()];
  const tally = (market: Market): Overlap => (market === 'KOSPI' ? kospi : kosdaq);

  let from = 0;
  let to = 0;
  while (from < earlier.codes.length && to < later.codes.length) {
    if (earlier.codes[from] === later.codes[to]) {
      const overlap = tally(later.markets[to]);
      const close = earlier.close[from];
      overlap.common++;
      if (
        later.close[to] - later.change[to] !== close &&
        later.listedShares[to] === earlier.listedShares[from]
      ) {
        overlap.unchained++;
      }
      if (later.close[to] === close && later.change[to] === earlier.change[from]) overlap.repeated++;
      from++;
      to++;
    } else if (earlier.codes[from] < later.codes[to]) tally(earlier.markets[from++]).gone++;
    else tally(later.markets[to++]).arrived++;
  }
  for (const market of earlier.markets.slice(from)) tally(market).gone++;
  for (const market of later.markets.slice(to)) tally(market).arrived++;
  return { KOSPI: kospi, KOSDAQ: kosdaq };
}
