import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { computeIndicators } from '@/engine/indicators';
import { prepareSeries } from '@/engine/series';
import {
  barsAlong,
  barsFromRows,
  mirrorBars,
  randomWalk,
  scaleBars,
  sliceBars,
  withHalt,
} from '@/test/support/syntheticBars';

import { detectConditions } from './index';

const detect = (bars) => detectConditions(prepareSeries(bars));
const ofType = (bars, type) => detect(bars).filter((detection) => detection.type === type);
const spansOf = (bars, type) => ofType(bars, type).map(({ since, at }) => [since, at]);
const repeated = (length, value) => Array.from({ length }, () => value);
const closing = (closes) => barsFromRows(closes.map((close) => repeated(4, close)));
const anyFactor = fc.integer({ min: 1_000, max: 1_000_000_000 }).map((parts) => parts / 999_983);

describe('on a random walk, a plain reading of the rule gives the same days', () => {
  const bars = randomWalk(3000, { seed: 2 });
  const { close, high, low } = bars;
  const { rsi, macd, macdSignal, bollingerUpper, bollingerLower, ma5, ma20, ma60, ma120 } =
    computeIndicators(close);
  const days = [...bars.day];
  const inside = (day) => close[day] < bollingerUpper[day] && close[day] > bollingerLower[day];

  test.each(
    Object.entries({
      rsi_overbought: (day) => rsi[day] > 70,
      rsi_oversold: (day) => rsi[day] < 30,
      bollinger_upper_break: (day) => close[day] >= bollingerUpper[day],
      bollinger_lower_break: (day) => close[day] <= bollingerLower[day],
      disparity20_over: (day) => close[day] / ma20[day] >= 1.05,
      disparity20_under: (day) => close[day] / ma20[day] <= 0.95,
      disparity60_over: (day) => close[day] / ma60[day] >= 1.05,
      disparity60_under: (day) => close[day] / ma60[day] <= 0.95,
      high_52w: (day) => day >= 250 && high[day] > Math.max(...high.slice(day - 250, day)),
      low_52w: (day) => day >= 250 && low[day] < Math.min(...low.slice(day - 250, day)),
      ma_aligned_up: (day) => ma5[day] > ma20[day] && ma20[day] > ma60[day] && ma60[day] > ma120[day],
      ma_aligned_down: (day) => ma5[day] < ma20[day] && ma20[day] < ma60[day] && ma60[day] < ma120[day],
    }),
  )('%s is one signal for each unbroken run', (type, holds) => {
    const starts = days.filter((day) => holds(day) && !holds(day - 1));
    const ends = days.filter((day) => holds(day) && !holds(day + 1));
    expect(starts.length).toBeGreaterThan(3);
    expect(spansOf(bars, type)).toEqual(starts.map((start, run) => [start, ends[run]]));
  });

  test.each(
    Object.entries({
      macd_golden_cross: (day) => macd[day - 1] < macdSignal[day - 1] && macd[day] > macdSignal[day],
      macd_dead_cross: (day) => macd[day - 1] > macdSignal[day - 1] && macd[day] < macdSignal[day],
      macd_zero_cross: (day) => macd[day - 1] * macd[day] < 0,
      bollinger_upper_reentry: (day) => close[day - 1] >= bollingerUpper[day - 1] && inside(day),
      bollinger_lower_reentry: (day) => close[day - 1] <= bollingerLower[day - 1] && inside(day),
      ma_golden_cross: (day) => ma20[day - 1] < ma60[day - 1] && ma20[day] > ma60[day],
      ma_dead_cross: (day) => ma20[day - 1] > ma60[day - 1] && ma20[day] < ma60[day],
    }),
  )('%s is one signal on its day', (type, happens) => {
    expect(days.filter(happens).length).toBeGreaterThan(3);
    expect(spansOf(bars, type)).toEqual(days.filter(happens).map((day) => [day, day]));
  });

  test('a zero cross leans the way that MACD went', () => {
    for (const { at, direction } of ofType(bars, 'macd_zero_cross'))
      expect(direction).toBe(macd[at] > 0 ? 'bull' : 'bear');
  });
});

