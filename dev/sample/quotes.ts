import type { TradingDay } from '@/domain/market';

import type { Company } from './companies';
import type { Course } from './course';
import type { Random } from './random';
import { onTick, tradable } from './ticks';

/** Adds a company's row, as the exchange would publish it, to each day on which it is listed. */
export function addQuotes(
  days: readonly TradingDay[],
  company: Company,
  course: Course,
  random: Random,
): void {
  const { listed, halt, shareRatio = 1, volatility } = company;
  const { level, activity } = course;
  // Both start as they were before any split or consolidation.
  let scale = (company.price * shareRatio) / Math.exp(level[level.length - 1]);
  let shares = Math.round(company.marketCap / company.price / shareRatio);
  let close = onTick(scale * Math.exp(level[Math.max(0, listed.from - 1)]));

  for (let at = listed.from; at < listed.to; at++) {
    const day = days[at];
    const row = day.codes.length;
    let base = close;
    if (at === halt?.to) {
      scale /= shareRatio;
      shares = Math.round(shares * shareRatio);
      base = onTick(close / shareRatio);
    }

    if (!halt || at < halt.from || at >= halt.to) {
      const spread = volatility * activity[at];
      close = tradable(scale * Math.exp(level[at]), base);
      const open = tradable(base + 0.2 * (close - base) + 0.25 * base * spread * random.bell(), base);
      const high = tradable(Math.max(open, close) * (1 + 0.62 * spread * Math.abs(random.bell())), base);
      const low = tradable(Math.min(open, close) * (1 - 0.54 * spread * Math.abs(random.bell())), base);
      const interest = activity[at] ** 2 * (0.7 + (0.4 * Math.abs(close / base - 1)) / volatility);
      const volume = Math.ceil(shares * company.turnover * interest * random.between(0.65, 1.35));
      day.open[row] = open;
      day.high[row] = high;
      day.low[row] = low;
      day.volume[row] = volume;
      day.tradedValue[row] = Math.round((volume * (open + high + low + close)) / 4);
    }
    day.close[row] = close;
    day.change[row] = close - base;
    day.listedShares[row] = shares;
    day.marketCap[row] = close * shares;
    day.codes.push(company.code);
    day.names.push(company.name);
    day.markets.push(company.market);
  }
}
