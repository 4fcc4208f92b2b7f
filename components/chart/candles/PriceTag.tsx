import type { ReactNode } from 'react';
import { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { AxisTag } from '@/components/chart/parts/AxisTag';
import { Pinned, pinnedAt } from '@/components/chart/parts/Pinned';
import { useLabelSize, type Stage } from '@/components/chart/parts/stage';
import type { Tone } from '@/constants/palette';
import { formatNumber } from '@/utils/format';

interface Props {
  stage: Stage;
  price: number;
  tone: Tone;
  outlined: boolean;
  /** The middle of every tag, and which of them is this one. */
  places: DerivedValue<number[]>;
  position: number;
}

/** The last close or a pattern's level, on the price axis. */
export function PriceTag({
  stage: { width, axisWidth },
  price,
  places,
  position,
  ...look
}: Props): ReactNode {
  const { height } = useLabelSize();
  const place = useAnimatedStyle(() => {
    const middle = places.get()[position];
    return pinnedAt(width, (middle ?? 0) - height / 2, middle !== undefined);
  });
  return (
    <Pinned style={place}>
      <AxisTag label={formatNumber(price)} width={axisWidth} {...look} />
    </Pinned>
  );
}
