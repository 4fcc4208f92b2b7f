import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

import { writeSampleMarket } from '@/dev/sample';
import { listFiles } from '@/server/files/listFiles';
import { readBatch } from '@/server/files/readBatch';
import { folderOf, refusalOf } from '@/test/support/exchangeFiles';

import { readInThreads } from './readInThreads';

async function collect(reading) {
  const contents = [];
  for await (const content of reading) contents.push(content);
  return contents;
}

test('threads give the same contents, and the same first refusal, as one reader', async () => {
  const [folder, script] = [folderOf({ 'notes.txt': '메모' }), join(folderOf(), 'thread.cjs')];
  await writeSampleMarket(folder, { stocks: 60, days: 20 });
  await build({
    entryPoints: [join(import.meta.dirname, 'readerThread.ts')],
    outfile: script,
    bundle: true,
    platform: 'node',
  });
  const batch = { files: await listFiles([folder]) };

  expect(await collect(readInThreads(batch, script, 3))).toEqual(await collect(readBatch(batch)));

  for (const at of [7, 8]) writeFileSync(batch.files[at], '');
  expect(await refusalOf(collect(readInThreads(batch, script, 3)))).toContain(batch.files[7]);
});

test('a thread that cannot start fails the reading', async () => {
  const reading = readInThreads({ files: ['a.csv', 'b.csv'] }, join(folderOf(), 'absent.cjs'), 2);
  await expect(collect(reading)).rejects.toThrow(/absent\.cjs/);
});
