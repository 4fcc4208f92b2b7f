import { expect, test } from 'vitest';

import { isRuledOut, sameDayClash, withCondition } from './conflicts';
import { DEFAULT_QUERY } from './query';

const halfBuilt = { ...DEFAULT_QUERY, conditions: ['double_bottom'], direction: 'bull', capBand: 'mid' };

test('adding a condition keeps the rest of a half-built query', () => {
  expect(withCondition(halfBuilt, 'hammer')).toEqual({
    ...halfBuilt,
    conditions: ['double_bottom', 'hammer'],
  });
});

test('a condition that is already chosen changes nothing', () => {
  expect(withCondition(halfBuilt, 'double_bottom')).toEqual(halfBuilt);
});

test('a direction under which the new condition could never match is widened', () => {
  expect(withCondition(halfBuilt, 'rsi_overbought').direction).toBe('both');
});

test('choices that can never match are known before the search', () => {
  const bullish = { ...DEFAULT_QUERY, direction: 'bull' };
  const types = ['double_top', 'double_bottom', 'rectangle'];
  expect(types.filter((key) => isRuledOut(bullish, key))).toEqual(['double_top']);
  expect(types.filter((key) => isRuledOut(DEFAULT_QUERY, key))).toEqual([]);

  const opposites = { ...DEFAULT_QUERY, conditions: ['rsi_overbought', 'hammer', 'rsi_oversold'] };
  expect(sameDayClash({ ...opposites, windowDays: 1 })).toEqual(['rsi_oversold', 'rsi_overbought']);
  expect(sameDayClash({ ...opposites, windowDays: 10 })).toBeUndefined();
});
