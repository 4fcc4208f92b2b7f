import type { ReactNode } from 'react';

import { useMirrored } from './useMirrored';
import { FIGURES_REST_MS, type Readable } from './usePaced';

export interface LiveProps {
  value: Readable<number | null>;
  format: (value: number) => string;
}

/** A shared number as words inside a `Text`. Only the string renders again, not the `Text` around it. */
export function Live({ value, format }: LiveProps): ReactNode {
  const mirrored = useMirrored(value, null, FIGURES_REST_MS);
  return mirrored === null ? '' : format(mirrored);
}
