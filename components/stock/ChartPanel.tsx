import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { chartHeight } from '@/components/chart/candles/CandleChart';
import { Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/layout';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import { clamp } from '@/utils/numbers';

import { ChartCanvas } from './ChartCanvas';
import { ChartCaption, StudyChips, ZoomButtons } from './ChartControls';
import { ChartHeadline } from './ChartHeadline';
import type { StockChart } from './useStockChart';

/** The chart and its controls on the page. It runs over the gutters, since candles need every point of width. */
export function ChartPanel({ chart }: { chart: StockChart }): ReactNode {
  const styles = useStyles(makeStyles);
  const priceHeight = clamp(Math.round(useWindowDimensions().height * 0.36), 240, 380);
  return (
    <View style={styles.panel}>
      <Row style={styles.headline}>
        <ChartHeadline chart={chart} />
      </Row>
      <ChartCanvas chart={chart} style={{ height: chartHeight(priceHeight, chart.studies.shown) }} />
      <Divider />
      <View style={styles.controls}>
        <StudyChips chart={chart} />
        <Row spread style={styles.foot}>
          <ChartCaption date={chart.data.date} />
          <ZoomButtons chart={chart} />
        </Row>
      </View>
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      marginHorizontal: -SPACE.gutter,
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderTopWidth: 1,
      borderBottomWidth: 1,
    },
    headline: { paddingHorizontal: SPACE.gutter },
    controls: { paddingTop: 6, paddingHorizontal: SPACE.gutter },
    foot: { marginRight: -12 },
  });
