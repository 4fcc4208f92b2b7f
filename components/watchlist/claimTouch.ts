/** On a phone, a recognised gesture already keeps the touch from the list and from the row's own press. */
export function claimTouch(): void {}
