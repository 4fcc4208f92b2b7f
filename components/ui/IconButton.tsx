import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/layout';
import type { Tone } from '@/constants/palette';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...rest }: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...rest}>
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
