import { expect, test } from 'vitest';

import { withCondition } from './advice';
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
