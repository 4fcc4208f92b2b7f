import { tieMargin, type Side } from '@/engine/series';

/** Close less open: positive for a candle that rises on its side. */
export const riseOf = (side: Side, bar: number): number => side.close[bar] - side.open[bar];
export const fallOf = (side: Side, bar: number): number => side.open[bar] - side.close[bar];
export const bodyOf = (side: Side, bar: number): number => Math.abs(riseOf(side, bar));
export const lengthOf = (side: Side, bar: number): number => side.high[bar] - side.low[bar];
export const bodyTop = (side: Side, bar: number): number => Math.max(side.open[bar], side.close[bar]);
const bodyBottom = (side: Side, bar: number): number => Math.min(side.open[bar], side.close[bar]);

// The three parts of a candle, in percent of its length, which must not be zero.
export const bodyPct = (side: Side, bar: number): number => (100 * bodyOf(side, bar)) / lengthOf(side, bar);
export const upperShadowPct = (side: Side, bar: number): number =>
  (100 * (side.high[bar] - bodyTop(side, bar))) / lengthOf(side, bar);
export const lowerShadowPct = (side: Side, bar: number): number =>
  (100 * (bodyBottom(side, bar) - side.low[bar])) / lengthOf(side, bar);

/** Whether the bars `first`..`last` fall on consecutive trading days. */
export const isUnbroken = ({ day }: Side, first: number, last: number): boolean =>
  day[last] - day[first] === last - first;

/** More body than shadow. */
export const isSolid = (side: Side, bar: number): boolean =>
  atLeast(2 * bodyOf(side, bar), lengthOf(side, bar));

/** How much of the falling body of `fallen` the close of `bar` has won back, in percent. */
export const regainedPct = (side: Side, fallen: number, bar: number): number =>
  (100 * (side.close[bar] - side.close[fallen])) / fallOf(side, fallen);

// A tie meets its limit, whatever rounding did to it.
export const atLeast = (value: number, limit: number): boolean => value >= limit - tieMargin(limit);
export const atMost = (value: number, limit: number): boolean => value <= limit + tieMargin(limit);
