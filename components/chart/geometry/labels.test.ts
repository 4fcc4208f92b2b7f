import { expect, it } from 'vitest';

import { spreadLabels } from './labels';

it('leaves labels that have room where they are', () => {
  expect(spreadLabels([80, 20, 50], 16, 0, 100)).toEqual([80, 20, 50]);
});

it('parts crowded labels and brings outlying ones inside, in order', () => {
  expect(spreadLabels([52, 50, -30], 16, 0, 100)).toEqual([66, 50, 0]);
  expect(spreadLabels([400, 95, 90], 16, 0, 100)).toEqual([100, 84, 68]);
});
