import { addDays, koreaDate, previousTradingDay } from '@/domain/calendar';
import { dayFigures, type MarketHistory, MARKETS, type TradingDay } from '@/domain/market';
import type { SignalKey } from '@/domain/signals';
import { closuresBetween } from '@/server/calendar';

import { drawCompanies } from './companies';
import { drawCourse, drawFactor } from './course';
import { indexOf } from './indices';
import { planter } from './planting';
import { addQuotes } from './quotes';
import { Random } from './random';
import { SECTORS } from './sectors';

export interface SampleOptions {
  seed?: number;
  /** How many are listed on the last day. */
  stocks?: number;
  days?: number;
  /** The market ends on the last trading day up to this date; by default, the last before today in Korea. */
  lastDay?: string;
}

/** Days are positions in `days`. A pattern that is still forming has its breakout past the last of them. */
interface PlantedPattern {
  code: string;
  type: SignalKey;
  start: number;
  end: number;
  breakout: number;
}

export interface SampleMarket extends MarketHistory {
  planted: PlantedPattern[];
}

/** Its market ends quietly, with bullish and bearish signals about even. */
const DEFAULT_SEED = 2;

function tradingDates(count: number, lastDay: string): string[] {
  const closures = closuresBetween(addDays(lastDay, -2 * count - 14), lastDay);
  let date = addDays(lastDay, 1);
  return Array.from({ length: count }, () => (date = previousTradingDay(date, closures))).reverse();
}

function blankDay(date: string, rowCount: number): TradingDay {
  return { date, codes: [], names: [], markets: [], ...dayFigures(() => new Float64Array(rowCount)) };
}

/** An invented market. Its prices depend only on the seed and the two sizes. */
export function sampleMarket(options: SampleOptions = {}): SampleMarket {
  const {
    seed = DEFAULT_SEED,
    stocks = 2770,
    days: dayCount = 500,
    lastDay = addDays(koreaDate(Date.now()), -1),
  } = options;
  const random = new Random(seed);
  const companies = drawCompanies(stocks, dayCount, random);
  const days = tradingDates(dayCount, lastDay).map((date, at) =>
    blankDay(date, companies.filter(({ listed }) => listed.from <= at && at < listed.to).length),
  );

  const economy = drawFactor(dayCount, 0.008, random);
  const groups = [...MARKETS, ...SECTORS.map(({ name }) => name)];
  const movesOf = Object.fromEntries(groups.map((group) => [group, drawFactor(dayCount, 0.005, random)]));
  const plant = planter(dayCount, random);
  const planted: PlantedPattern[] = [];
  for (const company of companies) {
    const [market, sector] = [movesOf[company.market], movesOf[company.sector]];
    const sharedMoves = economy.map((move, day) => move + market[day] + sector[day]);
    const plantings = company.role === 'plain' ? plant() : [];
    addQuotes(days, company, drawCourse(company, sharedMoves, plantings, random), random);
    for (const { type, start, end, breakout } of plantings) {
      planted.push({ code: company.code, type, start, end, breakout });
    }
  }

  // As in the exchange's own list, some recent listings have no sector yet.
  const classified = companies.filter(({ listed }) => listed.from < dayCount * 0.8);
  const sectorOf = new Map(classified.map(({ code, sector }) => [code, sector]));
  return { days, sectorOf, indices: MARKETS.map((market) => indexOf(days, market)), planted };
}
