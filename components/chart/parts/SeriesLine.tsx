import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { linePath, type Frame } from '@/components/chart/geometry';

import { LivePath } from './LivePath';

interface Props {
  frame: DerivedValue<Frame>;
  values: number[];
  color: string;
  width?: number;
  opacity?: number;
}

export function SeriesLine({ frame, values, color, width = 1, opacity }: Props): ReactNode {
  const paths = useDerivedValue(() => ({ line: linePath(values, frame.get()) }));
  return <LivePath paths={paths} name="line" stroke={color} strokeWidth={width} strokeOpacity={opacity} />;
}
