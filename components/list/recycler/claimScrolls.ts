/**
 * Hears a scroller's events ahead of React and react-native-web, which would pass each around for nothing. They get
 * the first one after a press, since that is what calls the press off.
 */
export function claimScrolls(scroller: HTMLElement, onScroll: () => void, signal: AbortSignal): void {
  let isPressed = false;

  function hear(event: Event): void {
    if (event.target !== scroller) return;
    if (!isPressed) event.stopPropagation();
    isPressed = false;
    onScroll();
  }

  scroller.addEventListener('pointerdown', () => (isPressed = true), { signal });
  window.addEventListener('scroll', hear, { capture: true, signal });
}
