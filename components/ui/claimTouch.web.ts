import type { View } from 'react-native';

/** Keeps the browser from scrolling, clicking or opening its own menu for the touch that is down. */
export function claimTouch(): void {
  const claim = new AbortController();
  const options = { capture: true, passive: false, signal: claim.signal };
  // On the window, since muted moves get no further.
  for (const type of ['touchmove', 'contextmenu']) {
    window.addEventListener(type, (event) => event.cancelable && event.preventDefault(), options);
  }
  document.addEventListener('click', (event) => event.stopPropagation(), options);
  for (const type of ['pointerdown', 'keydown'])
    document.addEventListener(type, () => claim.abort(), options);
}

/** Keeps the move being handled from the gestures that lost the touch, each of which would measure its view. */
export function claimMove(): void {
  if (window.event?.type === 'pointermove') window.event.stopImmediatePropagation();
}

/** For a view whose gestures follow pointer events: React would only pass each touch move around. Returns the undoing. */
export function muteTouchMoves(view: View): () => void {
  const mute = (event: TouchEvent): void => {
    if ((view as unknown as HTMLElement).contains(event.target as Node)) event.stopPropagation();
  };
  window.addEventListener('touchmove', mute, true);
  return () => window.removeEventListener('touchmove', mute, true);
}
