import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';

import { pinned, type PinnedProps } from './pinning';

/** In a browser, an animated view is dear to mount, and compiles its style to CSS on every frame. */
export function Pinned({ place, style, ...rest }: PinnedProps): ReactNode {
  const view = useRef<View & HTMLElement>(null);
  useAnimatedReaction(place, ({ opacity, transform: [{ translateX }, { translateY }] }, before) => {
    const css = view.current?.style;
    if (opacity !== before?.opacity) css?.setProperty('opacity', String(opacity));
    css?.setProperty('transform', `translate(${translateX}px, ${translateY}px)`);
  });
  return <View ref={view} style={[pinned, styles.unplaced, style]} {...rest} />;
}

const styles = StyleSheet.create({ unplaced: { opacity: 0 } });
