import { startTransition } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { isolated } from '@/components/ui/isolated';

import type { Scrolling } from './scrolling';

/** A browser has one thread, so rows are rendered well ahead, a few at a time, in slices between frames. */
export const SCROLLING: Scrolling = {
  renderScrollComponent: ({ onScroll, ...props }: ScrollViewProps) => (
    <ScrollView {...props} style={isolated} onScroll={(event) => startTransition(() => onScroll?.(event))} />
  ),
  scrollEventThrottle: 150,
  drawDistance: 1900,
};
