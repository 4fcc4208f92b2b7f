import type { BarPoint } from '@/domain/signals';
import {
  anchorAt,
  levelLine,
  lineOf,
  lineThrough,
  priceOn,
  type Line,
  type Shape,
} from '@/engine/patterns/core';
import { clamp, exceeds, percentApart, percentMove, type Side, type Turn } from '@/engine/series';

import { weighReversal, type Reversal } from './reversal';
import type { ReversalRule } from './rule';

/** After a quarter of its wait, price must keep above a line that ends this far up towards the neckline. */
const PROGRESS_SHARE = 0.6;

/** The first bar, up to `lastBar`, on which a trough is confirmed, still stands, and price closes above a line. */
function reboundBar({ low, close }: Side, trough: Turn, line: Line, lastBar: number): number | undefined {
  const end = Math.min(lastBar, close.length - 1);
  for (let bar = trough.confirmedAt; bar <= end && !exceeds(trough.price, low[bar]); bar++) {
    if (exceeds(close[bar], priceOn(line, bar))) return bar;
  }
  return undefined;
}

function figuresOf(side: Side, reversal: Reversal, lead: BarPoint): Shape['figures'] {
  const { first, last, points, roles, support, height } = reversal;
  const floor = Math.min(support.price, points[points.length >> 1].price);
  const isBottom = side.sign > 0;
  const outerGap = isBottom ? 'lowsApartPct' : 'highsApartPct';
  const figures: Shape['figures'] = {
    days: last.bar - first.bar,
    heightPct: percentApart(floor, floor + height),
  };
  figures[roles[0] === 'shoulder' ? 'shouldersApartPct' : outerGap] = percentApart(first.price, last.price);
  figures[isBottom ? 'priorFallPct' : 'priorRisePct'] = -percentMove(lead.price, first.price);
  return figures;
}

/** A clear reversal is seen once price rebounds from its last low, and a doubtful one only on its breakout. */
export function reversalShape(side: Side, reversal: Reversal, rule: ReversalRule): Shape | undefined {
  const verdict = weighReversal(side, reversal, rule);
  if (!verdict) return undefined;

  const { first, last, points, roles, neckline, support, height } = reversal;
  const wait = clamp(last.bar - first.bar, rule.minWaitDays, rule.maxWaitDays);
  const staleAfter = last.bar + wait;
  const trigger = lineOf(neckline);
  const rebound = last.price + (rule.reboundPct / 100) * (priceOn(trigger, last.bar) - last.price);
  const proof = exceeds(verdict.flaws, rule.maxFormingFlaws)
    ? trigger
    : levelLine({ bar: last.bar, price: rebound });
  const seenAt = reboundBar(side, last, proof, staleAfter);
  if (seenAt === undefined) return undefined;

  const anchors = [anchorAt(verdict.lead, 'lead')];
  for (let position = 0; position < points.length; position++)
    anchors.push(anchorAt(points[position], roles[position]));
  for (const point of neckline) anchors.push(anchorAt(point, 'neckline'));
  const progress = PROGRESS_SHARE * (priceOn(trigger, staleAfter) - support.price);
  return {
    seenAt,
    startBar: first.bar,
    endBar: last.bar,
    anchors,
    trigger,
    invalidation: levelLine(support),
    height,
    staleAfter,
    qualityParts: verdict.qualityParts,
    figures: figuresOf(side, reversal, verdict.lead),
    flaws: verdict.flaws,
    staleBelow: lineThrough(
      { bar: last.bar + (wait >> 2), price: support.price },
      { bar: staleAfter, price: support.price + progress },
    ),
  };
}
