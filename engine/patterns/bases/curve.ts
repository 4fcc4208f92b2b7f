import type { BarPoint } from '@/domain/signals';
import type { Side } from '@/engine/series';

/**
 * How much of the variance of the closes, in percent, follows a path from rim to bottom to rim. A U is two half
 * parabolas, which is how a chart draws a bowl; a V is two straight lines.
 */
export function explainedPct(
  { close }: Side,
  form: 'U' | 'V',
  left: BarPoint,
  bottom: BarPoint,
  right: BarPoint,
): number {
  let paths = 0;
  let closes = 0;
  let pathSquares = 0;
  let closeSquares = 0;
  let products = 0;
  for (let bar = left.bar; bar <= right.bar; bar++) {
    const rim = bar < bottom.bar ? left : right;
    const share = (bar - bottom.bar) / (rim.bar - bottom.bar);
    const onPath = (rim.price - bottom.price) * (form === 'U' ? share * share : share);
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
