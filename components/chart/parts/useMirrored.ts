import { useState } from 'react';

import { usePaced, type Readable } from './usePaced';

/** A small shared value as React state. */
export function useMirrored<Value>(source: Readable<Value>, initial: Value): Value {
  const [value, setValue] = useState(initial);
  usePaced(source, setValue);
  return value;
}
