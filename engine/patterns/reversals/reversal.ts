import type { AnchorRole, BarPoint, QualityParts } from '@/domain/signals';
import {
  balance,
  beyondNoisePct,
  flawOf,
  fadingVolumeMark,
  flawLimit,
  largestSetback,
  mark,
  meanStray,
  wickFlaws,
} from '@/engine/patterns/core';
import { exceeds, meanRange, type Side, type Turn } from '@/engine/series';

import { approachPct, declineStart } from './decline';
import type { ReversalRule } from './rule';

/** Percentages are of the pattern's height. */
const TOLERANCE = {
  heightRanges: { fine: 2.4, fatal: 1.5 },
  unevenPct: { fine: 8, fatal: 30 },
  leadShortfallPct: { fine: 0, fatal: 70 },
  /** For how many days the first low is the lowest. */
  reach: { fine: 16, fatal: 0 },
  /** The mean close of the weeks before it, above its first low. */
  approachPct: { fine: 60, fatal: -15 },
  /** Beyond the noise of daily bars. */
  strayPct: { fine: 8, fatal: 28 },
  setbackPct: { fine: 35, fatal: 80 },
};

/** Lows and the peaks between them, with a neckline through one or two of the peaks. */
export interface Reversal {
  first: Turn;
  last: Turn;
  /** Alternately lows and peaks, from `first` to `last`. */
  points: BarPoint[];
  roles: readonly AnchorRole[];
  neckline: BarPoint[];
  /** The low whose breach ends it. */
  support: BarPoint;
  height: number;
  /** How far apart the lows are that ought to be level. */
  uneven: number;
  /** Those that only its own kind can have. */
  flaws: number;
}

export interface Verdict {
  flaws: number;
  lead: BarPoint;
  qualityParts: QualityParts;
}

/** Weighs what every neckline reversal needs: a decline before it, height, level lows and clean legs. */
export function weighReversal(side: Side, reversal: Reversal, rule: ReversalRule): Verdict | undefined {
  const { first, last, points, height, uneven } = reversal;
  const limit = flawLimit(rule.maxFlaws, last.bar - first.bar);
  let flaws =
    reversal.flaws +
    flawOf((100 * uneven) / height, TOLERANCE.unevenPct) +
    flawOf(first.reach, TOLERANCE.reach);
  if (flaws > limit) return undefined;

  const range = meanRange(side, first.bar, last.bar);
  if (exceeds(uneven, Math.max(rule.levelRanges * range, (rule.levelHeightPct / 100) * height)))
    return undefined;
  flaws += flawOf(height / range, TOLERANCE.heightRanges);
  if (flaws > limit) return undefined;
  flaws += flawOf(approachPct(side, first, last, height), TOLERANCE.approachPct);
  if (flaws > limit) return undefined;

  const lead = declineStart(side, first, last);
  const neck = (points[1].price + points[points.length - 2].price) / 2;
  flaws += flawOf(rule.leadPct - (100 * (lead.price - neck)) / height, TOLERANCE.leadShortfallPct);
  if (flaws > limit) return undefined;

  const stray = meanStray(side, points);
  flaws +=
    flawOf(beyondNoisePct(stray, height, range), TOLERANCE.strayPct) +
    wickFlaws(side, points, last.confirmedAt, height, range);
  if (flaws > limit) return undefined;
  flaws += flawOf(beyondNoisePct(largestSetback(side, points), height, range), TOLERANCE.setbackPct);
  if (flaws > limit) return undefined;

  const centre = points[points.length >> 1].bar;
  const qualityParts = {
    fit: mark((100 * stray + 50 * uneven) / height, 34, 10),
    symmetry: mark(balance(centre - first.bar, last.bar - centre), 0.1, 0.9),
    trend: mark((lead.price - first.price) / (neck - first.price), 0.5, 2.2),
    volume: fadingVolumeMark(side, first.bar, last.bar),
  };
  return { flaws, lead, qualityParts };
}
