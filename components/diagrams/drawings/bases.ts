import { bowl, crossings, level, path, type Curve } from '@/components/diagrams/curves';
import { label, type Label } from '@/components/diagrams/marks';

import { staged, type Drawing } from './patternStages';

/** Every pattern here completes on a close above this level. */
const LINE = 60;

function underLine(lead: string, body: Curve, from: number, labels: Label[]): Drawing {
  const line = level(LINE, from);
  const exit = [89, 98] as const;
  const [entry] = crossings([...path(lead).slice(-1), body[0]], line);
  const area = [entry ?? body[0], ...body, ...crossings([...body.slice(-1), exit], line)];
  return staged({ lead: path(lead), body, exit, lines: [line], area, labels });
}

const FALL = '0,100 5,80 9,87';
const RISE = '0,14 4,38 8,31';
const priorFall = label('priorFall', [3, 98], 'right', 'dim');
const neckline = label('neckline', [47, LINE], 'above', 'accent');
const resistance = label('resistance', [42, LINE], 'above', 'accent');

export const doubleBottom = underLine(FALL, path('28,6 47,60 66,7'), 4, [
  priorFall,
  neckline,
  label('firstLow', [28, 6], 'below'),
  label('secondLow', [66, 6], 'below'),
]);

export const tripleBottom = underLine(FALL, path('23,7 35,60 47,6 59,60 71,7'), 4, [
  priorFall,
  neckline,
  label('firstLow', [23, 6], 'below'),
  label('secondLow', [47, 6], 'below'),
  label('thirdLow', [71, 6], 'below'),
]);

export const inverseHeadShoulders = underLine(FALL, path('22,28 33,60 47,0 61,60 72,28'), 4, [
  priorFall,
  neckline,
  label('leftShoulder', [21, 28], 'below'),
  label('head', [47, 0], 'below'),
  label('rightShoulder', [74, 28], 'below'),
]);

export const cupHandle = underLine(RISE, [...bowl(13, 63, LINE, 0), ...path('67,45 70,51 75,38')], 8, [
  label('resistance', [38, LINE], 'above', 'accent'),
  label('cup', [38, 0], 'below'),
  label('handle', [73, 38], 'below'),
]);

export const roundingBottom = underLine('0,44', bowl(6, 78, LINE, 14).slice(0, -3), 2, [
  resistance,
  label('bowl', [42, 14], 'below'),
]);

export const volatilityContraction = underLine(RISE, path('13,60 30,2 46,60 57,28 67,60 74,45'), 8, [
  resistance,
  label('firstPullback', [30, 2], 'below'),
  label('secondPullback', [57, 28], 'below'),
  label('thirdPullback', [74, 45], 'below'),
]);
