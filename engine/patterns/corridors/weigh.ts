import type { BarPoint, QualityParts } from '@/domain/signals';
import {
  beyondNoisePct,
  fadingVolumeMark,
  flawOf,
  gapBetween,
  flawLimit,
  mark,
  meanStray,
  priceOn,
  wickFlaws,
  type Line,
} from '@/engine/patterns/core';
import { exceeds, meanClose, meanRange, type Side } from '@/engine/series';

import { CORRIDOR_RULE, type Corridor, type CorridorRule } from './corridor';
import { longestLeg, spacingFlaws } from './spacing';
import { leadOf } from './trend';

const TOLERANCE = {
  /** The distance between the lines at the second touch. Four touches cannot fill a tall pattern. */
  heightRanges: { fine: 2.2, fatal: 1.3 },
  fourTouchRanges: { fine: 1.5, fatal: 5.5 },
  /** Shares of the mean distance between the lines; the second beyond the noise of daily bars. */
  offCentrePct: { fine: 7, fatal: 21 },
  strayPct: { fine: 8, fatal: 22 },
  /** The move into the first touch, against the height. */
  leadPct: { fine: 70, fatal: 10 },
};

function closesStayInside(
  { close }: Side,
  upper: Line,
  lower: Line,
  from: number,
  to: number,
  slack: number,
): boolean {
  for (let bar = from; bar <= to; bar++) {
    if (exceeds(close[bar], priceOn(upper, bar) + slack) || exceeds(priceOn(lower, bar) - slack, close[bar]))
      return false;
  }
  return true;
}

export interface Verdict {
  flaws: number;
  lead: BarPoint;
  range: number;
  qualityParts: QualityParts;
}

/** Weighs what every two-line pattern needs: height, a move into it, and closes that cross it and stay inside. */
export function weighCorridor(
  side: Side,
  corridor: Corridor,
  upper: Line,
  lower: Line,
  { maxFlaws }: CorridorRule,
): Verdict | undefined {
  const { touches, seenAt } = corridor;
  const startBar = touches[0].bar;
  const endBar = touches[touches.length - 1].bar;
  const days = endBar - startBar;
  const limit = flawLimit(maxFlaws, days);
  let flaws = spacingFlaws(touches);
  if (flaws > limit) return undefined;

  const height = gapBetween(upper, lower, touches[1].bar);
  const width = gapBetween(upper, lower, startBar + days / 2);
  const offCentre = meanClose(side, startBar, endBar) - priceOn(lower, startBar + days / 2) - width / 2;
  flaws += flawOf((100 * Math.abs(offCentre)) / width, TOLERANCE.offCentrePct);
  if (flaws > limit) return undefined;

  const range = meanRange(side, startBar, endBar);
  if (touches.length === CORRIDOR_RULE.minTouches) flaws += flawOf(height / range, TOLERANCE.fourTouchRanges);
  if (flaws > limit) return undefined;
  const stray = meanStray(side, touches);
  flaws +=
    flawOf(height / range, TOLERANCE.heightRanges) +
    flawOf(beyondNoisePct(stray, width, range), TOLERANCE.strayPct);
  if (flaws > limit) return undefined;

  const lead = leadOf(side, corridor);
  const leadPct = (100 * Math.abs(touches[0].price - lead.price)) / height;
  flaws += flawOf(leadPct, TOLERANCE.leadPct) + wickFlaws(side, touches, seenAt, height, range);
  if (flaws > limit) return undefined;
  if (!closesStayInside(side, upper, lower, startBar, endBar, CORRIDOR_RULE.maxPokeRanges * range))
    return undefined;

  const qualityParts = {
    // Each touch beyond the fourth makes up for some straying.
    fit: mark((100 * stray) / width - 3 * (touches.length - CORRIDOR_RULE.minTouches), 30, 8),
    symmetry: mark(days / (touches.length - 1) / longestLeg(touches), 0.35, 0.85),
    trend: mark(leadPct, 40, 220),
    volume: fadingVolumeMark(side, startBar, endBar),
  };
  return { flaws, lead, range, qualityParts };
}
