import { describe, expect, test } from 'vitest';

import { keysOfCategory } from '@/domain/signals';
import { prepareSeries } from '@/engine/series';
import { barsFromRows, mirrorBars, scaleBars, sliceBars, withHalt } from '@/test/support/syntheticBars';

import { detectCandles } from './index';

const LEAD_BARS = 30;
const [FALLING, FLAT, RISING] = [-10, 0, 10];

/** Bars 20 tall that move by `step` a day to close at 1,000, then the given `[open, high, low, close]` rows. */
function after(step, rows) {
  const lead = Array.from({ length: LEAD_BARS }, (_, bar) => {
    const close = 1000 + step * (bar + 1 - LEAD_BARS);
    return [close - step / 2, close + 10, close - 10, close];
  });
  return barsFromRows([...lead, ...rows]);
}

const detect = (bars) => detectCandles(prepareSeries(bars));
const typesIn = (bars) => detect(bars).map(({ type }) => type);

const LONG_FALL = [1000, 1002, 968, 970];
const STAR = [964, 968, 958, 966];
const SOLDIERS = [
  [1001, 1012, 999, 1010],
  [1006, 1027, 1004, 1025],
];

const CASES = {
  hammer: {
    twin: 'shooting_star',
    rows: [[990, 997, 970, 996]],
    misses: {
      'a short lower shadow': [[986, 997, 975, 996]],
      'a long upper shadow too': [[990, 1010, 970, 996]],
      'a tiny candle': [[990, 992, 984, 992]],
      'a gap up from the low': [[1030, 1037, 1010, 1036]],
    },
  },
  inverted_hammer: {
    twin: 'hanging_man',
    rows: [[985, 1010, 984, 991]],
    misses: {
      'a short upper shadow': [[985, 1002, 984, 995]],
      'a long lower shadow too': [[985, 1010, 970, 991]],
    },
  },
  dragonfly_doji: {
    twin: 'gravestone_doji',
    rows: [[995, 996, 970, 995]],
    misses: {
      'a real body': [[990, 997, 970, 996]],
      'shadows on both sides': [[985, 1000, 970, 985]],
      'a length of one tick': [[990, 990, 989, 990]],
    },
  },
  bullish_engulfing: {
    twin: 'bearish_engulfing',
    rows: [
      [998, 1000, 985, 988],
      [986, 1008, 984, 1006],
    ],
    misses: {
      'an open inside the first body': [
        [998, 1000, 985, 988],
        [991, 1010, 989, 1008],
      ],
      'a rising first candle': [
        [988, 1000, 985, 998],
        [986, 1008, 984, 1006],
      ],
    },
  },
  bullish_harami: {
    twin: 'bearish_harami',
    rows: [LONG_FALL, [976, 986, 974, 984]],
    misses: {
      'an open under the first body': [LONG_FALL, [966, 978, 964, 976]],
      'a large second body': [LONG_FALL, [972, 999, 971, 997]],
      'a short first body': [
        [998, 1000, 986, 988],
        [990, 995, 989, 993],
      ],
    },
  },
  piercing_line: {
    twin: 'dark_cloud_cover',
    rows: [LONG_FALL, [964, 992, 962, 990]],
    misses: {
      'a close exactly at the middle': [LONG_FALL, [964, 987, 962, 985]],
      'no lower open': [LONG_FALL, [970, 992, 968, 990]],
      'a close beyond the first body': [LONG_FALL, [964, 1008, 962, 1006]],
    },
  },
  morning_star: {
    twin: 'evening_star',
    rows: [LONG_FALL, STAR, [970, 994, 968, 992]],
    misses: {
      'a weak third candle': [LONG_FALL, STAR, [968, 982, 966, 980]],
      'a large star': [LONG_FALL, [968, 969, 948, 950], [970, 994, 968, 992]],
      'a star inside the first body': [LONG_FALL, [978, 982, 974, 980], [978, 996, 976, 994]],
    },
  },
  three_white_soldiers: {
    twin: 'three_black_crows',
    rows: [...SOLDIERS, [1020, 1042, 1018, 1040]],
    misses: {
      'a close far from the high': [...SOLDIERS, [1020, 1056, 1020, 1040]],
      'a wide gap': [...SOLDIERS, [1040, 1062, 1038, 1060]],
      'a stalling third candle': [...SOLDIERS, [1025, 1030, 1024, 1029]],
    },
  },
  long_bull_candle: {
    twin: 'long_bear_candle',
    rows: [[1002, 1055, 1000, 1052]],
    misses: { 'an ordinary body': [[1002, 1030, 1000, 1028]], 'a long shadow': [[1002, 1100, 1000, 1052]] },
  },
};

