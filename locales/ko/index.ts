import { baseRules } from './baseRules';
import { candleRules } from './candleRules';
import { chart } from './chart';
import { explain } from './explain';
import { figures } from './figures';
import { indicatorRules } from './indicatorRules';
import { market } from './market';
import { patternRules } from './patternRules';
import { results } from './results';
import { search } from './search';
import { settings } from './settings';
import { shell } from './shell';
import { signals } from './signals';
import { watchlist } from './watchlist';

export const ko = {
  ...signals,
  ...shell,
  ...search,
  ...results,
  ...chart,
  ...explain,
  ...patternRules,
  ...baseRules,
  ...candleRules,
  ...indicatorRules,
  ...figures,
  ...market,
  ...watchlist,
  ...settings,
} as const;
