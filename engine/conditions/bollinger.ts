import { BOLLINGER } from '@/engine/indicators';
import { newColumn } from '@/engine/series';

import type { Condition } from './condition';
import { eventsOf, limitsReached, runsOf, type Zones, type ZoneSignals } from './zones';

function reentriesAfter(breaks: Zones): Zones {
  const reentries = newColumn(Int8Array, breaks.length);
  for (let bar = 1; bar < breaks.length; bar++) reentries[bar] = Number(breaks[bar] === 0) * breaks[bar - 1];
  return reentries;
}

/** A break is a run of closes at or beyond a band; a re-entry is the first close back inside. */
export const bollinger: Condition = {
  types: [
    'bollinger_upper_break',
    'bollinger_lower_break',
    'bollinger_upper_reentry',
    'bollinger_lower_reentry',
  ],
  thresholds: BOLLINGER,
  detect({ upright: { close } }, { bollingerUpper, bollingerLower, ma20 }) {
    const breaks = limitsReached(
      close,
      { column: bollingerLower, times: 1 },
      { column: bollingerUpper, times: 1 },
    );
    const figuresAt: ZoneSignals['figuresAt'] = (bar) => ({
      bandWidthPct: (100 * (bollingerUpper[bar] - bollingerLower[bar])) / ma20[bar],
    });
    return runsOf(breaks, close, {
      upper: 'bollinger_upper_break',
      lower: 'bollinger_lower_break',
      figuresAt,
    }).concat(
      eventsOf(reentriesAfter(breaks), close, {
        upper: 'bollinger_upper_reentry',
        lower: 'bollinger_lower_reentry',
        figuresAt,
      }),
    );
  },
};
