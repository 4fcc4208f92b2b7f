import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A small shared value as React state, for text. The caller renders only when its content changes. */
export function useMirrored<Value>(source: DerivedValue<Value>, initial: Value): Value {
  const [value, setValue] = useState(initial);
  useAnimatedReaction(
    () => JSON.stringify(source.get()),
    (content, before) => {
      if (content !== before) scheduleOnRN(setValue, source.get());
    },
  );
  return value;
}
