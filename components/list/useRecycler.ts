import {
  elementScroll,
  observeElementOffset,
  useVirtualizer,
  type Range,
  type ReactVirtualizer,
} from '@tanstack/react-virtual';
import { startTransition, useCallback, useDeferredValue, useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { clamp } from '@/utils/numbers';

import { useReadingOrder } from './useReadingOrder';

/** How far rows are drawn beyond each edge of the window. */
const MARGIN = 1000;
/** About four rows: each batch has a cost of its own, but a larger one would hold up a frame. */
const STEP = 470;

export interface Room {
  scroller: HTMLElement | null;
  /** Where in the scroller the first row starts. */
  top: number;
  rowHeight: number;
}

interface Recycler {
  virtualizer: ReactVirtualizer<HTMLElement, HTMLElement>;
  /** Each is rendered with its row's index as `data-index`. React never moves one, since that is slow. */
  cells: { key: number; index: number }[];
}

/** Follows a scroll a step at a time, as a transition, which React renders in slices between frames. */
const observeInSteps: typeof observeElementOffset = (virtualizer, report) => {
  let reported = 0;
  return observeElementOffset(virtualizer, (offset, isScrolling) => {
    if (isScrolling && Math.abs(offset - reported) < STEP) return;
    reported = offset;
    startTransition(() => report(offset, isScrolling));
  });
};

/** A correction for the height of a row above starts from the true offset, as the reported one lags by a step. */
const scrollFromHere: typeof elementScroll = (offset, options, virtualizer) =>
  elementScroll(options.adjustments ? virtualizer.scrollElement!.scrollTop : offset, options, virtualizer);

function around({ startIndex, endIndex, count }: Range, wanted: number): number[] {
  const length = Math.min(wanted, count);
  const first = clamp(Math.ceil((startIndex + endIndex - wanted) / 2) + 1, 0, count - length);
  return Array.from({ length }, (_, at) => first + at);
}

/** At first, only a window's worth. It never falls, as a keyboard would then take away the row whose sheet is open. */
function useCellCount(rowHeight: number): number {
  const { height } = useWindowDimensions();
  const [tallest, setTallest] = useState(height);
  if (height > tallest) setTallest(height);
  return Math.ceil((tallest + 2 * useDeferredValue(MARGIN, 0)) / rowHeight);
}

/** Shares a fixed number of cells among the rows in and around the window, and puts each in its place. */
export function useRecycler(count: number, { scroller, top, rowHeight }: Room): Recycler {
  const cellCount = useCellCount(rowHeight);
  const virtualizer = useVirtualizer<HTMLElement, HTMLElement>({
    count,
    getScrollElement: () => scroller,
    estimateSize: () => rowHeight,
    scrollMargin: top,
    rangeExtractor: useCallback((range: Range) => around(range, cellCount), [cellCount]),
    observeElementOffset: observeInSteps,
    scrollToFn: scrollFromHere,
    useScrollendEvent: true,
    useFlushSync: false,
    directDomUpdates: true,
  });

  // Measured at once, new rows are laid out ahead of the frame that paints them, which has no time for both.
  useLayoutEffect(() => {
    const { elementsCache, indexFromElement, measureElement, resizeItem } = virtualizer;
    const refilled = [...(scroller?.querySelectorAll<HTMLElement>('[data-index]') ?? [])].filter(
      (cell) => elementsCache.get(indexFromElement(cell)) !== cell,
    );
    startTransition(() => {
      for (const cell of refilled) measureElement(cell);
      const heights = refilled.map((cell) => cell.offsetHeight);
      refilled.forEach((cell, at) => resizeItem(indexFromElement(cell), heights[at]));
    });
  });

  useReadingOrder(scroller, virtualizer.isScrolling);

  const cells = virtualizer.getVirtualIndexes().map((index) => ({ key: index % cellCount, index }));
  return { virtualizer, cells: cells.sort((a, b) => a.key - b.key) };
}
