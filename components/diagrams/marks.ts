import type { Palette } from '@/constants/palette';
import type { TextKey } from '@/locales/translate';

import type { Curve, Point } from './curves';

export type Ink = keyof Palette;

/** Names a `diagram.<word>` message, whose placeholders are the signal's thresholds. */
export type Word<Key = TextKey> = Key extends `diagram.${infer Name}` ? Name : never;

export type Shape = 'bold' | 'thin' | 'dashed' | 'arrow' | 'wash' | 'block' | 'dot';

export interface Mark {
  shape: Shape;
  points: Curve;
  ink: Ink;
  /** Context for the signal, drawn paler. */
  faint?: boolean;
  /** Left out of thumbnails. */
  detail?: boolean;
}

/** The side of its point on which a label stands, as steps to the right and up. */
const SIDES = {
  above: [0, 1],
  below: [0, -1],
  left: [-1, 0],
  right: [1, 0],
  aboveLeft: [-1, 1],
  aboveRight: [1, 1],
  belowLeft: [-1, -1],
  belowRight: [1, -1],
} as const;
export type Side = keyof typeof SIDES;

export interface Label {
  word: Word;
  at: Point;
  side: Point;
  ink: Ink;
}

/** A pane is scaled to fit its marks, and any further points in `room`. */
export interface Pane {
  title?: Word;
  marks: Mark[];
  labels: Label[];
  room?: Curve;
}

/** A price pane, perhaps over an indicator's. */
export type Diagram = Pane[];

const pen =
  (shape: Shape) =>
  (points: Curve, ink: Ink): Mark => ({ shape, points, ink });

export const bold = pen('bold');
export const thin = pen('thin');
export const dashed = pen('dashed');
export const arrow = pen('arrow');
export const wash = pen('wash');
export const dot = (at: Point, ink: Ink): Mark => ({ shape: 'dot', points: [at], ink });

export const faint = (mark: Mark): Mark => ({ ...mark, faint: true });
export const detail = (mark: Mark): Mark => ({ ...mark, detail: true });

export function label(word: Word, at: Point, side: Side, ink: Ink = 'muted'): Label {
  return { word, at, side: SIDES[side], ink };
}

export function column(x: number, width: number, from: number, to: number, ink: Ink): Mark {
  const edge = (y: number, turn: number): Point[] => [-turn, turn].map((end) => [x + (end * width) / 2, y]);
  return { shape: 'block', points: [...edge(from, 1), ...edge(to, -1)], ink };
}

/** `prices` are the open, high, low and close: `'40 44 5 32'`. */
export function candle(x: number, width: number, prices: string): Mark[] {
  const [open, high, low, close] = prices.split(' ').map(Number);
  const ink = close < open ? 'fall' : 'rise';
  const shadow = (...ends: number[]): Mark =>
    thin(
      ends.map((y) => [x, y]),
      ink,
    );
  return [
    shadow(high, Math.max(open, close)),
    shadow(low, Math.min(open, close)),
    column(x, width, open, close, ink),
  ];
}
