import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

/** The animated style that puts a `Pinned` view's top left corner at a point. */
export function pinnedAt(x: number, y: number, shown: boolean): Pick<ViewStyle, 'opacity' | 'transform'> {
  'worklet';
  return {
    opacity: shown ? 1 : 0,
    transform: [{ translateX: Math.round(x) }, { translateY: Math.round(y) }],
  };
}

/** A label or line over a chart. It moves by transform, which needs no layout. */
export function Pinned({ style, ...rest }: ComponentProps<typeof Animated.View>): ReactNode {
  return <Animated.View style={[styles.pinned, style]} {...rest} />;
}

const styles = StyleSheet.create({
  pinned: { position: 'absolute', top: 0, left: 0, justifyContent: 'center', pointerEvents: 'none' },
});
