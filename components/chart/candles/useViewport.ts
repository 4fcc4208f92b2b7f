import { useMemo } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { clampViewport, type Viewport } from '@/components/chart/geometry';

const ZOOM_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/** The bars in view, out of `total`. The functions are worklets. */
export interface ViewportControl {
  total: number;
  current: DerivedValue<Viewport>;
  /** Where the last jump or glide leads, so that quick presses add up. */
  destination: DerivedValue<Viewport>;
  jumpTo: (viewport: Viewport) => void;
  glideTo: (viewport: Viewport) => void;
  coast: (barsPerSecond: number) => void;
}

export function useViewport(total: number, initial: Viewport): ViewportControl {
  const end = useSharedValue(initial.end);
  const count = useSharedValue(initial.count);
  const destination = useSharedValue(initial);
  const current = useDerivedValue(() => clampViewport({ end: end.get(), count: count.get() }, total));

  return useMemo(
    () => ({
      total,
      current,
      destination,
      jumpTo: (viewport) => {
        'worklet';
        destination.set(clampViewport(viewport, total));
        // Each finger of a pinch reports its own move; waiting for the frame draws them as one.
        requestAnimationFrame(() => {
          end.set(destination.get().end);
          count.set(destination.get().count);
        });
      },
      glideTo: (viewport) => {
        'worklet';
        destination.set(viewport);
        end.set(withTiming(viewport.end, ZOOM_TIMING));
        count.set(withTiming(viewport.count, ZOOM_TIMING));
      },
      coast: (velocity) => {
        'worklet';
        requestAnimationFrame(() => {
          if (count.get() < total) end.set(withDecay({ velocity, clamp: [count.get(), total] }));
        });
      },
    }),
    [total, current, destination, end, count],
  );
}
