import { parentPort } from 'node:worker_threads';

import { SNAPSHOT_WINDOW_DAYS } from '@/domain/snapshot';
import { detectSignals } from '@/engine';
import type { Bars } from '@/engine/types';

import { changeAt } from './signals';

// The entry of a worker thread. It answers each stock's bars with the detections that a snapshot could use.

parentPort?.on('message', (bars: Bars) => {
  const last = bars.day.length - 1;
  parentPort?.postMessage(
    detectSignals(bars).filter(
      (detection) => last - detection.at < SNAPSHOT_WINDOW_DAYS || changeAt(detection, last),
    ),
  );
});
