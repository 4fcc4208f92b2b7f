/** Keeps the browser from scrolling, clicking or opening its own menu for the touch that is down. */
export function claimTouch(): void {
  const claim = new AbortController();
  const options = { capture: true, passive: false, signal: claim.signal };
  // A chart stops its touch moves at the window.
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
