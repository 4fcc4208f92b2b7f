import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { FONTS } from '@/constants/typography';
import type { SignalKey } from '@/domain/signals';
import { useRule } from '@/hooks/useSignalText';

/** The detector's rule, a sentence a row. */
export function RuleCard({ type }: { type: SignalKey }): ReactNode {
  const { sentences } = useRule(type);
  return (
    <Card role="list">
      {sentences.map((sentence, at) => (
        <Row key={sentence} role="listitem" accessible style={styles.sentence}>
          <Text tone="accent" style={styles.number}>
            {at + 1}
          </Text>
          <Text style={flex.fill}>{sentence}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  sentence: { alignItems: 'flex-start' },
  number: { minWidth: 14, fontFamily: FONTS.heavy },
});
