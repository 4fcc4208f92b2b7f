import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { flex, Row } from './Row';
import { Text } from './Text';

/** `children` sit at the heading's far end. */
export function SectionHeading({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={10} style={styles.heading}>
      <View style={[styles.bar, { backgroundColor: colors.accent }]} />
      <Text variant="heading" role="heading" aria-level={2} style={flex.fill}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 6 },
  bar: { width: 4, height: 18, borderRadius: 2 },
});
