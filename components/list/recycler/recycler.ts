import type { Dispatch, SetStateAction } from 'react';

import type { StockListHandle } from '@/components/list/StockList';

import { claimScrolls } from './claimScrolls';
import { covers, nextSpan, refill, type Span } from './drawnRows';
import { paced, type Step } from './pace';
import { Placement } from './placement';
import { sortCells } from './readingOrder';
import { RowOffsets } from './rowOffsets';

/** How much more than the window is drawn. Each further row adds to the cost of every frame. */
const SPARE = 2300;
/** Rows this close ahead of the window cannot wait: a hard fling is there in three frames. */
const NEAR = 400;

export interface Recycler extends StockListHandle {
  setCount(count: number): void;
  /** Takes charge of the element that shows a row. Returns the letting go. */
  hold(row: number, element: HTMLElement): () => void;
  /** For when the cells have rendered. It lays them out at once, as the frame that paints them has no time to. */
  place(): void;
  stop(): void;
}

/**
 * Shares a few cells among the rows in and around the window, and tells `setRows` the row of each. `track` holds
 * them, is as long as all rows, and is scrolled by its parent.
 */
export function startRecycler(
  track: HTMLElement,
  rowHeight: number,
  setRows: Dispatch<SetStateAction<number[]>>,
): Recycler {
  const scroller = track.parentElement!;
  const life = new AbortController();
  const offsets = new RowOffsets(rowHeight);
  const placement = new Placement(offsets);
  let drawn: Span = { first: 0, end: 0 };
  let [count, length, scrolled] = [0, 0, 0];
  let isGoingUp = false;
  /** The row that stays where it is when those above it turn out taller or shorter. */
  let anchor = 0;

  const between = (top: number, bottom: number): Span => ({
    first: offsets.rowAt(top, count),
    end: Math.min(offsets.rowAt(bottom, count) + 1, count),
  });

  function look(): { top: number; bottom: number } {
    const { scrollTop, clientHeight } = scroller;
    if (scrollTop !== scrolled) isGoingUp = scrollTop < scrolled;
    scrolled = scrollTop;
    const top = scrollTop - track.offsetTop;
    return { top, bottom: top + clientHeight };
  }

  function plan(): Step {
    const { top, bottom } = look();
    anchor = top > 0 && bottom >= length ? count : offsets.rowAt(top, count);
    const { backlog, ...next } = nextSpan(drawn, {
      count,
      capacity: Math.ceil((bottom - top + SPARE) / rowHeight),
      needed: isGoingUp ? between(top - NEAR, bottom) : between(top, bottom + NEAR),
      isGoingUp,
    });
    return {
      backlog,
      take() {
        drawn = next;
        setRows((rows) => refill(rows, next));
      },
    };
  }

  function fitTrack(): void {
    length = offsets.topOf(count);
    track.style.height = `${length}px`;
  }

  function place(): void {
    const shift = placement.update(anchor);
    // Read first, since a shorter track may pull the scroller back.
    const corrected = shift && scroller.scrollTop + shift;
    // A new length lays out the whole page, so while only the scroll bar would show it, it waits for a rest.
    if (shift !== 0 || drawn.end === count || offsets.topOf(drawn.end) > length) fitTrack();
    if (shift === 0) return;
    scroller.scrollTop = corrected;
    scrolled += shift;
  }

  function jumpTo(offset: number): void {
    scroller.scrollTop = offset;
    plan().take();
  }

  function rest(): void {
    fitTrack();
    sortCells(track);
  }

  const wake = paced(plan, rest, life.signal);
  const sizes = new ResizeObserver((entries) => {
    for (const { target } of entries) placement.noteResize(target);
    place();
    wake();
  });

  sizes.observe(scroller);
  claimScrolls(scroller, wake, life.signal);
  // Captured, since a text field keeps its keys from bubbling.
  document.addEventListener('keydown', ({ key }) => key === 'Tab' && sortCells(track), {
    capture: true,
    signal: life.signal,
  });

  return {
    place,
    setCount(next) {
      count = next;
      fitTrack();
      plan().take();
      wake();
    },
    hold(row, element) {
      sizes.observe(element);
      return placement.hold(row, element);
    },
    toTop: () => jumpTo(0),
    reveal(row) {
      const { top, bottom } = look();
      if (covers(between(top, bottom), { first: row, end: row + 1 })) return;
      jumpTo(scrolled + (offsets.topOf(row) + offsets.topOf(row + 1) - top - bottom) / 2);
    },
    stop() {
      life.abort();
      sizes.disconnect();
    },
  };
}
