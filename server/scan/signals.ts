import { overallQuality, SIGNAL_CATALOGUE, signalId, type Signal } from '@/domain/signals';
import { roundPrice, type PatternChange } from '@/domain/snapshot';
import type { Detection } from '@/engine/types';
import { roundTo } from '@/utils/numbers';

import type { StockHistory } from './stockHistories';

function rounded<Values extends Record<string, number>>(
  values: Values,
  round: (value: number) => number,
): Values {
  const result: Record<string, number> = {};
  for (const name in values) result[name] = round(values[name]);
  return result as Values;
}

/** A detection with its bars turned into `dates`, the market's trading days, and its numbers rounded. */
export function toSignal({ code, bars }: StockHistory, detection: Detection, dates: string[]): Signal {
  const { type, direction, figures, pattern } = detection;
  const dateOf = (bar: number): string => dates[bars.day[bar]];
  const since = dateOf(detection.since);
  return {
    id: signalId(code, type, since),
    code,
    type,
    category: SIGNAL_CATALOGUE[type].category,
    direction,
    status: !pattern || pattern.state === 'completed' ? 'completed' : 'forming',
    occurredOn: dateOf(detection.at),
    since,
    anchors: detection.anchors.map(({ bar, price, role }) => ({
      date: dateOf(bar),
      price: roundPrice(price),
      role,
    })),
    snapshotDate: dates[dates.length - 1],
    ...(figures && { figures: rounded(figures, (value) => roundTo(value, 2)) }),
    ...(pattern && {
      startsOn: dateOf(pattern.startBar),
      endsOn: dateOf(pattern.endBar),
      quality: overallQuality(rounded(pattern.qualityParts, Math.round)),
      qualityParts: rounded(pattern.qualityParts, Math.round),
      levels: rounded(pattern.levels, roundPrice),
    }),
    ...(pattern?.failedAt !== undefined && { failedOn: dateOf(pattern.failedAt) }),
  };
}

/** What happened to a chart pattern on `bar`, the stock's latest, if anything did. */
function changeAt({ since, at, pattern }: Detection, bar: number): PatternChange['kind'] | undefined {
  if (!pattern) return undefined;
  if (pattern.failedAt === bar) return 'failed';
  if (pattern.droppedAt === bar) return pattern.state === 'expired' ? 'expired' : 'failed';
  if (pattern.state === 'completed' && at === bar) return 'completed';
  return since === bar ? 'began' : undefined;
}

/** What happened to a stock's chart patterns on the last of `dates`. */
export function changesOf(
  { code, bars }: StockHistory,
  detections: Detection[],
  dates: string[],
): PatternChange[] {
  const todaysBar = bars.day.lastIndexOf(dates.length - 1);
  const changes: PatternChange[] = [];
  for (const detection of detections) {
    const { type, direction, since } = detection;
    const kind = changeAt(detection, todaysBar);
    if (kind) changes.push({ code, type, direction, since: dates[bars.day[since]], kind });
  }
  return changes;
}
