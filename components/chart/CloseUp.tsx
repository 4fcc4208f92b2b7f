import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

import {
  barScale,
  candlePaths,
  daysPath,
  extentOf,
  valueScale,
  visibleSpan,
  type BarSpan,
  type Ohlc,
} from './geometry';

const [WIDTH, HEIGHT, INSET] = [124, 96, 8];
const CANDLES = 8;

/** A candlestick pattern and the days before it, large enough to judge its bodies and shadows. */
export function CloseUp({ bars, candles }: { bars: Ohlc; candles: BarSpan }): ReactNode {
  const { colors } = useTheme();
  const viewport = { end: candles.last + 1, count: CANDLES };
  const span = visibleSpan(viewport, viewport.end);
  const y = valueScale(extentOf([bars.low, bars.high], span), INSET, HEIGHT - INSET);
  const frame = { x: barScale(viewport, WIDTH - INSET / 2), y, span };
  const paths = candlePaths(bars, frame);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={daysPath(candles, frame, 0, HEIGHT)} fill={colors.accent} fillOpacity={0.14} />
        <Path d={paths.riseWicks + paths.riseBodies} fill={colors.candleRise} stroke={colors.candleRise} />
        <Path d={paths.fallWicks + paths.fallBodies} fill={colors.candleFall} stroke={colors.candleFall} />
      </Svg>
    </View>
  );
}
