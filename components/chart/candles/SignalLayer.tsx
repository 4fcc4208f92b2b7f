import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { G } from 'react-native-svg';

import { candleBoxPath, crossPath, levelPath, type Frame, type Ohlc } from '@/components/chart/geometry';
import { LivePath } from '@/components/chart/parts/LivePath';
import { useTheme } from '@/contexts/ThemeContext';

import { LEVELS, toneOfLevel, type Focus } from './focus';
import { Overlay } from './Overlay';

interface Props {
  frame: DerivedValue<Frame>;
  focus: Focus;
  bars: Ohlc;
  width: number;
}

/** All that the price pane draws for the signal on show. */
export function SignalLayer({ frame, focus, bars, width }: Props): ReactNode {
  const { levels, candles, failedBar, outlines, state } = focus;
  const { colors } = useTheme();
  const paths = useDerivedValue(() => {
    const across = (price?: number): string =>
      price === undefined ? '' : levelPath(frame.get().y, price, width);
    return {
      trigger: across(levels?.trigger),
      invalidation: across(levels?.invalidation),
      measuredMove: across(levels?.measuredMove),
      box: candles ? candleBoxPath(bars, candles, frame.get()) : '',
      failure:
        failedBar === undefined
          ? ''
          : crossPath({ bar: failedBar, price: bars.close[failedBar] }, frame.get()),
    };
  });
  return (
    <G testID="chart-overlay">
      {LEVELS.map((level) => (
        <LivePath
          key={level}
          paths={paths}
          name={level}
          stroke={colors[toneOfLevel(level, state)]}
          strokeOpacity={0.4}
        />
      ))}
      {outlines.price && <Overlay frame={frame} outline={outlines.price} state={state} />}
      <LivePath paths={paths} name="box" stroke={colors.accent} strokeWidth={1.5} />
      <LivePath paths={paths} name="failure" stroke={colors.text} strokeWidth={2.2} />
    </G>
  );
}
