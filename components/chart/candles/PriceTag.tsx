import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { AxisTag } from '@/components/chart/parts/AxisTag';
import { useLabelSize } from '@/components/chart/parts/labelSize';
import { Pinned } from '@/components/chart/parts/Pinned';
import { pinnedAt, type Place } from '@/components/chart/parts/pinning';
import type { Stage } from '@/components/chart/parts/stage';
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
  const place = (): Place => {
    'worklet';
    const middle = places.get()[position];
    return pinnedAt(width, (middle ?? 0) - height / 2, middle !== undefined);
  };
  return (
    <Pinned place={place}>
      <AxisTag label={formatNumber(price)} width={axisWidth} {...look} />
    </Pinned>
  );
}
