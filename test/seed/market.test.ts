import { expect, it } from 'vitest';

import { scanMarket } from '@/server/scan';

import { FIRST_DAY, NEXT_DAY, seedMarket } from './market';
import { SCRIPTED } from './scripted';

const [first, next] = [FIRST_DAY, NEXT_DAY].map((day) => scanMarket(seedMarket(day)).content);

const withinFiveDays = ({ signals, tradingDates }, code, type) =>
  signals.filter(
    (signal) => signal.code === code && signal.type === type && signal.occurredOn >= tradingDates.at(-5),
  );

it.each([
  ['completed', ['completed'], 1, []],
  ['completesNext', ['forming'], 1, ['completed']],
  ['failsNext', ['forming'], 1, ['failed']],
  ['keepsForming', ['forming'], 1, []],
  ['beginsNext', [], 0, ['began']],
  ['withoutDivergence', ['completed'], 0, []],
])('scans the stock scripted as %s that way', (role, statuses, divergences, changes) => {
  const { code } = SCRIPTED[role];
  expect(withinFiveDays(first, code, 'double_bottom').map(({ status }) => status)).toEqual(statuses);
  expect(withinFiveDays(first, code, 'rsi_bull_divergence')).toHaveLength(divergences);
  expect(
    next.changes
      .filter((change) => change.code === code && change.type === 'double_bottom')
      .map(({ kind }) => kind),
  ).toEqual(changes);
});
