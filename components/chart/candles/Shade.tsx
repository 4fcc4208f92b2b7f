import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { daysPath, type BarSpan, type Frame } from '@/components/chart/geometry';
import { LivePath } from '@/components/chart/parts/LivePath';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  frame: DerivedValue<Frame>;
  days: BarSpan;
  height: number;
}

/** Shades a signal's days from the top of a pane to its foot. */
export function Shade({ frame, days, height }: Props): ReactNode {
  const paths = useDerivedValue(() => ({ days: daysPath(days, frame.get(), 0, height) }));
  return <LivePath paths={paths} name="days" fill={useTheme().colors.accent} fillOpacity={0.11} />;
}
