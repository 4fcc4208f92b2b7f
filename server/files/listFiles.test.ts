import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';

import { csvOf, folderOf, recordsOf, refusalOf, WEEK } from '@/test/support/exchangeFiles';

import { readHistory } from './readHistory';

const files = Object.fromEntries(WEEK.map((day) => [`2026/03/${day.date}.CSV`, csvOf(recordsOf(day))]));

test('folders are searched through, each file is read once, and strays are passed over', async () => {
  const strays = [
    '.DS_Store',
    'README.md',
    'README',
    '~$20260320.xlsx',
    '.~lock.a.csv#',
    'Thumbs.db',
    '__MACOSX/a.csv',
  ];
  const folder = folderOf({ ...files, ...Object.fromEntries(strays.map((name) => [name, '\0'])) });
  symlinkSync(folder, join(folder, 'loop'), 'junction');
  const [onWarning, onProgress] = [vi.fn(), vi.fn()];

  expect((await readHistory([folder, join(folder, '2026')], { onWarning, onProgress })).days).toEqual(WEEK);
  expect(onWarning).not.toHaveBeenCalled();
  expect(onProgress.mock.calls).toEqual([1, 2, 3, 4, 5].map((done) => [done, 5]));
});

test('a file that might be data is never skipped in silence', async () => {
  const onWarning = vi.fn();
  await readHistory([folderOf({ ...files, '20260323.xls': '', 'notes.txt': '내일 받을 것' })], { onWarning });
  expect(onWarning.mock.calls.flat()).toEqual([
    expect.stringMatching(/Skipped .*20260323\.xls/),
    expect.stringMatching(/Skipped .*notes\.txt/),
  ]);
});

test('a named file is read whatever its extension', async () => {
  const folder = folderOf({ '20260320.download': csvOf(recordsOf(WEEK[4])) });
  expect((await readHistory([join(folder, '20260320.download')])).days).toEqual([WEEK[4]]);
});

test("strays that a shell's * names do not stop a run", async () => {
  const folder = folderOf({ ...files, 'README.md': '# 시세' });
  expect((await readHistory([join(folder, '2026'), join(folder, 'README.md')])).days).toEqual(WEEK);
});

test('a path with no prices is refused', async () => {
  expect(await refusalOf(readHistory([join(folderOf(), 'typo')]))).toMatch(/typo: no such file or folder/);
  expect(await refusalOf(readHistory([folderOf()]))).toMatch(/no CSV, xlsx or JSON files/);
  expect(await refusalOf(readHistory([folderOf({ 'kospi.csv': 'date,close\n2026-03-20,1' })]))).toMatch(
    /no daily prices/,
  );
});
