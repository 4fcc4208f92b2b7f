import { expect, it } from 'vitest';

import { mostTelling, newestFirst } from './signalOrder';

const disparity = { type: 'disparity20_under', occurredOn: '2026-05-28' };
const hammer = { type: 'hammer', occurredOn: '2026-05-28' };
const pattern = { type: 'double_bottom', occurredOn: '2026-05-20', quality: 55 };
const failed = { type: 'bull_flag', occurredOn: '2026-05-22', quality: 90, failedOn: '2026-05-27' };

it('lists the newest first, and a day’s signals in the catalogue’s order', () => {
  expect(newestFirst([pattern, disparity, failed, hammer])).toEqual([hammer, disparity, failed, pattern]);
});

it('opens on a standing pattern, else the newest signal, and on a failed one last', () => {
  expect(mostTelling([disparity, failed, pattern, hammer])).toBe(pattern);
  expect(mostTelling([disparity, failed, hammer])).toBe(hammer);
  expect(mostTelling([failed])).toBe(failed);
  expect(mostTelling([])).toBeUndefined();
});
