import type { Command } from 'commander';

import { keysOfCategory, type SignalKey } from '@/domain/signals';
import { replayPatterns, type ReplayedPattern } from '@/server/scan';
import { formatNumber } from '@/utils/format';

import { fileCommand, marketOption, readMarket, type FileFlags } from './files';
import { formatTable, print, type Column } from './output';

const OUTCOMES: ReplayedPattern['outcome'][] = ['completed', 'failed', 'invalidated', 'expired', 'forming'];

function formatOutcomes(patterns: Iterable<ReplayedPattern>): string {
  const counts = new Map<string, number>();
  for (const { type, outcome } of patterns) counts.set(type + outcome, (counts.get(type + outcome) ?? 0) + 1);
  const columns = OUTCOMES.map((title): Column<SignalKey> => ({
    title,
    align: 'right',
    cell: (type) => formatNumber(counts.get(type + title) ?? 0),
  }));
  return formatTable([{ title: 'pattern', cell: (type) => type }, ...columns], keysOfCategory('pattern'));
}

async function replay(paths: string[], flags: FileFlags & { json?: boolean }): Promise<void> {
  const patterns = replayPatterns(await readMarket(paths, flags));
  if (!flags.json) return print(formatOutcomes(patterns));
  for (const pattern of patterns) await print(JSON.stringify(pattern));
}

export function addReplayCommand(program: Command): void {
  fileCommand(program, 'replay')
    .description('follow every chart pattern seen on any day in exchange files')
    .addOption(marketOption())
    .option('--json', 'print one JSON line for each pattern instead of counts')
    .action(replay);
}
