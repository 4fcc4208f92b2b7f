import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { flex, Row } from '@/components/ui/Row';
import { Segmented, type SegmentedProps } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';

interface Props<Value> extends SegmentedProps<Value> {
  /** What the chosen option means. */
  hint?: string;
}

/** A segmented control under its name. */
export function ChoiceRow<Value extends string | number>({ hint, ...control }: Props<Value>): ReactNode {
  return (
    <View style={styles.choice}>
      <Row spread>
        <Text variant="kicker" tone="muted">
          {control.label}
        </Text>
        <Text variant="caption" tone="dim" numberOfLines={1} style={flex.shrink}>
          {hint}
        </Text>
      </Row>
      <Segmented {...control} />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: 4 } });
