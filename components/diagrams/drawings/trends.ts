import { between, crossings, endOf, level, path, smooth } from '@/components/diagrams/curves';
import {
  bold,
  candle,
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
  type Word,
} from '@/components/diagrams/marks';

const QUIET_DAYS = ['20 36 14 30', '30 38 18 22', '22 32 12 17', '17 35 14 31', '31 39 22 26', '26 37 20 33'];
const QUIET_VOLUMES = [20, 26, 15, 24, 17, 22];

export function volumeSurge(): Diagram {
  const xOf = (day: number): number => 4 + day * 10;
  const surge = xOf(QUIET_DAYS.length);
  const prices = [
    ...QUIET_DAYS.flatMap((day, at) => candle(xOf(at), 6, day).map(faint)),
    ...candle(surge, 6, '35 96 31 88'),
  ];
  const volumes = [
    ...QUIET_VOLUMES.map((volume, day) => faint(column(xOf(day), 6, 0, volume, 'dim'))),
    column(surge, 6, 0, 92, 'rise'),
    detail(dashed(level(21, 0, 70), 'dim')),
    dashed(level(63, 0, 70), 'accent'),
  ];
  const labels = [label('meanVolume', [69, 21], 'right'), label('surgeLevel', [69, 63], 'right', 'accent')];
  return [
    { title: 'price', marks: prices.map(detail), labels: [] },
    { title: 'volume', marks: volumes, labels },
  ];
}

export function yearHigh(): Diagram {
  const price = path('0,22 7,46 11,39 20,70 29,36 34,45 44,8 52,34 57,26 67,58 72,48 86,98');
  const line = level(70);
  const [breakout] = crossings(price, line);
  const marks = [
    wash(between(line, level(0), 0, breakout[0]), 'accent'),
    thin(line, 'accent'),
    bold(price, 'text'),
    bold([breakout, endOf(price)], 'rise'),
    dot(endOf(price), 'rise'),
  ];
  const labels = [
    label('yearHigh', [20, 70], 'above', 'accent'),
    label('newHigh', endOf(price), 'above', 'rise'),
    label('year', [breakout[0] / 2, 0], 'below'),
  ];
  return [{ marks, labels }];
}

const ALIGNED: [Word, Ink, string][] = [
  ['halfYearAverage', 'muted', '0,2 40,7 80,20'],
  ['quarterAverage', 'lineViolet', '0,9 40,20 80,45'],
  ['monthAverage', 'lineGold', '0,16 22,26 44,39 62,54 80,71'],
  ['weekAverage', 'linePink', '0,24 16,42 28,41 44,66 56,66 70,90 80,98'],
];

export function averagesAligned(): Diagram {
  const marks = ALIGNED.map(([, ink, curve]) => bold(smooth(curve), ink));
  const labels = ALIGNED.map(([word, ink, curve]) => label(word, endOf(path(curve)), 'right', ink));
  return [{ marks, labels }];
}

export function averagesCross(): Diagram {
  const month = smooth('0,36 16,18 32,18 50,42 66,68 82,86');
  const quarter = smooth('0,62 24,47 50,41 82,50');
  const [cross] = crossings(month, quarter);
  const marks = [
    detail(faint(thin(path('0,22 7,4 12,14 19,0 28,30 33,24 44,62 49,54 60,88 66,79 76,104 82,98'), 'dim'))),
    wash(between(month, quarter, cross[0], 82), 'rise'),
    bold(quarter, 'lineViolet'),
    bold(month, 'lineGold'),
    dot(cross, 'rise'),
  ];
  const labels = [
    label('price', [56, 84], 'left', 'dim'),
    label('monthAverage', endOf(month), 'right', 'lineGold'),
    label('quarterAverage', endOf(quarter), 'right', 'lineViolet'),
    label('goldenCross', cross, 'belowRight', 'rise'),
  ];
  return [{ marks, labels }];
}
