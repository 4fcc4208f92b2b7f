import { memo, type ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import {
  bandPath,
  candlePaths,
  columnPath,
  wholeFrame,
  type Frame,
  type Ohlc,
} from '@/components/chart/geometry';
import { STEADY_STROKE } from '@/components/chart/parts/SeriesLine';
import { Stretched } from '@/components/chart/parts/Stretched';
import { useTheme } from '@/contexts/ThemeContext';

import type { TwoSided } from './plot';

type InPane<Props> = Props & { frame: DerivedValue<Frame> };

const WICK_WIDTH = 0.8;

export const Candles = memo(function Candles({ frame, bars }: InPane<{ bars: Ohlc }>): ReactNode {
  const { candleRise, candleFall } = useTheme().colors;
  const whole = wholeFrame([bars.low, bars.high]);
  const paths = candlePaths(bars, whole);
  return (
    <Stretched from={whole} to={frame}>
      <Path {...STEADY_STROKE} d={paths.riseWicks} stroke={candleRise} strokeWidth={WICK_WIDTH} />
      <Path {...STEADY_STROKE} d={paths.fallWicks} stroke={candleFall} strokeWidth={WICK_WIDTH} />
      <Path d={paths.riseBodies} fill={candleRise} />
      <Path d={paths.fallBodies} fill={candleFall} />
    </Stretched>
  );
});

export const Columns = memo(function Columns({ frame, rise, fall }: InPane<TwoSided>): ReactNode {
  const { candleRise, candleFall } = useTheme().colors;
  const whole = wholeFrame([rise, fall]);
  return (
    <Stretched from={whole} to={frame}>
      <Path d={columnPath(rise, whole)} fill={candleRise} fillOpacity={0.55} />
      <Path d={columnPath(fall, whole)} fill={candleFall} fillOpacity={0.55} />
    </Stretched>
  );
});

export const Bands = memo(function Bands({
  frame,
  upper,
  lower,
}: InPane<Record<'upper' | 'lower', number[]>>): ReactNode {
  const color = useTheme().colors.lineTeal;
  const whole = wholeFrame([upper, lower]);
  return (
    <Stretched from={whole} to={frame}>
      <Path
        {...STEADY_STROKE}
        d={bandPath(upper, lower, whole)}
        fill={color}
        fillOpacity={0.07}
        stroke={color}
        strokeOpacity={0.6}
      />
    </Stretched>
  );
});
