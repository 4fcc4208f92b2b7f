import { describe, expect, it } from 'vitest';

import { addDays } from '@/domain/calendar';

import { focusOf, reachOf } from './focus';
import { plotOf } from './plot';

const day = (bar) => addDays('2026-01-01', bar);
const column = (valueAt) => Array.from({ length: 30 }, (_, bar) => valueAt(bar));
const candles = column((bar) => ({
  date: day(bar),
  open: 100,
  high: 140,
  low: 90,
  close: 95 + bar,
  volume: 7,
}));
const lines = {
  rsi: column((bar) => 20 + bar),
  macd: column((bar) => bar - 10),
  macdSignal: column(() => 0),
  ma20: column(() => 99),
};
const plot = plotOf({ candles, signals: [] }, lines);
const anchor = (bar, price, role) => ({ date: day(bar), price, role });
const focusOn = (type, category, rest) =>
  focusOf(
    {
      id: type,
      type,
      category,
      status: 'completed',
      occurredOn: day(25),
      since: day(25),
      anchors: [],
      ...rest,
    },
    plot,
  );

describe('plotOf', () => {
  it('colours volume by its candle and the histogram by its sign', () => {
    expect([plot.volumeColumns.fall[0], plot.volumeColumns.rise[0], plot.volumeColumns.rise[9]]).toEqual([
      7, 0, 7,
    ]);
    expect([plot.macdColumns.fall[2], plot.macdColumns.rise[14]]).toEqual([-8, 4]);
  });
});

describe('focusOf', () => {
  it('draws a divergence between the same days on price and RSI', () => {
    const { outlines, study, firstBar } = focusOn('rsi_bull_divergence', 'rsi', {
      anchors: [anchor(8, 93, 'trough'), anchor(23, 90, 'trough')],
    });
    expect(outlines.price.path).toMatchObject([
      { bar: 8, price: 93 },
      { bar: 23, price: 90 },
    ]);
    expect(outlines.rsi.path).toMatchObject([
      { bar: 8, price: 28 },
      { bar: 23, price: 43 },
    ]);
    expect([study, firstBar]).toEqual(['rsi', 8]);
  });

  it('marks where a pattern failed, and leaves out a lead-in older than the chart', () => {
    const focus = focusOn('double_bottom', 'pattern', {
      failedOn: day(28),
      anchors: [anchor(-9, 150, 'lead'), anchor(3, 90, 'trough'), anchor(10, 150, 'neckline')],
    });
    expect(focus).toMatchObject({ state: 'failed', failedBar: 28, firstBar: 3 });
    expect(reachOf(plot.bars, focus).high.slice(24, 27)).toEqual([140, 150, 140]);
  });

  it('boxes the candles of a candlestick pattern and shades the days of a run', () => {
    const anchors = [23, 24, 25].map((bar) => anchor(bar, 100, 'candle'));
    expect(focusOn('morning_star', 'candle', { anchors }).candles).toEqual({ first: 23, last: 25 });
    expect(focusOn('ma_aligned_up', 'trend', { since: day(-40) })).toMatchObject({
      days: { first: 0, last: 25 },
      firstBar: 25,
      needsAllAverages: true,
    });
  });

  it.each([
    ['macd_golden_cross', 'macd', 'macd', 'macd', 15],
    ['bollinger_upper_break', 'bollinger', 'bollinger', 'price', 120],
    ['volume_surge', 'trend', 'volume', 'price', 120],
    ['ma_golden_cross', 'trend', undefined, 'price', 99],
    ['high_52w', 'trend', undefined, 'price', 140],
  ])('rings what %s measured and asks for its study', (type, category, study, pane, price) => {
    const focus = focusOn(type, category);
    expect(focus.study).toBe(study);
    expect(focus.outlines[pane].breakout).toMatchObject({ bar: 25, price });
  });
});
