import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';

/** The style that puts a `Pinned` view's top left corner at a point. */
export interface Place {
  opacity: number;
  transform: [{ translateX: number }, { translateY: number }];
}

export interface PinnedProps extends ViewProps {
  /** A worklet, which runs whenever a shared value that it reads changes. */
  place: () => Place;
}

export function pinnedAt(x: number, y: number, shown: boolean): Place {
  'worklet';
  return {
    opacity: shown ? 1 : 0,
    transform: [{ translateX: Math.round(x) }, { translateY: Math.round(y) }],
  };
}

export const { pinned } = StyleSheet.create<{ pinned: ViewStyle }>({
  pinned: { position: 'absolute', top: 0, left: 0, justifyContent: 'center', pointerEvents: 'none' },
});
