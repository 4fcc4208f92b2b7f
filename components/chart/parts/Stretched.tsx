import type { ReactNode, Ref } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { G } from 'react-native-svg';

import { matrixBetween, type Frame } from '@/components/chart/geometry';

export interface StretchedProps {
  /** The frame that the children were drawn in. */
  from: Frame;
  to: DerivedValue<Frame>;
  children: ReactNode;
}

/** The native group takes `matrix`, which is what the UI thread sets; a render must pass it as `transform`. */
function Group({
  matrix,
  ...rest
}: {
  matrix?: number[];
  ref?: Ref<G<unknown>>;
  children: ReactNode;
}): ReactNode {
  return <G transform={matrix && `matrix(${matrix.join(' ')})`} {...rest} />;
}

const AnimatedGroup = Animated.createAnimatedComponent(Group);

/** Long paths are built once and follow a gesture by one transform. Their strokes must be non-scaling. */
export function Stretched({ from, to, children }: StretchedProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ matrix: matrixBetween(from, to.get()) }));
  return <AnimatedGroup animatedProps={animatedProps}>{children}</AnimatedGroup>;
}
