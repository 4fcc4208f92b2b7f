import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Row({ gap = 8, wrap, spread, style, ...rest }: Props): ReactNode {
  return (
    <View style={[styles.row, { gap }, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
  );
}

/** `fill` takes the room that is left; `shrink` gives way when there is too little. */
export const flex = StyleSheet.create({ fill: { flex: 1, minWidth: 0 }, shrink: { flexShrink: 1 } });

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
