import { memo, type ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { project, type Frame } from '@/components/chart/geometry';
import { Text } from '@/components/ui/Text';

import { useLabelSize } from './labelSize';
import { Pinned } from './Pinned';
import { pinnedAt, type Place } from './pinning';
import type { Stage } from './stage';
import { useMirrored } from './useMirrored';

interface Axis {
  stage: Stage;
  frame: DerivedValue<Frame>;
  height: number;
  format: (value: number) => string;
  /** The middles of the tags on the axis; a tick under one is left out. */
  tags?: DerivedValue<number[]>;
}

export interface ValueAxisProps extends Axis {
  ticks: DerivedValue<number[]>;
}

const Tick = memo(function Tick({ stage, frame, height, format, tags, value }: Axis & { value: number }) {
  const { width, axisWidth } = stage;
  const labelHeight = useLabelSize().height;
  const place = (): Place => {
    'worklet';
    const y = project(frame.get().y, value);
    const isCovered = tags?.get().some((tag) => Math.abs(tag - y) < labelHeight - 2);
    const isInside = y > labelHeight / 3 && y < height - labelHeight / 3;
    return pinnedAt(width, y - labelHeight / 2, isInside && !isCovered);
  };
  return (
    <Pinned place={place} style={{ width: axisWidth, height: labelHeight, alignItems: 'center' }}>
      <Text variant="caption" tone="dim">
        {format(value)}
      </Text>
    </Pinned>
  );
});

export function ValueAxis({ ticks, ...axis }: ValueAxisProps): ReactNode {
  return useMirrored(ticks, []).map((value) => <Tick key={value} value={value} {...axis} />);
}
