import { memo, useImperativeHandle, useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePagePadding } from '@/components/shell/Page';
import { RADIUS } from '@/constants/layout';

import type { StockListProps } from './StockList';
import { useRecycler, type Room } from './useRecycler';

const SCROLLER: CSSProperties = { flex: 1, overflowY: 'auto', overflowAnchor: 'none', contain: 'strict' };
/** Contained, so that a change inside it does not lay out the page. That fails on a flex item, such as the scroller. */
const ROWS: CSSProperties = { position: 'relative', contain: 'size layout' };
const CELL: CSSProperties = { position: 'absolute', top: 0, left: 0, right: 0, contain: 'content' };
/** Every view is positioned by default, which gives it a paint layer. Nothing in a row's buttons needs one. */
const LAYERLESS = '.stock-list button, .stock-list button div { position: static; z-index: auto }';
/** A cell clips what leaves it, so the ring is drawn inside the card. */
const FOCUS_RING = `.stock-list button:focus-visible { outline-offset: -2px; border-radius: ${RADIUS.card}px }`;

interface CellProps extends Pick<StockListProps, 'stocks' | 'renderRow'> {
  index: number;
}

const Cell = memo(function Cell({ index, stocks, renderRow }: CellProps): ReactNode {
  return (
    <div data-index={index} style={CELL}>
      {renderRow(stocks[index])}
    </div>
  );
});

function Rows({
  ref,
  stocks,
  renderRow,
  ...room
}: Omit<StockListProps, 'testID' | 'header'> & Room): ReactNode {
  const { virtualizer, cells } = useRecycler(stocks.length, room);

  useImperativeHandle(
    ref,
    () => ({
      toTop: () => virtualizer.scrollToOffset(0),
      reveal(index) {
        const seen = virtualizer.range;
        if (seen && (index < seen.startIndex || index > seen.endIndex))
          virtualizer.scrollToIndex(index, { align: 'center' });
      },
    }),
    [virtualizer],
  );

  return (
    <div ref={virtualizer.containerRef} className="stock-list" style={ROWS}>
      {cells.map(({ key, index }) => (
        <Cell key={key} index={index} stocks={stocks} renderRow={renderRow} />
      ))}
    </div>
  );
}

/** A browser has one thread, and cannot spare the time that FlashList takes to measure every row for each new one. */
export function StockList({ testID, header, ...rows }: StockListProps): ReactNode {
  const { paddingHorizontal, ...padding } = usePagePadding();
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);

  return (
    <div
      ref={setScroller}
      data-testid={testID}
      style={{ ...SCROLLER, ...padding, paddingInline: paddingHorizontal }}
    >
      <style href="stock-list" precedence="default">
        {LAYERLESS + FOCUS_RING}
      </style>
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
      <Rows scroller={scroller} top={padding.paddingTop + headerHeight} {...rows} />
    </div>
  );
}
