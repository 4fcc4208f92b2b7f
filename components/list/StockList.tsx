import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { usePagePadding, usePullToRefresh } from '@/components/shell/Page';
import type { Stock } from '@/domain/market';

/** Each scroll event renders the list anew, which costs as much as a row does. This is every other frame. */
const SCROLL_EVENT_MS = 25;
const FROM_THE_TOP = { disabled: true };

const keyOf = (stock: Stock): string => stock.code;

/** FlashList animates whatever it is given, so its default, which is animated already, would be wrapped twice. */
const PlainScrollView = (props: ScrollViewProps): ReactNode => <ScrollView {...props} />;

/** A screen's long list of stocks. Its rows are recycled, so they must not keep state about their stock. */
export function StockList(props: FlashListProps<Stock> & { ref?: Ref<FlashListRef<Stock>> }): ReactNode {
  return (
    <FlashList
      keyExtractor={keyOf}
      maintainVisibleContentPosition={FROM_THE_TOP}
      renderScrollComponent={PlainScrollView}
      scrollEventThrottle={SCROLL_EVENT_MS}
      contentContainerStyle={usePagePadding()}
      refreshControl={usePullToRefresh()}
      {...props}
    />
  );
}
