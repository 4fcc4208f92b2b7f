import type { MarketHistory } from '@/domain/market';
import { outlineOf, signalId } from '@/domain/signals';
import { makeThumbnail, type ChartData, type PatternChange, type SnapshotContent } from '@/domain/snapshot';
import { detectSignals } from '@/engine';
import { holderScales } from '@/engine/adjust';
import { TrackRecorder } from '@/engine/trackRecord';
import type { Bars } from '@/engine/types';
import { groupBy } from '@/utils/collections';

import { buildChart } from './charts';
import { scanWindow, type ScanOptions } from './scanWindow';
import { changesOf } from './signals';
import { stockHistories } from './stockHistories';
import { SurveyTally } from './surveyTally';

export interface MarketScan {
  content: SnapshotContent;
  /** Built on each call, so that the market's charts are never all in memory. */
  chartOf: (code: string) => ChartData;
}

/** All that a snapshot publishes. The operator's command and the scheduled function share this. */
export function scanMarket(history: MarketHistory, options?: ScanOptions): MarketScan {
  const window = scanWindow(history, options);
  const dates = window.days.map(({ date }) => date);
  const tally = new SurveyTally(window);
  const recorder = new TrackRecorder(dates.length);
  const thumbnails: SnapshotContent['thumbnails'] = {};
  const changes: PatternChange[] = [];
  const barsOf = new Map<string, Bars>();

  for (const stock of stockHistories(window)) {
    const { code, rows, bars } = stock;
    const detections = detectSignals(bars);
    recorder.add(bars, holderScales(rows), detections);
    const current = tally.add(stock, detections);
    if (!current) continue;
    barsOf.set(code, bars);
    changes.push(...changesOf(stock, detections, dates));
    thumbnails[code] = makeThumbnail(bars.close);
    for (const { type, since, at, anchors } of current.filter((detection) => detection.pattern)) {
      const id = signalId(code, type, dates[bars.day[since]]);
      thumbnails[id] = makeThumbnail(bars.close, outlineOf(anchors, at));
    }
  }

  const survey = tally.result();
  const trackRecord = { from: dates[0], to: survey.date, records: recorder.records() };
  const signalsOf = groupBy(survey.signals, (signal) => signal.code);
  return {
    content: { ...survey, changes, trackRecord, thumbnails },
    chartOf: (code) => buildChart(code, barsOf.get(code)!, survey.tradingDates, signalsOf.get(code) ?? []),
  };
}
