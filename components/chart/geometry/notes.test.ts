import { expect, it } from 'vitest';

import { layOutNotes } from './notes';
import { valueScale } from './scale';
import { barScale } from './viewport';

const close = Array.from({ length: 100 }, (_, bar) => (bar < 20 ? 50 : 20));
const bars = {
  open: close,
  close,
  low: close.map((price) => price - 3),
  high: close.map((price) => price + 3),
};
const frame = {
  x: barScale({ end: 100, count: 100 }, 300),
  y: valueScale({ low: 0, high: 100 }, 0, 200),
  span: { first: 0, last: 99 },
};
const room = { width: 300, height: 200, noteHeight: 16, patternLeft: 250 };

it('slides a level’s name along its line until it hides no candle, but not onto the pattern', () => {
  const notes = [{ price: 50, width: 60 }];
  expect(layOutNotes(notes, [], bars, frame, room)).toEqual([{ left: 72, top: 92, width: 60, height: 16 }]);
  expect(layOutNotes(notes, [], bars, frame, { ...room, patternLeft: 100 })[0].left).toBe(40);
});

it('drops the name of a level that is out of view', () => {
  expect(layOutNotes([{ price: 1, width: 60 }], [], bars, frame, room)).toEqual([null]);
});

it('moves a candle’s note aside for a marker, and drops one that has no room', () => {
  const note = { price: 23, width: 60, candle: { bar: 60, side: 'over' } };
  const [first, second] = layOutNotes([note, note], [{ x: 181.5, y: 135 }], bars, frame, room);
  expect(first.left + first.width).toBeLessThanOrEqual(172.5);
  expect(second).toBeNull();
});
