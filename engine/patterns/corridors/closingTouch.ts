import { lineOf, priceOn } from '@/engine/patterns/core';
import { exceeds, type Side } from '@/engine/series';

import { CORRIDOR_RULE, type Corridor } from './corridor';

/** How near the line a closing touch must come, and how far its wick may pass it, in average ranges. */
const REACH_RANGES = { short: 0.2, beyond: 0.5 };
/** The crossing may take this share of the corridor's length so far. */
const MAX_CROSSING_SHARE = 0.6;

export const longestCrossing = (days: number): number => Math.round(MAX_CROSSING_SHARE * days);

/**
 * A short or sparse corridor with one more touch: the first bar that reaches the opposite line and closes inside. The eye counts
 * it at once, and a breakout often follows before it can become a turning point.
 */
export function withClosingTouch({ high, low, close, atr }: Side, corridor: Corridor): Corridor | undefined {
  const { touches, startsOnPeak } = corridor;
  const startBar = touches[0].bar;
  const lastBar = touches[touches.length - 1].bar;
  if (touches.length > CORRIDOR_RULE.minTouches && lastBar - startBar >= CORRIDOR_RULE.minDays)
    return undefined;

  const upper = lineOf(corridor.upper);
  const lower = lineOf(corridor.lower);
  const rises = (touches.length % 2 === 0) === startsOnPeak;
  const finalBar = Math.min(close.length - 1, lastBar + longestCrossing(lastBar - startBar));
  for (let bar = lastBar + 1; bar <= finalBar; bar++) {
    const top = priceOn(upper, bar);
    const bottom = priceOn(lower, bar);
    if (exceeds(close[bar], top) || exceeds(bottom, close[bar])) break;
    const gapRanges = (rises ? top - high[bar] : low[bar] - bottom) / atr[bar];
    if (exceeds(-gapRanges, REACH_RANGES.beyond)) break;
    if (exceeds(gapRanges, REACH_RANGES.short) || bar - startBar < CORRIDOR_RULE.minDays) continue;

    const stretch = (bar - startBar) / (lastBar - startBar);
    return {
      seenAt: Math.max(bar, corridor.seenAt),
      touches: [...touches, { bar, price: rises ? high[bar] : low[bar] }],
      startsOnPeak,
      upper: corridor.upper,
      lower: corridor.lower,
      upperClimbPct: stretch * corridor.upperClimbPct,
      lowerClimbPct: stretch * corridor.lowerClimbPct,
    };
  }
  return undefined;
}
