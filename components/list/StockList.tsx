import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { usePagePadding, usePullToRefresh } from '@/components/shell/Page';
import type { Stock } from '@/domain/market';

import { SCROLLING } from './scrolling';

const FROM_THE_TOP = { disabled: true };

const keyOf = (stock: Stock): string => stock.code;

/** A screen's long list of stocks. Its rows are recycled, so they must not keep state about their stock. */
export function StockList(props: FlashListProps<Stock> & { ref?: Ref<FlashListRef<Stock>> }): ReactNode {
  return (
    <FlashList
      keyExtractor={keyOf}
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={usePagePadding()}
      refreshControl={usePullToRefresh()}
      {...SCROLLING}
      {...props}
    />
  );
}
