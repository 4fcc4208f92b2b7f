import { useState } from 'react';

import { usePaced, type Readable } from './usePaced';

/** Labels follow a gesture on every frame; only their coming and going waits for a render. */
const VIEWS_REST_MS = 250;

/** A small shared value as React state. */
export function useMirrored<Value>(source: Readable<Value>, initial: Value, restMs = VIEWS_REST_MS): Value {
  const [value, setValue] = useState(initial);
  usePaced(source, setValue, restMs);
  return value;
}
