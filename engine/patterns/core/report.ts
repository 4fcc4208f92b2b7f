import type { AnchorRole, BarAnchor } from '@/domain/signals';
import { exceeds } from '@/engine/series';
import type { Detection, PatternLife } from '@/engine/types';

import { isStanding, type Life } from './life';
import { priceOn } from './line';

function mirrorRole(role: AnchorRole): AnchorRole {
  if (role === 'peak') return 'trough';
  if (role === 'trough') return 'peak';
  if (role === 'upper') return 'lower';
  return role === 'lower' ? 'upper' : role;
}

function mirrorAnchor({ bar, price, role }: BarAnchor): BarAnchor {
  return { bar, price: -price, role: mirrorRole(role) };
}

/** In bar order. They come nearly sorted, so inserting each is much quicker than `sort`. */
function realAnchors({ side, shape }: Life): BarAnchor[] {
  const anchors: BarAnchor[] = [];
  for (const anchor of shape.anchors) {
    let position = anchors.length;
    for (; position > 0 && anchors[position - 1].bar > anchor.bar; position--)
      anchors[position] = anchors[position - 1];
    anchors[position] = side.sign > 0 ? anchor : mirrorAnchor(anchor);
  }
  return anchors;
}

/** One height beyond the trigger. A fall of over half the price is taken in proportion, so it stays above zero. */
function measuredMove(trigger: number, height: number, rises: boolean): number {
  if (rises) return trigger + height;
  return 2 * height > trigger ? trigger ** 2 / (4 * height) : trigger - height;
}

function failureBar({ side, at }: Life, level: number, reversed: boolean): number | undefined {
  const { close } = side;
  for (let bar = at + 1; bar < close.length; bar++) {
    if (reversed ? exceeds(close[bar], level) : exceeds(level, close[bar])) return bar;
  }
  return undefined;
}

/** A pattern's life in real prices. */
export function reportLife(life: Life): Detection {
  const { type, side, shape, state, since, at } = life;
  const { sign } = side;
  // An either-way pattern may have broken out against its lean.
  const reversed = exceeds(priceOn(shape.invalidation, at), side.close[at]);
  const rises = sign > 0 !== reversed;
  const trigger = sign * priceOn(reversed ? shape.invalidation : shape.trigger, at);
  const invalidation = sign * priceOn(reversed ? shape.trigger : shape.invalidation, at);
  const anchors = realAnchors(life);
  const pattern: PatternLife = {
    state,
    startBar: shape.startBar,
    endBar: shape.endBar,
    qualityParts: shape.qualityParts,
    levels: { trigger, invalidation, measuredMove: measuredMove(trigger, shape.height, rises) },
  };

  if (!isStanding(life)) pattern.droppedAt = at + 1;
  if (state === 'completed') {
    anchors.push({ bar: at, price: sign * side.close[at], role: 'breakout' });
    const failedAt = failureBar(life, sign * invalidation, reversed);
    if (failedAt !== undefined) pattern.failedAt = failedAt;
  }
  return { type, direction: rises ? 'bull' : 'bear', since, at, anchors, figures: shape.figures, pattern };
}
