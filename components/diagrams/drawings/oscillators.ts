import { between, crossings, level, path, pointAt, smooth, type Curve } from '@/components/diagrams/curves';
import {
  bold,
  column,
  dashed,
  detail,
  dot,
  faint,
  label,
  thin,
  wash,
  type Diagram,
  type Ink,
  type Pane,
} from '@/components/diagrams/marks';

/** The price above an indicator, with a dot on each of the signal's days. */
function pricePane(price: Curve, ...days: [x: number, Ink][]): Pane {
  const dots = days.map(([x, ink]) => dot(pointAt(price, x), ink));
  return { title: 'price', marks: [bold(price, 'text'), ...dots].map(detail), labels: [] };
}

export function rsiOversold(): Diagram {
  const rsi = smooth('0,60 10,66 22,50 31,55 44,36 51,39 68,10 80,17 90,38');
  const [floor, ceiling] = [level(30, 0, 90), level(70, 0, 90)];
  const [[from], [to]] = crossings(rsi, floor);
  const marks = [
    wash(between(rsi, floor, from, to), 'rise'),
    dashed(ceiling, 'dim'),
    dashed(floor, 'rise'),
    bold(rsi, 'lineViolet'),
    dot(pointAt(rsi, 70), 'rise'),
  ];
  const labels = [
    label('overboughtLevel', [90, 70], 'right', 'dim'),
    label('oversoldLevel', [90, 30], 'right', 'rise'),
    label('oversold', [60, 14], 'left', 'rise'),
  ];
  return [
    pricePane(path('0,84 10,92 22,66 31,74 44,42 51,48 62,14 70,4 80,8 90,24'), [70, 'rise']),
    { title: 'rsi', marks, labels },
  ];
}

export function rsiDivergence(): Diagram {
  const pane = (curve: Curve, lows: Curve, ink: Ink, slant: Ink): Pane['marks'] => [
    bold(curve, ink),
    thin(lows, slant),
    ...lows.map((low) => dot(low, slant)),
  ];
  return [
    {
      title: 'price',
      marks: pane(
        path('0,100 9,72 14,80 28,34 44,74 52,52 57,58 70,6 84,44 89,37 100,62'),
        path('28,34 70,6'),
        'text',
        'fall',
      ),
      labels: [label('lowerLow', [50, 18], 'belowLeft', 'fall')],
    },
    {
      title: 'rsi',
      marks: pane(
        path('0,56 9,38 14,43 28,16 44,54 52,44 57,48 70,34 84,57 89,53 100,66'),
        path('28,16 70,34'),
        'lineViolet',
        'rise',
      ),
      labels: [label('higherLow', [48, 24], 'belowRight', 'rise')],
    },
  ];
}

export function macdCross(): Diagram {
  const macd = smooth('0,14 16,-14 34,-36 52,-28 72,0 100,34');
  const signal = smooth('0,24 18,6 38,-18 56,-24 76,-13 100,12');
  const [cross] = crossings(macd, signal);
  const histogram = Array.from({ length: 20 }, (_, bar) => {
    const x = 2.5 + bar * 5;
    const gap = pointAt(macd, x)[1] - pointAt(signal, x)[1];
    return detail(faint(column(x, 2.4, 0, gap * 0.6, gap > 0 ? 'rise' : 'fall')));
  });
  const marks = [
    dashed(level(0), 'dim'),
    ...histogram,
    bold(signal, 'lineGold'),
    bold(macd, 'lineTeal'),
    dot(cross, 'rise'),
  ];
  const labels = [
    label('macdLine', [90, 24], 'aboveLeft', 'lineTeal'),
    label('signalLine', [75, -11], 'belowRight', 'lineGold'),
    label('goldenCross', [cross[0] - 4, cross[1] - 6], 'belowRight', 'rise'),
  ];
  return [
    pricePane(path('0,80 9,56 15,64 28,18 34,28 42,6 50,26 54,22 66,58 73,50 88,88 93,80 100,98'), [
      cross[0],
      'rise',
    ]),
    { title: 'macd', marks, labels },
  ];
}

export function macdZeroCross(): Diagram {
  const macd = smooth('0,-26 12,-20 30,10 47,28 64,10 82,-20 94,-26');
  const zero = level(0, 0, 94);
  const [up, down] = crossings(macd, zero);
  const marks = [
    wash(between(macd, zero, 0, up[0]), 'fall'),
    wash(between(macd, zero, up[0], down[0]), 'rise'),
    wash(between(macd, zero, down[0], 94), 'fall'),
    dashed(zero, 'dim'),
    bold(macd, 'lineTeal'),
    dot(up, 'rise'),
    dot(down, 'fall'),
  ];
  const labels = [
    label('zero', [94, 0], 'right', 'dim'),
    label('upward', up, 'aboveLeft', 'rise'),
    label('downward', down, 'aboveRight', 'fall'),
  ];
  return [
    pricePane(
      path('0,12 7,4 17,34 21,29 34,76 39,68 48,96 56,76 60,82 74,34 79,41 89,8 94,14'),
      [up[0], 'rise'],
      [down[0], 'fall'],
    ),
    { title: 'macd', marks, labels },
  ];
}
