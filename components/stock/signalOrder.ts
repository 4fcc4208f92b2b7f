import { leadingSignal } from '@/domain/search';
import { SIGNAL_KEYS, type Signal } from '@/domain/signals';
import { compareText } from '@/utils/collections';

/** Newest first, and within a day in the catalogue's order. */
export function newestFirst(signals: readonly Signal[]): Signal[] {
  return [...signals].sort(
    (a, b) =>
      compareText(b.occurredOn, a.occurredOn) || SIGNAL_KEYS.indexOf(a.type) - SIGNAL_KEYS.indexOf(b.type),
  );
}

/** The best chart pattern that has not failed, or else the newest signal. */
export function mostTelling(signals: readonly Signal[]): Signal | undefined {
  const ordered = newestFirst(signals);
  const leading = leadingSignal(ordered.filter((signal) => !signal.failedOn));
  return ordered.find((signal) => signal === leading) ?? ordered[0];
}
