import { expect } from 'vitest';

import { SIGNAL_CATALOGUE } from '@/domain/signals';
import { detectSignals } from '@/engine';
import { stockHistories } from '@/server/scan';

// Shares only the detections with the product: moves come from the raw rows, and medians from sorting.

/** What became of one share bought at the open of `entry`, counting the shares held day by day. */
function holdingMove(rows, entry, lastDay) {
  const isTraded = (row) => rows.open[row] > 0 && rows.volume[row] > 0;
  if (!isTraded(entry)) return undefined;
  let [held, worth, lastTraded] = [1, rows.close[entry], entry];
  for (let row = entry + 1; rows.day[row] <= lastDay; row++) {
    const reset = (rows.close[row] - rows.change[row]) / rows.close[row - 1];
    const sharesLeft = rows.listedShares[row] / rows.listedShares[row - 1];
    const isAuction =
      isTraded(row) && lastTraded < row - 1 && rows.listedShares[row] === rows.listedShares[lastTraded];
    if (Math.abs(reset - 1) > 0.005 + 1e-12) held /= isAuction ? 1 : reset;
    else if (sharesLeft <= 0.5 && rows.close[row] > 1.3 * rows.close[row - 1]) held *= sharesLeft;
    if (isTraded(row)) [worth, lastTraded] = [held * rows.close[row], row];
  }
  return 100 * (worth / rows.open[entry] - 1);
}

const published = (figure) => expect.closeTo(figure, 1.95);

/** `ordered` moves are `{ day, move }` in ascending order. */
function statsOf(ordered, weightOf, direction) {
  const sum = (moves) => moves.reduce((total, each) => total + weightOf(each), 0);
  const total = sum(ordered);
  const reaching = (share) => {
    let passed = 0;
    return ordered.find((each) => (passed += weightOf(each)) >= share * total).move;
  };
  const itsWay = ordered.filter(({ move }) => (direction === 'bull' ? move : -move) > 1e-9);
  return {
    itsWayPct: published((100 * sum(itsWay)) / total),
    medianPct: published((reaching(0.5 - 1e-9) + reaching(0.5 + 1e-9)) / 2),
  };
}

/** The expected records of some one-way signal types, with each figure as a matcher for its rounded form. */
export function plainTrackRecord(history, types) {
  const stocks = [...stockHistories(history)].map((stock) => ({
    ...stock,
    detections: detectSignals(stock.bars).filter(({ type }) => types.includes(type)),
  }));
  const records = types.map((type) => {
    const decided = stocks
      .flatMap(({ detections }) => detections.filter((detection) => detection.type === type))
      .filter(
        ({ pattern, since, at }) => pattern?.droppedAt || (pattern?.state === 'completed' && since < at),
      );
    const completed = decided.filter(({ pattern }) => pattern.state === 'completed');
    const completion = {
      cases: decided.length,
      completedPct: published((100 * completed.length) / decided.length),
    };
    return {
      type,
      direction: SIGNAL_CATALOGUE[type].lean,
      horizons: [],
      ...(decided.length > 0 && { completion }),
    };
  });

  for (const days of [5, 20]) {
    const movesAfter = (knownDaysOf) =>
      stocks
        .flatMap((stock) =>
          knownDaysOf(stock)
            .filter((day) => day >= 0 && day + days < history.days.length)
            .map((day) => ({
              day,
              move: holdingMove(stock.rows, stock.rows.day.indexOf(day + 1), day + days),
            })),
        )
        .filter(({ move }) => move !== undefined)
        .sort((a, b) => a.move - b.move);
    const countByDay = (moves) => {
      const counts = history.days.map(() => 0);
      for (const { day } of moves) counts[day]++;
      return counts;
    };
    const everyMove = movesAfter(({ rows }) => [...rows.day].map((day) => day - 1));
    const stocksOn = countByDay(everyMove);
    for (const { type, direction, horizons } of records) {
      const cases = movesAfter(({ bars, detections }) =>
        detections
          .filter(
            (detection) =>
              detection.type === type && (detection.pattern?.state ?? 'completed') === 'completed',
          )
          .map(({ pattern, since, at }) => bars.day[pattern ? at : since]),
      );
      const casesOn = countByDay(cases);
      const market = statsOf(everyMove, ({ day }) => casesOn[day] / stocksOn[day], direction);
      horizons.push({ days, cases: cases.length, signal: statsOf(cases, () => 1, direction), market });
    }
  }
  return records;
}
