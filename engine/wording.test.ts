import { describe, expect, test } from 'vitest';

import { SIGNAL_KEYS } from '@/domain/signals';
import { DICTIONARIES } from '@/locales/translate';
import { randomWalk } from '@/test/support/syntheticBars';

import { detectSignals, thresholdsOf } from './index';

const placeholdersOf = (message) => [...new Set([...message.matchAll(/\{(\w+)/g)].map(([, name]) => name))];

const detections = Array.from({ length: 300 }, (_, seed) => {
  const bars = randomWalk(1000, { seed });
  return detectSignals({ ...bars, volume: bars.volume.map((shares) => shares ** 4) });
}).flat();
const figureNames = new Set(detections.flatMap(({ figures = {} }) => Object.keys(figures)));

describe.each(Object.entries(DICTIONARIES))('in %s', (_, dictionary) => {
  test.each(SIGNAL_KEYS)('the rule of %s quotes only its own thresholds', (key) => {
    expect(dictionary).toHaveProperty([`rule.${key}`]);
    expect(Object.keys(thresholdsOf(key))).not.toEqual([]);
    expect(placeholdersOf(dictionary[`rule.${key}`]).filter((name) => !(name in thresholdsOf(key)))).toEqual(
      [],
    );
  });

  test('every figure that a detector reports has a message with just its value', () => {
    expect(figureNames).toContain('surgeMultiple');
    const unworded = [...figureNames].filter(
      (name) => placeholdersOf(dictionary[`figure.${name}`] ?? '').join() !== 'value',
    );
    expect(unworded).toEqual([]);
  });
});
