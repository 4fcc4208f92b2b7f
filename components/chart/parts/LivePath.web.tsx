import { useRef, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { LivePathProps } from './LivePath';

/** In a browser, animated props write every attribute twice a frame, so a long path would be parsed twice. */
export function LivePath<Name extends string>({ paths, name, ...paint }: LivePathProps<Name>): ReactNode {
  const element = useRef<SVGPathElement>(null);
  useAnimatedReaction(
    () => paths.get()[name],
    (path, before) => {
      if (path !== before) element.current?.setAttribute('d', path);
    },
  );
  return <path ref={element} fill="none" strokeLinejoin="bevel" {...paint} />;
}
