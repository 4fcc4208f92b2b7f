import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const GAPS = [0, 2, 4, 5, 6, 8, 10, 12] as const;

interface Props extends ViewProps {
  gap?: (typeof GAPS)[number];
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Row({ gap = 8, wrap, spread, style, ...rest }: Props): ReactNode {
  return (
    <View style={[styles.row, gaps[gap], wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
  );
}

/** `fill` takes the room that is left; `shrink` gives way when there is too little. */
export const flex = StyleSheet.create({ fill: { flex: 1, minWidth: 0 }, shrink: { flexShrink: 1 } });

const gaps = StyleSheet.create(Object.fromEntries(GAPS.map((gap) => [gap, { gap }])));
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
