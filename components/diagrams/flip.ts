import type { Point } from './curves';
import type { Diagram, Ink, Word } from './marks';

const OPPOSITE_INKS: [Ink, Ink][] = [['rise', 'fall']];

const OPPOSITE_WORDS: [Word, Word][] = [
  ['breakout', 'breakdown'],
  ['priorFall', 'priorRise'],
  ['resistance', 'support'],
  ['firstLow', 'firstHigh'],
  ['secondLow', 'secondHigh'],
  ['thirdLow', 'thirdHigh'],
  ['risingLows', 'fallingHighs'],
  ['bowl', 'dome'],
  ['lowerShadow', 'upperShadow'],
  ['longUp', 'longDown'],
  ['opensLower', 'opensHigher'],
  ['higherCloses', 'lowerCloses'],
  ['lowerLow', 'higherHigh'],
  ['higherLow', 'lowerHigh'],
  ['oversold', 'overbought'],
  ['oversoldLevel', 'overboughtLevel'],
  ['goldenCross', 'deadCross'],
  ['upperBand', 'lowerBand'],
  ['underLevel', 'overLevel'],
  ['lowDisparity', 'highDisparity'],
  ['yearHigh', 'yearLow'],
  ['newHigh', 'newLow'],
];

function opposite<Item>(pairs: [Item, Item][], item: Item): Item {
  return pairs.find((pair) => pair.includes(item))?.find((other) => other !== item) ?? item;
}

const mirror = ([x, y]: Point): Point => [x, -y];

/** A bullish diagram's bearish twin: upside down, with opposite colours and words. */
export function flipped(diagram: Diagram): Diagram {
  return diagram.map(({ title, marks, labels }) => ({
    title,
    marks: marks.map((mark) => ({
      ...mark,
      points: mark.points.map(mirror),
      ink: opposite(OPPOSITE_INKS, mark.ink),
    })),
    labels: labels.map(({ word, at, side, ink }) => ({
      word: opposite(OPPOSITE_WORDS, word),
      at: mirror(at),
      side: mirror(side),
      ink: opposite(OPPOSITE_INKS, ink),
    })),
  }));
}
