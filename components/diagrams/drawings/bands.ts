import {
  between,
  crossings,
  endOf,
  path,
  pointAt,
  raised,
  smooth,
  type Curve,
} from '@/components/diagrams/curves';
import {
  bold,
  dashed,
  detail,
  dot,
  label,
  thin,
  wash,
  type Diagram,
  type Ink,
  type Side,
  type Word,
} from '@/components/diagrams/marks';

/** A price that ends on the signal's close, among its Bollinger Bands. */
function bollinger(price: Curve, upper: Curve, lower: Curve, word: Word, side: Side): Diagram {
  const middle = upper.map(([x, y]) => [x, (y + pointAt(lower, x)[1]) / 2] as const);
  const marks = [
    wash(between(upper, lower), 'lineTeal'),
    thin(upper, 'lineTeal'),
    thin(lower, 'lineTeal'),
    detail(dashed(middle, 'dim')),
    bold(price, 'text'),
    dot(endOf(price), 'rise'),
  ];
  const labels = [
    label('upperBand', [-2, upper[0][1]], 'aboveRight', 'lineTeal'),
    label('lowerBand', [-2, Math.min(lower[0][1], pointAt(lower, 26)[1])], 'belowRight', 'lineTeal'),
    label('middleBand', [102, pointAt(middle, 70)[1]], side === 'above' ? 'belowLeft' : 'aboveLeft', 'dim'),
    label(word, endOf(price), side, 'rise'),
  ];
  return [{ marks, labels }];
}

export const bandBreak = (): Diagram =>
  bollinger(
    path('0,34 8,50 17,24 27,46 36,30 46,47 53,38 62,58 66,54 78,100'),
    smooth('0,66 24,60 48,57 74,72 100,90'),
    smooth('0,8 24,14 48,18 74,12 100,8'),
    'breakout',
    'above',
  );

export const bandReentry = (): Diagram =>
  bollinger(
    path('0,62 8,80 17,56 26,74 36,48 42,56 53,8 58,14 63,2 74,38'),
    smooth('0,94 24,91 48,90 74,90 100,86'),
    smooth('0,42 24,41 48,32 74,20 100,20'),
    'backInside',
    'right',
  );

const DISPARITY_BAND = 24;

/** A price that ends under the lower of two lines drawn either side of its average. */
function disparity(price: Curve, average: Curve, ink: Ink): Diagram {
  const [over, under] = [raised(average, DISPARITY_BAND), raised(average, -DISPARITY_BAND)];
  const close = endOf(price);
  const marks = [
    wash(between(price, under, crossings(price, under)[0][0], close[0]), 'rise'),
    detail(dashed(over, 'dim')),
    dashed(under, 'rise'),
    bold(average, ink),
    detail(thin([pointAt(average, close[0]), close], 'rise')),
    bold(price, 'text'),
    dot(close, 'rise'),
  ];
  const labels = [
    label('overLevel', endOf(over), 'right', 'dim'),
    label('parLevel', endOf(average), 'right', ink),
    label('underLevel', endOf(under), 'right', 'rise'),
    label('average', pointAt(average, 54), 'aboveRight', ink),
    label('lowDisparity', close, 'below', 'rise'),
  ];
  return [{ marks, labels }];
}

export const monthDisparity = (): Diagram =>
  disparity(
    path('0,48 9,72 17,56 28,80 39,58 45,66 57,28 63,34 76,4'),
    smooth('0,56 30,66 60,62 90,54'),
    'lineGold',
  );

export const quarterDisparity = (): Diagram =>
  disparity(
    path('0,62 6,76 12,60 18,74 25,50 30,62 38,42 43,50 52,24 57,31 65,10 69,17 76,2'),
    smooth('0,58 45,60 90,58'),
    'lineViolet',
  );
