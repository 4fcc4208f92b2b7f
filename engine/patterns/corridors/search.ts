import { flawLimit, oncePer } from '@/engine/patterns/core';
import { clamp, tieMargin, type Side } from '@/engine/series';

import { longestCrossing, withClosingTouch } from './closingTouch';
import { CORRIDOR_RULE, waitOf, type Corridor } from './corridor';
import { CorridorFit } from './fit';
import { spacingFlaws } from './spacing';
import { swingsOf } from './swings';

/** A turning point counts in a corridor up to this many times as long as the stretch that it outdoes. */
const SPAN_PER_REACH = { first: 4, later: 12 };
/** The slightest turning point may start a corridor this long. */
const SHORT_DAYS = 26;
/** From this length, a closing touch can make a corridor long enough. */
const MIN_FIT_DAYS = 11;
/** A swing this many average ranges beyond the first ends the search. */
const OVERSHOOT_RANGES = 0.8;

function isWellSpaced({ touches }: Corridor): boolean {
  const days = touches[touches.length - 1].bar - touches[0].bar;
  return days >= CORRIDOR_RULE.minDays && spacingFlaws(touches) <= flawLimit(CORRIDOR_RULE.maxFlaws, days);
}

/** Whether a corridor of so many days has had its wait by `bar`, even if it gains a closing touch. */
function isStaleBy(bar: number, startBar: number, days: number): boolean {
  if (startBar + days >= bar) return false;
  const longest = days + longestCrossing(Math.min(days, CORRIDOR_RULE.maxFourTouchDays));
  return startBar + longest + waitOf(longest) < bar;
}

/** Every corridor that starts on its highest peak or its lowest trough, or one nearly so. */
export const corridorsOf = oncePer((side: Side, fromBar: number): Corridor[] => {
  const swings = swingsOf(side);
  const corridors: Corridor[] = [];
  if (swings.length === 0) return corridors;
  const fit = new CorridorFit(swings[0]);
  for (let start = 0; start < swings.length; start++) {
    const first = swings[start];
    if (!side.readable[first.bar]) continue;
    const maxDays = clamp(SPAN_PER_REACH.first * first.reach, SHORT_DAYS, CORRIDOR_RULE.maxDays);
    if (isStaleBy(fromBar, first.bar, maxDays)) continue;
    const ceiling = first.level + OVERSHOOT_RANGES * side.atr[first.bar] + tieMargin(first.level);
    fit.restart(first);
    for (let position = start + 1; position < swings.length; position++) {
      const swing = swings[position];
      const days = swing.bar - first.bar;
      if (days > maxDays || Number(swing.line === first.line) & Number(swing.level > ceiling)) break;
      if (days === 0 || days > SPAN_PER_REACH.later * swing.reach) continue;
      fit.add(swing);
      if (days < MIN_FIT_DAYS || isStaleBy(fromBar, first.bar, days)) continue;
      const corridor = fit.corridor();
      if (corridor === undefined) continue;
      if (isWellSpaced(corridor)) corridors.push(corridor);
      const longer = withClosingTouch(side, corridor);
      if (longer && isWellSpaced(longer)) corridors.push(longer);
    }
  }
  return corridors;
});
