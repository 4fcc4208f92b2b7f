import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { LineChart } from '@/components/chart/LineChart';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { toneOfChange } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { dayMove, lastMonths, type IndexSeries, type PeriodMonths } from '@/domain/market';
import { useSnapshot } from '@/hooks/useSnapshot';
import { formatChangePct, formatNumber, formatSigned } from '@/utils/format';

import { BreadthBar } from './BreadthBar';
import { PeriodMove } from './PeriodMove';

const formatLevel = (level: number): string => formatNumber(level, Number.isInteger(level) ? 0 : 2);

/** One market: its index, under its own date if it lags the snapshot, and the day's breadth. */
export function IndexCard({ market, points, months }: IndexSeries & { months: PeriodMonths }): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const { index } = useSnapshot();
  const stocks = useMemo(() => index.stocks.filter((stock) => stock.market === market), [index, market]);
  const name = t(`market.${market}`);
  const shown = lastMonths(points, months);
  const latest = points.at(-1);
  const lagging = latest !== undefined && latest.date !== index.date;
  const move = dayMove(points, index.dates);

  return (
    <Card variant="hero" testID={`index-${market}`}>
      <View>
        <Row spread>
          <Text variant="heading" tone="muted" role="heading" aria-level={2}>
            {name}
          </Text>
          {lagging && <Badge tone="attention" label={t('market.indexAsOf', { date: latest.date })} />}
        </Row>
        {latest ? (
          <Row>
            <View accessible>
              <Text variant="hero">{formatNumber(latest.close, 2)}</Text>
              {move && (
                <Text variant="control" tone={toneOfChange(move.points)}>
                  {`${formatSigned(move.points, 2)} (${formatChangePct(move.percent)})`}
                </Text>
              )}
            </View>
            <PeriodMove points={shown} />
          </Row>
        ) : (
          <Text tone="dim">{t('market.indexMissing')}</Text>
        )}
      </View>
      {shown.length > 1 && (
        <LineChart
          series={[{ label: name, points: shown, color: colors.accent }]}
          formatValue={formatLevel}
          height={116}
        />
      )}
      {lagging && (
        <Text variant="caption" tone="dim">
          {t('market.breadthOn', { date: index.date })}
        </Text>
      )}
      <BreadthBar stocks={stocks} />
    </Card>
  );
}
