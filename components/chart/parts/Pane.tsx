import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { levelPath, project, segmentPath } from '@/components/chart/geometry';
import { useTheme } from '@/contexts/ThemeContext';

import { ValueHair } from './Crosshair';
import { LivePath } from './LivePath';
import { ValueAxis, type ValueAxisProps } from './ValueAxis';

interface Props extends ValueAxisProps {
  /** The distance from the top of the chart. */
  top: number;
  /** SVG elements, drawn over the grid. */
  children: ReactNode;
  /** Views, laid over the drawing. */
  labels?: ReactNode;
  testID?: string;
}

/** One band of a chart, with its grid, its value axis and its part of the crosshair. */
export function Pane({ top, children, labels, testID, ...axis }: Props): ReactNode {
  const { stage, frame, ticks, height, format } = axis;
  const { width, timeline } = stage;
  const { colors } = useTheme();
  const paths = useDerivedValue(() => {
    const { x, y } = frame.get();
    const rows = ticks.get().map((value) => levelPath(y, value, width));
    const columns = timeline.get().ticks.map((tick) => Math.round(project(x, tick.bar)) - 0.5);
    return {
      grid: rows.join('') + columns.map((column) => segmentPath(column, 0, column, height)).join(''),
    };
  });
  return (
    <View testID={testID} style={[styles.pane, { height, borderColor: colors.border }]}>
      <View style={styles.drawing}>
        <Svg width={width} height={height}>
          <LivePath paths={paths} name="grid" stroke={colors.border} strokeOpacity={0.6} />
          {children}
        </Svg>
      </View>
      <ValueAxis {...axis} />
      {labels}
      <ValueHair stage={stage} frame={frame} top={top} height={height} format={format} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden', borderBottomWidth: 1 },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
