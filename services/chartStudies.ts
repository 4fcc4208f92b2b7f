import * as z from 'zod';

import { storedState } from './storage/storedState';

/** What the user can switch on over and under the candles, in the order drawn. */
export const STUDIES = ['bollinger', 'volume', 'rsi', 'macd'] as const;
export type Study = (typeof STUDIES)[number];

export const chartStudiesStore = storedState<{ studies: Study[] }>({
  key: 'chart',
  version: 1,
  schema: z.object({ studies: z.array(z.enum(STUDIES)) }),
  initial: { studies: ['volume'] },
});
