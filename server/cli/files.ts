import { Option, type Command } from 'commander';
import { join } from 'node:path';

import { MARKETS, type Market, type MarketHistory } from '@/domain/market';
import { parseDate, readHistory, type ReadOptions } from '@/server/files';
import { scanWindow, type ScanOptions } from '@/server/scan';

import { progress, warn } from './output';

export interface FileFlags {
  date?: string;
  market?: Market;
}

/** A command that works on exchange files alone. */
export function fileCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .argument('<paths...>', 'exchange files, or folders to search through')
    .option('--date <date>', 'the day of a price file that does not state it', parseDate);
}

export function marketOption(alsoDoes = ''): Option {
  return new Option('--market <market>', `the market of a file that does not state it${alsoDoes}`).choices(
    MARKETS,
  );
}

export function asOfOption(): Option {
  return new Option('--as-of <date>', 'ignore the days after this one').argParser(parseDate);
}

export function readOptions({ date, market }: FileFlags): ReadOptions {
  // The worker thread's bundle lies beside the command's.
  const threadScript = join(__dirname, 'readerThread.cjs');
  return { date, market, threadScript, onProgress: progress('Reading files'), onWarning: warn };
}

export function readMarket(paths: string[], flags: FileFlags): Promise<MarketHistory> {
  return readHistory(paths, readOptions(flags));
}

export async function readScanWindow(
  paths: string[],
  flags: FileFlags & ScanOptions,
): Promise<MarketHistory> {
  const window = scanWindow(await readMarket(paths, flags), flags);
  const { date } = window.days[window.days.length - 1];
  if (flags.asOf && flags.asOf !== date) warn(`${flags.asOf} was not a trading day; scanning as of ${date}.`);
  return window;
}
