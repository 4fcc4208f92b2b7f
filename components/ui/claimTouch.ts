import type { View } from 'react-native';

/** On a phone, a recognised gesture already keeps the touch from scrolling and from pressing. */
export function claimTouch(): void {}

export function claimMove(): void {
  'worklet';
}

export const muteTouchMoves: (view: View) => (() => void) | undefined = () => undefined;
