import type { BarPoint } from '@/domain/signals';
import type { Side } from '@/engine/series';

/** How much of the variance of the closes, in percent, follows the two half parabolas that a chart draws for a bowl. */
export function roundnessOf({ close }: Side, left: BarPoint, bottom: BarPoint, right: BarPoint): number {
  let paths = 0;
  let closes = 0;
  let pathSquares = 0;
  let closeSquares = 0;
  let products = 0;
  for (let bar = left.bar; bar <= right.bar; bar++) {
    const rim = bar < bottom.bar ? left : right;
    const share = (bar - bottom.bar) / (rim.bar - bottom.bar);
    const onPath = (rim.price - bottom.price) * share * share;
    const closed = close[bar] - bottom.price;
    paths += onPath;
    closes += closed;
    pathSquares += onPath * onPath;
    closeSquares += closed * closed;
    products += onPath * closed;
  }
  const count = right.bar - left.bar + 1;
  const covariance = count * products - paths * closes;
  return (
    (100 * covariance ** 2) / ((count * pathSquares - paths ** 2) * (count * closeSquares - closes ** 2))
  );
}
