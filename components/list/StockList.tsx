import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { usePagePadding, usePullToRefresh } from '@/components/shell/Page';
import type { Stock } from '@/domain/market';

export interface StockListHandle {
  toTop(): void;
  /** Centres a row, unless it is in sight already. */
  reveal(position: number): void;
}

export interface StockListProps {
  ref?: Ref<StockListHandle>;
  testID: string;
  header: ReactElement;
  stocks: readonly Stock[];
  renderRow: (stock: Stock) => ReactElement;
  /** About the height of the shortest row. */
  rowHeight: number;
}

const FROM_THE_TOP = { disabled: true };
/** A scroll event renders the list anew, which costs as much as a row does, so it comes every other frame. */
const SCROLL_EVENT_MS = 25;

const keyOf = (stock: Stock): string => stock.code;
/** FlashList animates whatever it is given, and its default scroll view is animated already. */
const plainScrollView = (props: ScrollViewProps): ReactElement => <ScrollView {...props} />;

/** A screen's long list of stocks. Its rows are recycled, so they must not keep state about their stock. */
export function StockList({ ref, testID, header, stocks, renderRow }: StockListProps): ReactNode {
  const list = useRef<FlashListRef<Stock>>(null);
  const renderItem = useCallback<ListRenderItem<Stock>>(({ item }) => renderRow(item), [renderRow]);

  useImperativeHandle(ref, () => ({
    toTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    reveal(index) {
      const seen = list.current?.computeVisibleIndices();
      if (seen && (index < seen.startIndex || index > seen.endIndex))
        void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    },
  }));

  return (
    <FlashList
      ref={list}
      testID={testID}
      data={stocks}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={usePagePadding()}
      refreshControl={usePullToRefresh()}
      renderScrollComponent={plainScrollView}
      scrollEventThrottle={SCROLL_EVENT_MS}
    />
  );
}
