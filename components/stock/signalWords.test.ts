import { expect, it } from 'vitest';

import { translator } from '@/locales/translate';

import { figuresOf, standingOf, storyOf } from './signalWords';

const t = translator('en');
const pattern = {
  type: 'double_top',
  direction: 'bear',
  status: 'completed',
  occurredOn: '2026-05-22',
  since: '2026-05-11',
};

it.each([
  [{ status: 'forming' }, 'Forming – not confirmed'],
  [{}, 'Completed 5/22'],
  [{ failedOn: '2026-05-27' }, 'Failed 5/27'],
  [{ type: 'rsi_overbought' }, '5/11 – 5/22'],
  [{ type: 'hammer', since: '2026-05-22' }, '5/22'],
])('says how %o stands', (change, words) => {
  expect(standingOf({ ...pattern, ...change }, t)).toBe(words);
});

it('rounds figures and skips those that it has no words for', () => {
  expect(figuresOf({ figures: { rsi: 28.449, fromALaterServer: 1 } }, 'en')).toEqual(['RSI 28.4']);
});

it('tells a failed pattern’s story with the distance to its trigger', () => {
  expect(storyOf({ ...pattern, failedOn: '2026-05-27' }, -4.26, t)).toBe(
    'It closed below the trigger on 5/22. It then failed on 5/27, closing beyond the invalidation level. ' +
      'The trigger is 4.3% below the last close.',
  );
});
