import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import { muteTouchMoves } from '@/components/ui/claimTouch';

import { listenToMouse, type WheelHandler } from './mouse';
import type { Crosshair } from './useCrosshair';

interface Props {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  gesture: ComposedGesture;
  crosshair: Crosshair;
  onWheel?: WheelHandler;
  testID: string;
  children: ReactNode;
}

/** The area of a chart that takes touches. An upright swipe is left to the page. */
export function Surface({ summary, gesture, crosshair, onWheel, ...rest }: Props): ReactNode {
  const view = useRef<View>(null);
  useEffect(() => listenToMouse(view.current!, crosshair, onWheel), [crosshair, onWheel]);
  useEffect(() => muteTouchMoves(view.current!), []);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={view} accessible role="img" aria-label={summary} style={styles.surface} {...rest} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { overflow: 'hidden' } });
