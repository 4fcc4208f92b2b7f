import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

const PRICES = ['open', 'high', 'low', 'close'];

/** A seeded stream of numbers in [0, 1). */
export function seededRandom(seed) {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Bars on consecutive days from `[open, high, low, close, volume?]` rows. */
export function barsFromRows(rows) {
  const [open, high, low, close] = PRICES.map((_, column) => Float64Array.from(rows, (row) => row[column]));
  const volume = Float64Array.from(rows, (row) => row[4] ?? 100_000);
  return { day: Int32Array.from(rows, (_, bar) => bar), open, high, low, close, volume };
}

/** Candles around the given closes, with gaps and wicks of about `noise` times the price. */
function barsAround(closes, noise, random) {
  return barsFromRows(
    closes.map((close, bar) => {
      const open = closes[Math.max(0, bar - 1)] * (1 + noise * (random() - 0.5));
      const high = Math.max(open, close) * (1 + noise * random());
      const low = Math.min(open, close) * (1 - noise * random());
      return [open, high, low, close, Math.round(100_000 * (0.5 + random()))];
    }),
  );
}

/**
 * Bars whose closes follow straight legs between `[bar, price]` corners, the first at bar 0, each up to `noise`
 * times the price off the path. The average true range is about 1.6 times `noise`, and more on steep legs.
 */
export function barsAlong(corners, { seed = 1, noise = 0.01 } = {}) {
  const random = seededRandom(seed);
  const closes = Array.from({ length: Math.floor(corners.at(-1)[0]) + 1 }, (_, bar) => {
    const leg = corners.findIndex(([corner], position) => position > 0 && corner >= bar);
    const [[fromBar, from], [toBar, to]] = [corners[leg - 1], corners[leg]];
    return (from + ((to - from) * (bar - fromBar)) / (toBar - fromBar)) * (1 + noise * (random() - random()));
  });
  return barsAround(closes, noise, random);
}

/**
 * A walk from 10,000 with daily moves of about `noise`, on whole multiples of `tick` if one is given. On the
 * share `shocks` of its days, the move and the volume are four times as large.
 */
export function randomWalk(length, { seed = 1, noise = 0.02, tick = 0, shocks = 0 } = {}) {
  const random = seededRandom(seed);
  const sizes = Array.from({ length }, () => (shocks && random() < shocks ? 4 : 1));
  let close = 10_000;
  const closes = sizes.map((size) => (close *= Math.exp(2.5 * size * noise * (random() - random()))));
  const bars = barsAround(closes, noise, random);
  bars.volume = bars.volume.map((shares, bar) => shares * sizes[bar]);
  return tick ? mapPrices(bars, (price) => Math.max(1, Math.round(price / tick)) * tick) : bars;
}

function mapPrices(bars, change) {
  return { ...bars, ...Object.fromEntries(PRICES.map((name) => [name, bars[name].map(change)])) };
}

/** The bars from `from` up to, but without, `to`. */
export function sliceBars(bars, from, to) {
  return Object.fromEntries(Object.entries(bars).map(([name, values]) => [name, values.slice(from, to)]));
}

/** What a later price adjustment does: prices times `factor`, volumes divided by it. */
export function scaleBars(bars, factor) {
  return {
    ...mapPrices(bars, (price) => price * factor),
    volume: bars.volume.map((shares) => shares / factor),
  };
}

/** The chart upside down, within the same range of prices. */
export function mirrorBars(bars) {
  const axis = Math.max(...bars.high) + Math.min(...bars.low);
  return mapPrices({ ...bars, high: bars.low, low: bars.high }, (price) => axis - price);
}

/** The same bars with `days` untraded days before `bar`. */
export function withHalt(bars, bar, days) {
  return { ...bars, day: bars.day.map((day, position) => (position >= bar ? day + days : day)) };
}
