import type { BarPoint } from '@/domain/signals';
import { declineInto, riseInto } from '@/engine/patterns/core';
import { exceeds, type Side } from '@/engine/series';

import type { Corridor } from './corridor';

/** Where the move into the first touch began. */
export function leadOf(side: Side, { touches, startsOnPeak }: Corridor): BarPoint {
  return (startsOnPeak ? riseInto : declineInto)(side, touches[0].bar, touches[touches.length - 1].bar);
}

/** Whether price came to the corridor from below. It is true on exactly one of a stock's two sides. */
export function followsRise(side: Side, { touches, startsOnPeak }: Corridor): boolean {
  const [first, second] = touches;
  const endBar = touches[touches.length - 1].bar;
  const before = riseInto(side, first.bar, endBar).price + declineInto(side, first.bar, endBar).price;
  const within = first.price + second.price;
  return startsOnPeak ? !exceeds(before, within) : exceeds(within, before);
}
