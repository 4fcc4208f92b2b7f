import { useCallback, useEffect, useRef, type ReactNode } from 'react';

import type { LiveProps } from './Live';
import { FIGURES_REST_MS, usePaced } from './usePaced';

/** A browser has one thread, so the words can change in the gesture's own frame, with no render. */
export function Live({ value, format }: LiveProps): ReactNode {
  const element = useRef<HTMLSpanElement>(null);
  const latest = useRef({ format, value: null as number | null });
  const write = useCallback((next: number | null) => {
    latest.current.value = next;
    const node = element.current?.firstChild;
    if (node) node.nodeValue = next === null ? '' : latest.current.format(next);
  }, []);

  usePaced(value, write, FIGURES_REST_MS);
  useEffect(() => {
    latest.current.format = format;
    write(latest.current.value);
  }, [format, write]);

  return <span ref={element}> </span>;
}
