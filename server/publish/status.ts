import type { Firestore } from 'firebase-admin/firestore';

import { nextTradingDay } from '@/domain/calendar';
import type { SnapshotHeader } from '@/domain/snapshot';
import { closuresBetween, expectedDate } from '@/server/calendar';
import { hasBothMarkets, readAddedClosures, readInventory, type Inventory } from '@/server/store';

import { isLeaseHeld } from './lease';
import { nextStep, type NextStep } from './nextStep';
import { isFinished, liveHeader } from './state';
import { readState } from './stateDocument';

export interface Status {
  inventory: Inventory;
  addedClosures: string[];
  /** Trading days before today that follow the last whole stored day. */
  missingDates: string[];
  live?: SnapshotHeader;
  /** What a rollback would restore. */
  previous?: SnapshotHeader;
  step: NextStep;
  run: 'idle' | 'running' | 'interrupted';
}

function tradingDaysAfter(from: string, to: string, addedClosures: string[]): string[] {
  const closures = closuresBetween(from, to, addedClosures);
  const dates: string[] = [];
  for (let date = nextTradingDay(from, closures); date <= to; date = nextTradingDay(date, closures))
    dates.push(date);
  return dates;
}

export async function readStatus(firestore: Firestore, now: number): Promise<Status> {
  const [state, inventory, addedClosures, isRunning] = await Promise.all([
    readState(firestore),
    readInventory(firestore),
    readAddedClosures(firestore),
    isLeaseHeld(firestore),
  ]);
  const last = inventory.days.findLast(hasBothMarkets);
  const whenStopped = isFinished(state) ? 'idle' : 'interrupted';
  return {
    inventory,
    addedClosures,
    missingDates: last ? tradingDaysAfter(last.date, expectedDate(now, addedClosures), addedClosures) : [],
    live: liveHeader(state),
    previous: state.releases.at(-2)?.header,
    step: nextStep(state, inventory, now),
    run: isRunning ? 'running' : whenStopped,
  };
}
