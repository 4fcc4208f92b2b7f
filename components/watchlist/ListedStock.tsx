import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MiniChart } from '@/components/list/MiniChart';
import { SignalBadges } from '@/components/list/SignalBadges';
import { openChart, StockRow } from '@/components/list/StockRow';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import type { Stock } from '@/domain/market';
import { signalsOfStock } from '@/domain/snapshot';
import { tellingSignals } from '@/domain/watchlist';
import { useSnapshot, useThumbnails } from '@/hooks/useSnapshot';

import { SectorLink } from './SectorLink';

const SHOWN_SIGNALS = 2;

export function ListedStock({ stock, accessory }: { stock: Stock; accessory: ReactNode }): ReactNode {
  const { index } = useSnapshot();
  const thumbnails = useThumbnails();
  const signals = useMemo(() => tellingSignals(signalsOfStock(index, stock.code)), [index, stock]);
  const leading = signals.at(0);

  return (
    <>
      <StockRow
        stock={stock}
        accessory={accessory}
        onPress={() => openChart(stock.code, leading && { signal: leading.id })}
      >
        {signals.length > 0 && (
          <Row wrap gap={4}>
            <SignalBadges signals={signals.slice(0, SHOWN_SIGNALS)} />
            {signals.length > SHOWN_SIGNALS && <Badge label={`+${signals.length - SHOWN_SIGNALS}`} />}
          </Row>
        )}
        <View style={styles.chart}>
          <MiniChart pack={thumbnails} code={stock.code} signal={leading} />
        </View>
      </StockRow>
      <SectorLink sectorId={stock.sectorId} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'flex-end' },
});
