import { beforeAll, expect, test } from 'vitest';

import { keysOfCategory, SIGNAL_CATALOGUE, SIGNAL_KEYS } from '@/domain/signals';
import { readHistory } from '@/server/files';
import { stockHistories } from '@/server/scan/stockHistories';
import { comparable, contractFaults, knownWithin } from '@/test/support/detectionChecks';
import { describeOnRealData, realData } from '@/test/support/realData';
import { scaleBars, sliceBars } from '@/test/support/syntheticBars';

import { detectSignals } from './index';

const WINDOW_DAYS = 10;
const everyNth = (items, step) => items.filter((_, position) => position % step === 0);

describeOnRealData('detection on the real market', () => {
  let dayCount;
  let stocks;

  beforeAll(async () => {
    const history = await readHistory([realData('market')]);
    dayCount = history.days.length;
    stocks = everyNth([...stockHistories(history)], 4).map(({ code, bars }) => ({
      code,
      bars,
      detections: detectSignals(bars),
    }));
  }, 300_000);

  test('every detection keeps the contract', () => {
    for (const { code, bars, detections } of stocks)
      expect(contractFaults(bars, detections), code).toEqual([]);
  });

  test('no signal changes or appears backdated as days are added', () => {
    for (const { code, bars, detections } of everyNth(stocks, 25)) {
      for (let length = Math.max(0, bars.day.length - 50); length < bars.day.length; length++) {
        const then = detectSignals(sliceBars(bars, 0, length));
        expect(knownWithin(then, length), code).toEqual(knownWithin(detections, length));
      }
    }
  });

  test('recent patterns and candles stay as they are when the oldest days drop out', () => {
    for (const [position, { code, bars, detections }] of stocks.entries()) {
      const shift = 1 + (position % 120);
      const shapesFrom = (found, bar) =>
        found.filter(
          ({ type, at }) => at >= bar && ['pattern', 'candle'].includes(SIGNAL_CATALOGUE[type].category),
        );
      const later = shapesFrom(detectSignals(sliceBars(bars, shift)), 400);
      expect(comparable(later, { shift }), code).toEqual(comparable(shapesFrom(detections, 400 + shift)));
    }
  });

  test('a later price adjustment changes nothing', () => {
    const factor = 1.4717;
    for (const { code, bars, detections } of everyNth(stocks, 3)) {
      expect(comparable(detectSignals(scaleBars(bars, factor)), { factor }), code).toEqual(
        comparable(detections),
      );
    }
  });

  test('every type fires within the last four months', () => {
    const recent = stocks.flatMap(({ bars, detections }) =>
      detections.filter(({ since }) => bars.day[since] >= dayCount - 80),
    );
    expect(new Set(recent.map(({ type }) => type))).toEqual(new Set(SIGNAL_KEYS));
  });

  test.each(keysOfCategory('pattern'))('%s is on at most 15 in 100 stocks on an ordinary day', (key) => {
    const shownOn = Array.from({ length: dayCount + WINDOW_DAYS }, () => new Set());
    for (const { code, bars, detections } of stocks) {
      for (const { since, at, pattern } of detections.filter(({ type }) => type === key)) {
        const lastDay = bars.day[at] + (pattern.state === 'completed' ? WINDOW_DAYS - 1 : 0);
        for (let day = bars.day[since]; day <= lastDay; day++) shownOn[day].add(code);
      }
    }
    // After a market-wide crash most stocks really do draw the same shape, so one day in twenty is not ordinary.
    const crowdedDays = shownOn.filter((codes) => codes.size > 0.15 * stocks.length);
    expect(crowdedDays.length).toBeLessThan(dayCount / 20);
  });
});
