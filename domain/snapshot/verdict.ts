import type { Direction } from '@/domain/signals';

import type { HorizonRecord, SignalRecord } from './content';

/** The track record makes about 140 comparisons; at the usual two, chance alone would decide half a dozen. */
const STANDARD_ERRORS = 3;

/** Cases overlap in time and move with their sector, so even very many of them settle no smaller gap. */
const MIN_GAP_POINTS = 1;

type Standing = 'better' | 'noBetter' | 'worse';
export type Verdict = { kind: Standing | 'tooFew' } | { kind: 'betterOnce'; days: number };

/** Better or worse needs a share beyond sampling noise, and a median that agrees with it. */
function standingOf({ cases, signal, market }: HorizonRecord, direction: Direction): Standing {
  const standardError = Math.sqrt((market.itsWayPct * (100 - market.itsWayPct)) / cases);
  const noise = Math.max(MIN_GAP_POINTS, STANDARD_ERRORS * standardError);
  const shareGap = signal.itsWayPct - market.itsWayPct;
  const medianGap = (signal.medianPct - market.medianPct) * (direction === 'bull' ? 1 : -1);
  if (shareGap > noise && medianGap > 0) return 'better';
  return shareGap < -noise && medianGap < 0 ? 'worse' : 'noBetter';
}

/** Whether prices went a signal's way more often than those of all stocks did over the same days. */
export function verdictOf({ horizons, direction }: SignalRecord): Verdict {
  if (horizons.length === 0) return { kind: 'tooFew' };
  const standings = horizons.map((horizon) => standingOf(horizon, direction));
  if (standings.every((standing) => standing === standings[0])) return { kind: standings[0] };
  const better = horizons[standings.indexOf('better')];
  return better ? { kind: 'betterOnce', days: better.days } : { kind: 'noBetter' };
}
