import type { ReactNode } from 'react';

import { toneOfChange } from '@/constants/palette';
import type { TextVariant } from '@/constants/typography';
import { formatChangePct } from '@/utils/format';
import { roundTo } from '@/utils/numbers';

import { Text } from './Text';

/** A signed percentage, red for a rise and blue for a fall. */
export function ChangeText({
  percent,
  variant = 'control',
}: {
  percent: number;
  variant?: TextVariant;
}): ReactNode {
  return (
    <Text testID="change" variant={variant} tone={toneOfChange(roundTo(percent, 2))}>
      {formatChangePct(percent)}
    </Text>
  );
}
