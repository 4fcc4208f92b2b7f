import { describe, expect, test } from 'vitest';

import { FULL, layOutFull, layOutThumbnail, THUMBNAIL } from '@/components/diagrams/layout';
import { hasStatus, keysOfCategory, SIGNAL_CATALOGUE, SIGNAL_KEYS } from '@/domain/signals';
import { detectSignals, thresholdsOf } from '@/engine';
import { quoteThresholds } from '@/locales/translate';
import { barsFromRows } from '@/test/support/syntheticBars';

import { DRAWINGS, PATTERN_STAGES } from './index';

const stagesOf = (key) => (hasStatus(key) ? PATTERN_STAGES : ['completed']);
const outside = (marks, width, height) =>
  marks.flatMap((mark) => mark.points).filter(([x, y]) => !(x >= 0 && x <= width && y >= 0 && y <= height));

describe.each(SIGNAL_KEYS)('%s', (key) => {
  test('stays on its canvas at both sizes', () => {
    const { panes, height } = layOutFull(DRAWINGS[key]('completed'));
    expect(panes.flatMap(({ marks }) => outside(marks, FULL.width, height))).toEqual([]);
    for (const stage of stagesOf(key)) {
      expect(outside(layOutThumbnail(DRAWINGS[key](stage)), THUMBNAIL.width, THUMBNAIL.height)).toEqual([]);
    }
  });

  test('quotes only thresholds that its detector has', () => {
    const words = DRAWINGS[key]('completed').flatMap(({ title, labels }) =>
      labels.map(({ word }) => word).concat(title ?? []),
    );
    expect(words).not.toEqual([]);
    for (const word of words) {
      expect(quoteThresholds('ko', `diagram.${word}`, thresholdsOf(key))).not.toContain('undefined');
    }
  });
});

test('no two signals or stages share a thumbnail', () => {
  const thumbnails = SIGNAL_KEYS.flatMap((key) =>
    stagesOf(key).map((stage) => JSON.stringify(layOutThumbnail(DRAWINGS[key](stage)))),
  );
  expect(new Set(thumbnails).size).toBe(thumbnails.length);
});

test.each(keysOfCategory('pattern').filter((key) => SIGNAL_CATALOGUE[key].lean !== 'either'))(
  '%s breaks out its own way, in red going up and blue going down',
  (key) => {
    const { points, ink } = DRAWINGS[key]('completed')[0].marks.find(({ shape }) => shape === 'arrow');
    const expected = SIGNAL_CATALOGUE[key].lean === 'bull' ? [1, 'rise'] : [-1, 'fall'];
    expect([Math.sign(points[1][1] - points[0][1]), ink]).toEqual(expected);
  },
);

test.each(keysOfCategory('candle'))('the engine finds %s in the candles of its diagram', (key) => {
  const [{ marks }] = DRAWINGS[key]('completed');
  const price = (mark, corner) => 500 + mark.points[corner][1];
  const rows = marks.flatMap((mark, at) =>
    mark.shape === 'block'
      ? [[price(mark, 0), price(marks[at - 2], 0), price(marks[at - 1], 0), price(mark, 2)]]
      : [],
  );
  const candles = rows.map((row) => [row[0], Math.max(...row), Math.min(...row), row[3]]);
  const [[start]] = candles;
  const quiet = Array.from({ length: 80 }, (_, day) => [
    start,
    start + 7,
    start - 7,
    start + (day % 2 ? 2 : -2),
  ]);

  const found = detectSignals(barsFromRows([...quiet, ...candles]));
  expect(found).toContainEqual(expect.objectContaining({ type: key, at: quiet.length + candles.length - 1 }));
});
