import { newColumn } from './column';
import { tieMargin } from './compare';

/**
 * For each bar, the latest earlier bar whose low is as low or lower; -1 if there is none. Following these links
 * back from a bar visits ever lower lows, and skips all that lies between them.
 */
export function lastAsLowOf(low: Float64Array): Int32Array {
  const links = newColumn(Int32Array, low.length);
  for (let bar = 0; bar < low.length; bar++) {
    const level = low[bar] + tieMargin(low[bar]);
    let earlier = bar - 1;
    while (earlier >= 0 && low[earlier] > level) earlier = links[earlier];
    links[bar] = earlier;
  }
  return links;
}

/** The extreme of the bars `from`..`to` by such links; the first of equals. */
export function extremeBar(links: Int32Array, from: number, to: number): number {
  let bar = Math.max(from, to);
  while (links[bar] >= from) bar = links[bar];
  return bar;
}
