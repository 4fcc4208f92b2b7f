import type { SnapshotRef } from '@/domain/snapshot';
import { formatNumber } from '@/utils/format';

export const WITHHELD_CURE =
  'Import a correction with --replace, or publish it as it is with `neckline publish --force`.';

export function counted(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** `dates` are in order. */
export function describeDates(dates: string[]): string {
  return dates.length === 1 ? dates[0] : `${counted(dates.length, 'day')}, ${dates[0]} to ${dates.at(-1)}`;
}

export function describeSnapshot({ date, version }: SnapshotRef): string {
  return `${date} (version ${version})`;
}
