import { TO_RECOMPUTE } from '@/server/files/cells/numbers';
import { type Column, labelOf } from '@/server/files/columns';
import type { FileDay } from '@/server/files/downloads';
import { Refusal } from '@/server/refusal';

/** Sources write these as 0, a dash or nothing for a stock that did not trade. */
const TRADING_FIGURES = ['open', 'high', 'low', 'change', 'volume', 'tradedValue'] as const;

export function noPrices(file: string, date?: string): Refusal {
  return new Refusal(
    `${file} holds no prices${date ? ` for ${date}` : ''}: the market was closed or had not opened. Download a trading day, after its close.`,
  );
}

/** True of 193908000000 for 193908072315: a figure that once passed through 1.93908E+11. */
function isRoundingOf(figure: number, exact: number): boolean {
  const digits = String(Math.abs(figure)).replace(/0+$/, '').length;
  return digits > 0 && Number(exact.toPrecision(digits)) === figure;
}

/** Fills in an untraded stock's blanks and the figures that follow from others, and refuses any other blank. */
export function fillBlanks(day: FileDay): void {
  const { open, high, low, close, change, volume, tradedValue, listedShares, marketCap } = day;
  const blank = (at: number, column: Column): Refusal =>
    new Refusal(
      `${day.file}, row ${day.rows[at]}: ${day.codes[at]} has no usable ${labelOf(column)}. The file is cut short or was altered; download it again.`,
    );

  for (let at = 0; at < close.length; at++) {
    if (Number.isNaN(close[at])) throw blank(at, 'close');
    if (Number.isNaN(open[at] + high[at] + low[at] + change[at] + volume[at] + tradedValue[at])) {
      const traded = open[at] > 0 || high[at] > 0 || low[at] > 0;
      for (const figure of TRADING_FIGURES) {
        if (!Number.isNaN(day[figure][at])) continue;
        if (traded) throw blank(at, figure);
        day[figure][at] = 0;
      }
    }
    if (Number.isNaN(marketCap[at])) throw blank(at, 'marketCap');
    if (listedShares[at] === TO_RECOMPUTE) listedShares[at] = marketCap[at] / close[at];
    if (!Number.isInteger(listedShares[at])) throw blank(at, 'listedShares');
    const cap = marketCap[at];
    const exactCap = close[at] * listedShares[at];
    if (cap !== exactCap && (cap === TO_RECOMPUTE || isRoundingOf(cap, exactCap))) marketCap[at] = exactCap;
  }
}
