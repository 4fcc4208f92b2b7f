import { barsAlong, barsFromRows, sliceBars } from '@/test/support/syntheticBars';
import { rawRowsOf } from '@/test/support/syntheticMarket';

/**
 * `[day, close]` corners, where day 0 is the first snapshot's. A steep fall and then a gentle one to a slightly
 * lower low make both a double bottom, with its neckline near 11,270, and a bullish RSI divergence.
 */
const twoLows = (lastLow) => [
  [lastLow - 44, 13_600],
  [lastLow - 24, 10_000],
  [lastLow - 13, 11_200],
  [lastLow, 9_940],
];

/** Stocks with textbook charts, far from every threshold. In code order they alternate between the markets. */
export const SCRIPTED = {
  completed: {
    code: '990010',
    name: '한결반도체',
    path: [...twoLows(-4), [-2, 10_900], [-1, 11_550], [1, 11_750]],
  },
  completesNext: { code: '990020', name: '두루전자', path: [...twoLows(-4), [0, 11_000], [1, 11_600]] },
  failsNext: {
    code: '990030',
    name: '모래소재',
    path: [...twoLows(-4), [-2, 10_450], [0, 10_600], [1, 9_600]],
  },
  keepsForming: { code: '9900A0', name: '푸른칩스', path: [...twoLows(-4), [-2, 10_500], [1, 10_850]] },
  beginsNext: { code: '9900B0', name: '새벽광학', path: [...twoLows(-1), [0, 10_010], [1, 10_550]] },
  /** Its divergence is too old for a five-day window, so only a search that ignored it would list this stock. */
  withoutDivergence: {
    code: '9900C0',
    name: '느티정밀',
    path: [...twoLows(-11), [-2, 11_100], [-1, 11_550], [1, 11_450]],
  },
  delistedNext: { code: '9900D0', name: '저녁테크', path: [[0, 9_000]] },
  justListed: { code: '9900E0', name: '첫날로보틱스', path: [[1, 20_000]], firstTraded: 0 },
  halted: { code: '9900F0', name: '쉼표산업', path: [[-20, 12_000]], listedUntil: 1 },
};

const WICK = 0.006;

/** The exchange's rows for a scripted stock, where `dayZero` is day 0's position in the market. */
export function scriptedRows(stock, dayZero, listedShares) {
  const { path, firstTraded = -dayZero, listedUntil = path.at(-1)[0] } = stock;
  const corners = [[0, 12_000], ...path.map(([day, close]) => [dayZero + day, close])];
  const closes = [...barsAlong(corners, { noise: 0 }).close];
  const candles = closes.map((close, day) => {
    const open = 0.8 * (closes[day - 1] ?? close) + 0.2 * close;
    const [high, low] = [Math.max(open, close) * (1 + WICK), Math.min(open, close) * (1 - WICK)];
    const fadingVolume = 100_000 + 4_000 * Math.min(50, dayZero - day);
    return [open, high, low, close, fadingVolume].map(Math.round);
  });
  const bars = sliceBars(barsFromRows(candles), dayZero + firstTraded);
  return rawRowsOf(bars, { shares: { [bars.day[0]]: listedShares }, listedUntil: dayZero + listedUntil });
}
