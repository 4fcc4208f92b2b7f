import { expect, it } from 'vitest';

import { spreadLabels } from './labels';

it('leaves labels that have room where they are', () => {
  expect(spreadLabels([80, 20, 50], 16, 100)).toEqual([80, 20, 50]);
});

it('parts crowded labels in order, and keeps them whole', () => {
  expect(spreadLabels([52, 50, 1], 16, 100)).toEqual([66, 50, 8]);
  expect(spreadLabels([99, 95, 90], 16, 100)).toEqual([92, 76, 60]);
});

it('keeps a label that is off the scale out of sight', () => {
  expect(spreadLabels([103, 50, -2], 16, 100)).toEqual([-16, 50, -16]);
});
