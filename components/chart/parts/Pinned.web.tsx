import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';

import { pinned, type PinnedProps, type Place } from './pinning';

/** Nothing for a hidden view, which then costs the browser no work at all. */
function transformOf(place: Place | null): string {
  if (!place?.opacity) return '';
  return `translate(${place.transform[0].translateX}px, ${place.transform[1].translateY}px)`;
}

/** In a browser, an animated view is dear to mount, and compiles its style to CSS on every frame. */
export function Pinned({ place, style, ...rest }: PinnedProps): ReactNode {
  const view = useRef<View & HTMLElement>(null);
  useAnimatedReaction(place, (next, last) => {
    const css = view.current?.style;
    const [transform, before] = [transformOf(next), transformOf(last)];
    if (transform !== before) css?.setProperty('transform', transform);
    if (!transform !== !before) css?.setProperty('visibility', transform ? 'inherit' : 'hidden');
  });
  return <View ref={view} style={[pinned, styles.unplaced, style]} {...rest} />;
}

const styles = StyleSheet.create({ unplaced: { visibility: 'hidden' } });
