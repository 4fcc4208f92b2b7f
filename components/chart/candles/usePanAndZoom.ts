import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { zoomViewport } from '@/components/chart/geometry';
import type { WheelHandler } from '@/components/chart/parts/mouse';
import { TOUCH_SLOP, type Crosshair } from '@/components/chart/parts/useCrosshair';
import { claimMove } from '@/components/ui/claimTouch';
import { clamp } from '@/utils/numbers';

import type { ViewportControl } from './useViewport';

const ZOOM_PER_WHEEL_POINT = 0.002;

/** Pan, pinch and the wheel over bars that are `width` points wide together. */
export function usePanAndZoom(
  { total, current, destination, jumpTo, coast }: ViewportControl,
  { gesture: pointing, hide }: Crosshair,
  width: number,
): { gesture: ComposedGesture; onWheel: WheelHandler } {
  const pinchedFrom = useSharedValue({ end: 0, count: 0 });

  return useMemo(() => {
    /** Signals are on the latest bars, so those stay in view if they are. */
    const focusAt = (position: number, end: number): number => {
      'worklet';
      return end > total - 1 ? 1 : clamp(position / width, 0, 1);
    };
    const slide = (points: number): void => {
      'worklet';
      const { end, count } = destination.get();
      jumpTo({ count, end: end + (points * count) / width });
    };

    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      .maxPointers(1)
      .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
      .failOffsetY([-2 * TOUCH_SLOP, 2 * TOUCH_SLOP])
      .onBegin(() => jumpTo(current.get()))
      .onStart(() => hide())
      .onChange(({ changeX }) => slide(-changeX))
      .onEnd(({ velocityX }, lifted) => {
        if (lifted) coast((-velocityX * current.get().count) / width);
      });
    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      .onStart(() => {
        hide();
        pinchedFrom.set(current.get());
      })
      .onUpdate(({ scale, focalX }) => {
        claimMove();
        const from = pinchedFrom.get();
        jumpTo(zoomViewport(from, from.count / scale, focusAt(focalX, from.end), total));
      });

    const onWheel: WheelHandler = ({ x, deltaX, deltaY }) => {
      const from = current.get();
      hide();
      if (Math.abs(deltaX) > Math.abs(deltaY)) {
        jumpTo(from);
        slide(deltaX);
        return true;
      }
      const count = from.count * Math.exp(deltaY * ZOOM_PER_WHEEL_POINT);
      const zoomed = zoomViewport(from, count, focusAt(x, from.end), total);
      jumpTo(zoomed);
      return zoomed.count !== from.count;
    };
    return { gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), pointing), onWheel };
  }, [total, current, destination, jumpTo, coast, pointing, hide, width, pinchedFrom]);
}
