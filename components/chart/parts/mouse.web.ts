import type * as Phones from './mouse';
import type { Point } from './useCrosshair';

/** The crosshair follows a hovering mouse, and the wheel zooms. */
export const listenToMouse: typeof Phones.listenToMouse = (view, crosshair, onWheel) => {
  const element = view as unknown as HTMLElement;
  const listening = new AbortController();
  const listen = <Name extends keyof HTMLElementEventMap>(
    name: Name,
    listener: (event: HTMLElementEventMap[Name]) => void,
  ): void => element.addEventListener(name, listener, { passive: false, signal: listening.signal });
  const pointOf = ({ clientX, clientY }: MouseEvent): Point => {
    const { left, top } = element.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  };

  listen('pointermove', (event) => {
    if (event.pointerType === 'mouse' && event.buttons === 0) crosshair.pointAt(pointOf(event));
  });
  listen('pointerleave', (event) => {
    if (event.pointerType === 'mouse') crosshair.hide();
  });
  listen('wheel', (event) => {
    if (onWheel?.({ x: pointOf(event).x, deltaX: event.deltaX, deltaY: event.deltaY }))
      event.preventDefault();
  });
  return () => listening.abort();
};
