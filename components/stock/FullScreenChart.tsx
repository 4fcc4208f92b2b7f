import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { flex } from '@/components/ui/Row';
import { SPACE } from '@/constants/layout';

import { ChartCanvas } from './ChartCanvas';
import { StudyChips, ZoomButtons } from './ChartControls';
import { ChartHeadline } from './ChartHeadline';
import type { StockChart } from './useStockChart';

/** On a narrower screen the buttons would take a row from the chart; pinching still zooms. */
const WIDTH_FOR_ZOOM_BUTTONS = 780;

export function FullScreenChart({ chart }: { chart: StockChart }): ReactNode {
  const hasRoom = useWindowDimensions().width >= WIDTH_FOR_ZOOM_BUTTONS;
  return (
    <>
      <View style={styles.headline}>
        <ChartHeadline chart={chart} />
        {hasRoom && <ZoomButtons chart={chart} />}
        <StudyChips chart={chart} />
      </View>
      <ChartCanvas chart={chart} style={flex.fill} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    paddingLeft: SPACE.gutter,
    paddingRight: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
  },
});
