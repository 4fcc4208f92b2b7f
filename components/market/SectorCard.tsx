import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineChart } from '@/components/chart/LineChart';
import { Card } from '@/components/ui/Card';
import { ChangeText } from '@/components/ui/ChangeText';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import {
  lastMonths,
  moveBetween,
  UNCLASSIFIED_SECTOR,
  type ClosePoint,
  type Sector,
  type Stock,
} from '@/domain/market';
import { useSectorName } from '@/hooks/useSectorName';
import { formatChangePct } from '@/utils/format';

import { BreadthBar } from './BreadthBar';
import { DEFAULT_PERIOD, PeriodChoice } from './PeriodChoice';
import { PeriodMove } from './PeriodMove';

interface Props {
  sector: Sector;
  trend: ClosePoint[];
  stocks: readonly Stock[];
}

const formatMove = (percent: number): string => formatChangePct(percent, Number.isInteger(percent) ? 0 : 2);

/** A sector's day and its trend. The trend's level means nothing, so it is drawn as the move since its first day. */
export function SectorCard({ sector, trend, stocks }: Props): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const nameOf = useSectorName();
  const [months, setMonths] = useState(DEFAULT_PERIOD);
  const shown = lastMonths(trend, months);
  const moves = shown.map((point) => ({ ...point, close: moveBetween(shown[0], point).percent }));

  return (
    <>
      <PeriodChoice value={months} onChange={setMonths} />
      <Card variant="hero" style={styles.card}>
        <Row>
          <View accessible>
            <Text variant="caption" tone="dim">
              {t('market.sectorChange')}
            </Text>
            <ChangeText variant="hero" percent={sector.changePct} />
          </View>
          <PeriodMove points={shown} />
        </Row>
        {shown.length > 1 && (
          <LineChart
            series={[{ label: nameOf(sector), points: moves, color: colors.accent }]}
            formatValue={formatMove}
            height={132}
          />
        )}
        <BreadthBar stocks={stocks} />
        {sector.name === UNCLASSIFIED_SECTOR && (
          <Text variant="secondary" tone="muted">
            {t('market.unclassified')}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACE.betweenCards } });
