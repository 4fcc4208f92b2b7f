import type { View } from 'react-native';

import type { Crosshair } from './useCrosshair';

/** Answers whether it used the turn of the wheel; if not, the page scrolls. */
export type WheelHandler = (turn: { x: number; deltaX: number; deltaY: number }) => boolean;

/** Listens for hover and the wheel, and returns the way to stop. Phones have neither. */
export const listenToMouse: (
  view: View,
  crosshair: Crosshair,
  onWheel?: WheelHandler,
) => (() => void) | undefined = () => undefined;
