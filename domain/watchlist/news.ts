import { hasStatus, keysOfCategory, SIGNAL_CATALOGUE, type SignalKey } from '@/domain/signals';
import type { PatternChange, SignalSummary } from '@/domain/snapshot';
import { compareText, positionsOf } from '@/utils/collections';

const RARE: SignalKey[] = [
  'rsi_bull_divergence',
  'rsi_bear_divergence',
  'high_52w',
  'low_52w',
  'volume_surge',
  'ma_golden_cross',
  'ma_dead_cross',
];

/** States that much of the market is in on any day. */
const COMMONPLACE: SignalKey[] = [...keysOfCategory('disparity'), 'ma_aligned_up', 'ma_aligned_down'];

function tierOf({ type, status, failedOn }: SignalSummary): number {
  if (hasStatus(type) && !failedOn) return status === 'completed' ? 0 : 1;
  if (failedOn || RARE.includes(type)) return 2;
  return COMMONPLACE.includes(type) ? 4 : 3;
}

/** MACD and the bands swing to and fro, so only the latest word of each counts. */
function topicOf({ type }: SignalSummary): string {
  const { category } = SIGNAL_CATALOGUE[type];
  return category === 'macd' || category === 'bollinger' ? category : type;
}

/** One signal on each topic: breakouts, forming patterns, rare events, then the rest, each newest first. */
export function tellingSignals(signals: readonly SignalSummary[]): SignalSummary[] {
  return [...signals]
    .sort(
      (a, b) =>
        tierOf(a) - tierOf(b) ||
        compareText(b.failedOn ?? b.occurredOn, a.failedOn ?? a.occurredOn) ||
        (b.quality ?? 0) - (a.quality ?? 0),
    )
    .filter((signal, at, all) => all.findIndex((other) => topicOf(other) === topicOf(signal)) === at);
}

/** Outcomes come before beginnings. */
const BRIEFING_KINDS = ['completed', 'failed', 'began', 'expired'] as const;

/** The day's changes on the stocks in `codes`, by kind and then in the order of `codes`. */
export function briefingOf(changes: readonly PatternChange[], codes: ReadonlySet<string>): PatternChange[] {
  const placeOf = positionsOf([...codes]);
  return changes
    .filter(({ code }) => codes.has(code))
    .sort(
      (a, b) =>
        BRIEFING_KINDS.indexOf(a.kind) - BRIEFING_KINDS.indexOf(b.kind) || placeOf(a.code) - placeOf(b.code),
    );
}
