import type { ReactNode } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface LivePathProps<Name extends string> {
  paths: DerivedValue<Record<Name, string>>;
  name: NoInfer<Name>;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
}

/** One of a set of paths, redrawn on the UI thread without a render. */
export function LivePath<Name extends string>({ paths, name, ...paint }: LivePathProps<Name>): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[name] }));
  return <AnimatedPath fill="none" strokeLinejoin="bevel" {...paint} animatedProps={animatedProps} />;
}
