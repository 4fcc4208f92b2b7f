import {
  memo,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { usePagePadding } from '@/components/shell/Page';
import { RADIUS } from '@/constants/layout';
import type { Stock } from '@/domain/market';

import { startRecycler, type Recycler } from './recycler/recycler';
import type { StockListProps } from './StockList';

const SCROLLER: CSSProperties = {
  flex: 1,
  position: 'relative',
  overflowY: 'auto',
  overflowAnchor: 'none',
  contain: 'strict',
};
/** Contained, so that a change inside it does not lay out the page. That fails on a flex item, such as the scroller. */
const TRACK: CSSProperties = { position: 'relative', contain: 'size layout' };
const CELL: CSSProperties = { position: 'absolute', top: 0, left: 0, right: 0, contain: 'content' };
/** Every view is positioned by default, which gives it a paint layer. Nothing in a row's buttons needs one. */
const LAYERLESS = '.stock-list button, .stock-list button div { position: static; z-index: auto }';
/** A clip is painted apart from what is around it, and a small chart stays inside its box without one. */
const UNCLIPPED = '.stock-list svg { overflow: visible }';
/** A cell clips what leaves it, so the ring is drawn inside the card. */
const FOCUS_RING = `.stock-list button:focus-visible { outline-offset: -2px; border-radius: ${RADIUS.card}px }`;

interface CellProps extends Pick<StockListProps, 'renderRow'>, Pick<Recycler, 'hold'> {
  row: number;
  stock: Stock;
}

const Cell = memo(function Cell({ row, stock, renderRow, hold }: CellProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => hold(row, element.current!), [hold, row]);
  // Otherwise Enter would open a stock that the user did not choose.
  useLayoutEffect(() => element.current!.querySelector<HTMLElement>(':focus')?.blur(), [stock.code]);

  return (
    <div ref={element} data-index={row} style={CELL}>
      {renderRow(stock)}
    </div>
  );
});

function Track({ ref, stocks, renderRow, rowHeight }: Omit<StockListProps, 'testID' | 'header'>): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const [rows, setRows] = useState<number[]>([]);
  const [recycler, setRecycler] = useState<Recycler>();

  useLayoutEffect(() => {
    const started = startRecycler(element.current!, rowHeight, setRows);
    setRecycler(started);
    return started.stop;
  }, [rowHeight]);
  useLayoutEffect(() => recycler?.setCount(stocks.length), [recycler, stocks.length]);
  useLayoutEffect(() => recycler?.place());
  useImperativeHandle(recycler && ref, () => recycler!, [recycler]);

  return (
    <div ref={element} className="stock-list" style={TRACK}>
      {recycler &&
        rows.map(
          (row, cell) =>
            row < stocks.length && (
              <Cell key={cell} row={row} stock={stocks[row]} renderRow={renderRow} hold={recycler.hold} />
            ),
        )}
    </div>
  );
}

/** A browser has one thread, and list libraries spend too much of a frame on each new row. */
export function StockList({ testID, header, ...track }: StockListProps): ReactNode {
  const { paddingHorizontal, ...padding } = usePagePadding();

  return (
    <div data-testid={testID} style={{ ...SCROLLER, ...padding, paddingInline: paddingHorizontal }}>
      <style href="stock-list" precedence="default">
        {LAYERLESS + UNCLIPPED + FOCUS_RING}
      </style>
      <View>{header}</View>
      <Track {...track} />
    </div>
  );
}
