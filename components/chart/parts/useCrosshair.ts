import { selectionAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { barAt } from '@/components/chart/geometry';
import { claimTouch } from '@/components/ui/claimTouch';

import type { Stage } from './stage';

const HOLD_MS = 250;

/** How far a finger may stray before it is no longer a tap. */
export const TOUCH_SLOP = 8;

export interface Point {
  x: number;
  y: number;
}

export interface Crosshair {
  /** A long press shows the crosshair and drags it, and it stays when the finger lifts. A tap toggles it. */
  gesture: ComposedGesture;
  pointAt: (point: Point) => void;
  hide: () => void;
}

function confirmHold(): void {
  claimTouch();
  // Browsers refuse to vibrate before the page's first tap, and log an error.
  if (Platform.OS !== 'web') void selectionAsync();
}

interface Options {
  /** A worklet that gives the level hair's place at a bar; without it the hair follows the finger. */
  levelAt?: (bar: number) => number;
  /** A worklet that is offered each tap first, and answers whether it took it. */
  takeTap?: (point: Point) => boolean;
}

export function useCrosshair({ cursor, timeline }: Stage, { levelAt, takeTap }: Options): Crosshair {
  return useMemo(() => {
    const pointAt: Crosshair['pointAt'] = (point) => {
      'worklet';
      const { x, span } = timeline.get();
      const bar = barAt(x, span, point.x);
      cursor.set({ bar, y: levelAt ? levelAt(bar) : point.y });
    };
    const hide = (): void => {
      'worklet';
      cursor.set(null);
    };
    const tap = Gesture.Tap()
      .maxDistance(TOUCH_SLOP)
      .onStart((touch) => {
        if (takeTap?.(touch) || cursor.get()) hide();
        else pointAt(touch);
      });
    const drag = Gesture.Pan()
      .maxPointers(1)
      .activateAfterLongPress(HOLD_MS)
      .onStart((touch) => {
        pointAt(touch);
        scheduleOnRN(confirmHold);
      })
      .onUpdate((touch) => pointAt(touch));
    return { gesture: Gesture.Race(drag, tap), pointAt, hide };
  }, [cursor, timeline, levelAt, takeTap]);
}
