import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LEVELS, STATE_TONES, toneOfLevel } from '@/components/chart/candles/focus';
import { CloseUp } from '@/components/chart/CloseUp';
import { openExplanation } from '@/components/explain/ExplainButton';
import { StatusTag } from '@/components/list/SignalBadges';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { flex, Row } from '@/components/ui/Row';
import { StatTile, StatTiles } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { stateOf, type PatternLevels, type Signal } from '@/domain/signals';
import { useSignalText } from '@/hooks/useSignalText';
import { formatChangePct, formatNumber } from '@/utils/format';

import { QualityScore } from './QualityScore';
import { SignalName } from './SignalName';
import { figuresOf, storyOf } from './signalWords';
import type { StockChart } from './useStockChart';

function Levels({
  signal,
  levels,
  close,
}: {
  signal: Signal;
  levels: PatternLevels;
  close: number;
}): ReactNode {
  const { t } = useText();
  const fromClose = (price: number): number => (price / close - 1) * 100;
  return (
    <>
      <Text variant="secondary" tone="muted">
        {storyOf(signal, fromClose(levels.trigger), t)}
      </Text>
      <StatTiles>
        {LEVELS.map((level) => (
          <StatTile
            key={level}
            label={t(`chart.level.${level}`)}
            value={formatNumber(levels[level])}
            note={formatChangePct(fromClose(levels[level]), 1)}
            tone={toneOfLevel(level, stateOf(signal))}
          />
        ))}
      </StatTiles>
    </>
  );
}

/** Why the signal on show matched, in this stock's own figures. */
export function WhyCard({
  chart: { plot, focus },
  signal,
}: {
  chart: StockChart;
  signal: Signal;
}): ReactNode {
  const { type, levels, quality, qualityParts } = signal;
  const { t, language } = useText();
  // A pattern's rule is long, and its levels and figures say the rest; its first line says what it is.
  const rule = useSignalText(type)(`rule.${type}`);
  return (
    <Card testID="why-card">
      <Row>
        <SignalName signal={signal} />
        <StatusTag signal={signal} />
      </Row>
      {levels && <Levels signal={signal} levels={levels} close={plot.bars.close[plot.dates.length - 1]} />}
      {quality !== undefined && qualityParts && (
        <>
          <QualityScore score={quality} parts={qualityParts} tone={STATE_TONES[stateOf(signal)]} />
          <Divider />
        </>
      )}
      <Row>
        <View style={[flex.fill, styles.figures]}>
          {figuresOf(signal, language).map((figure) => (
            <Row key={figure} gap={6}>
              <Icon name="checkmark" size={14} tone="accent" />
              <Text style={flex.fill}>{figure}</Text>
            </Row>
          ))}
        </View>
        {focus?.candles && <CloseUp bars={plot.bars} candles={focus.candles} />}
      </Row>
      <Text variant="secondary" tone="muted">
        {levels ? rule.split('\n')[0] : rule}
      </Text>
      <Button variant="secondary" label={t('chart.readRule')} onPress={() => openExplanation(type)} />
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { gap: 2 } });
