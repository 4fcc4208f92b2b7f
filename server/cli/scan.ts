import type { Command } from 'commander';

import type { MarketHistory } from '@/domain/market';
import {
  scanMarket,
  stampNow,
  surveyMarket,
  writeSnapshotFiles,
  type ScanOptions,
  type Stamp,
  type Survey,
} from '@/server/scan';

import { asOfOption, fileCommand, marketOption, readScanWindow, type FileFlags } from './files';
import { print } from './output';
import { formatSummary } from './scanSummary';

interface ScanFlags extends FileFlags, ScanOptions {
  out?: string;
  json?: boolean;
}

function writeScan(window: MarketHistory, folder: string, stamp: Stamp): Survey {
  const whole = scanMarket(window);
  writeSnapshotFiles(whole, folder, stamp);
  console.error(`Wrote the snapshot to ${folder}.`);
  return whole.content;
}

async function scan(paths: string[], flags: ScanFlags): Promise<void> {
  const window = await readScanWindow(paths, flags);
  const stamp = stampNow();
  const survey = flags.out ? writeScan(window, flags.out, stamp) : surveyMarket(window);
  if (!flags.json) return print(formatSummary(survey));
  const { date, stocks, signals, sectors, indices } = survey;
  const snapshot = { date, stockCount: stocks.length, ...stamp };
  return print(JSON.stringify({ snapshot, stocks, signals, sectors, indices }));
}

export function addScanCommand(program: Command): void {
  fileCommand(program, 'scan')
    .description('detect patterns and indicator signals in exchange files')
    .addOption(marketOption())
    .addOption(asOfOption())
    .option('--out <folder>', 'also write the documents that the app reads, as JSON files')
    .option('--json', 'print { snapshot, stocks, signals, sectors, indices } instead of a summary')
    .action(scan);
}
