import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { BarSpan } from '@/components/chart/geometry';
import type { SignalKey } from '@/domain/signals';
import { detectSignals } from '@/engine';
import type { Detection, PatternState } from '@/engine/types';

import type { ChartedMarket, ChartedStock } from './market';

export interface SampleRequest {
  types: SignalKey[];
  states: PatternState[];
  seed: number;
  count: number;
  from?: string;
  to?: string;
  code?: string;
}

/** One chart of a sheet. */
export interface Cell {
  stock: ChartedStock;
  span: BarSpan;
  detections: Detection[];
}

/** A sample is drawn from a pool this many times its size, so that a few stocks cannot fill it. */
const POOL_MULTIPLE = 10;
const CONTEXT = { fewestBars: 25, share: 0.35 };
const STRETCH_BARS = 120;

function shuffled<Item>(items: Item[], seed: number): Item[] {
  const random = mersenne(seed);
  return items
    .map((item) => ({ item, rank: uniformFloat64(random) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

/** Visits stocks in random order, and stops as soon as the pool is full. */
function drawCells(
  { dates, stocks }: ChartedMarket,
  { seed, count, code, from = dates[0], to = dates[dates.length - 1] }: SampleRequest,
  cellsOf: (stock: ChartedStock, isInPeriod: (bar: number) => boolean) => Cell[],
): Cell[] {
  const pool: Cell[] = [];
  for (const stock of shuffled(stocks, seed)) {
    if (pool.length >= POOL_MULTIPLE * count) break;
    if (code && stock.code !== code) continue;
    const { day } = stock.bars;
    pool.push(...cellsOf(stock, (bar) => dates[day[bar]] >= from && dates[day[bar]] <= to));
  }
  return shuffled(pool, seed).slice(0, count);
}

function wantedDetections({ bars }: ChartedStock, { types, states }: SampleRequest): Detection[] {
  return detectSignals(bars).filter(
    ({ type, pattern }) => types.includes(type) && states.includes(pattern?.state ?? 'completed'),
  );
}

/** Random detections. Each chart ends on its signal's day, so that what followed cannot sway the judgement. */
export function sampleDetections(market: ChartedMarket, request: SampleRequest): Cell[] {
  return drawCells(market, request, (stock, isInPeriod) =>
    wantedDetections(stock, request)
      .filter(({ at }) => isInPeriod(at))
      .map((detection) => {
        const start = Math.min(detection.since, ...detection.anchors.map(({ bar }) => bar));
        const context = Math.max(CONTEXT.fewestBars, Math.round(CONTEXT.share * (detection.at - start)));
        return {
          stock,
          span: { first: Math.max(0, start - context), last: detection.at },
          detections: [detection],
        };
      }),
  );
}

/** Random stretches of chart, chosen without regard to what they hold, with the detections inside each. */
export function sampleStretches(market: ChartedMarket, request: SampleRequest): Cell[] {
  const stretches = drawCells(market, request, (stock, isInPeriod) => {
    const cells: Cell[] = [];
    const newest = stock.bars.day.findLastIndex((_, bar) => isInPeriod(bar));
    for (let last = newest; last >= STRETCH_BARS - 1 && isInPeriod(last); last--) {
      cells.push({ stock, span: { first: last - STRETCH_BARS + 1, last }, detections: [] });
    }
    return shuffled(cells, request.seed + market.stocks.indexOf(stock)).slice(0, 1);
  });
  return stretches.map(({ stock, span }) => ({
    stock,
    span,
    detections: wantedDetections(stock, request).filter(
      ({ since, pattern }) => (pattern?.startBar ?? since) >= span.first && since <= span.last,
    ),
  }));
}
