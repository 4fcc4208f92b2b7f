import { expect, test } from 'vitest';

import { signalTypes } from './signalTypes';

test('every type has a label, and a rule with its thresholds filled in', () => {
  for (const { key, label, description } of signalTypes()) {
    expect(label, key).toMatch(/\S/);
    expect(description, key).toMatch(/[가-힣]/);
    expect(description, key).not.toMatch(/[{}]|undefined/);
  }
  expect(signalTypes().find(({ key }) => key === 'rsi_overbought')).toMatchObject({
    category: 'rsi',
    description: expect.stringContaining('70'),
    hasStatus: false,
  });
});
