import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { candlePaths, columnPath, type Frame, type Ohlc } from '@/components/chart/geometry';
import { LivePath } from '@/components/chart/parts/LivePath';
import { useTheme } from '@/contexts/ThemeContext';

import type { TwoSided } from './plot';

const WICK_WIDTH = 0.8;

export function Candles({ frame, bars }: { frame: DerivedValue<Frame>; bars: Ohlc }): ReactNode {
  const { colors } = useTheme();
  const paths = useDerivedValue(() => candlePaths(bars, frame.get()));
  return (
    <>
      <LivePath paths={paths} name="riseWicks" stroke={colors.candleRise} strokeWidth={WICK_WIDTH} />
      <LivePath paths={paths} name="fallWicks" stroke={colors.candleFall} strokeWidth={WICK_WIDTH} />
      <LivePath paths={paths} name="riseBodies" fill={colors.candleRise} />
      <LivePath paths={paths} name="fallBodies" fill={colors.candleFall} />
    </>
  );
}

export function Columns({ frame, values }: { frame: DerivedValue<Frame>; values: TwoSided }): ReactNode {
  const { colors } = useTheme();
  const paths = useDerivedValue(() => ({
    rise: columnPath(values.rise, frame.get()),
    fall: columnPath(values.fall, frame.get()),
  }));
  return (
    <>
      <LivePath paths={paths} name="rise" fill={colors.candleRise} fillOpacity={0.55} />
      <LivePath paths={paths} name="fall" fill={colors.candleFall} fillOpacity={0.55} />
    </>
  );
}
