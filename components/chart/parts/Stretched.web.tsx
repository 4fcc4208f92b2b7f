import { useRef, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

import { matrixBetween } from '@/components/chart/geometry';

import type { StretchedProps } from './Stretched';

export function Stretched({ from, to, children }: StretchedProps): ReactNode {
  const element = useRef<SVGGElement>(null);
  useAnimatedReaction(
    () => matrixBetween(from, to.get()),
    (matrix) => element.current?.setAttribute('transform', `matrix(${matrix.join(' ')})`),
  );
  return (
    <g ref={element} transform="scale(0)">
      {children}
    </g>
  );
}
