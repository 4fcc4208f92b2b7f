import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { tint, TONES, type Tone } from '@/constants/palette';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

import { template } from './template';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  testID?: string;
}

const Tinted = template<'label', { tone: Tone; testID?: string }>(function Views({ slot, ...look }) {
  return (
    <Text variant="badge" style={useStyles(makeStyles)[look.tone]} {...look}>
      {slot('label')}
    </Text>
  );
});

/** A small tinted label that cannot be tapped. */
export const Badge = memo(function Badge({ label, tone = 'muted', testID }: Props): ReactNode {
  return <Tinted look={{ tone, testID }} label={label} />;
});

const SHAPE = {
  maxWidth: '100%',
  paddingHorizontal: 7,
  paddingVertical: 2,
  borderRadius: RADIUS.badge,
  borderWidth: 1,
} as const;

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create(Object.fromEntries(TONES.map((tone) => [tone, { ...SHAPE, ...tint(colors[tone]) }])));
