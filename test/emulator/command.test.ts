import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { dirname, resolve } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { bundleCommand } from '@/server/cli/bundle.mjs';

import { slice, smallMarket, withVolumes } from './support/market';
import { filesOf, openProject, scratchFolder } from './support/project';
import { expectPublished } from './support/published';

const BUNDLE = resolve(`.cache/command-${process.pid}/neckline.cjs`);
const market = smallMarket({ days: 5 });

beforeAll(() => bundleCommand(BUNDLE));
afterAll(() => rm(dirname(BUNDLE), { recursive: true }));

/** Runs the command with an empty home and no variables but these, so it can find no real credentials. */
async function neckline(words, variables) {
  const home = await scratchFolder();
  const env = { HOME: home, APPDATA: home, METADATA_SERVER_DETECTION: 'none', ...variables };
  return new Promise((done) => {
    execFile(process.execPath, [BUNDLE, ...words], { env }, (error, stdout, stderr) =>
      done({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

function expectRefusal({ code, stdout, stderr }, cause) {
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(cause)]);
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
}

test("an operator's week: import, publish, correct, roll back, add a closure", async () => {
  const project = await openProject();
  const { FIRESTORE_EMULATOR_HOST } = process.env;
  const run = (...words) => neckline([...words, '--project', project.id], { FIRESTORE_EMULATOR_HOST });
  const output = async (...words) => {
    const { code, stdout, stderr } = await run(...words);
    expect(code, stderr).toBe(0);
    return stdout;
  };
  const corrected = withVolumes(market, -1, 2);
  const [files, correction] = [await filesOf(market), await filesOf(slice(corrected, -1))];

  expect(await output('import', files, '--dry-run')).toContain('Dry run');
  expectRefusal(await run('publish'), /Nothing to publish/);
  expect(await output('import', files)).toContain('Prices added: 5 days, 2025-06-23 to 2025-06-27');
  expect(await output('publish')).toBe('Published 2025-06-27 (version 1) with 12 stocks.\n');

  expectRefusal(await run('import', correction), /20250627\.csv\.gz.*--replace/);
  expect(await output('import', correction, '--replace')).toContain('Prices replaced: 2025-06-27');
  await project.publish();
  expect(await output('rollback')).toBe('Withdrew 2025-06-27 (version 2); 2025-06-27 (version 1) is live.\n');
  expect(await output('closure', 'add', '2025-06-30')).toContain('Added the closure of 2025-06-30');

  const status = await output('status');
  expect(status).toMatch(/^Prices +5 days, 2025-06-23 to 2025-06-27$/m);
  expect(status).toMatch(/^Missing +[\d,]+ days, 2025-07-01 to /m);
  expect(status).toMatch(/^Live +2025-06-27 \(version 1\), 12 stocks/m);
  expect(status).toMatch(/^To publish +nothing; 2025-06-27 was rolled back/m);

  expect(await output('closure', 'remove', '20250630')).toContain('Removed the closure of 2025-06-30');
  expect(await output('publish', '--force')).toContain('Published 2025-06-27 (version 3)');
  await expectPublished(project, corrected);
});

test.each([
  ['no project', {}, /--project/],
  [
    "only another tool's project",
    { GOOGLE_CLOUD_PROJECT: 'demo-other', GCLOUD_PROJECT: 'demo-other' },
    /--project/,
  ],
  ['a demo project and no emulator', { NECKLINE_PROJECT: 'demo-neckline' }, /FIRESTORE_EMULATOR_HOST/],
  [
    'a missing key file',
    { NECKLINE_PROJECT: 'neckline.invalid', GOOGLE_APPLICATION_CREDENTIALS: 'no-such-key.json' },
    /Could not sign in.*no-such-key/,
  ],
])('with %s it says what to set', async (_, variables, cause) => {
  expectRefusal(await neckline(['status'], variables), cause);
});

test('a Firestore that never answers ends the command with a message', async () => {
  const silent = createServer((socket) => socket.on('error', () => {})).listen(0, '127.0.0.1');
  onTestFinished(() => void silent.close());
  await once(silent, 'listening');
  const variables = {
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${silent.address().port}`,
    NECKLINE_PROJECT: 'demo-silent',
  };
  expectRefusal(await neckline(['publish'], variables), /does not answer/);
});
