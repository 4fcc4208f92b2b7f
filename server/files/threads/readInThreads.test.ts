import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

import { writeSampleMarket } from '@/dev/sample';
import { listFiles } from '@/server/files/listFiles';
import { csvOf, folderOf, recordsOf, refusalOf, WEEK } from '@/test/support/exchangeFiles';

import { readInThreads } from './readInThreads';

async function collect(reading) {
  const contents = [];
  for await (const content of reading) contents.push(content);
  return contents;
}

test('threads give the same contents, and the same first refusal, as one reader', async () => {
  const records = recordsOf(WEEK[0]);
  // The first files go to one helper, which sees its stocks renamed and then without a market.
  const folder = folderOf({
    '20260316.csv': csvOf(records),
    '20260317.csv': csvOf(records.map((record) => ({ ...record, 종목명: `새${record.종목명}` }))),
    '20260318.csv': csvOf(
      records.map(({ 시장구분, ...record }) => ({ ...record, 종목명: `새${record.종목명}` })),
    ),
    'about.txt': '메모',
  });
  const script = join(folderOf(), 'thread.cjs');
  await writeSampleMarket(folder, { stocks: 60, days: 20 });
  await build({
    entryPoints: [join(import.meta.dirname, 'readerThread.ts')],
    outfile: script,
    bundle: true,
    platform: 'node',
  });
  const files = await listFiles([folder]);
  const readWith = (...scripts) => collect(readInThreads(files, {}, scripts));

  expect(await readWith(script, script, script)).toEqual(await readWith());

  for (const at of [7, 8, 12]) writeFileSync(files[at], '');
  expect(await refusalOf(readWith(script, script, script))).toContain(files[7]);
});

test('a thread that cannot start fails the reading', async () => {
  const reading = readInThreads(['a.csv', 'b.csv'], {}, [join(folderOf(), 'absent.cjs')]);
  await expect(collect(reading)).rejects.toThrow(/absent\.cjs/);
});
