import { useAnimatedReaction, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export type Readable<Value> = Pick<DerivedValue<Value>, 'get'>;

/** Laying out text is the dearest part of a frame, and nobody reads figures that change faster than this. */
export const FIGURES_REST_MS = 90;

/** Hands a small shared value over when its content changes: at once, and then at most every `restMs`. */
export function usePaced<Value>(
  source: Readable<Value>,
  deliver: (value: Value) => void,
  restMs: number,
): void {
  const isResting = useSharedValue(false);
  const delivered = useSharedValue('');
  useAnimatedReaction(
    () => (isResting.get() ? null : JSON.stringify(source.get())),
    (content) => {
      if (content === null || content === delivered.get()) return;
      delivered.set(content);
      isResting.set(true);
      // Waking with a frame lets the change share that frame's layout.
      setTimeout(() => requestAnimationFrame(() => isResting.set(false)), restMs);
      scheduleOnRN(deliver, source.get());
    },
  );
}
