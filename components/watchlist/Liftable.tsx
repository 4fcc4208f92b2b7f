import { impactAsync } from 'expo-haptics';
import { useMemo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { claimTouch } from '@/components/ui/claimTouch';

export const HOLD_MS = 400;

interface Props {
  dragGesture: PanGesture;
  /** The row was lifted and let go where it was. */
  onPutBack: () => void;
  children: ReactNode;
}

/** A row of a reorderable list that a long press lifts. */
export function Liftable({ dragGesture, onPutBack, children }: Props): ReactNode {
  const lift = useReorderableDrag();
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .minDuration(HOLD_MS)
        .simultaneousWithExternalGesture(dragGesture)
        .runOnJS(true)
        .onStart(() => {
          if (Platform.OS !== 'web') void impactAsync();
          claimTouch();
          lift();
        })
        .onEnd((_event, stayedPut) => {
          if (stayedPut) onPutBack();
        }),
    [dragGesture, lift, onPutBack],
  );

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
