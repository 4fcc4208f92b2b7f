import { clamp } from '@/utils/numbers';

import { clearestPlace, type Box } from './labels';
import { MARKER_SIZE, type Marker } from './markers';
import type { Ohlc } from './paths';
import { project, type Frame } from './scale';

/** Words on the price pane: over or under a candle's end, or else anywhere along a level. */
export interface Note {
  price: number;
  candle?: { bar: number; side: 'over' | 'under' };
  width: number;
}

export interface NoteRoom {
  width: number;
  height: number;
  noteHeight: number;
  /** Where the pattern's drawing begins; a level's name stays to its left if it can. */
  patternLeft: number;
}

const EDGE = 8;
const STEP = 16;
const BESIDE = 3;

function placesFor({ price, candle, width }: Note, frame: Frame, room: NoteRoom): Box[] {
  'worklet';
  const height = room.noteHeight;
  const y = project(frame.y, price);
  const lefts: number[] = [];
  let top = y - height / 2;
  if (candle) {
    const x = project(frame.x, candle.bar);
    lefts.push(x - width / 2, x - BESIDE, x - width + BESIDE, x - width - MARKER_SIZE / 2);
    top = candle.side === 'over' ? y - height - BESIDE : y + BESIDE;
  } else {
    const right = room.patternLeft > width + EDGE ? room.patternLeft : room.width;
    for (let left = EDGE; left + width <= right; left += STEP) lefts.push(left);
  }
  // The pane's first line is its legend's.
  if (top < height || top + height > room.height) return [];
  return lefts.map((left) => ({ left: clamp(left, 0, room.width - width), top, width, height }));
}

/** A box for each note, clear of the markers and the notes before it; null where there is no room. */
export function layOutNotes(
  notes: readonly Note[],
  markers: readonly Marker[],
  bars: Ohlc,
  frame: Frame,
  room: NoteRoom,
): (Box | null)[] {
  'worklet';
  const half = MARKER_SIZE / 2;
  const taken = markers.map(({ x, y }) => ({
    left: x - half,
    top: y - half,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  }));
  return notes.map((note) => {
    const place = clearestPlace(placesFor(note, frame, room), taken, bars, frame);
    if (place) taken.push(place);
    return place;
  });
}
