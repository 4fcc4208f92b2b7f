/** On a phone, a recognised gesture already keeps the touch from scrolling and from pressing. */
export function claimTouch(): void {}

export function claimMove(): void {
  'worklet';
}
