import { SNAPSHOT_WINDOW_DAYS } from '@/domain/snapshot';
import { detectChartPatterns } from '@/engine';
import type { Bars } from '@/engine/types';
import { answerQuestions } from '@/server/threads';

import { changeAt } from './signals';

// The entry of a worker thread. It is bundled by itself, and `surveyMarket` is given the bundle. It answers a
// stock's bars with the chart patterns that a snapshot could use.

void answerQuestions((bars: Bars) => {
  const last = bars.day.length - 1;
  return detectChartPatterns(bars).filter(
    (detection) => last - detection.at < SNAPSHOT_WINDOW_DAYS || changeAt(detection, last),
  );
});
