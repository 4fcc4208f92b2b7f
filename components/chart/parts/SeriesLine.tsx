import { memo, type ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { linePath, wholeFrame, type Frame } from '@/components/chart/geometry';

import { Stretched } from './Stretched';

/** For a stroke inside `Stretched`. */
export const STEADY_STROKE = {
  fill: 'none',
  strokeLinejoin: 'bevel',
  vectorEffect: 'non-scaling-stroke',
} as const;

interface Props {
  frame: DerivedValue<Frame>;
  values: number[];
  color: string;
  width?: number;
  opacity?: number;
}

export const SeriesLine = memo(function SeriesLine({
  frame,
  values,
  color,
  width = 1,
  opacity,
}: Props): ReactNode {
  const whole = wholeFrame([values]);
  return (
    <Stretched from={whole} to={frame}>
      <Path
        {...STEADY_STROKE}
        d={linePath(values, whole)}
        stroke={color}
        strokeWidth={width}
        strokeOpacity={opacity}
      />
    </Stretched>
  );
});
