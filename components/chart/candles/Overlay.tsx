import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { overlayPaths, type Frame } from '@/components/chart/geometry';
import { LivePath } from '@/components/chart/parts/LivePath';
import { useTheme } from '@/contexts/ThemeContext';
import type { Outline, SignalState } from '@/domain/signals';

const STATE_COLORS = { completed: 'drawnCompleted', forming: 'drawnForming', failed: 'muted' } as const;

interface Props {
  frame: DerivedValue<Frame>;
  outline: Outline;
  state: SignalState;
}

/** A signal's drawing: dashed while it is forming, and grey once it has failed. */
export function Overlay({ frame, outline, state }: Props): ReactNode {
  const { colors } = useTheme();
  const paths = useDerivedValue(() => overlayPaths(outline, frame.get()));
  const color = colors[STATE_COLORS[state]];
  const line = { stroke: color, strokeDasharray: state === 'forming' ? '5 3' : undefined };
  const outlineWidth = outline.lines.length > 0 ? 1.6 : 2;
  return (
    <>
      <LivePath paths={paths} name="outline" strokeWidth={outlineWidth} {...line} />
      <LivePath paths={paths} name="lines" strokeWidth={2} {...line} />
      <LivePath paths={paths} name="turningPoints" fill={colors.card} stroke={color} strokeWidth={1.5} />
      <LivePath
        paths={paths}
        name="breakout"
        fill={color}
        fillOpacity={0.25}
        stroke={color}
        strokeWidth={2}
      />
    </>
  );
}
