import { memo, useMemo, useState, type ReactNode } from 'react';

import { LineChart } from '@/components/chart/LineChart';
import { PeriodChoice } from '@/components/market/PeriodChoice';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Candle, PeriodMonths, Stock } from '@/domain/market';
import { useSectorName } from '@/hooks/useSectorName';
import { useOverview, useSector } from '@/hooks/useSnapshot';
import { formatChangePct } from '@/utils/format';

import { compareOver } from './comparison';

const formatChange = (percent: number): string => formatChangePct(percent, Number.isInteger(percent) ? 0 : 1);

/** The stock beside its sector and its market's index. */
export const ComparisonCard = memo(function ComparisonCard({
  stock,
  candles,
}: {
  stock: Stock;
  candles: Candle[];
}): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const nameOf = useSectorName();
  const overview = useOverview().data;
  const sector = useSector(stock.sectorId);
  const [months, setMonths] = useState<PeriodMonths>(6);

  const series = useMemo(() => {
    const trend = overview?.sectorTrends.find(({ sectorId }) => sectorId === stock.sectorId);
    const index = overview?.indices.find(({ market }) => market === stock.market);
    const lines = compareOver(months, candles, [trend?.points ?? [], index?.points ?? []]);
    return [
      { label: stock.name, color: colors.accent, points: lines[0] },
      { label: sector ? nameOf(sector) : '', color: colors.lineViolet, points: lines[1] },
      { label: t(`market.${stock.market}`), color: colors.dim, points: lines[2] },
    ];
  }, [overview, sector, stock, candles, months, colors, nameOf, t]);
  const [start] = series[0].points;

  if (!overview || candles.length < 2) return null;
  return (
    <>
      <SectionHeading title={t('chart.compare')} />
      <Card testID="comparison">
        <PeriodChoice value={months} onChange={setMonths} />
        <LineChart series={series} formatValue={formatChange} />
        <Text variant="caption" tone="dim">
          {start ? t('chart.compareBase', { date: start.date }) : t('chart.compareNone')}
        </Text>
      </Card>
    </>
  );
});
