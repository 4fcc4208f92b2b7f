import type { ReactNode } from 'react';

import { toneOfChange, type Tone } from '@/constants/palette';
import type { TextVariant } from '@/constants/typography';
import { formatChangePct } from '@/utils/format';
import { roundTo } from '@/utils/numbers';

import { template } from './template';
import { Text } from './Text';

const Figure = template<'figure', { variant: TextVariant; tone: Tone }>(({ slot, ...look }) => (
  <Text testID="change" {...look}>
    {slot('figure')}
  </Text>
));

/** A signed percentage, red for a rise and blue for a fall. */
export function ChangeText({
  percent,
  variant = 'control',
}: {
  percent: number;
  variant?: TextVariant;
}): ReactNode {
  const tone = toneOfChange(roundTo(percent, 2));
  return <Figure look={{ variant, tone }} figure={formatChangePct(percent)} />;
}
