import spawn from 'cross-spawn';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';

import { writeMarketFiles } from '@/dev/sample';
import project from '@/package.json';
import { FIRST_DAY, SCRIPTED, seedMarket } from '@/test/seed';
import { folderOf } from '@/test/support/exchangeFiles';

const COMMAND_ALONE = './server/cli/dist';

const manifestIn = (folder) => JSON.parse(readFileSync(join(folder, 'package.json')));

function run(program, args) {
  const { status, stdout, stderr } = spawn.sync(program, args, { encoding: 'utf8', maxBuffer: Infinity });
  expect(status, stderr).toBe(0);
  return stdout;
}

/** The files that npm would pack from a folder, where no node_modules is within reach. */
function unpacked(source) {
  const [{ files }] = JSON.parse(run('npm', ['pack', source, '--dry-run', '--json', '--silent']));
  const folder = folderOf();
  for (const { path } of files) cpSync(join(source, path), join(folder, path));
  return folder;
}

beforeAll(() => void run('npm', ['run', 'prepare']));

test.each(['.', COMMAND_ALONE])('the command packed from %s scans and screens', async (source) => {
  const [installed, prices] = [unpacked(source), folderOf()];
  const script = join(installed, manifestIn(installed).bin.neckline);
  const neckline = (...args) => JSON.parse(run(process.execPath, [script, ...args, '--json']));
  await writeMarketFiles(prices, seedMarket());

  expect(neckline('scan', prices).snapshot.date).toBe(FIRST_DAY);
  const { results } = neckline('screen', prices, '--conditions', 'double_bottom');
  expect(results.map(({ code }) => code)).toContain(SCRIPTED.completed.code);
});

test('packed alone, it depends on Firebase and nothing else', () => {
  expect(manifestIn(COMMAND_ALONE).dependencies).toEqual({
    'firebase-admin': project.dependencies['firebase-admin'],
  });
});

test('it holds zod’s messages in English only', () => {
  const languages = readFileSync(project.bin.neckline, 'utf8').match(
    /(?<=zod\/v4\/locales\/)(?!index)[\w-]+/g,
  );
  expect(new Set(languages)).toEqual(new Set(['en']));
});