describe('whatever the prices are multiplied by', () => {
  const atAnyScale = (bars, check) =>
    fc.assert(fc.property(anyFactor, (factor) => void check(scaleBars(bars, factor))));

  test('a flat series gives no signal', () => {
    atAnyScale(closing(repeated(300, 2015)), (bars) => expect(detect(bars)).toEqual([]));
  });

  test('a close exactly on a band breaks it', () => {
    // Four equal closes after sixteen others lie exactly two deviations from the mean.
    atAnyScale(closing([...repeated(30, 2000), ...repeated(6, 2005)]), (bars) => {
      expect(spansOf(bars, 'bollinger_upper_break')).toEqual([[30, 33]]);
      expect(spansOf(bars, 'bollinger_upper_reentry')).toEqual([[34, 34]]);
    });
  });

  test('a disparity of exactly 105 counts, and an RSI of exactly 70 does not', () => {
    atAnyScale(closing([950, ...repeated(18, 1000), 1050]), (bars) =>
      expect(ofType(bars, 'disparity20_over')).toMatchObject([
        {
          at: 19,
          direction: 'bear',
          anchors: [{ bar: 19, price: bars.close[19], role: 'signal' }],
          figures: { disparity: expect.closeTo(105) },
        },
      ]),
    );
    atAnyScale(closing([...repeated(13, 1000), 1070, 1040]), (bars) => expect(detect(bars)).toEqual([]));
  });

  test('a stock on coarse ticks gives the same signals', () => {
    const coarse = randomWalk(400, { seed: 4, noise: 0.003, tick: 100 });
    const summary = (bars) =>
      detect(bars).map(({ type, direction, since, at }) => `${type} ${direction} ${since} ${at}`);
    atAnyScale(coarse, (bars) => expect(summary(bars)).toEqual(summary(coarse)));
  });
});

describe('a volume surge', () => {
  const after = (open, close, volume) =>
    barsFromRows([...repeated(30, [1000, 1010, 990, 1000, 100]), [open, 1100, 900, close, volume]]);

  test.each([
    ['an up day', 1090, 1050, ['bull']],
    ['a down day', 910, 950, ['bear']],
    ['an unchanged close under the open', 1050, 1000, ['bear']],
    ['no move at all', 1000, 1000, []],
  ])('on %s', (_, open, close, directions) => {
    expect(ofType(after(open, close, 300), 'volume_surge').map(({ direction }) => direction)).toEqual(
      directions,
    );
  });

  test('needs three times the average, and reports the multiple', () => {
    expect(ofType(after(1000, 1050, 299), 'volume_surge')).toEqual([]);
    expect(ofType(after(1000, 1050, 450), 'volume_surge')[0].figures).toEqual({
      surgeMultiple: 4.5,
      dayChangePct: 5,
    });
  });

  test.each([
    [1, 0],
    [5, 0],
    [6, 1],
  ])('on day %d after a halt gives %d', (day, count) => {
    expect(ofType(withHalt(after(1000, 1050, 5000), 31 - day, 1), 'volume_surge')).toHaveLength(count);
  });
});

describe('a 52-week high', () => {
  const rising = (days) => closing(Array.from({ length: days }, (_, day) => 1000 + day));

  test('needs a year since the listing, and trading for half of it', () => {
    expect(spansOf(rising(250), 'high_52w')).toEqual([]);
    expect(spansOf(rising(253), 'high_52w')).toEqual([[250, 252]]);
    expect(spansOf(withHalt(rising(200), 190, 200), 'high_52w')).toEqual([]);
  });

  test('is not made by equalling the old high', () => {
    expect(spansOf(closing([...repeated(200, 1000), 1200, ...repeated(99, 1000), 1200]), 'high_52w')).toEqual(
      [],
    );
  });
});

describe('a divergence', () => {
  const through = (...corners) =>
    barsAlong([[0, 10_000], [40, 10_000], [52, 8000], ...corners], { noise: 0.006 });
  const gentlerFall = through([60, 8700], [70, 7800], [76, 8700]);

  test('joins the two lows, and is dated when the second is confirmed', () => {
    const [found, ...others] = ofType(gentlerFall, 'rsi_bull_divergence');
    const [first, second] = found.anchors;
    expect(others).toEqual([]);
    expect(found.anchors).toMatchObject(
      [52, 70].map((bar) => ({ bar: expect.closeTo(bar, -0.5), role: 'trough' })),
    );
    expect(second.price).toBeLessThan(first.price);
    expect(found.figures.secondRsi).toBeGreaterThan(found.figures.firstRsi);
    expect(ofType(sliceBars(gentlerFall, 0, found.at + 1), 'rsi_bull_divergence')).toEqual([found]);
    expect(ofType(sliceBars(gentlerFall, 0, found.at), 'rsi_bull_divergence')).toEqual([]);
  });

  test('is bearish on the mirrored chart', () => {
    expect(spansOf(mirrorBars(gentlerFall), 'rsi_bear_divergence')).toEqual(
      spansOf(gentlerFall, 'rsi_bull_divergence'),
    );
  });

  test.each([
    ['a higher low', through([60, 8900], [70, 8200], [76, 8900])],
    ['a fall that takes RSI lower too', through([56, 8400], [70, 4000], [76, 5000])],
    ['lows more than 30 days apart', through([60, 8700], [76, 8700], [86, 7800], [92, 8700])],
    ['lows on either side of a long halt', withHalt(gentlerFall, 60, 11)],
  ])('is not %s', (_, bars) => {
    expect(ofType(bars, 'rsi_bull_divergence')).toEqual([]);
  });
});
