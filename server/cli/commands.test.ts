import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import stringWidth from 'string-width';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { writeMarketFiles, writeSampleMarket } from '@/dev/sample';
import { DEFAULT_QUERY, searchStocks } from '@/domain/search';
import { hasStatus, signalSchema } from '@/domain/signals';
import {
  chartPath,
  indexContent,
  packDocuments,
  packSnapshot,
  readChart,
  snapshotHeaderSchema,
} from '@/domain/snapshot';
import { scanMarket } from '@/server/scan';
import { randomMarket } from '@/test/support/syntheticMarket';

import { bundleCommand } from './bundle.mjs';

const folder = mkdtempSync(join(tmpdir(), 'neckline-'));
const bundle = join(folder, 'neckline.cjs');
const market = randomMarket(80, 150);
market.days[0].codes.forEach((code, row) => market.sectorOf.set(code, row < 60 ? '화학' : '제약'));
const { content, chartOf } = scanMarket(market);

const node = (args, options) =>
  new Promise((resolve) => {
    execFile(process.execPath, args, { maxBuffer: Infinity, ...options }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
const neckline = (line) => node([bundle, ...line.split(' ')], { cwd: folder });
const jsonOf = async (line) => JSON.parse((await neckline(`${line} --json`)).stdout);

beforeAll(
  () => Promise.all([bundleCommand(bundle), writeMarketFiles(join(folder, 'market'), market)]),
  120_000,
);
afterAll(() => rmSync(folder, { recursive: true }));

describe('scan', () => {
  test('prints a summary', async () => {
    const { code, stdout } = await neckline('scan market');
    expect(code).toBe(0);
    expect(stdout).toContain(`${content.date} close`);
    expect(stdout).toContain('80 (KOSPI 40, KOSDAQ 40)');
  });

  test('prints the snapshot as JSON', async () => {
    const { date, stocks, signals, sectors } = content;
    const snapshot = { date, stockCount: 80, version: expect.any(Number), publishedAt: expect.any(String) };
    expect(await jsonOf('scan market')).toEqual({ snapshot, stocks, signals, sectors, indices: [] });
  });

  test('finds the same signals in enough files for worker threads', async () => {
    const large = await writeSampleMarket(join(folder, 'large'), {
      stocks: 300,
      days: 200,
      lastDay: '2025-06-27',
    });
    expect((await jsonOf('scan large')).signals).toEqual(scanMarket(large).content.signals);
  });

  test('says so when --as-of falls on a closed day', async () => {
    const { stdout, stderr } = await neckline('scan market --as-of 20240310 --json');
    expect(JSON.parse(stdout).snapshot.date).toBe('2024-03-08');
    expect(stderr).toContain('2024-03-10 was not a trading day');
  });

  test('writes the documents that the app reads, under a version that rises', async () => {
    const read = (path) => JSON.parse(readFileSync(join(folder, 'out', `${path}.json`), 'utf8'));
    const first = await jsonOf('scan market --out out');
    await neckline('scan market --out out');
    const header = snapshotHeaderSchema.parse(read('latest'));
    expect(header.version).toBeGreaterThan(first.snapshot.version);
    expect(header.closures).toContain('2024-12-25');
    expect(read(`snapshots/${content.date}`)).toEqual(header);
    for (const { path, data } of packDocuments(header, packSnapshot(content)))
      expect(read(path)).toEqual({ data });
    for (const { code } of content.stocks)
      expect(readChart(read(chartPath(header, code)).data)).toEqual(chartOf(code));
  });
});

describe('screen', () => {
  test('takes every field of the app’s query, and gives the app’s results', async () => {
    const query = {
      conditions: ['disparity20_over', 'disparity60_over'],
      direction: 'bear',
      status: 'completed',
      markets: ['KOSDAQ'],
      capBand: 'small',
      windowDays: 10,
      sort: 'chg_asc',
      exclude: ['spac', 'failed'],
      minTradedValue: 5e8,
      minQuality: 50,
      sectorId: content.stocks[0].sectorId,
      groupId: null,
    };
    const stocks = searchStocks(indexContent(content), query);
    const signals = query.conditions.map((type) => ({ type }));
    expect(stocks.length).toBeGreaterThan(1);
    expect(
      await jsonOf(
        'screen market --conditions disparity20_over,disparity60_over --direction bear --status completed ' +
          '--market kosdaq --cap small --window 10 --sort chg_asc --exclude spac --exclude failed ' +
          '--min-traded-value 5e8 --min-quality 50 --sector 화학',
      ),
    ).toMatchObject({
      date: content.date,
      query,
      count: stocks.length,
      results: stocks.map((stock) => ({ ...stock, signals })),
    });
  });

  test('has the app’s defaults, and can keep to some codes', async () => {
    const { query, results } = await jsonOf('screen market --conditions disparity20_over');
    expect(query).toEqual({ ...DEFAULT_QUERY, conditions: ['disparity20_over'] });
    const kept = await jsonOf(`screen market --conditions disparity20_over --codes ${results[1].code}`);
    expect(kept.results).toEqual([results[1]]);
  });

  test('aligns Hangul and Latin names', async () => {
    const { stdout } = await neckline('screen market --conditions disparity20_over');
    expect(stdout).toMatch(/가나다[^]*ABC|ABC[^]*가나다/);
    expect(
      new Set(stdout.match(/^.+?(?=KOSPI|KOSDAQ|Market)/gm).map((start) => stringWidth(start))).size,
    ).toBe(1);
  });

  test('says when nothing matches, and succeeds', async () => {
    expect(await neckline('screen market --conditions double_top --direction bull')).toMatchObject({
      code: 0,
      stdout: `No stocks match these conditions on ${content.date}.\n`,
    });
  });
});

describe('replay', () => {
  test('prints every pattern once, those of the snapshot as the scan has them', async () => {
    const { stdout } = await neckline('replay market --json');
    const lines = stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line));
    const byId = new Map(lines.map((line) => [line.id, signalSchema.parse(line)]));
    expect(byId.size).toBe(lines.length);
    for (const signal of content.signals)
      expect(byId.get(signal.id)).toEqual(hasStatus(signal.type) ? signal : undefined);
    expect(
      new Set(
        lines.map((line) => [line.outcome, line.status, 'failedOn' in line, 'droppedOn' in line].join()),
      ),
    ).toEqual(
      new Set([
        'forming,forming,false,false',
        'completed,completed,false,false',
        'failed,completed,true,false',
        'invalidated,forming,false,true',
        'expired,forming,false,true',
      ]),
    );
  });

  test('counts the outcomes without --json', async () => {
    expect((await neckline('replay market')).stdout).toMatch(/^double_bottom( +\d+){5}$/m);
  });

  test('ends quietly when its reader has gone', async () => {
    const child = spawn(process.execPath, [bundle, 'replay', 'market', '--json'], { cwd: folder });
    child.stdout.destroy();
    const [stderr, [code]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
    expect(code).toBe(0);
    expect(stderr).not.toContain('EPIPE');
  });
});

test.each([
  ['scan nowhere', 'nowhere'],
  ['scan market --as-of yesterday', 'yesterday'],
  ['scan market --as-of 2023-06-01', 'the prices run from 2024-01-02'],
  ['scan market --out taken', 'Cannot write taken'],
  ['screen market', '--conditions'],
  ['screen market --conditions hammer,double_botom', '"double_botom" is not one of: double_bottom'],
  ['screen market --conditions hammer --window 7', '1, 3, 5, 10'],
  ['screen market --conditions hammer --min-quality 101', '0 to 100'],
  ['screen market --conditions hammer --sector 반도체', '제약, 화학'],
])('"%s" is refused with its cause and no stack trace', async (line, cause) => {
  writeFileSync(join(folder, 'taken'), '');
  const { code, stdout, stderr } = await neckline(line);
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toContain(cause);
  expect(stderr).not.toMatch(/^\s+at /m);
});

test('from source, runs can overlap, and paths start where npm was called', async () => {
  const args = [join(import.meta.dirname, 'runFromSource.mjs'), 'scan', 'market'];
  const env = { ...process.env, npm_lifecycle_event: 'neckline', INIT_CWD: folder };
  const runs = await Promise.all([1, 2, 3].map(() => node(args, { env })));
  for (const run of runs)
    expect(run).toMatchObject({ code: 0, stdout: expect.stringContaining(content.date) });
});
