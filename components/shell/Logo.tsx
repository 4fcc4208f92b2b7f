import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { LOGO } from '@/constants/logo';
import { useTheme } from '@/contexts/ThemeContext';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`} fill="none">
      <Path {...LOGO.neckline} stroke={colors.muted} strokeLinecap="round" />
      <Path {...LOGO.price} stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round" />
      <Circle {...LOGO.breakout} fill={colors.accent} />
    </Svg>
  );
}
