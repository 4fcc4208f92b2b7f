import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import type { Tone } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone | 'onAccent';
}

/** Decoration: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({ name, size = 18, tone = 'muted' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[tone]} />;
});
