import { SNAPSHOT_WINDOW_DAYS } from '@/domain/snapshot';
import { detectSignals } from '@/engine';
import type { Bars } from '@/engine/types';
import { answerQuestions } from '@/server/threads';

import { changeAt } from './signals';

// The entry of a worker thread. It answers each stock's bars with the detections that a snapshot could use.

void answerQuestions((bars: Bars) => {
  const last = bars.day.length - 1;
  return detectSignals(bars).filter(
    (detection) => last - detection.at < SNAPSHOT_WINDOW_DAYS || changeAt(detection, last),
  );
});
