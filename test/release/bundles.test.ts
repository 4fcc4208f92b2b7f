import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { BYTECODE_FLAGS, PLACEHOLDER_SETTINGS as SETTINGS } from '@/dev/launch/releaseBuild';
import { exportWeb } from '@/dev/launch/webBuild';

import { runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android', 'web'];

/** A string from each of the stand-ins in the control build. */
const MARKERS = { ads: 'Placeholder ad', emulator: 'demo-neckline', sample: 'fictional stocks' };
const EMULATOR_ADDRESS = /connectFirestoreEmulator|EMULATOR_HOST|localhost|127\.0\.0\.1|10\.0\.2\.2/;

const folder = mkdtempSync(join(tmpdir(), 'neckline-release-'));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

/** An exported platform's code, and what its source maps list: the project's own files, and paths in libraries. */
function readBundle(exportFolder, platform) {
  const scripts = join(exportFolder, '_expo/static/js', platform);
  const read = (ending) =>
    readdirSync(scripts)
      .filter((name) => ending.test(name))
      .map((name) => readFileSync(join(scripts, name)));
  const files = read(/\.map$/).flatMap((map) => {
    const { sources, sourcesContent } = JSON.parse(map);
    return sources.map((path, at) => ({ path: path.replace(/^\//, ''), text: sourcesContent[at] ?? '' }));
  });
  return {
    code: Buffer.concat(read(/\.(js|hbc)$/)),
    files: files.filter(({ path }) => !path.includes('node_modules/')),
    libraryPaths: files.flatMap(({ path }) => path.split('node_modules/').slice(1).slice(-1)),
  };
}

function leaksOf({ code, files }) {
  return {
    files: files.map(({ path }) => path).filter((path) => /^(dev|test|server)\/|\.test\./.test(path)),
    // Bytecode holds a string as UTF-16 if any of its characters is beyond ASCII.
    markers: Object.values(MARKERS).filter(
      (text) => code.includes(text) || code.includes(Buffer.from(text, 'utf16le')),
    ),
    addresses: files.filter(({ text }) => EMULATOR_ADDRESS.test(text)).map(({ path }) => path),
  };
}

describe('without its Firebase settings', () => {
  test.each(Object.keys(SETTINGS))('an export fails, naming %s', async (name) => {
    const build = runExpo(['export', '--output-dir', folder], { ...SETTINGS, [name]: '' });
    await expect(build).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`Missing: ${name}.`),
    });
  });

  test('so does the bundling step of a native release', async () => {
    const unset = Object.fromEntries(Object.keys(SETTINGS).map((name) => [name, undefined]));
    const flags = [
      '--platform',
      'android',
      '--dev',
      'false',
      '--bundle-output',
      join(folder, 'index.bundle'),
    ];
    await expect(runExpo(['export:embed', ...flags], unset)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Copy .env.example to .env'),
    });
  });
});

describe('with its Firebase settings', () => {
  let controlFolder;

  // The control is built first, on the same Metro cache, which is how a stand-in could leak.
  beforeAll(async () => {
    for (const [name, value] of Object.entries({ ...SETTINGS, NODE_ENV: 'production' }))
      vi.stubEnv(name, value);
    controlFolder = await exportWeb(Object.keys(MARKERS));
    vi.unstubAllEnvs();
    await runExpo(['export', '--source-maps', '--output-dir', folder, ...BYTECODE_FLAGS], SETTINGS);
  });

  test('every check catches a build that has stand-ins', () => {
    expect(leaksOf(readBundle(controlFolder, 'web'))).toEqual({
      files: expect.arrayContaining(['dev/standins/placeholderAds.tsx']),
      markers: Object.values(MARKERS),
      addresses: expect.arrayContaining(['dev/standins/emulatorConnection.ts']),
    });
  });

  describe.each(PLATFORMS)('the %s bundle', (platform) => {
    let bundle;
    beforeAll(() => {
      bundle = readBundle(folder, platform);
      const megabytes = ({ length }) => (length / 1e6).toFixed(2);
      console.info(
        `${platform}: ${megabytes(bundle.code)} MB, ${megabytes(gzipSync(bundle.code))} MB gzipped`,
      );
    });

    test('connects to the project in the settings', () => {
      const connection = bundle.files.find(({ path }) => path === 'integrations/firestore/connection.ts');
      expect(connection?.text).toContain('initializeApp');
      expect(Object.values(SETTINGS).filter((value) => !bundle.code.includes(value))).toEqual([]);
    });

    test('holds nothing from dev/, test/ or server/, and no emulator address', () => {
      expect(leaksOf(bundle)).toEqual({ files: [], markers: [], addresses: [] });
    });

    test.each([
      ['zod’s languages', /^zod\/.*\/locales\//, /\/en\.js$/],
      ['icon fonts', /\.(ttf|otf)$/, /\/Ionicons\.ttf$/],
      ['Firestore’s clients', /^@firebase\/firestore\//, /\/lite\//],
    ])('holds, of %s, only the one in use', (_, family, inUse) => {
      const held = bundle.libraryPaths.filter((path) => family.test(path));
      expect(held).not.toEqual([]);
      expect(held.filter((path) => !inUse.test(path))).toEqual([]);
    });
  });
});
