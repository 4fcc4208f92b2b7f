import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { isolated } from '@/components/ui/isolated';

export interface Size {
  width: number;
  height: number;
}

interface Props {
  style: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Draws its children once layout has given it a size. A covered screen reports none, and keeps the last. */
export function Measured({ style, children }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  return (
    <View
      testID="chart-room"
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width === 0) return;
        setWidth(layout.width);
        setHeight(layout.height);
      }}
    >
      {width > 0 && <View style={isolated}>{children({ width, height })}</View>}
    </View>
  );
}
