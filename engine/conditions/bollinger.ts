import { BOLLINGER } from '@/engine/indicators';

import type { Condition } from './condition';
import type { ZoneReading } from './signals';
import { limitsReached } from './zones';

/** A break is a run of closes at or beyond a band; a re-entry is the first close back inside. */
export const bollinger: Condition = {
  types: [
    'bollinger_upper_break',
    'bollinger_lower_break',
    'bollinger_upper_reentry',
    'bollinger_lower_reentry',
  ],
  thresholds: BOLLINGER,
  read({ upright: { close } }, { bollingerUpper, bollingerLower, ma20 }) {
    const zones = limitsReached(
      close,
      { column: bollingerLower, times: 1 },
      { column: bollingerUpper, times: 1 },
    );
    const figuresAt: ZoneReading['figuresAt'] = (bar) => ({
      bandWidthPct: (100 * (bollingerUpper[bar] - bollingerLower[bar])) / ma20[bar],
    });
    return [
      { zones, each: 'run', upper: 'bollinger_upper_break', lower: 'bollinger_lower_break', figuresAt },
      { zones, each: 'exit', upper: 'bollinger_upper_reentry', lower: 'bollinger_lower_reentry', figuresAt },
    ];
  },
};
