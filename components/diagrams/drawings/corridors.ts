import { path, pointAt } from '@/components/diagrams/curves';
import { label, type Word } from '@/components/diagrams/marks';

import { staged, type Drawing, type PatternFigure } from './patternStages';

interface Corridor extends Pick<PatternFigure, 'exit' | 'labels'> {
  lead: string;
  /** The foot of a flag's pole. */
  pole?: string;
  upper: string;
  lower: string;
  /** Where the price touches each line in turn, ending on the lower. */
  touches: number[];
  otherWay?: string;
}

function corridor({ lead, pole, upper, lower, touches, otherWay, ...rest }: Corridor): Drawing {
  const lines = [path(upper), path(lower)];
  const swings = touches.map((x, touch) => pointAt(lines[(touches.length - touch) % 2], x));
  return staged({
    ...rest,
    lead: path(lead),
    body: pole ? [...path(pole), ...swings] : swings,
    lines,
    area: [...path(upper), ...path(lower).reverse()],
    otherWay: otherWay ? path(otherWay) : undefined,
  });
}

export const symmetricalTriangle = corridor({
  lead: '0,30 4,58 7,52',
  upper: '10,92 94,52',
  lower: '10,4 94,44',
  touches: [14, 28, 42, 54, 64, 72],
  exit: [89, 94],
  otherWay: '80,32 89,4',
  labels: [
    label('fallingHighs', [26, 83], 'aboveRight', 'accent'),
    label('risingLows', [26, 13], 'belowRight', 'accent'),
  ],
});

export const ascendingTriangle = corridor({
  lead: '0,14 4,42 7,36',
  upper: '10,68 96,68',
  lower: '10,-2 96,64',
  touches: [14, 28, 42, 53, 63, 72],
  exit: [89, 104],
  labels: [
    label('resistance', [38, 68], 'above', 'accent'),
    label('risingLows', [46, 28], 'belowRight', 'accent'),
  ],
});

export const fallingWedge = corridor({
  lead: '0,72',
  upper: '4,100 94,18',
  lower: '4,46 94,2',
  touches: [8, 22, 35, 48, 58, 69],
  exit: [89, 72],
  labels: [
    label('resistance', [32, 72], 'aboveRight', 'accent'),
    label('support', [38, 28], 'belowLeft', 'accent'),
  ],
});

export const rectangle = corridor({
  lead: '0,2 4,34 7,28',
  upper: '10,68 96,68',
  lower: '10,22 96,22',
  touches: [14, 25, 36, 47, 58, 69],
  exit: [88, 102],
  otherWay: '81,17 88,-10',
  labels: [label('resistance', [47, 68], 'above', 'accent'), label('support', [47, 22], 'below', 'accent')],
});

export const risingChannel = corridor({
  lead: '0,20',
  upper: '4,34 96,90',
  lower: '4,0 96,56',
  touches: [8, 23, 30, 45, 52, 67, 74],
  exit: [89, 114],
  otherWay: '81,41 89,14',
  labels: [
    label('resistance', [34, 52], 'aboveLeft', 'accent'),
    label('support', [36, 20], 'belowRight', 'accent'),
  ],
});

const afterPole = (word: Word, upper: string, lower: string): Drawing =>
  corridor({
    lead: '0,2 5,10 9,4 12,8',
    pole: '16,0',
    upper,
    lower,
    touches: [28, 37, 46, 55, 63, 71],
    exit: [89, 104],
    labels: [label('pole', [22, 42], 'left'), label(word, [50, 38], 'below', 'accent')],
  });

export const flag = afterPole('flag', '28,84 84,64', '28,52 84,32');
export const pennant = afterPole('pennant', '28,86 86,61', '28,34 86,59');
