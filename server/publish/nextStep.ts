import { isDeepStrictEqual } from 'node:util';

import { addDays, koreaDate } from '@/domain/calendar';
import type { Inventory } from '@/server/store';

import { isCorrected, newestSource, type Source } from './source';
import type { PublishingState } from './state';

/**
 * `empty`: no whole day before today is stored. `current`: the live snapshot has this source.
 * `withheld`: it was rolled back and has not been corrected.
 */
export type NextStep = { kind: 'empty' } | { kind: 'publish' | 'current' | 'withheld'; source: Source };

/** What a run at the instant `now` has to publish. With `force`, it publishes whatever is stored. */
export function nextStep(state: PublishingState, inventory: Inventory, now: number, force = false): NextStep {
  const live = state.releases.at(-1)?.source;
  const yesterday = addDays(koreaDate(now), -1);
  // A late retry of an earlier night must not go back before the live day.
  const source = newestSource(inventory, live && live.date > yesterday ? live.date : yesterday);
  if (!source) return { kind: 'empty' };
  if (force || !live) return { kind: 'publish', source };
  if (isDeepStrictEqual(source, live)) return { kind: 'current', source };

  // Withdrawing a second scan of the live source casts no doubt on the data.
  const isWithheld = state.withheld.some(
    (withdrawn) =>
      withdrawn.date >= source.date &&
      !isDeepStrictEqual(withdrawn, live) &&
      !isCorrected(withdrawn, live, inventory),
  );
  return { kind: isWithheld ? 'withheld' : 'publish', source };
}
