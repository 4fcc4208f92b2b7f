import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { pinned, type PinnedProps } from './pinning';

/** A label or line over a chart. It moves by transform, which needs no layout. */
export function Pinned({ place, style, ...rest }: PinnedProps): ReactNode {
  return <Animated.View style={[pinned, style, useAnimatedStyle(place)]} {...rest} />;
}
