import { exceeds, type Side } from '@/engine/series';

import { atLeast, atMost, bodyOf, bodyPct, lengthOf } from './measure';

/** With less of a body than `minBodyPct`, a candle is a doji. */
export const PIN_RULE = { minLengthRanges: 0.7, minShadowMultiple: 2, maxOtherShadowPct: 15, minBodyPct: 8 };

/** Whether a candle is long enough, and its body small enough, to be tried as a pin or a doji. */
export function isMostlyShadow(side: Side, bar: number): boolean {
  const length = lengthOf(side, bar);
  return (
    atLeast(length, (1 + PIN_RULE.minShadowMultiple) * bodyOf(side, bar)) &&
    atLeast(length, PIN_RULE.minLengthRanges * side.atr[bar - 1])
  );
}

/** A small body with one long shadow, given the share of the candle that the other shadow takes. */
export function isPin(side: Side, bar: number, otherShadowPct: number): boolean {
  if (!atMost(otherShadowPct, PIN_RULE.maxOtherShadowPct)) return false;
  const body = bodyPct(side, bar);
  return (
    atLeast(100 - body - otherShadowPct, PIN_RULE.minShadowMultiple * body) &&
    exceeds(body, PIN_RULE.minBodyPct)
  );
}
