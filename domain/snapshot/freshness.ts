import { isTradingDay, koreaDate, previousTradingDay } from '@/domain/calendar';

import type { SnapshotHeader } from './header';

/** The hour in Korea at which the nightly scan starts. */
export const SCAN_HOUR = 5;

const SCAN_ALLOWANCE_HOURS = 1;
const HOUR_MS = 3_600_000;

export type RefreshStep = 'keep' | 'prompt' | 'replace';

/** `launch` and `pull` may change what is on screen; `foreground` finds the user in the middle of something. */
export type RefreshTrigger = 'launch' | 'foreground' | 'pull';

/** Versions only rise, so a lower one on the server also means a rollback. */
function isWithdrawn(held: SnapshotHeader, latest: SnapshotHeader): boolean {
  return latest.version < held.version || latest.withdrawnVersions.includes(held.version);
}

/** What a phone holding `held` does on learning that the server's latest is `latest`. */
export function refreshStep(
  held: SnapshotHeader,
  latest: SnapshotHeader,
  trigger: RefreshTrigger,
  now: number,
): RefreshStep {
  if (held.date === latest.date && held.version === latest.version) return 'keep';
  if (isWithdrawn(held, latest)) return 'replace';
  if (isTradingDay(koreaDate(now), latest.closures)) return 'prompt';
  return trigger === 'foreground' ? 'keep' : 'replace';
}

/** Whether the server is behind the day that the last nightly scan should have published. Never on a closed day. */
export function isDelayed(latest: SnapshotHeader, now: number): boolean {
  const lastScanDay = koreaDate(now - (SCAN_HOUR + SCAN_ALLOWANCE_HOURS) * HOUR_MS);
  return (
    isTradingDay(koreaDate(now), latest.closures) &&
    latest.date < previousTradingDay(lastScanDay, latest.closures)
  );
}
