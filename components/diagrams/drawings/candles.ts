import { level, path } from '@/components/diagrams/curves';
import {
  arrow,
  candle,
  column,
  dashed,
  detail,
  faint,
  label,
  wash,
  type Mark,
  type Word,
} from '@/components/diagrams/marks';

import type { Drawing } from './patternStages';

const DECLINE = ['103 106 92 95', '94 101 91 98', '97 99 81 84', '85 88 70 73', '74 77 58 61'];
const QUIET = ['24 33 20 29', '29 32 18 22', '22 30 19 27', '27 31 17 20', '20 27 14 17'];

const CANDLES = 6;
const IN_THUMBNAIL = 4;
const PITCH = 10;
const WIDTH = 6;
const NOTES_X = 62;

const xOf = (slot: number): number => WIDTH / 2 + slot * PITCH;

/** The pattern's candles after a paler lead-in. Each note points at a price on one of them. */
function candles(lead: string[], own: string[], notes: [Word, candle: number, price: number][]): Drawing {
  return () => {
    const first = CANDLES - own.length;
    const before = lead.slice(-first).flatMap((prices, slot): Mark[] => {
      const marks = candle(xOf(slot), WIDTH, prices).map(faint);
      return slot < CANDLES - IN_THUMBNAIL ? marks.map(detail) : marks;
    });
    const prices = own.join(' ').split(' ').map(Number);
    const [low, high] = [Math.min(...prices) - 4, Math.max(...prices) + 4];
    const spotlight = column(xOf((first + CANDLES - 1) / 2), own.length * PITCH + 1, low, high, 'accent');
    const marks = [
      detail(wash(spotlight.points, 'accent')),
      ...before,
      ...own.flatMap((prices, at) => candle(xOf(first + at), WIDTH, prices)),
      ...notes.map(([, at, price]) => detail(dashed(level(price, xOf(first + at), NOTES_X), 'dim'))),
    ];
    const labels = notes.map(([word, , price]) => label(word, [NOTES_X, price], 'right'));
    if (lead === DECLINE) {
      marks.push(detail(faint(arrow(path('2,66 16,47'), 'dim'))));
      labels.push(label('priorFall', [-4, 46], 'belowRight', 'dim'));
    }
    return [{ marks, labels }];
  };
}

export const hammer = candles(
  DECLINE,
  ['46 58 8 56'],
  [
    ['smallBody', 0, 51],
    ['lowerShadow', 0, 25],
  ],
);
export const invertedHammer = candles(
  DECLINE,
  ['26 72 24 36'],
  [
    ['upperShadow', 0, 56],
    ['smallBody', 0, 31],
  ],
);
export const dragonflyDoji = candles(
  DECLINE,
  ['55 56 10 55.6'],
  [
    ['openIsClose', 0, 55.3],
    ['lowerShadow', 0, 28],
  ],
);
export const engulfing = candles(DECLINE, ['54 58 36 40', '30 72 26 68'], [['engulfs', 1, 49]]);
export const harami = candles(
  DECLINE,
  ['62 65 14 18', '32 50 28 46'],
  [
    ['longDown', 0, 58],
    ['inside', 1, 37],
  ],
);
export const piercingLine = candles(
  DECLINE,
  ['62 65 20 24', '12 56 8 53'],
  [
    ['pastMiddle', 0, 43],
    ['opensLower', 1, 12],
  ],
);
export const morningStar = candles(
  DECLINE,
  ['62 65 26 29', '15 25 8 20', '27 59 24 56'],
  [
    ['pastMiddle', 0, 45.5],
    ['smallBody', 1, 17],
  ],
);
export const threeSoldiers = candles(
  DECLINE,
  ['44 68 41 66', '59 83 56 81', '74 98 71 96'],
  [
    ['higherCloses', 2, 94],
    ['opensWithin', 1, 59],
  ],
);
export const longCandle = candles(
  QUIET,
  ['19 88 16 85'],
  [
    ['shortShadows', 0, 86.5],
    ['longUp', 0, 52],
  ],
);
