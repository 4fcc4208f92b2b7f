import { dayFigures, type DayFigures } from '@/domain/market';
import type { FileDay } from '@/server/files';
import { Refusal } from '@/server/refusal';

/** The portal's other units start at a thousand won or shares. */
const UNIT_MISMATCH = 500;

/** True when `figure` is the start of `whole`, as the last cell of a file that ends too soon is. */
function isCutFrom(figure: number, whole: number): boolean {
  return Number.isInteger(whole) && String(whole).startsWith(String(figure));
}

function faultOf(day: DayFigures, at: number): string | undefined {
  const open = day.open[at];
  const high = day.high[at];
  const low = day.low[at];
  const close = day.close[at];
  const change = day.change[at];
  const volume = day.volume[at];
  const tradedValue = day.tradedValue[at];
  const shares = day.listedShares[at];
  const cap = day.marketCap[at];

  if (close <= 0 || close - change <= 0) {
    return `has an impossible bar: close ${close} after a change of ${change}`;
  }
  if (open !== 0 && !(low > 0 && low <= open && low <= close && high >= open && high >= close)) {
    return `has an impossible bar: open ${open}, high ${high}, low ${low}, close ${close}`;
  }
  if (high < 0 || low < 0 || volume < 0 || tradedValue < 0 || shares < 0 || cap < 0) {
    return 'has an impossible bar: a negative figure';
  }
  if (Math.max(high, close, close - change, volume, tradedValue, shares) > Number.MAX_SAFE_INTEGER) {
    return 'has an impossible bar: a figure with too many digits';
  }
  if (cap !== close * shares && (isCutFrom(cap, close * shares) || isCutFrom(shares, cap / close))) {
    return `is cut short: a market cap of ${cap} is not ${shares} shares at ${close}`;
  }
  return undefined;
}

/** Whether amounts in won are of the same order as their counts of shares times the price. */
function inSameUnits(amounts: Float64Array, counts: Float64Array, prices: Float64Array): boolean {
  let misfits = 0;
  for (let at = 0; at < prices.length; at++) {
    const ratio = amounts[at] / (counts[at] * prices[at]);
    if (ratio > UNIT_MISMATCH || ratio < 1 / UNIT_MISMATCH) misfits++;
  }
  return misfits <= prices.length / 2;
}

/** Refuses figures in other units, a duplicate code, and a row that no market could have produced. */
export function checkBars(day: FileDay): void {
  const { codes, tradedValue, volume, marketCap, listedShares, close } = day;
  if (!inSameUnits(tradedValue, volume, close) || !inSameUnits(marketCap, listedShares, close)) {
    throw new Refusal(
      `${day.file}: its traded values or market caps do not fit its prices, so they are in other units. Download it in won (원) and shares (주).`,
    );
  }
  // Days come in many shapes, which would slow the look-up of each column in each row.
  const figures = dayFigures((figure) => day[figure]);
  for (let at = 0; at < close.length; at++) {
    const isDuplicate = at > 0 && codes[at] === codes[at - 1];
    const fault = isDuplicate ? `is a duplicate code, also in row ${day.rows[at - 1]}` : faultOf(figures, at);
    if (fault) {
      throw new Refusal(
        `${day.file}, row ${day.rows[at]}: ${day.codes[at]} ${fault}. Correct the row, or download the file again.`,
      );
    }
  }
}
