import { koreaDate, koreaTime } from '@/domain/calendar';
import { MARKETS } from '@/domain/market';
import type { SnapshotHeader } from '@/domain/snapshot';
import { calendarWarning } from '@/server/calendar';
import { print, warn } from '@/server/cli/output';
import { readStatus, type NextStep, type Status } from '@/server/publish';
import { hasBothMarkets } from '@/server/store';

import { inProject, type ProjectFlags } from './project';
import { counted, describeDates, describeSnapshot, WITHHELD_CURE } from './wording';

const LABEL_WIDTH = 14;

const RUN_STATES: Record<Status['run'], string> = {
  idle: 'none in progress',
  running: 'in progress',
  interrupted: 'interrupted; `neckline publish` or the next nightly run finishes it',
};

function describeStep(step: NextStep): string {
  if (step.kind === 'publish') return step.source.date;
  return step.kind === 'withheld'
    ? `nothing; ${step.source.date} was rolled back. ${WITHHELD_CURE}`
    : 'nothing new';
}

function describeLive(live: SnapshotHeader): string {
  const when = `${koreaDate(live.publishedAt)} ${koreaTime(live.publishedAt)} KST`;
  return `${describeSnapshot(live)}, ${counted(live.stockCount, 'stock')}, published ${when}`;
}

function statusRows({
  inventory,
  addedClosures,
  missingDates,
  live,
  previous,
  step,
  run,
}: Status): string[][] {
  const { days, sectorOf, indices } = inventory;
  const datesOf = (items: { date: string }[] = []): string =>
    items.length > 0 ? describeDates(items.map(({ date }) => date)) : 'none';
  return [
    ['Prices', datesOf(days.filter(hasBothMarkets))],
    ...days
      .filter((day) => !hasBothMarkets(day))
      .map((day) => ['Half a day', `${day.date}, ${day.markets[0]} only`]),
    ['Missing', datesOf(missingDates.map((date) => ({ date })))],
    ['Sectors', counted(sectorOf.size, 'stock')],
    ...MARKETS.map((market) => [
      `${market} index`,
      datesOf(indices.find((index) => index.market === market)?.points),
    ]),
    ['Own closures', addedClosures.join(', ') || 'none'],
    ['Live', live ? describeLive(live) : 'nothing published'],
    ['Rollback to', previous ? describeSnapshot(previous) : 'none'],
    ['To publish', describeStep(step)],
    ['Run', RUN_STATES[run]],
  ];
}

export async function runStatus(flags: ProjectFlags): Promise<void> {
  const now = Date.now();
  const status = await inProject(flags, (firestore) => readStatus(firestore, now));
  await print(
    statusRows(status)
      .map(([label, value]) => label.padEnd(LABEL_WIDTH) + value)
      .join('\n'),
  );
  const warning = calendarWarning(now);
  if (warning) warn(warning);
}
