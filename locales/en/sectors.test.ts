import { readFileSync } from 'node:fs';
import { inferSchema, initParser } from 'udsv';
import { expect, test } from 'vitest';

import { UNCLASSIFIED_SECTOR } from '@/domain/market';
import { describeOnRealData, realData } from '@/test/support/realData';

import { SECTOR_NAMES } from './sectors';

describeOnRealData('English sector names', () => {
  test('cover every sector of the exchange', () => {
    const csv = readFileSync(realData('market', 'sectors.csv'), 'utf8');
    const sectors = initParser(inferSchema(csv))
      .stringObjs(csv)
      .map((row) => row.업종명);
    expect(new Set(SECTOR_NAMES.keys())).toEqual(new Set([...sectors, UNCLASSIFIED_SECTOR]));
  });
});
