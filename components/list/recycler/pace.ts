import { flushSync } from 'react-dom';

/** A step that starts late in a frame's time makes the next frame miss its turn, so it waits for a quick frame. */
const QUICK_FRAME_MS = 4;
/** A frame may be this much slower for each step in the backlog, and for each frame already waited. */
const LEEWAY_MS = 0.7;
/** Longer than a finger rests between two flicks. */
const REST_MS = 250;

export interface Step {
  /** About how many steps are due, this one included. */
  backlog: number;
  take(): void;
}

/**
 * Returns a function that sets steps going until none is due. A step starts just after a frame. Painting it fills
 * the next frame, which is therefore followed by none.
 */
export function paced(plan: () => Step, onRest: () => void, signal: AbortSignal): () => void {
  let isAwake = false;
  let framesWaited = 0;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  const tryAfterFrame = (): void => void requestAnimationFrame((start) => setTimeout(tryStep, 0, start));

  function tryStep(frameStart: number): void {
    if (signal.aborted) return;
    const elapsed = performance.now() - frameStart;
    const { backlog, take } = plan();
    if (backlog === 0) {
      isAwake = false;
      restTimer = setTimeout(onRest, REST_MS);
    } else if (elapsed > QUICK_FRAME_MS + LEEWAY_MS * (backlog + framesWaited)) {
      framesWaited++;
      tryAfterFrame();
    } else {
      framesWaited = 0;
      flushSync(take);
      requestAnimationFrame(tryAfterFrame);
    }
  }

  return () => {
    if (isAwake) return;
    isAwake = true;
    clearTimeout(restTimer);
    tryAfterFrame();
  };
}
