import { addDays } from '@/domain/calendar';
import { type ClosePoint, type IndexSeries, type Market, MARKETS } from '@/domain/market';
import type { FileIndexPoint } from '@/server/files';
import { Refusal } from '@/server/refusal';
import { compareText } from '@/utils/collections';
import { roundTo } from '@/utils/numbers';

import { dateFault } from './clock';
import type { PlannedIndex, PlanOptions } from './plan';

/** The exchange publishes hundredths; anything finer is another program's rounding error. */
const DECIMALS = 2;
/** Trading stops for the day when an index falls 20%, and no stock may rise more than 30%. */
const MAX_STEP = 1.3;
const LONG_WEEKEND_DAYS = 4;

const placeOf = ({ file, row }: FileIndexPoint): string => `${file}, row ${row}`;

function checkedPoints(points: readonly FileIndexPoint[], now: number): Map<string, FileIndexPoint> {
  const pointOn = new Map<string, FileIndexPoint>();
  for (const point of points) {
    const { market, date } = point;
    const close = roundTo(point.close, DECIMALS);
    const fault = close > 0 && close < Infinity ? dateFault(date, now) : `${market} has no close on ${date}`;
    if (fault) throw new Refusal(`${placeOf(point)}: ${fault}. Remove the row, or download the file again.`);
    const twin = pointOn.get(date);
    if (twin && twin.close !== close) {
      throw new Refusal(
        `${placeOf(twin)} and ${placeOf(point)} differ on ${market} for ${date}: ${twin.close} against ${close}. Keep only the right one.`,
      );
    }
    pointOn.set(date, { ...point, close });
  }
  return pointOn;
}

/** Catches the other market's index under this one's name, and a close that has lost digits. */
function checkSteps(points: readonly ClosePoint[], read: ReadonlyMap<string, FileIndexPoint>): void {
  points.slice(1).forEach((later, at) => {
    const earlier = points[at];
    const suspect = read.get(later.date) ?? read.get(earlier.date);
    const step = Math.max(later.close / earlier.close, earlier.close / later.close);
    if (!suspect || step <= MAX_STEP || addDays(earlier.date, LONG_WEEKEND_DAYS) < later.date) return;
    throw new Refusal(
      `${placeOf(suspect)}: ${suspect.market} cannot go from ${earlier.close} on ${earlier.date} to ${later.close} on ${later.date}. Check that the file is whole and holds that index.`,
    );
  });
}

function planIndex(
  market: Market,
  read: Map<string, FileIndexPoint>,
  stored: readonly ClosePoint[],
  replace = false,
): PlannedIndex {
  const closeOn = new Map(stored.map(({ date, close }) => [date, close]));
  let replaced = 0;
  for (const point of read.values()) {
    const storedClose = closeOn.get(point.date) ?? point.close;
    if (storedClose !== point.close) {
      if (!replace) {
        throw new Refusal(
          `${placeOf(point)}: ${market} on ${point.date} is ${point.close}, but is already stored as ${storedClose}. If the file is the right one, import it with --replace.`,
        );
      }
      replaced++;
    }
    closeOn.set(point.date, point.close);
  }
  const points = [...closeOn]
    .map(([date, close]) => ({ date, close }))
    .sort((a, b) => compareText(a.date, b.date));
  checkSteps(points, read);
  return { series: { market, points }, added: points.length - stored.length, replaced };
}

export function planIndices(
  points: readonly FileIndexPoint[],
  stored: readonly IndexSeries[],
  { now, replace }: PlanOptions,
): PlannedIndex[] {
  return MARKETS.flatMap((market) => {
    const read = checkedPoints(
      points.filter((point) => point.market === market),
      now,
    );
    const storedPoints = stored.find((series) => series.market === market)?.points ?? [];
    return read.size > 0 ? [planIndex(market, read, storedPoints, replace)] : [];
  });
}
