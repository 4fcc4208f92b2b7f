import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Caption, CAPTION_PADDING } from '@/components/chart/parts/Caption';
import { Live } from '@/components/chart/parts/Live';
import type { Stage } from '@/components/chart/parts/stage';
import { Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/layout';

export interface LegendItem {
  label: string;
  color: string;
  values?: number[];
}

interface Props {
  cursor: Stage['cursor'];
  items: LegendItem[];
  format: (value: number) => string;
}

/** Names a pane's lines, with their values under the crosshair or on the latest day. */
export function PaneLegend({ cursor, items, format }: Props): ReactNode {
  const bar = useDerivedValue(() => cursor.get()?.bar ?? -1);
  const after = (value = NaN): string => (Number.isNaN(value) ? '' : ` ${format(value)}`);
  return (
    <Row gap={2} style={styles.legend}>
      {items.map(({ label, color, values }) => (
        <Caption key={label} color={color}>
          <Live value={bar} format={(at) => label + after(values?.at(at))} />
        </Caption>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', top: 2, left: SPACE.gutter - CAPTION_PADDING, pointerEvents: 'none' },
});
