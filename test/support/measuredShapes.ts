import { barsFromRows, seededRandom } from './syntheticBars';

const START = 100;
const STEPS_A_BAR = 12;
/** Prices are drawn in average ranges: this step makes one about 1, and it is 2.8% of the price. */
const STEP_SIZE = 0.235;
const priceOf = (level) => 10_000 * (1 + 0.028 * level);

function diceOf(seed) {
  const uniform = seededRandom(seed);
  const normal = () => Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform());
  const spread = ([tenth, median, ninetieth], score = normal()) =>
    median * (score < 0 ? median / tenth : ninetieth / median) ** (score / 1.2816);
  return { uniform, normal, spread };
}

/** Touches of two lines that close in by 45-75%, of which the upper one makes `upperShare`. */
function triangle({ uniform, normal }, height, shares, upperShare) {
  const narrowing = 0.45 + 0.3 * uniform();
  const bounds = (share) =>
    [narrowing * (1 - upperShare) * share, 1 - narrowing * upperShare * share].map((level) => level * height);
  const first = Math.round(uniform());
  return { bounds, levels: shares.map((share, turn) => bounds(share)[(first + turn) % 2] + 0.13 * normal()) };
}

/**
 * The 10th, 50th and 90th percentiles of length and height among the patterns in Thomas Bulkowski's weekly lists
 * of 2020-2024. His level extremes differ by a median of 0.2 ranges, and a head clears its shoulders by 0.8.
 */
const MEASURED = {
  double_bottom: {
    days: [7, 11, 20],
    height: [1.9, 2.8, 4.2],
    turns: 3,
    draw: ({ normal }, height) => ({ levels: [0, height, 0.32 * normal()] }),
  },
  inverse_head_shoulders: {
    days: [12, 19, 34],
    height: [2.6, 3.5, 5.5],
    turns: 5,
    draw({ uniform, normal, spread }, height) {
      const shoulder = Math.min(height / 2, spread([0.35, 0.8, 1.6]));
      const levels = [shoulder, height, 0, height - 0.35 * uniform() * (height - shoulder), shoulder];
      levels[4 * Math.round(uniform())] += 0.32 * Math.abs(normal());
      return { levels: uniform() < 0.5 ? levels : levels.reverse() };
    },
  },
  symmetrical_triangle: {
    days: [13, 21, 44],
    height: [2.3, 3.8, 6],
    turns: 5,
    draw: (dice, height, shares) => triangle(dice, height, shares, 0.3 + 0.4 * dice.uniform()),
  },
  ascending_triangle: {
    days: [14, 24, 44],
    height: [2.5, 3.8, 5.6],
    turns: 5,
    draw: (dice, height, shares) => triangle(dice, height, shares, 0),
  },
};

/** A random walk pinned to two `[bar, level]` corners, and reflected off the limits that each bar has. */
function bridge(normal, [fromBar, from], [toBar, to], limitsAt) {
  const steps = (toBar - fromBar) * STEPS_A_BAR;
  let drift = 0;
  const walk = Array.from({ length: steps }, () => (drift += STEP_SIZE * normal()));
  return walk.map((offset, step) => {
    if (step === steps - 1) return to;
    const level = from + offset + ((to - from - drift) * (step + 1)) / steps;
    const [low, high] = limitsAt(fromBar + step / STEPS_A_BAR);
    return level < low ? Math.min(high, 2 * low - level) : Math.max(low, Math.min(level, 2 * high - level));
  });
}

/** A chart that holds one shape of 15 bars or more, its size drawn from the measured ones. */
export function measuredShape(type, seed) {
  const dice = diceOf(seed);
  const { uniform, normal, spread } = dice;
  const measured = MEASURED[type];
  let score = normal();
  while (spread(measured.days, score) < 14.5) score = normal();
  const days = Math.round(spread(measured.days, score));
  const height = spread(measured.height, 0.6 * score + 0.8 * normal());

  let total = 0;
  const times = [
    0,
    ...Array.from({ length: measured.turns - 1 }, () => (total += 0.6 + Math.exp(0.35 * normal()))),
  ];
  const shares = times.map((time) => time / total);
  const { levels, bounds = () => [-Infinity, Infinity] } = measured.draw(dice, height, shares);
  const lead = levels[0] + (levels[1] - levels[0]) * spread([0.7, 1.2, 2.2]);
  const inward = (turn) => Math.sign(levels[1] - levels[0]) * (turn % 2 ? -1 : 1);
  // A third of the turning points are spikes, which only a wick reaches.
  const spikes = levels.map((_, turn) => (uniform() < 1 / 3 ? inward(turn) * 0.6 * uniform() : 0));
  const turnBars = shares.map((share) => START + Math.round(share * days));
  const breaksOut = uniform() < 0.75;
  const endBar = START + days;
  const corners = [
    [0, lead + 4 * normal()],
    [START - 35, lead + 3 * normal()],
    [START - Math.round(5 + 10 * uniform()), lead + spikes[0]],
    ...levels.map((level, turn) => [turnBars[turn], level + spikes[turn]]),
    [endBar + 6, levels.at(-1) + (levels.at(-2) - levels.at(-1)) * (breaksOut ? 1.25 : 0.6)],
    [endBar + 60, levels.at(-2) + 4 * normal()],
  ];
  const path = corners.slice(1).flatMap((to, leg) =>
    bridge(normal, corners[leg], to, (bar) => {
      if (leg < 2 || leg === corners.length - 2) return [-Infinity, Infinity];
      const [lower, upper] =
        bar >= START && bar < endBar ? bounds((bar - START) / days) : [-Infinity, Infinity];
      return [
        Math.max(lower, Math.min(corners[leg][1], to[1])),
        Math.min(upper, Math.max(corners[leg][1], to[1])),
      ];
    }),
  );
  const rows = Array.from({ length: endBar + 60 }, (_, bar) => {
    const prices = path
      .slice(Math.max(0, (bar - 0.5) * STEPS_A_BAR), (bar + 0.5) * STEPS_A_BAR + 1)
      .map(priceOf);
    const reached = turnBars.includes(bar) ? [...prices, priceOf(levels[turnBars.indexOf(bar)])] : prices;
    return [prices[0], Math.max(...reached), Math.min(...reached), prices.at(-1)];
  });
  return { bars: barsFromRows(rows), startBar: START, endBar };
}
