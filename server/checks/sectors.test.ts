import { expect, test } from 'vitest';

import { refusalOf } from '@/test/support/exchangeFiles';
import { planOf } from '@/test/support/importPlans';

const listing = (...rows) => ['종목코드,업종명,시가총액', ...rows].join('\n');

test('a re-saved file is laid over the stored sectors', async () => {
  const sectorOf = new Map(Object.entries({ '000010': '화학', '000020': '화학', '000030': '화학' }));
  const files = {
    '업종분류현황.csv': listing('10,화학,1.9E+11', '20,제약,1', '0126Z0,"농업, 임업 및 어업",1', '40,-,1'),
  };
  expect((await planOf(files, { sectorOf })).sectors).toEqual({
    sectorOf: new Map([...sectorOf, ['000020', '제약'], ['0126Z0', '농업, 임업 및 어업']]),
    changed: 2,
  });
  expect(sectorOf.get('000020')).toBe('화학');
});

test('of two files that disagree the later wins, and without dates neither does', async () => {
  const [older, newer] = [listing('10,화학,1'), listing('10,제약,1')];
  const plan = await planOf({ 'a_260109.csv': newer, 'b_250809.csv': older });
  expect(plan.sectors.sectorOf.get('000010')).toBe('제약');
  expect(await refusalOf(planOf({ 'a.csv': newer, 'b.csv': older }))).toMatch(
    /a\.csv puts 000010 in 제약, but .*b\.csv puts it in 화학/,
  );
});

test('a code in two sectors is refused', async () => {
  expect(await refusalOf(planOf({ 'sectors.csv': listing('10,화학,1', '10,제약,1') }))).toMatch(
    /row 3: duplicate code 000010/,
  );
});
