import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SortMenu } from '@/components/list/SortMenu';
import { StockList } from '@/components/list/StockList';
import { PLAIN_ROW_HEIGHT } from '@/components/list/StockRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RowWithStar } from '@/components/watchlist/RowWithStar';
import { useText } from '@/contexts/LanguageContext';
import type { ClosePoint, Sector, Stock } from '@/domain/market';
import { sortStocks, STOCK_SORTS, type StockSort } from '@/domain/search';
import { useSnapshot } from '@/hooks/useSnapshot';
import { formatNumber } from '@/utils/format';

import { SectorCard } from './SectorCard';

const renderRow = (stock: Stock): ReactElement => <RowWithStar stock={stock} />;

/** A sector's constituents under its card. */
export function SectorStocks({ sector, trend }: { sector: Sector; trend: ClosePoint[] }): ReactNode {
  const { t } = useText();
  const { index } = useSnapshot();
  const [sort, setSort] = useState<StockSort>('cap_desc');
  const stocks = useMemo(
    () => index.stocks.filter(({ sectorId }) => sectorId === sector.id),
    [index, sector],
  );
  const sorted = useMemo(() => sortStocks(stocks, sort), [stocks, sort]);

  const header = (
    <>
      <SectorCard sector={sector} trend={trend} stocks={stocks} />
      <Row spread style={styles.toolbar}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('common.stocks', { count: formatNumber(stocks.length) })}
        </Text>
        <SortMenu options={STOCK_SORTS} value={sort} onChange={setSort} />
      </Row>
    </>
  );

  return (
    <StockList
      testID="constituents"
      header={header}
      stocks={sorted}
      renderRow={renderRow}
      rowHeight={PLAIN_ROW_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({ toolbar: { marginTop: 8, marginBottom: 4 } });
