import type { BarPoint } from '@/domain/signals';
import { leadStart } from '@/engine/patterns/core';
import { exceeds, meanClose, tieMargin, type Side } from '@/engine/series';

import type { Corridor } from './corridor';

/** Where the move into the first touch began: the close before it that is farthest from it. */
export function leadOf(side: Side, { touches }: Corridor): BarPoint {
  const { close } = side;
  const first = touches[0];
  const margin = tieMargin(first.price);
  let best = leadStart(side, first.bar, touches[touches.length - 1].bar);
  for (let bar = best, toBeat = -Infinity; bar < first.bar; bar++) {
    const distance = Math.abs(close[bar] - first.price);
    if (distance <= toBeat) continue;
    best = bar;
    toBeat = distance + margin;
  }
  return { bar: best, price: close[best] };
}

/** Whether price came to the corridor from below. */
export function followsRise(side: Side, { touches }: Corridor): boolean {
  const first = touches[0];
  const from = leadStart(side, first.bar, touches[touches.length - 1].bar);
  return exceeds((first.price + touches[1].price) / 2, meanClose(side, from, first.bar - 1));
}
