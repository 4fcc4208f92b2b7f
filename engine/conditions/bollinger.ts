import { BOLLINGER } from '@/engine/indicators';

import type { Condition } from './condition';
import { eventsOf, limitsReached, runsOf, type ZoneSignals } from './zones';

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
    const breaks = limitsReached(close, [bollingerLower, 1], [bollingerUpper, 1]);
    const reentries = new Int8Array(breaks.length);
    for (let bar = 1; bar < breaks.length; bar++) if (breaks[bar] === 0) reentries[bar] = breaks[bar - 1];
    const figuresAt: ZoneSignals['figuresAt'] = (bar) => ({
      bandWidthPct: (100 * (bollingerUpper[bar] - bollingerLower[bar])) / ma20[bar],
    });
    return runsOf(breaks, close, {
      upper: 'bollinger_upper_break',
      lower: 'bollinger_lower_break',
      figuresAt,
    }).concat(
      eventsOf(reentries, close, {
        upper: 'bollinger_upper_reentry',
        lower: 'bollinger_lower_reentry',
        figuresAt,
      }),
    );
  },
};
