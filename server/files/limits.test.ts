import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';

import { folderOf, refusalOf, workbookOf } from '@/test/support/exchangeFiles';

import { LIMITS } from './limits';
import { readFiles } from './readFiles';

const MEGABYTE = 1024 * 1024;
const manyNames = ['date', 'close', ...Array.from({ length: LIMITS.columns }, (_, at) => `extra${at}`)];

test('a file past the size limit is refused unread', async () => {
  const folder = folderOf({ 'big.csv': '' });
  truncateSync(join(folder, 'big.csv'), LIMITS.fileBytes + 1);
  expect(await refusalOf(readFiles([folder]))).toMatch(/big\.csv is larger than the limit of 50 MB/);
});

test.each([
  ['kospi.csv.gz', '100 MB', () => Buffer.concat(Array(101).fill(gzipSync(Buffer.alloc(MEGABYTE, '0'))))],
  ['kospi.xlsx', '100 MB', () => workbookOf({ Sheet1: [['0'.repeat(LIMITS.unzippedBytes)]] })],
  ['kospi.csv', '200,000 rows', () => `date,close\n${'2026-03-20,1\n'.repeat(LIMITS.rows)}`],
  [
    'kospi.xlsx',
    '200,000 rows',
    () => workbookOf({ Sheet1: Object.assign([['date', 'close']], { 1_000_000: [1] }) }),
  ],
  ['kospi.csv', '100 columns', () => manyNames.join(',')],
  [
    'kospi.json',
    '100 columns',
    () => JSON.stringify([Object.fromEntries(manyNames.map((name) => [name, 1]))]),
  ],
])('%s is refused past %s', async (name, limit, contentOf) => {
  const message = await refusalOf(readFiles([folderOf({ [name]: contentOf() })]));
  expect(message).toContain(name);
  expect(message).toContain(`more than the limit of ${limit}`);
});
