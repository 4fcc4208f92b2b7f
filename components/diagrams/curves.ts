/** A place in a diagram. `x` runs from 0 to 100; `y` points up, in any unit. */
export type Point = readonly [x: number, y: number];

/** Points joined from left to right. */
export type Curve = readonly Point[];

const STEPS = 8;

/** A curve written as in SVG: `'0,90 30,10 50,55'`. */
export function path(text: string): Point[] {
  return text.split(' ').map((pair): Point => {
    const [x, y] = pair.split(',').map(Number);
    return [x, y];
  });
}

export function level(y: number, from = 0, to = 100): Point[] {
  return [from, to].map((x) => [x, y]);
}

/** A flowing curve through the points: a Catmull-Rom spline. */
export function smooth(text: string): Point[] {
  const knots = path(text);
  const slopes = knots.map((knot, at) => {
    const [before, after] = [knots[at - 1] ?? knot, knots[at + 1] ?? knot];
    return (after[1] - before[1]) / (after[0] - before[0]);
  });
  return knots.flatMap(([x, y], at): Point[] => {
    if (at === knots.length - 1) return [[x, y]];
    const [run, rise] = [knots[at + 1][0] - x, knots[at + 1][1] - y];
    return Array.from({ length: STEPS }, (_, step) => {
      const [done, left] = [step / STEPS, 1 - step / STEPS];
      const bend = left * (slopes[at] * run - rise) - done * (slopes[at + 1] * run - rise);
      return [x + done * run, y + done * (rise + left * bend)];
    });
  });
}

/** A U from one rim to the other. */
export function bowl(from: number, to: number, rim: number, low: number): Point[] {
  return Array.from({ length: 4 * STEPS + 1 }, (_, step) => {
    const done = step / (4 * STEPS);
    return [from + done * (to - from), low + (rim - low) * Math.abs(2 * done - 1) ** 2.6];
  });
}

/** The curve's point at `x`; past either end, its last stretch runs on. */
export function pointAt(curve: Curve, x: number): Point {
  let next = 1;
  while (next < curve.length - 1 && curve[next][0] < x) next++;
  const [[x1, y1], [x2, y2]] = [curve[next - 1], curve[next]];
  return [x, y1 + ((y2 - y1) * (x - x1)) / (x2 - x1)];
}

/** The part of a curve between two values of `x`. */
function stretch(curve: Curve, from: number, to: number): Point[] {
  return [pointAt(curve, from), ...curve.filter(([x]) => x > from && x < to), pointAt(curve, to)];
}

export function raised(curve: Curve, by: number): Point[] {
  return curve.map(([x, y]) => [x, y + by]);
}

/** Where `curve` passes from one side of `other` to the other, from left to right. */
export function crossings(curve: Curve, other: Curve): Point[] {
  const gaps = curve.map(([x, y]) => y - pointAt(other, x)[1]);
  return curve.slice(1).flatMap(([x], before) => {
    if (gaps[before] * gaps[before + 1] >= 0) return [];
    const share = gaps[before + 1] / (gaps[before + 1] - gaps[before]);
    return [pointAt(curve, x - share * (x - curve[before][0]))];
  });
}

/** The outline of the area between two curves. */
export function between(one: Curve, other: Curve, from = 0, to = 100): Point[] {
  return [...stretch(one, from, to), ...stretch(other, from, to).reverse()];
}

export const endOf = (curve: Curve): Point => curve[curve.length - 1];
