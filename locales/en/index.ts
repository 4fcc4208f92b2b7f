import { baseRules } from './baseRules';
import { candleRules } from './candleRules';
import { chart } from './chart';
import { diagrams } from './diagrams';
import { explain } from './explain';
import { figures } from './figures';
import { indicatorRules } from './indicatorRules';
import { market } from './market';
import { patternRules } from './patternRules';
import { readings } from './readings';
import { results } from './results';
import { search } from './search';
import { settings } from './settings';
import { shell } from './shell';
import { signals } from './signals';
import { watchlist } from './watchlist';

export const en = {
  ...signals,
  ...shell,
  ...search,
  ...results,
  ...chart,
  ...explain,
  ...diagrams,
  ...readings,
  ...patternRules,
  ...baseRules,
  ...candleRules,
  ...indicatorRules,
  ...figures,
  ...market,
  ...watchlist,
  ...settings,
} as const;