test('the cases cover the catalogue', () => {
  const covered = Object.entries(CASES).flatMap(([type, { twin }]) => [type, twin]);
  expect(covered.sort()).toEqual(keysOfCategory('candle').sort());
});

describe.each(Object.entries(CASES))('%s', (type, { twin, rows, misses }) => {
  const bars = after(FALLING, rows);
  const last = bars.close.length - 1;

  test.each([
    [type, 'bull', bars],
    [twin, 'bear', mirrorBars(bars)],
  ])('%s is found on its last bar, with an anchor on each candle', (found, direction, chart) => {
    const anchors = rows.map((_, row) => ({
      bar: LEAD_BARS + row,
      price: chart.close[LEAD_BARS + row],
      role: 'candle',
    }));
    expect(detect(chart)).toMatchObject([{ type: found, direction, since: last, at: last, anchors }]);
  });

  test.each(Object.entries(misses))('is not found with %s, at any scale', (_, miss) => {
    for (const factor of [1, 1.4717, 0.1, 1 / 3]) {
      const chart = scaleBars(after(FALLING, miss), factor);
      expect(typesIn(chart)).not.toContain(type);
      expect(typesIn(mirrorBars(chart))).not.toContain(twin);
    }
  });

  test('counts without a decline before it only if it is no reversal', () => {
    const found = [FLAT, RISING].map((step) => typesIn(after(step, rows)).includes(type));
    expect(found).toEqual(type === 'long_bull_candle' ? [true, true] : [false, false]);
  });

  test('is not found on a new listing, or just after a long halt', () => {
    expect(typesIn(sliceBars(bars, LEAD_BARS - 14))).toEqual([]);
    expect(typesIn(withHalt(bars, LEAD_BARS - 3, 30))).toEqual([]);
  });

  test('counts after an untraded day only if it is a single candle', () => {
    expect(typesIn(withHalt(bars, last, 1)).includes(type)).toBe(rows.length === 1);
  });
});

test('a hammer’s shape is a hanging man after a rise, and nothing in a flat market', () => {
  expect(typesIn(after(RISING, [[1008, 1015, 988, 1014]]))).toEqual(['hanging_man']);
  expect(typesIn(after(FALLING, [[1008, 1015, 988, 1014]]))).toEqual(['hammer']);
  expect(typesIn(after(FLAT, [[1008, 1015, 988, 1014]]))).toEqual([]);
});

test('an inverted hammer’s shape is a shooting star after a rise', () => {
  expect(typesIn(after(RISING, [[1003, 1030, 1002, 1009]]))).toEqual(['shooting_star']);
});

test('a bar locked at the price limit is no candle pattern', () => {
  expect(typesIn(after(FALLING, [[700, 700, 700, 700]]))).toEqual([]);
  expect(typesIn(after(RISING, [[1300, 1300, 1300, 1300]]))).toEqual([]);
});

test('a fall beyond the daily limit, as in the last days before delisting, is no long candle', () => {
  expect(typesIn(after(FALLING, [[600, 600, 200, 210]]))).toEqual([]);
});

test('a long candle on a near-flat stock is ignored', () => {
  const quiet = Array.from({ length: LEAD_BARS }, () => [2005, 2010, 2000, 2005]);
  expect(typesIn(barsFromRows([...quiet, [2000, 2025, 2000, 2025]]))).toEqual([]);
});

test.each([1, 1.4717, 0.1, 1 / 3])(
  'a shadow of exactly twice the body counts with prices times %d',
  (factor) => {
    expect(typesIn(scaleBars(after(FALLING, [[989, 996, 975, 996]]), factor))).toEqual(['hammer']);
  },
);

test('the figures give the candle’s proportions and the trend before it', () => {
  const [{ figures }] = detect(after(FALLING, [[990, 995, 970, 995]]));
  expect(figures).toEqual({ shadowPct: 80, priorFallPct: expect.closeTo((100 * 90) / 1090) });
});
