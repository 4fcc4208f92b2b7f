import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { HOLD_MS } from './Liftable';

interface ListDrag {
  /** How many rows the lifted one has passed, or null while none is lifted. */
  rowsPassed: number | null;
  panGesture: PanGesture;
  onDragStart: () => void;
  onIndexChange: () => void;
  onDragEnd: () => void;
}

/** A reorderable list's drag. It waits for a row to be lifted, which leaves scrolling and pull-to-refresh alone. */
export function useListDrag(): ListDrag {
  const [rowsPassed, setRowsPassed] = useState<number | null>(null);
  const listProps = useMemo(() => {
    const countRow = (): void => setRowsPassed((rows) => (rows === null ? null : rows + 1));
    return {
      panGesture: Gesture.Pan().activateAfterLongPress(HOLD_MS + 20),
      onDragStart: () => {
        'worklet';
        scheduleOnRN(setRowsPassed, 0);
      },
      onIndexChange: () => {
        'worklet';
        scheduleOnRN(countRow);
      },
      onDragEnd: () => {
        'worklet';
        scheduleOnRN(setRowsPassed, null);
      },
    };
  }, []);
  return { rowsPassed, ...listProps };
}
